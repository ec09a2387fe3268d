import { fieldIn, idIn } from '../index/product-index.js';
import { FIELD } from '../text/describe-product.js';
import { isVague, SALTS } from '../text/word-classes.js';

// A first word that leads to more unrelated medicines than this is a maker's name, such as "Apo".
const MAX_INGREDIENTS_OF_BRAND = 4;

function ingredientWordsOf({ entries, starts, vocabulary }, slot) {
  return entries
    .slice(starts[slot], starts[slot + 1])
    .filter((entry) => fieldIn(entry) === FIELD.ingredient)
    .map((entry) => vocabulary.keys[idIn(entry)])
    .filter((key) => /^\p{L}{4,}$/u.test(key) && !isVague(key) && !SALTS.has(key));
}

/**
 * What the catalogue says of a word as a brand: `{isMaker, ingredientWords}`, where the words are
 * those that all products with that first word share.
 */
export function describeBrand({ index, isShown }, word) {
  const { entries, starts, vocabulary } = index;
  const id = vocabulary.ids.get(word);
  const leaders = new Set();
  let shared = null;
  for (const slot of vocabulary.medicineUses[id] > 0 ? vocabulary.postings[id] : []) {
    if (!isShown[slot] || idIn(entries[starts[slot]]) !== id) continue;
    const words = ingredientWordsOf(index, slot);
    shared = shared?.filter((one) => words.includes(one)) ?? words;
    leaders.add(words[0]);
    if (shared.length === 0 && leaders.size > MAX_INGREDIENTS_OF_BRAND) {
      return { isMaker: true, ingredientWords: [] };
    }
    // A generic is named after its ingredient.
    if (words.includes(word)) return { isMaker: false, ingredientWords: [] };
  }
  return { isMaker: false, ingredientWords: [...new Set(shared)] };
}
