import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Shelf } from '#modules/stock';
import { matchProducts } from './matching/match.js';
import { withShelf, writePage } from './result-page.js';
import { searchQuery } from './schemas.js';
import { STARTING_ENTRIES } from './word-list/word-list.js';

/** A smaller catalogue is quick to search anyway. */
export const MIN_PRODUCTS_TO_WARM_UP = 2000;
const QUERIES_TYPED = 220;
const MAX_LENGTH = 40;
const SOME_MOMENT = Date.UTC(2020, 0);

/** Node throws compiled code away when it meets a new case, so these hold every kind of query. */
const PATTERNS = [
  ({ start, other }) => `${start} ${other}`,
  ({ phrase, end }) => `${phrase} for ${end}`,
  ({ start }) => start.slice(0, 3) + start.slice(4),
  ({ end, other }) => `zyqol ${end} ${other} 2.5 oz`,
  ({ first, other }) => `${first} 500mg ${other} 30 count`,
  ({ phrase, other }) => `women's ${other} ${phrase}`,
  ({ first, end }) => `${end} without ${first}`,
  ({ end, other }) => `sugar free ${other} ${end} kids`,
  ({ first, phrase }) => `vitamin b12 ${first} 10 ${phrase}`,
  ({ end, other }) => `${end.replace(/(?<=\w{4})[aeiou]/, 'y')} and ${other}`,
];

function textAt(at, { slotsByName, products }) {
  const pick = (list, place) => list[Math.floor((place * list.length) / (QUERIES_TYPED + 1))];
  const wordsAt = (place) =>
    products[pick(slotsByName, place)].response.name.toLowerCase().split(/\s+/);
  const words = wordsAt(at);
  return PATTERNS[at % PATTERNS.length]({
    first: words[0],
    start: words.slice(0, 3).join(' '),
    end: words.slice(-2).join(' '),
    other: wordsAt(at + 1).at(-1),
    phrase: pick(STARTING_ENTRIES, at).phrases[0],
  }).slice(0, MAX_LENGTH);
}

/** Node compiles code only once it has run often, and until then a search takes three times as long. */
export async function warmUp({ index, wordList }) {
  const texts = Array.from({ length: QUERIES_TYPED }, (_, at) => textAt(at, index));
  const records = Array.from({ length: MIN_PRODUCTS_TO_WARM_UP }, (_, at) => ({
    product: 2 * at,
    level: at % 3 === 0 ? 'out' : 'in_stock',
    updatedAt: SOME_MOMENT,
  }));
  const shelf = new Shelf().with(records);
  for (const text of texts) {
    for (let length = 1; length <= text.length; length += 2) {
      const { data: query } = searchQuery.safeParse({ q: text.slice(0, length) });
      const catalogue = withShelf({ index, wordList }, shelf, SOME_MOMENT);
      if (query) writePage(catalogue, matchProducts(catalogue, query.q), query);
    }
    await yieldToEventLoop();
  }
}
