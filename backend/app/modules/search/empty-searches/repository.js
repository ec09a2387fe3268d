import { sql } from 'kysely';

/** Adds one search, and returns the bits of all who have made it. */
export async function countEmptySearch(tx, { digest, searcherBits, lastSearchedAt }) {
  const row = await tx
    .insertInto('emptySearches')
    .values({ digest, searches: 1, searcherBits, lastSearchedAt })
    .onConflict((conflict) =>
      conflict.column('digest').doUpdateSet({
        searches: sql`"emptySearches".searches + 1`,
        searcherBits: sql`"emptySearches"."searcherBits" | excluded."searcherBits"`,
        lastSearchedAt,
      }),
    )
    .returning('searcherBits')
    .executeTakeFirst();
  return row.searcherBits;
}

export const storeQuery = (tx, digest, query) =>
  tx.updateTable('emptySearches').set({ query }).where('digest', '=', digest).execute();

export const listCommonest = (connection, limit) =>
  connection
    .selectFrom('emptySearches')
    .select(['query', 'searches', 'lastSearchedAt'])
    .where('query', 'is not', null)
    .orderBy('searches', 'desc')
    .orderBy('query')
    .limit(limit)
    .execute();

export const deleteSearchesBefore = (tx, instant) =>
  tx.deleteFrom('emptySearches').where('lastSearchedAt', '<', instant).execute();
