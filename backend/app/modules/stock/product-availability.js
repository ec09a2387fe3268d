import { findProductsByIds, presentProduct } from '#modules/catalogue';
import { availabilityAt } from './read-stock.js';

/** Stored products as a search gives them, with their availability at `unitId`, which may be null. */
export async function withAvailability(club, products, unitId) {
  const availabilityOf = await availabilityAt(club, unitId, products);
  return products.map((product) => ({
    ...presentProduct(product),
    availability: availabilityOf(product),
    match: 'exact',
  }));
}

/** Those of `ids` that are on sale, in the same order. */
export async function getProducts(club, ids, unitId) {
  const found = await findProductsByIds(club.db.read, ids);
  const products = ids.map((id) => found.get(id)).filter((product) => product?.active);
  return withAvailability(club, products, unitId);
}
