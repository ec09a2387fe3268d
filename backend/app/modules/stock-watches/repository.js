const watchesOf = (connection, memberId) =>
  connection
    .selectFrom('stockWatches')
    .innerJoin('products', 'products.id', 'stockWatches.productId')
    .innerJoin('units', 'units.id', 'stockWatches.unitId')
    .where('memberId', '=', memberId)
    .select(['units.displayName as unitName', 'stockWatches.createdAt', 'notifiedAt'])
    .orderBy('stockWatches.createdAt')
    .orderBy('products.number');

/** Product rows with their watch, oldest first. None of a withdrawn product or a closed unit. */
export const listWatchedProducts = (connection, memberId) =>
  watchesOf(connection, memberId)
    .selectAll('products')
    .select(['unitId', 'messageId'])
    .where('products.active', '=', 1)
    .where('units.active', '=', 1)
    .execute();

export const listStoredWatches = (connection, memberId) =>
  watchesOf(connection, memberId).select(['products.sku', 'products.name']).execute();

export const upsertWatch = (tx, watch) =>
  tx
    .insertInto('stockWatches')
    .values(watch)
    .onConflict((conflict) =>
      conflict.columns(['memberId', 'productId']).doUpdateSet({ ...watch, notifiedAt: null }),
    )
    .execute();

export const markNotified = (tx, memberId, messageId, notifiedAt) =>
  tx
    .updateTable('stockWatches')
    .set({ notifiedAt })
    .where('memberId', '=', memberId)
    .where('messageId', '=', messageId)
    .where('notifiedAt', 'is', null)
    .execute();

export const deleteWatch = (tx, memberId, productId) =>
  tx
    .deleteFrom('stockWatches')
    .where('memberId', '=', memberId)
    .where('productId', '=', productId)
    .execute();

export const deleteWatchesOf = (tx, memberId) =>
  tx.deleteFrom('stockWatches').where('memberId', '=', memberId).execute();

export const deleteWatchesNotifiedBefore = (tx, instant) =>
  tx.deleteFrom('stockWatches').where('notifiedAt', '<', instant).execute();
