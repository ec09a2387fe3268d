import { jsonList } from '#platform/database/json-rows';

export async function findPrescriptionSkus(connection, skus) {
  const rows = await connection
    .selectFrom('products')
    .select('sku')
    .where('sku', 'in', jsonList(connection, JSON.stringify(skus), 'text'))
    .where('requiresPrescription', '=', 1)
    .execute();
  return new Set(rows.map(({ sku }) => sku));
}
