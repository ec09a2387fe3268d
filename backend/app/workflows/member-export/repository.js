export const listFavourites = (connection, memberId) =>
  connection
    .selectFrom('favourites')
    .innerJoin('products', 'products.id', 'favourites.productId')
    .select(['products.sku', 'products.name', 'favourites.createdAt'])
    .where('memberId', '=', memberId)
    .orderBy('favourites.createdAt')
    .execute();

export const listStaffActions = (connection, memberId) =>
  connection
    .selectFrom('adminChanges')
    .select(['action', 'createdAt'])
    .where('recordId', '=', memberId)
    .orderBy('id')
    .execute();
