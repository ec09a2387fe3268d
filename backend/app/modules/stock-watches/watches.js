import { requireProduct } from '#modules/catalogue';
import { lockSignedIn } from '#modules/members';
import { withAvailability } from '#modules/stock';
import { getUnit, unitNotFound } from '#modules/units';
import { DAY_MS } from '#platform/calendar';
import { newId } from '#platform/database/ids';
import { conflict, invalidField } from '#platform/errors';
import { toInstant } from '#platform/http/responses';
import {
  deleteWatch,
  deleteWatchesNotifiedBefore,
  listStoredWatches,
  listWatchedProducts,
  upsertWatch,
} from './repository.js';

export const MAX_WATCHES = 50;
const KEPT_AFTER_MESSAGE_MS = 7 * DAY_MS;

const isWaiting = ({ notifiedAt }) => notifiedAt === null;

async function requireOpenUnit(club, unitId) {
  if (!unitId) throw invalidField('unitId', 'Choose a unit first.');
  const unit = await getUnit(club, unitId);
  if (!unit) throw unitNotFound();
  if (!unit.active) throw conflict('unit_closed', `${unit.name} has closed. Choose another unit.`);
}

export async function watchProduct(club, member, productId, unitId) {
  await requireOpenUnit(club, unitId);
  await club.db.write(async (tx) => {
    await lockSignedIn(tx, member);
    await requireProduct(tx, productId, { onSale: true });
    const waiting = (await listWatchedProducts(tx, member.id)).filter(isWaiting);
    if (waiting.some((row) => row.id === productId && row.unitId === unitId)) return;
    if (waiting.filter((row) => row.id !== productId).length >= MAX_WATCHES) {
      const message = `You are waiting for ${MAX_WATCHES} products. Cancel one in Favourites first.`;
      throw conflict('too_many_watches', message);
    }
    const watch = { memberId: member.id, productId, unitId };
    await upsertWatch(tx, { ...watch, messageId: newId(), createdAt: club.clock.now() });
  });
}

export const unwatchProduct = ({ db }, member, productId) =>
  db.write((tx) => deleteWatch(tx, member.id, productId));

/**
 * A watch is compared with the stock when it is read. So it sees every way in which stock arrives,
 * costs a till nothing, and never announces what has already sold out again.
 */
export async function readWatches(club, member) {
  const rows = await listWatchedProducts(club.db.read, member.id);
  const products = new Map();
  for (const unitId of new Set(rows.map((row) => row.unitId))) {
    const atUnit = rows.filter((row) => row.unitId === unitId);
    for (const product of await withAvailability(club, atUnit, unitId)) {
      products.set(product.id, product);
    }
  }
  return rows
    .map(({ id, unitId, unitName, messageId, notifiedAt }) => {
      const product = products.get(id);
      const back = ['in_stock', 'low'].includes(product.availability.level);
      return { product, unit: { id: unitId, name: unitName }, back, messageId, notifiedAt };
    })
    .filter((watch) => watch.back || isWaiting(watch));
}

export const listWatches = async (club, member) =>
  (await readWatches(club, member)).map(({ product, unit, back }) => ({ product, unit, back }));

export const listWatchesOf = async (connection, memberId) =>
  (await listStoredWatches(connection, memberId)).map((watch) => ({
    ...watch,
    createdAt: toInstant(watch.createdAt),
    notifiedAt: toInstant(watch.notifiedAt),
  }));

export const deleteFinishedWatches = (tx, now) =>
  deleteWatchesNotifiedBefore(tx, now - KEPT_AFTER_MESSAGE_MS);
