import { availabilityAt, stockAtEveryUnit } from '#backend/stock/read-stock';
import { presentProduct } from './present.js';
import { findProductsByIds } from './repository.js';
import { requireProduct } from './save-product.js';

/** Stored products as a search gives them, with their availability at `unitId`, which may be null. */
export async function presentAtUnit(club, products, unitId) {
  const availabilityOf = await availabilityAt(club, unitId, products);
  return products.map((product) => ({
    ...presentProduct(product),
    availability: availabilityOf(product),
    match: 'exact',
  }));
}

/** Those of `ids` that are on sale, in the same order. */
export async function showProducts(club, ids, unitId) {
  const found = await findProductsByIds(club.db.read, ids);
  const products = ids.map((id) => found.get(id)).filter((product) => product?.active);
  return presentAtUnit(club, products, unitId);
}

export async function showProductDetail(club, id, unitId) {
  const product = await requireProduct(club.db.read, id, { onSale: true });
  const [shown] = await presentAtUnit(club, [product], unitId);
  return { ...shown, stock: await stockAtEveryUnit(club, product) };
}
