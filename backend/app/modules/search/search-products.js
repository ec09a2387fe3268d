import { requireShelf, shelfCacheOf, trustedSince } from '#modules/stock';
import { fold } from '#shared/text';
import { foundNothing } from './empty-searches/list.js';
import { emptySearchesOf } from './empty-searches/record.js';
import { compareText } from './index/sorted.js';
import { searchIndexOf } from './live-index.js';
import { matchProducts } from './matching/match.js';
import { encodeSearchCursor } from './schemas.js';
import { byPopularity, selectPage } from './select-page.js';

/** The catalogue and a unit's stock, as current as the database. `unitId` may be null. */
export async function openCatalogue(club, unitId) {
  const stored = unitId ? await requireShelf(club.db.read, unitId) : undefined;
  const catalogue = await searchIndexOf(club).get(stored?.catalogueRevision);
  const shelf = await shelfCacheOf(club).asOf(stored);
  const since = trustedSince(club.clock.now(), club.settings);
  const { products, numbers } = catalogue.index;
  return {
    ...catalogue,
    isHeld: (number) => shelf.holds(number, since),
    present: (slot, match) => ({
      ...products[slot].response,
      availability: shelf.availabilityOf(numbers[slot], since),
      match,
    }),
  };
}

/** A test of whether a slot is in `category`, which every slot passes if there is none. */
export function inCategory({ categories, categoryIds }, category) {
  const id = category && categories.get(fold(category))?.id;
  return (slot) => !category || categoryIds[slot] === id;
}

export async function searchProducts(
  club,
  member,
  { q, unitId, category, inStock, limit, cursor },
) {
  const { index, wordList, isHeld, present } = await openCatalogue(
    club,
    unitId || member.homeUnitId,
  );
  const matches = matchProducts({ index, wordList }, q);
  if (!cursor) emptySearchesOf(club).note(member.id, q, q !== '' && foundNothing(matches));
  const { slots, next } = selectPage(index, matches, {
    compare: byPopularity(index, { isBrowsing: q === '' }),
    accepts: inCategory(index, category),
    isLater: (slot) => index.needsPrescription[slot],
    isHeld,
    inStock,
    limit,
    cursor,
  });
  return {
    items: slots.map((slot) => present(slot, matches.match)),
    nextCursor: next && encodeSearchCursor(next),
    ...matches.notes,
  };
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
