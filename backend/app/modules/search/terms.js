import { concentrationKey, numberKey, strengthKey, tokenize } from '#modules/catalogue';
import { invalidField } from '#platform/errors';
import { correct } from './correction.js';
import { KNOWN_DRUG_NAMES } from './known-drugs.js';

/** Scoring keeps one bit for each term. */
export const MAX_TERMS = 30;

// People ask for "tablets" where a register writes "tablet". No other word is treated so.
const PLURAL_FORM = /^(tablet|caplet|capsule|lozenge|sachet|comprime|gelule|ampoule|vial)s$/;

function keyOf(token) {
  if (token.word) return token.word;
  if (token.per) return concentrationKey(token);
  return token.scale ? strengthKey(token) : numberKey(token.value);
}

/** The ids that `keys` match among the products on sale, and how many products that may be. */
function lookUp(vocabulary, keys, { asPrefix }) {
  const ids = [];
  const wholeIds = [];
  let size = 0;
  for (const key of keys) {
    const wholeId = vocabulary.ids.get(key);
    for (const id of asPrefix ? vocabulary.startingWith(key) : [wholeId]) {
      if (!(vocabulary.uses[id] > 0)) continue;
      ids.push(id);
      if (id === wholeId) wholeIds.push(id);
      size += vocabulary.postings[id].length;
    }
  }
  return { ids, wholeIds, size };
}

function toTerm(token, vocabulary, isLast) {
  const key = keyOf(token);
  const isPlainWord = Boolean(token.word) && !token.digits;
  const singular = PLURAL_FORM.exec(key)?.[1];
  let found = lookUp(vocabulary, singular ? [key, singular] : [key], { asPrefix: isPlainWord });
  let corrections = null;
  if (found.size === 0 && isPlainWord) {
    corrections = correct(key, vocabulary, { isLast });
    found = lookUp(vocabulary, corrections, { asPrefix: true });
  }
  return {
    token,
    corrections,
    isAmount: !token.word,
    namesDrug: (corrections ?? [key]).some((word) => KNOWN_DRUG_NAMES.has(word)),
    ids: found.ids,
    wholeIds: found.wholeIds,
    size: found.size,
  };
}

/** What each word and amount of a query matches in the catalogue, corrected where it must be. */
export function readTerms(query, vocabulary) {
  const tokens = tokenize(query);
  if (tokens.length > MAX_TERMS) {
    throw invalidField('q', `Search for at most ${MAX_TERMS} words at a time.`);
  }
  return tokens.map((token, at) => toTerm(token, vocabulary, at === tokens.length - 1));
}
