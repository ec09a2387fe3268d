import { fieldIn, idIn, ownerIn } from '../index/product-index.js';
import { FIELD } from '../text/describe-product.js';
import { KNOWN_DRUG_NAMES } from '../text/known-drugs.js';
import { WHOLE_PRODUCT } from '../text/owners.js';
import { isVague } from '../text/word-classes.js';
import { isEnglish } from '../text/word-forms.js';

// How well a key matches a word. A prefix is 0.
const STEM = 1;
const WHOLE = 2;
const WHOLE_PRODUCT_BIT = 1 << WHOLE_PRODUCT;
// The words of one reading count for less where they stand apart.
const SCATTERED = 0.8;
const MAX_POSITION = 2 ** 20;

const namesDrug = ({ word }, { ids, medicineUses }) =>
  KNOWN_DRUG_NAMES.has(word) ||
  (medicineUses[ids.get(word)] > 0 && !isEnglish(word) && !isVague(word));

/** The ingredients that the `words` name. A word that several share, such as a salt, counts last. */
function ingredientsNamedBy(words) {
  let certain = 0;
  let shared = 0;
  for (const { weight, owners } of words) {
    const named = weight > 0 ? owners & ~WHOLE_PRODUCT_BIT : 0;
    if ((named & (named - 1)) === 0) certain |= named;
    else shared |= named;
  }
  return certain || shared;
}

/** The words typed beside a dose: "amlodipine 5 mg valsartan 80 mg" is two pairs. */
function wordsBeside(states, at) {
  const step = states[0].term.token.word ? -1 : 1;
  const words = [];
  for (let other = at + step; states[other]?.term.token.word; other += step) {
    words.push(states[other]);
  }
  return words;
}

/**
 * Matches products, one at a time, against the readings of a query's terms. After `match(slot)`,
 * each of `states` tells how its term fared: its `weight` is 0 where it did not match.
 */
export class TermMatcher {
  /** How many words of the product's title the query holds whole. */
  titleWords = 0;
  /** For each key, its first hit. A hit names a key set that holds the key, and any further hit. */
  #firstHits;
  #hits = [null];
  #keySetStates = new Map();
  #doses;

  /** `weights` has, for each field, the worth of a prefix, a shared stem and a whole word, as whole numbers. */
  constructor(index, terms, readingsOf, weights) {
    this.index = index;
    this.weights = weights;
    this.#firstHits = new Uint32Array(index.vocabulary.keys.length);
    const hasAmounts = terms.some(({ token }) => !token.word);

    this.states = terms.map((term) => {
      // "Can be taken with ibuprofen" must not make paracetamol an exact "ibuprofen 500 mg".
      const notInDescription = hasAmounts && namesDrug(term.token, index.vocabulary);
      const ignored =
        (notInDescription << FIELD.description) | (!term.mayBeNegated << FIELD.absent);
      const readings = readingsOf(term).map((reading) => ({
        reading,
        parts: reading.keySets.map((keySet) =>
          this.#stateOf(keySet, ignored, term.role !== 'meaning'),
        ),
      }));
      return {
        term,
        readings,
        weight: 0,
        reading: null,
        readingCount: 0,
        field: 0,
        isWhole: false,
        first: 0,
        last: 0,
        owners: 0,
      };
    });

    const amounts = this.states.filter(({ term }) => !term.token.word);
    this.words = this.states.filter(({ term }) => term.role === 'word');
    // In "hydrocodone 5/325" only the 5 is said of hydrocodone.
    const isListed = (at) =>
      at > 0 && !terms[at - 1].token.word && /[/;]/.test(terms[at].token.gap);
    this.#doses = amounts
      .map((state) => this.states.indexOf(state))
      .filter((at) => !isListed(at))
      .map((at) => ({
        state: this.states[at],
        beside: amounts.length > 1 ? wordsBeside(this.states, at) : [],
      }));
  }

  #stateOf(keySet, ignored, isTyped) {
    let state = this.#keySetStates.get(keySet);
    if (state) return state;
    state = { ignored, isTyped, slot: -1, weight: 0, field: 0, quality: 0, position: 0, owners: 0 };
    this.#keySetStates.set(keySet, state);
    [keySet.prefixes, keySet.stems, keySet.whole].forEach((ids, quality) => {
      let hit = null;
      for (const id of ids) {
        const next = this.#hits[this.#firstHits[id]];
        if (hit?.next !== next) this.#hits.push((hit = { state, quality, next }));
        this.#firstHits[id] = this.#hits.length - 1;
      }
    });
    return state;
  }

  match(slot) {
    this.#readEntries(slot);
    for (const state of this.states) this.#chooseReading(state, slot);
    const drugCount = this.index.drugCounts[slot];
    if (drugCount > 1) this.#dropDosesOfOtherDrugs(drugCount);
  }

  #readEntries(slot) {
    const { entries, starts, positions } = this.index;
    const firstHits = this.#firstHits;
    this.titleWords = 0;
    for (let at = starts[slot], end = starts[slot + 1]; at < end; at += 1) {
      const entry = entries[at];
      const firstHit = firstHits[idIn(entry)];
      if (firstHit === 0) continue;
      const field = fieldIn(entry);
      let isWhole = false;
      for (let hit = this.#hits[firstHit]; hit !== null; hit = hit.next) {
        const { state, quality } = hit;
        if (state.ignored & (1 << field)) continue;
        if (state.slot !== slot) state.weight = state.owners = 0;
        state.slot = slot;
        state.owners |= 1 << ownerIn(entry);
        isWhole ||= quality === WHOLE && state.isTyped;
        const weight = this.weights[3 * field + quality];
        if (weight <= state.weight) continue;
        state.weight = weight;
        state.field = field;
        state.quality = quality;
        state.position = positions[at];
      }
      if (isWhole && field <= FIELD.title) this.titleWords += 1;
    }
  }

  #chooseReading(state, slot) {
    state.weight = state.readingCount = 0;
    for (const { reading, parts } of state.readings) {
      let sum = 0;
      let first = MAX_POSITION;
      let last = 0;
      let owners = 0;
      for (const part of parts) {
        if (part.slot !== slot || part.weight === 0) {
          sum = 0;
          break;
        }
        sum += part.weight;
        first = Math.min(first, part.position);
        last = Math.max(last, part.position);
        owners |= part.owners;
      }
      if (sum === 0) continue;
      state.readingCount += 1;
      const share = reading.share * (last - first < parts.length ? 1 : SCATTERED);
      const weight = Math.ceil((sum / parts.length) * share) | 0;
      if (weight <= state.weight) continue;
      state.weight = weight;
      state.reading = reading;
      state.field = parts[0].field;
      state.isWhole = parts[0].quality >= STEM;
      state.first = first;
      state.last = last;
      state.owners = owners;
    }
  }

  /** In a combination, a dose counts only if it is known to belong to a drug that was asked for. */
  #dropDosesOfOtherDrugs(drugCount) {
    const everyDrug = ((1 << drugCount) - 1) << 1;
    for (const { state, beside } of this.#doses) {
      if (state.weight === 0) continue;
      const asked = ingredientsNamedBy(beside) || ingredientsNamedBy(this.words);
      if (asked === 0 || asked === everyDrug) continue;
      if ((state.owners & (asked | WHOLE_PRODUCT_BIT)) === 0) state.weight = 0;
    }
  }
}
