import { SOURCE, toReading } from '../query/readings.js';
import { FIELD } from '../text/describe-product.js';
import { KNOWN_DRUG_NAMES } from '../text/known-drugs.js';
import { negatedWithin } from '../text/negation.js';
import { isVague, SALTS } from '../text/word-classes.js';
import { isEnglish } from '../text/word-forms.js';
import { describeBrand } from './brands.js';
import { newCandidates } from './candidates.js';
import { createRanking } from './related-ranking.js';
import { TermMatcher } from './term-matcher.js';

// By field, what percentage of a term a prefix, a shared stem and a whole word answer.
const WEIGHTS = [
  [80, 90, 100], // first word
  [80, 90, 100], // title
  [80, 90, 100], // rest of the name
  [70, 80, 90], // ingredient
  [40, 55, 60], // category
  [30, 40, 45], // description
  [0, 0, 0], // said to be absent
].flat();
const BRAND_SHARE = 0.8;
const PART_OF_PHRASE_SHARE = 0.8;
// Scores are whole numbers, and products within one point are equal matches.
const POINTS = 30;

function toRelatedTerm(
  term,
  readings,
  { isMaker = false, isVagueAlone = false, isVague: saysLittle },
) {
  const { token, span, role, lettered, mayBeNegated, isOptional } = term;
  return {
    token,
    span,
    role,
    lettered,
    mayBeNegated,
    isOptional,
    readings,
    isMaker,
    isVagueAlone,
    isVague: saysLittle,
  };
}

function readTerms(scope, terms, readingsOf) {
  return terms.map((term) => {
    const readings = readingsOf(term, SOURCE.wordList);
    if (term.role !== 'word') return toRelatedTerm(term, readings, { isVague: true });
    const { word } = term.token;
    const { isMaker, ingredientWords } = scope.lexicon.cached(`brand ${word}`, () =>
      describeBrand(scope, word),
    );
    if (ingredientWords.length > 0) {
      const keySets = ingredientWords.map((one) => scope.lexicon.word(one));
      readings.push(toReading(keySets, { source: SOURCE.brand, share: BRAND_SHARE }));
    }
    const longPhrases = term.phrases.filter(({ span }) => span.length > 1);
    // "Sleep" alone says less than what "can't sleep" stands for.
    if (longPhrases.some(({ kind }) => kind === 'complaint')) {
      for (const reading of readings) if (!reading.phrase) reading.share = PART_OF_PHRASE_SHARE;
    }
    const isVagueAlone = (isVague(word) && !term.lettered) || Boolean(negatedWithin(word));
    const saysLittle = isVagueAlone && longPhrases.length === 0;
    return toRelatedTerm(term, readings, {
      isMaker,
      isVagueAlone,
      isVague: saysLittle || (isMaker && !isEnglish(word)),
    });
  });
}

/** Whether a term's match makes a result, which "tablets" alone does not. */
const saysEnough = ({ weight, term, reading }) =>
  weight > 0 && !term.isVague && (!term.isVagueAlone || reading.phrase);

const namesProduct = (state) => {
  const { term, reading, field, isWhole } = state;
  if (!saysEnough(state) || reading.source > SOURCE.brand) return false;
  if (field === FIELD.ingredient) return isWhole || term.token.word.length > 4;
  if (field === FIELD.firstWord) return !term.isMaker && term.token.word.length > 2;
  return field < FIELD.ingredient && KNOWN_DRUG_NAMES.has(term.token.word);
};

/**
 * The products that answer most of a query, as `{slots, scores, matcher}`, or null. Every one
 * matches all the terms that the best does, so what is left out of that one is true of the list.
 */
export function matchMost(scope, query, readingsOf, accepts) {
  const { index, isShown } = scope;
  const terms = readTerms(scope, query.terms, readingsOf);
  if (terms.every((term) => term.isVague || term.readings.length === 0)) return null;
  const unknown = terms
    .filter(({ role, readings }) => role === 'word' && readings.length === 0)
    .map(({ token }) => token.word);
  // Whoever asks for a drug that the chain lacks is not offered some other medicine.
  const lacksDrug = unknown.some((word) => KNOWN_DRUG_NAMES.has(word));
  // Beside an unknown name, "potassium" is more likely that drug's salt than a medicine of its own.
  const mayLackDrug = lacksDrug || !unknown.every(isEnglish);

  const matcher = new TermMatcher(index, terms, ({ readings }) => readings, WEIGHTS);
  const { states } = matcher;
  const ranking = createRanking(index, terms, query.tokens);
  const withoutSalts = states.filter(({ term }) => !SALTS.has(term.token.word));
  const seen = new Uint8Array(isShown.length);
  const found = [];
  let best = null;

  function visit(slot) {
    matcher.match(slot);
    let matched = 0;
    for (let at = 0; at < states.length; at += 1) if (states[at].weight > 0) matched |= 1 << at;
    const isMedicine = index.isMedicine[slot];
    const counts =
      index.needsPrescription[slot] || (lacksDrug && isMedicine) ? namesProduct : saysEnough;
    const evidence = mayLackDrug && isMedicine ? withoutSalts : states;
    if (!evidence.some(counts) || !accepts(slot)) return;
    const product = { slot, score: ranking.score(slot, states), matched };
    found.push(product);
    if (best === null || product.score > best.score) best = product;
  }

  // The weightiest terms go first, until the others together could not make a better product.
  const left = states
    .map((_, at) => at)
    .sort((a, b) => ranking.importances[b] - ranking.importances[a]);
  for (const at of left.filter((one) => !terms[one].isVague)) {
    if (best !== null && best.score >= ranking.boundOf(left)) break;
    for (const slot of newCandidates(scope, terms[at].readings, seen)) visit(slot);
    left.splice(left.indexOf(at), 1);
  }
  if (!best) return null;

  const kept = found.filter(({ matched }) => (matched & best.matched) === best.matched);
  return {
    slots: kept.map(({ slot }) => slot),
    scores: kept.map(({ score }) => Math.round(score * POINTS)),
    matcher,
    bestSlot: best.slot,
  };
}
