import { unitNotFound } from '#modules/units';
import { newestBy, toAvailability, trustedSince } from './levels.js';
import { findShelf, listRowsAcrossUnits, listRowsOfProducts } from './repository.js';

export async function requireShelf(connection, unitId) {
  const shelf = await findShelf(connection, unitId);
  if (!shelf) throw unitNotFound();
  return shelf;
}

/** Returns a function from any of `products` to its availability at the unit, which may be null. */
export async function availabilityAt({ db, clock, settings }, unitId, products) {
  const shelf = unitId && (await requireShelf(db.read, unitId));
  const numbers = products.map(({ number }) => number);
  const rows = shelf?.number ? await listRowsOfProducts(db.read, shelf.number, numbers) : [];
  const records = newestBy('product', rows);
  const since = trustedSince(clock.now(), settings);
  return ({ number }) => toAvailability(records.get(number), since);
}

export async function stockAtEveryUnit({ db, clock, settings }, product) {
  const records = newestBy('unitId', await listRowsAcrossUnits(db.read, product.number));
  const since = trustedSince(clock.now(), settings);
  return [...records].map(([unitId, record]) => ({
    unitId,
    ...toAvailability(record.level ? record : undefined, since),
  }));
}
