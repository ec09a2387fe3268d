import { LRUCache } from 'lru-cache';
import { isUnspaced } from '#modules/catalogue';
import { joinedKey } from '../text/describe-product.js';
import { singularOf, stemOf } from '../text/word-forms.js';

const MIN_JOINED_LENGTH = 5;
const MAX_CACHED_IDS = 500_000;
const IDS_PER_CACHE_ENTRY = 50;

/**
 * Finds the keys that a typed word matches, among the products that a search may show. Each finding
 * is a `KeySet`: `{whole, stems, prefixes, size}`, three lists of ids and a bound on their products.
 * It holds for one version of the index, and caches, since each keystroke repeats the earlier words.
 */
export class Lexicon {
  #cache = new LRUCache({
    maxSize: MAX_CACHED_IDS,
    sizeCalculation: (found) => IDS_PER_CACHE_ENTRY + (found.prefixes?.length ?? 0),
  });

  constructor(vocabulary, uses) {
    this.vocabulary = vocabulary;
    this.uses = uses;
  }

  /** What `find()` gives, which must be an object that depends only on `key` and the index. */
  cached(key, find) {
    let found = this.#cache.get(key);
    if (!found) this.#cache.set(key, (found = find()));
    return found;
  }

  /** Keys that match only as they are, such as amounts. `lesser` ones count for less. */
  keys(keys, lesser = []) {
    const toIds = (list) => list.map((key) => this.vocabulary.ids.get(key));
    return this.#toKeySet(toIds(keys), [], toIds(lesser));
  }

  /** A word with its plural, its stem unless it names a medicine, and itself written as two. */
  word(word, asPrefix = false) {
    return this.cached(asPrefix ? `${word}*` : word, () => this.#findWord(word, asPrefix));
  }

  /** One word of the catalogue that was typed as two: "tooth paste". */
  joined(word, asPrefix) {
    const { ids } = this.vocabulary;
    const forms = [ids.get(word), ids.get(singularOf(word)), ids.get(`${word}s`)];
    return this.#toKeySet(forms, [], asPrefix ? this.vocabulary.startingWith(word) : []);
  }

  #findWord(word, asPrefix) {
    const { vocabulary } = this;
    const { ids, keys, medicineUses } = vocabulary;
    if (/^[-#]|\d/.test(word)) return this.keys([word]);
    if (isUnspaced(word)) {
      const holding = vocabulary.unspaced.filter((id) => keys[id].includes(word));
      return this.#toKeySet([ids.get(word)], holding, []);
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
      for (const form of [word, singular, `${singular}s`]) whole.push(ids.get(joinedKey(form)));
    }
    return this.#toKeySet(whole, stems, asPrefix ? vocabulary.startingWith(word) : []);
  }

  #toKeySet(wholeIds, stemIds, prefixIds) {
    const keySet = { whole: [], stems: [], prefixes: [], size: 0, categories: null };
    this.#fill(keySet, keySet.whole, wholeIds);
    this.#fill(keySet, keySet.stems, stemIds);
    this.#fill(keySet, keySet.prefixes, prefixIds);
    return keySet;
  }

  #fill(keySet, list, ids) {
    for (const id of ids) {
      if (id === undefined || this.uses[id] === 0 || keySet.whole.includes(id)) continue;
      list.push(id);
      keySet.size += this.vocabulary.postings[id].length;
    }
  }
}

const lexicons = new WeakMap();

/** The lexicon of an index as it is now, for members or for staff. */
export function lexiconOf(index, isForStaff) {
  const { vocabulary, version } = index;
  if (lexicons.get(index)?.version !== version) {
    const [members, staff] = [vocabulary.uses, vocabulary.allUses].map(
      (uses) => new Lexicon(vocabulary, uses),
    );
    lexicons.set(index, { version, members, staff });
  }
  return lexicons.get(index)[isForStaff ? 'staff' : 'members'];
}
