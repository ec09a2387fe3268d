import { LRUCache } from 'lru-cache';
import { toInstant } from '#backend/http/answers';
import { levelIn, momentIn, shownLevel, toAvailability, trustedSince } from '#backend/stock/levels';
import { fold } from '#shared/text';
import { compareText } from './index/sorted.js';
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

/** The answer to a search as JSON text, joined from each product's ready-made JSON. */
export function answerSearch({ clock, settings }, index, shelf, query) {
  const since = trustedSince(clock.now(), settings);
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
export function listCategories(index) {
  const items = [...index.categories.values()]
    .filter(({ name, productCount }) => name && productCount > 0)
    .map(({ name, productCount }) => ({ name, productCount }))
    .sort((a, b) => b.productCount - a.productCount || compareText(a.name, b.name));
  return { items, nextCursor: null };
}
