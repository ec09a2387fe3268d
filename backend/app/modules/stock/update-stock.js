import { findNumbersBySkus } from '#modules/catalogue';
import { invalidField } from '#platform/errors';
import { IN_THE_FUTURE, levelOf, momentOf, newestBy } from './levels.js';
import { requireShelf } from './read-stock.js';
import { listRowsOfProducts, replaceRows, startShelfChange } from './repository.js';

/** Takes a unit's `{sku, quantity or level, updatedAt?}` items. An older one changes nothing. */
export async function updateStock({ db, clock, settings }, unitId, items) {
  const now = clock.now();
  const future = items.findIndex((item) => momentOf(item, now) === null);
  if (future >= 0) throw invalidField(`items.${future}.updatedAt`, IN_THE_FUTURE);
  await requireShelf(db.read, unitId);

  const skus = [...new Set(items.map(({ sku }) => sku))];
  const known = await findNumbersBySkus(db.read, skus);
  const reported = newestBy(
    'product',
    items
      .filter(({ sku }) => known.has(sku))
      .map((item) => ({
        product: known.get(item.sku).number,
        level: levelOf(item, settings),
        updatedAt: momentOf(item, now),
      })),
  );

  const updated = await db.write(async (tx) => {
    const shelf = await startShelfChange(tx, unitId);
    const rows = await listRowsOfProducts(tx, shelf.number, [...reported.keys()]);
    const stored = newestBy('product', rows);
    const newer = [...reported.values()].filter(
      ({ product, updatedAt }) => !(stored.get(product)?.updatedAt > updatedAt),
    );
    await replaceRows(tx, shelf, newer);
    return newer.length;
  });
  return { updated, unknownSkus: skus.filter((sku) => !known.has(sku)) };
}
