export const WORDS_REVISION = 'search words';

export async function listStoredEntries(connection) {
  const rows = await connection.selectFrom('searchWords').selectAll().orderBy('id').execute();
  return rows.map((row) => ({
    ...row,
    phrases: JSON.parse(row.phrases),
    searchFor: JSON.parse(row.searchFor),
    active: Boolean(row.active),
  }));
}

export function storeEntry(tx, { id, kind, phrases, searchFor, active }) {
  const columns = {
    kind,
    phrases: JSON.stringify(phrases),
    searchFor: JSON.stringify(searchFor),
    active: Number(active),
  };
  return tx
    .insertInto('searchWords')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
