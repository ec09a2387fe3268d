import { levelIn, momentIn, toAvailability, trustedSince } from '#backend/stock/levels';
import { fold } from '#shared/text';
import { compareText } from './index/sorted.js';
import { matchProducts } from './match.js';
import { encodeSearchCursor } from './schemas.js';
import { selectPage } from './select-page.js';

const NO_SUCH_CATEGORY = -1;

function availabilityJson(packed, since) {
  const record =
    packed === undefined ? undefined : { level: levelIn(packed), updatedAt: momentIn(packed) };
  return JSON.stringify(toAvailability(record, since));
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
    return `${index.products[slot].json},"availability":${availability},"match":"${matches.match}"}`;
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
