import { toInstant } from '#platform/http/responses';
import { searchIndexOf } from '../live-index.js';
import { matchProducts } from '../matching/match.js';
import { emptySearchesOf } from './record.js';
import { listCommonest } from './repository.js';

const MAX_READ = 300;
const MAX_LISTED = 50;

/** A complaint that needs a doctor is answered, though with no product. */
export const foundNothing = ({ slots, notes }) => slots.length === 0 && notes.advice !== 'doctor';

export async function listEmptySearches(club) {
  await emptySearchesOf(club).flush();
  const rows = await listCommonest(club.db.read, MAX_READ);
  const catalogue = await searchIndexOf(club).refresh();
  // Slow typists leave the starts of their words behind.
  const isUnfinished = ({ query }) =>
    rows.some(
      (other) => other.query.startsWith(query) && /^\S/.test(other.query.slice(query.length)),
    );
  const items = rows
    .filter((row) => !isUnfinished(row) && foundNothing(matchProducts(catalogue, row.query)))
    .slice(0, MAX_LISTED)
    .map((row) => ({ ...row, lastSearchedAt: toInstant(row.lastSearchedAt) }));
  return { items, nextCursor: null };
}
