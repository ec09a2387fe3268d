import { fieldIn, idIn, ownerIn } from './index/product-index.js';
import { MAX_TERMS } from './terms.js';
import { FIELD } from './text/describe-product.js';
import { WHOLE_PRODUCT } from './text/owners.js';

// By field, for a prefix and then for a whole word.
const WEIGHTS = Int32Array.from(
  [
    [28, 40], // first word
    [16, 24], // title
    [16, 24], // rest of the name
    [10, 12], // ingredient
    [5, 6], // category
    [2, 3], // description
  ].flat(),
);
const WHOLE_TITLE_BONUS = 3;
const TYPED_ORDER_BONUS = 2;
const SINGLE_DRUG_BONUS = 1;

export const NO_MATCH = 0;

const WHOLE_PRODUCT_BIT = 1 << WHOLE_PRODUCT;
const lowestBit = (bits) => 31 - Math.clz32(bits & -bits);
const bitsWhere = (terms, test) =>
  terms.reduce((bits, term, at) => (test(term, at) ? bits | (1 << at) : bits), 0);

// Reused by every search, which runs from start to end without waiting.
let termsOfKey = new Int32Array(0);
let wholeTermsOfKey = new Int32Array(0);
const weights = new Int32Array(MAX_TERMS);
const positions = new Int32Array(MAX_TERMS);
const owners = new Int32Array(MAX_TERMS);

/** For each amount, the words typed beside it: "amlodipine 5 mg valsartan 80 mg" is two pairs. */
function wordsBesideAmounts(terms, amounts) {
  const step = terms[0].isAmount ? 1 : -1;
  const hasSeveral = (amounts & (amounts - 1)) !== 0;
  return terms.map((_, at) => {
    let words = 0;
    for (let other = at + step; hasSeveral && terms[other]?.isAmount === false; other += step) {
      words |= 1 << other;
    }
    return words;
  });
}

/** The ingredients that `words` name. A word that several share, such as a salt, counts last. */
function ingredientsNamedBy(words) {
  let certain = 0;
  let shared = 0;
  for (let left = words; left !== 0; left &= left - 1) {
    const named = owners[lowestBit(left)] & ~WHOLE_PRODUCT_BIT;
    if ((named & (named - 1)) === 0) certain |= named;
    else shared |= named;
  }
  return certain || shared;
}

/** Scores products against one query. Call `release` before making another. */
export class Scorer {
  /** The terms that the product scored last matched, one bit each. */
  matched = 0;

  constructor(index, terms) {
    this.index = index;
    this.terms = terms;
    this.amounts = bitsWhere(terms, (term) => term.isAmount);
    this.words = bitsWhere(terms, (term) => !term.isAmount);
    // In "hydrocodone 5/325" only the 5 is said of hydrocodone.
    this.ownedAmounts = bitsWhere(
      terms,
      ({ isAmount, token }, at) => isAmount && !(terms[at - 1]?.isAmount && /[/;]/.test(token.gap)),
    );
    this.wordsBeside = wordsBesideAmounts(terms, this.amounts);
    // "Can be taken with ibuprofen" must not make paracetamol an exact "ibuprofen 500 mg".
    this.notInDescription = this.amounts ? bitsWhere(terms, (term) => term.namesDrug) : 0;

    const size = index.vocabulary.keys.length;
    if (termsOfKey.length < size) {
      termsOfKey = new Int32Array(2 * size);
      wholeTermsOfKey = new Int32Array(2 * size);
    }
    terms.forEach(({ ids, wholeIds }, at) => {
      for (const id of ids) termsOfKey[id] |= 1 << at;
      for (const id of wholeIds) wholeTermsOfKey[id] |= 1 << at;
    });
  }

  release() {
    for (const { ids } of this.terms)
      for (const id of ids) termsOfKey[id] = wholeTermsOfKey[id] = 0;
  }

  /** `required` has a bit for each term that the product must match. */
  score(slot, required) {
    const { entries, starts, titleLengths, drugCounts } = this.index;
    let matched = 0;
    let titleWords = 0;
    for (let at = starts[slot], end = starts[slot + 1]; at < end; at += 1) {
      const entry = entries[at];
      let hits = termsOfKey[idIn(entry)];
      if (hits === 0) continue;
      const field = fieldIn(entry);
      const whole = wholeTermsOfKey[idIn(entry)];
      if (field === FIELD.description) hits &= ~this.notInDescription;
      if (field <= FIELD.title && whole !== 0) titleWords += 1;
      for (; hits !== 0; hits &= hits - 1) {
        const term = lowestBit(hits);
        const weight = WEIGHTS[2 * field + ((whole >> term) & 1)];
        if ((matched & (1 << term)) === 0) weights[term] = owners[term] = 0;
        matched |= 1 << term;
        owners[term] |= 1 << ownerIn(entry);
        if (weight > weights[term]) {
          weights[term] = weight;
          positions[term] = at;
        }
      }
    }
    if ((matched & required) !== required) return NO_MATCH;
    const drugCount = drugCounts[slot];
    if (drugCount > 1) matched &= ~this.#amountsOfOtherDrugs(matched, drugCount);
    if ((matched & required) !== required) return NO_MATCH;
    this.matched = matched;

    let score = drugCount > 1 ? 0 : SINGLE_DRUG_BONUS;
    if (titleWords === titleLengths[slot]) score += WHOLE_TITLE_BONUS;
    let previous = Infinity;
    for (let left = matched; left !== 0; left &= left - 1) {
      const term = lowestBit(left);
      score += weights[term] + (positions[term] > previous ? TYPED_ORDER_BONUS : 0);
      previous = positions[term];
    }
    return score;
  }

  /** In a combination, the amounts that are not known to belong to a drug that was asked for. */
  #amountsOfOtherDrugs(matched, drugCount) {
    const everyDrug = ((1 << drugCount) - 1) << 1;
    let foreign = 0;
    for (let left = matched & this.ownedAmounts; left !== 0; left &= left - 1) {
      const term = lowestBit(left);
      const asked = ingredientsNamedBy(this.wordsBeside[term]) || ingredientsNamedBy(this.words);
      if (asked === 0 || asked === everyDrug) continue;
      if ((owners[term] & (asked | WHOLE_PRODUCT_BIT)) === 0) foreign |= 1 << term;
    }
    return foreign;
  }
}
