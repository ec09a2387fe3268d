import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findMemberWithHomeShelf, requireShelf, shelfCacheOf, trustedSince } from '#modules/stock';
import { MAX_SEARCH_LENGTH } from '#shared/schemas/product';
import { foundNothing } from './empty-searches/list.js';
import { emptySearchesOf } from './empty-searches/record.js';
import { compareText } from './index/sorted.js';
import { searchIndexOf } from './live-index.js';
import { matchProducts } from './matching/match.js';
import { withShelf, writePage } from './result-page.js';

/** The catalogue and a unit's stock, as current as `storedShelf`, which was just read. */
export async function openCatalogue(club, storedShelf) {
  const catalogue = await searchIndexOf(club).get(storedShelf.catalogueRevision);
  const shelf = await shelfCacheOf(club).asOf(storedShelf);
  return withShelf(catalogue, shelf, trustedSince(club.clock.now(), club.settings));
}

function matchEarly(club, q) {
  const { index, wordList } = searchIndexOf(club).peek();
  try {
    const matches = matchProducts({ index, wordList }, q);
    return { q, index, version: index.version, wordList, matches };
  } catch {
    // The search itself reports it, once the caller is known.
    return null;
  }
}

const stillHolds = (early, { index, wordList }, q) =>
  early?.q === q &&
  early.index === index &&
  early.version === index.version &&
  early.wordList === wordList;

/**
 * Reads the member of a token that is validly signed, with the home unit's shelf. While PostgreSQL
 * works on that, the query is matched, which depends on neither.
 */
export async function findSearcher(club, id, { q }) {
  const reading = findMemberWithHomeShelf(club.db, id);
  if (club.db.engine !== 'postgres' || typeof q !== 'string' || q.length > MAX_SEARCH_LENGTH) {
    return reading;
  }
  // By the next pass of the event loop, the pool has sent the query.
  const matching = yieldToEventLoop().then(() => matchEarly(club, q.trim()));
  const [member, early] = await Promise.all([reading, matching]);
  return member && Object.assign(member, { early });
}

/** A page as JSON text. `member` is from `findSearcher`. */
export async function searchProducts(club, member, query) {
  const { q, unitId, cursor } = query;
  const isElsewhere = unitId && unitId !== member.homeUnitId;
  const catalogue = await openCatalogue(
    club,
    isElsewhere ? await requireShelf(club.db.read, unitId) : member,
  );
  const { early } = member;
  const matches = stillHolds(early, catalogue, q) ? early.matches : matchProducts(catalogue, q);
  if (!cursor) emptySearchesOf(club).note(member.id, q, q !== '' && foundNothing(matches));
  return writePage(catalogue, matches, query);
}

/** The categories that hold a product on sale, largest first. */
export async function listCategories(club) {
  const { index } = await searchIndexOf(club).get();
  const items = [...index.categories.values()]
    .filter(({ name, productCount }) => name && productCount > 0)
    .map(({ name, productCount }) => ({ name, productCount }))
    .sort((a, b) => b.productCount - a.productCount || compareText(a.name, b.name));
  return { items, nextCursor: null };
}
