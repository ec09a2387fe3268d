import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { matchProducts } from './matching/match.js';
import { byPopularity, selectPage } from './select-page.js';

/** A smaller catalogue is quick to search anyway. */
export const MIN_PRODUCTS_TO_WARM_UP = 2000;
const PRODUCTS_TYPED = 150;
const WORDS_TYPED = 3;

/** Node compiles code only once it has run often, and until then a search takes three times as long. */
export async function warmUp(catalogue) {
  const { index } = catalogue;
  const names = Array.from(index.slotsByName, (slot) => index.products[slot].response.name);
  const wordsAt = (at) =>
    names[Math.floor((at * names.length) / (PRODUCTS_TYPED + 1))].split(/\s+/);
  const page = { accepts: () => true, isHeld: (number) => number % 2 === 0, limit: 20 };
  for (let at = 0; at < PRODUCTS_TYPED; at += 1) {
    // Another product's word leads to related results, and a dropped letter to a correction.
    const typed = [...wordsAt(at).slice(0, WORDS_TYPED), wordsAt(at + 1).at(-1)]
      .join(' ')
      .slice(0, 40);
    const text = at % 4 === 0 ? typed.slice(0, 3) + typed.slice(4) : typed;
    for (let length = 2; length <= text.length; length += 2) {
      const matches = matchProducts(catalogue, text.slice(0, length));
      selectPage(index, matches, { ...page, compare: byPopularity(index, { isBrowsing: false }) });
    }
    await yieldToEventLoop();
  }
}
