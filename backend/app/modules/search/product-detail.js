import { requireProduct } from '#modules/catalogue';
import { stockAtEveryUnit, withAvailability } from '#modules/stock';

export async function getProductDetail(club, id, unitId) {
  const product = await requireProduct(club.db.read, id, { onSale: true });
  const [shown] = await withAvailability(club, [product], unitId);
  return { ...shown, stock: await stockAtEveryUnit(club, product), alternatives: [] };
}
