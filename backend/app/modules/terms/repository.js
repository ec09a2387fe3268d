export function findLatestTerms(connection) {
  return connection
    .selectFrom('terms')
    .select(['version', 'text'])
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export const insertTerms = (tx, terms) => tx.insertInto('terms').values(terms).execute();
