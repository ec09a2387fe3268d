export async function readValues(connection) {
  const rows = await connection.selectFrom('clubValues').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export function saveValue(tx, name, value) {
  return tx
    .insertInto('clubValues')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export const deleteValue = (tx, name) =>
  tx.deleteFrom('clubValues').where('name', '=', name).execute();
