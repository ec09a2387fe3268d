import { sql } from 'kysely';

export const insertFavourite = (tx, favourite) =>
  tx
    .insertInto('favourites')
    .values(favourite)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteFavourite = (tx, memberId, productId) =>
  tx
    .deleteFrom('favourites')
    .where('memberId', '=', memberId)
    .where('productId', '=', productId)
    .execute();

export const deleteFavouritesOf = (tx, memberId) =>
  tx.deleteFrom('favourites').where('memberId', '=', memberId).execute();

/** Newest first. A deactivated product keeps its bookmark, in case it goes on sale again. */
export function listFavouriteProducts(connection, memberId, { cursor, limit, includeInactive }) {
  return connection
    .selectFrom('favourites')
    .innerJoin('products', 'products.id', 'favourites.productId')
    .selectAll('products')
    .select('favourites.createdAt')
    .where('memberId', '=', memberId)
    .$if(!includeInactive, (query) => query.where('products.active', '=', 1))
    .$if(Boolean(cursor), (query) =>
      query.where(sql`("createdAt", number)`, '<', sql`(${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
}
