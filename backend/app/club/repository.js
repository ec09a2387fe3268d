export async function readValues(session) {
  const rows = await session.selectFrom('clubValues').selectAll().execute();
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export function saveValue(tx, name, value) {
  return tx
    .insertInto('clubValues')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export function findLatestTerms(session) {
  return session
    .selectFrom('terms')
    .select(['version', 'text'])
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export const insertTerms = (tx, terms) => tx.insertInto('terms').values(terms).execute();
