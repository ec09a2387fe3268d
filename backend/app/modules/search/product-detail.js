import { requireProduct } from '#modules/catalogue';
import { getProductEarning } from '#modules/programme';
import { stockAtEveryUnit, withAvailability } from '#modules/stock';
import { findAlternatives } from './alternatives.js';

export async function getProductDetail(club, id, unitId) {
  const product = await requireProduct(club.db.read, id, { onSale: true });
  const [shown] = await withAvailability(club, [product], unitId);
  const isOut = shown.availability.level === 'out';
  return {
    ...shown,
    earning: await getProductEarning(club, product, unitId),
    stock: await stockAtEveryUnit(club, product),
    alternatives: isOut ? await findAlternatives(club, product, unitId) : [],
  };
}
