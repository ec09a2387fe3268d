import { requireProduct } from '#modules/catalogue';
import { lockSignedIn } from '#modules/members';
import { withAvailability } from '#modules/stock';
import { toPage } from '#platform/http/paging';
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
  const products = await withAvailability(club, page.items, unitId);
  const items = products.map((product, at) =>
    page.items[at].active ? product : { ...product, active: false },
  );
  return { ...page, items };
}
