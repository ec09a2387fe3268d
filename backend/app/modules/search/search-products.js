import { LRUCache } from 'lru-cache';
import {
  levelIn,
  momentIn,
  requireShelf,
  shelfCacheOf,
  shownLevel,
  toAvailability,
  trustedSince,
} from '#modules/stock';
import { toInstant } from '#platform/http/responses';
import { fold } from '#shared/text';
import { compareText } from './index/sorted.js';
import { searchIndexOf } from './live-index.js';
import { matchProducts } from './match.js';
import { encodeSearchCursor } from './schemas.js';
import { selectPage } from './select-page.js';

const NO_SUCH_CATEGORY = -1;

const UNREPORTED = JSON.stringify(toAvailability(undefined));

// A unit reports many products at one moment, and writing a date costs more than finding them.
const writtenMoments = new LRUCache({ max: 10_000, memoMethod: toInstant });

function availabilityJson(packed, since) {
  if (packed === undefined) return UNREPORTED;
  const updatedAt = momentIn(packed);
  const level = shownLevel({ level: levelIn(packed), updatedAt }, since);
  const written = writtenMoments.get(updatedAt) ?? writtenMoments.memo(updatedAt);
  return `{"level":"${level}","updatedAt":"${written}"}`;
}

/** The response to a search as JSON text, joined from each product's ready-made JSON. */
export async function searchProducts(club, query) {
  const stored = query.unitId ? await requireShelf(club.db.read, query.unitId) : undefined;
  const index = await searchIndexOf(club).get(stored?.catalogueRevision);
  const shelf = await shelfCacheOf(club).asOf(stored);
  const since = trustedSince(club.clock.now(), club.settings);
  const matches = matchProducts(index, query.q);
  const { slots, next } = selectPage(index, matches, {
    categoryId: query.category
      ? (index.categories.get(fold(query.category))?.id ?? NO_SUCH_CATEGORY)
      : undefined,
    inStock: query.inStock,
    isHeld: (product) => shelf.holds(product, since),
    limit: query.limit,
    cursor: query.cursor,
  });

  const items = slots.map((slot) => {
    const availability = availabilityJson(shelf.packedOf(index.numbers[slot]), since);
    const { identityJson, offerJson } = index.products[slot];
    return `{${identityJson},${offerJson},"availability":${availability},"match":"${matches.match}"}`;
  });
  const rest = JSON.stringify({ nextCursor: next && encodeSearchCursor(next), ...matches.guesses });
  return `{"items":[${items.join(',')}],${rest.slice(1)}`;
}

/** The categories that hold a product on sale, largest first. */
export async function listCategories(club) {
  const index = await searchIndexOf(club).get();
  const items = [...index.categories.values()]
    .filter(({ name, productCount }) => name && productCount > 0)
    .map(({ name, productCount }) => ({ name, productCount }))
    .sort((a, b) => b.productCount - a.productCount || compareText(a.name, b.name));
  return { items, nextCursor: null };
}
