import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listSalesBefore } from './repository.js';

const SALES_PER_BATCH = 500;

/** Walks back from the newest sale, since ids grow with time and no index has all sales by date. */
export async function countUnitsSold({ db }, since, signal) {
  const counts = new Map();
  for (let before; !signal?.aborted; await yieldToEventLoop()) {
    const sales = await listSalesBefore(db.read, before, SALES_PER_BATCH);
    const recent = sales.filter(({ soldAt }) => soldAt >= since);
    if (recent.length === 0) break;
    for (const { productId, qty } of recent.flatMap(({ lines }) => lines)) {
      if (productId) counts.set(productId, (counts.get(productId) ?? 0) + qty);
    }
    before = sales.at(-1).id;
  }
  return counts;
}
