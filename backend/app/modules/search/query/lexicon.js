import { isUnspaced } from '#modules/catalogue';
import { joinedKey } from '../text/describe-product.js';
import { singularOf, stemOf } from '../text/word-forms.js';

const MIN_JOINED_LENGTH = 5;

/**
 * Finds the keys that a typed word matches, among the products that a search may show. Each finding
 * is a `KeySet`: `{whole, stems, prefixes, size}`, three lists of ids and a bound on their products.
 */
export class Lexicon {
  constructor(vocabulary, uses) {
    this.vocabulary = vocabulary;
    this.uses = uses;
  }

  #toKeySet(wholeIds, stemIds = [], prefixIds = []) {
    const { uses } = this;
    const { postings } = this.vocabulary;
    const keySet = { whole: [], stems: [], prefixes: [], size: 0 };
    const fill = (list, ids) => {
      for (const id of ids) {
        if (!(uses[id] > 0) || keySet.whole.includes(id)) continue;
        list.push(id);
        keySet.size += postings[id].length;
      }
    };
    fill(keySet.whole, wholeIds);
    fill(keySet.stems, stemIds);
    fill(keySet.prefixes, prefixIds);
    return keySet;
  }

  /** Keys that match only as they are, such as amounts. `lesser` ones count for less. */
  keys(keys, lesser = []) {
    const toIds = (list) => list.map((key) => this.vocabulary.ids.get(key));
    return this.#toKeySet(toIds(keys), [], toIds(lesser));
  }

  /** A word with its plural, its stem unless it names a medicine, and itself written as two. */
  word(word, { asPrefix = false } = {}) {
    const { vocabulary } = this;
    const { ids, keys, medicineUses } = vocabulary;
    if (/^[-#]|\d/.test(word)) return this.keys([word]);
    if (isUnspaced(word)) {
      const holding = vocabulary.unspaced.filter((id) => keys[id].includes(word));
      return this.#toKeySet([ids.get(word)], holding);
    }

    const singular = singularOf(word);
    const whole = [];
    const stems = [];
    const isMedicine = medicineUses[ids.get(word)] > 0;
    for (const id of vocabulary.byStem.get(stemOf(word)) ?? []) {
      if (singularOf(keys[id]) === singular) whole.push(id);
      else if (!isMedicine && !(medicineUses[id] > 0)) stems.push(id);
    }
    if (word.length >= MIN_JOINED_LENGTH) {
      whole.push(...[word, singular, `${singular}s`].map((form) => ids.get(joinedKey(form))));
    }
    return this.#toKeySet(whole, stems, asPrefix ? vocabulary.startingWith(word) : []);
  }

  /** One word of the catalogue that was typed as two: "tooth paste". */
  joined(word, { asPrefix }) {
    const { vocabulary } = this;
    const forms = [word, singularOf(word), `${word}s`].map((form) => vocabulary.ids.get(form));
    return this.#toKeySet(forms, [], asPrefix ? vocabulary.startingWith(word) : []);
  }
}
