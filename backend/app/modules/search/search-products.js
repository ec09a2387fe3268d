import { requireShelf, shelfCacheOf, trustedSince } from '#modules/stock';
import { fold } from '#shared/text';
import { foundNothing } from './empty-searches/list.js';
import { emptySearchesOf } from './empty-searches/record.js';
import { compareText } from './index/sorted.js';
import { searchIndexOf } from './live-index.js';
import { matchProducts } from './matching/match.js';
import { encodeSearchCursor } from './schemas.js';
import { byPopularity, selectPage } from './select-page.js';

/** The catalogue and a unit's stock, as current as `storedShelf`, which was just read. */
export async function openCatalogue(club, storedShelf) {
  const { index, wordList } = await searchIndexOf(club).get(storedShelf.catalogueRevision);
  const shelf = await shelfCacheOf(club).asOf(storedShelf);
  const since = trustedSince(club.clock.now(), club.settings);
  return {
    index,
    wordList,
    isHeld: (number) => shelf.holds(number, since),
    availabilityOf: (slot) => shelf.availabilityOf(index.numbers[slot], since),
  };
}

/** A test of whether a slot is in `category`, which every slot passes if there is none. */
export function inCategory({ categories, categoryIds }, category) {
  const id = category && categories.get(fold(category))?.id;
  return (slot) => !category || categoryIds[slot] === id;
}

/** Joined from each product's ready-made JSON, since writing 20 products takes as long as finding them. */
function toResponseJson({ index, availabilityOf }, { slots, next }, { match, notes }) {
  const items = slots.map((slot) => {
    const product = index.products[slot];
    product.json ??= JSON.stringify(product.response).slice(0, -1);
    const { level, updatedAt } = availabilityOf(slot);
    return `${product.json},"availability":{"level":"${level}","updatedAt":${updatedAt && `"${updatedAt}"`}},"match":"${match}"}`;
  });
  const rest = JSON.stringify({ nextCursor: next && encodeSearchCursor(next), ...notes });
  return `{"items":[${items.join()}],${rest.slice(1)}`;
}

/** A page as JSON text. `member` is from `findMemberWithHomeShelf`. */
export async function searchProducts(
  club,
  member,
  { q, unitId, category, inStock, limit, cursor },
) {
  const isElsewhere = unitId && unitId !== member.homeUnitId;
  const catalogue = await openCatalogue(
    club,
    isElsewhere ? await requireShelf(club.db.read, unitId) : member,
  );
  const { index, isHeld } = catalogue;
  const matches = matchProducts(catalogue, q);
  if (!cursor) emptySearchesOf(club).note(member.id, q, q !== '' && foundNothing(matches));
  const page = selectPage(index, matches, {
    compare: byPopularity(index, { isBrowsing: q === '' }),
    accepts: inCategory(index, category),
    isLater: (slot) => index.needsPrescription[slot],
    isHeld,
    inStock,
    limit,
    cursor,
  });
  return toResponseJson(catalogue, page, matches);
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
