import { lockSignedIn } from '#backend/accounts/sign-in';
import { requireProduct } from '#backend/catalogue/save-product';
import { presentAtUnit } from '#backend/catalogue/show-products';
import { toPage } from '#backend/http/paging';
import { deleteFavourite, insertFavourite, listFavouriteProducts } from './repository.js';

export const addFavourite = ({ db, clock }, member, productId) =>
  db.write(async (tx) => {
    await lockSignedIn(tx, member);
    await requireProduct(tx, productId, { onSale: true });
    await insertFavourite(tx, { memberId: member.id, productId, createdAt: clock.now() });
  });

export const removeFavourite = ({ db }, member, productId) =>
  db.write((tx) => deleteFavourite(tx, member.id, productId));

export async function listFavourites(club, member, query) {
  const rows = await listFavouriteProducts(club.db.read, member.id, query);
  const page = toPage(rows, query.limit, ({ createdAt, number }) => [createdAt, number]);
  const unitId = query.unitId || member.homeUnitId;
  return { ...page, items: await presentAtUnit(club, page.items, unitId) };
}
