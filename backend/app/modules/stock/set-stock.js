import { findProductsByCodes } from '#modules/catalogue';
import { newestBy } from './levels.js';
import { requireShelf } from './read-stock.js';
import { listRowsOfProducts } from './repository.js';
import { updateStock } from './update-stock.js';

const MAX_ITEMS_DESCRIBED = 20;

const LEVEL_WORDS = { in_stock: 'in stock', low: 'low', out: 'out' };

/** An administrator's update. `before` and `after` hold the stored levels of its first products. */
export async function setStock(club, unitId, items) {
  const { read } = club.db;
  const skus = items.slice(0, MAX_ITEMS_DESCRIBED).map(({ sku }) => sku);
  const products = [...(await findProductsByCodes(read, skus)).values()];

  async function readLevels() {
    const shelf = await requireShelf(read, unitId);
    const rows = await listRowsOfProducts(
      read,
      shelf.number,
      products.map(({ number }) => number),
    );
    const stored = newestBy('product', rows);
    return Object.fromEntries(
      products.map(({ number, name, sku }) => [
        `${name} (${sku})`,
        LEVEL_WORDS[stored.get(number)?.level] ?? 'unknown',
      ]),
    );
  }

  const before = await readLevels();
  const outcome = await updateStock(club, unitId, items);
  return { outcome, before, after: await readLevels() };
}
