import { cell, jsonRows } from '#platform/database/json-rows';
import { incrementRevision } from '#platform/database/revisions';

export const SALES_REVISION = 'product sales';

/** A map from product number to units sold. */
export async function readProductSales(connection) {
  const rows = await connection.selectFrom('productSales').selectAll().execute();
  return new Map(rows.map(({ product, unitsSold }) => [product, unitsSold]));
}

/** Takes `[productId, unitsSold]` pairs. */
export async function replaceProductSales(tx, pairs) {
  await incrementRevision(tx, SALES_REVISION);
  await tx.deleteFrom('productSales').execute();
  await tx
    .insertInto('productSales')
    .columns(['product', 'unitsSold'])
    .expression(
      tx
        .selectFrom(jsonRows(tx, JSON.stringify(pairs)))
        .crossJoin('products')
        .where('products.id', '=', cell(0, 'text'))
        .select(['products.number', cell(1, 'bigint').as('unitsSold')]),
    )
    .execute();
}
