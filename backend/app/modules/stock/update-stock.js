import { findProductsByCodes } from '#modules/catalogue';
import { invalidField } from '#platform/errors';
import { markShelfForReload } from './batch-repository.js';
import { IN_THE_FUTURE, momentOf, newestBy } from './levels.js';
import { LEVELS_DIFFER, newestLevels } from './lots.js';
import { requireShelf } from './read-stock.js';
import { listRowsOfProducts, replaceRows, startShelfChange } from './repository.js';

const FRESH_MS = 5 * 60_000;

/**
 * A stored moment in the future was stamped before the server's clock stepped back. A fresh report
 * is then the later one, whatever the two dates say.
 */
function isLater({ updatedAt }, storedAt, now) {
  return !(storedAt > updatedAt) || (storedAt > now && updatedAt >= now - FRESH_MS);
}

/** Takes a unit's `{sku, quantity or level, updatedAt?}` items. An older one changes nothing. */
export async function updateStock({ db, clock, settings }, unitId, items) {
  const now = clock.now();
  const future = items.findIndex((item) => momentOf(item, now) === null);
  if (future >= 0) throw invalidField(`items.${future}.updatedAt`, IN_THE_FUTURE);
  await requireShelf(db.read, unitId);

  const skus = [...new Set(items.map(({ sku }) => sku))];
  const known = await findProductsByCodes(db.read, skus);
  const reports = items
    .map((item, index) => ({
      ...item,
      index,
      product: known.get(item.sku)?.number,
      updatedAt: momentOf(item, now),
    }))
    .filter(({ product }) => product !== undefined);
  const { records, conflicts } = newestLevels(reports, settings);
  if (conflicts.length > 0)
    throw invalidField(`items.${conflicts.at(-1).index}.level`, LEVELS_DIFFER);

  const updated = await db.write(async (tx) => {
    const shelf = await startShelfChange(tx, unitId);
    const products = records.map(({ product }) => product);
    const stored = newestBy('product', await listRowsOfProducts(tx, shelf.number, products));
    const storedAt = ({ product }) => stored.get(product)?.updatedAt;
    const lockedAt = clock.now();
    const later = records.filter((record) => isLater(record, storedAt(record), lockedAt));
    await replaceRows(tx, shelf, later);
    if (later.some((record) => storedAt(record) > record.updatedAt)) {
      await markShelfForReload(tx, shelf);
    }
    return later.length;
  });
  return { updated, unknownSkus: skus.filter((sku) => !known.has(sku)) };
}
