import { markNotified } from './repository.js';
import { readWatches } from './watches.js';

export async function readStockMessages(club, member) {
  const watches = await readWatches(club, member);
  return watches
    .filter(({ back, notifiedAt }) => back && notifiedAt === null)
    .map(({ messageId, product, unit }) => ({
      id: messageId,
      productId: product.id,
      title: `Back in stock at ${unit.name}`,
      body: product.name,
      sentAt: product.availability.updatedAt,
    }));
}

export const acknowledgeStockMessage = ({ db, clock }, member, messageId) =>
  db.write((tx) => markNotified(tx, member.id, messageId, clock.now()));
