import { SOURCE, toReading } from '../query/readings.js';
import { FIELD } from '../text/describe-product.js';
import { KNOWN_DRUG_NAMES } from '../text/known-drugs.js';
import { isVague, QUALIFIERS, SALTS } from '../text/word-classes.js';
import { isEnglish } from '../text/word-forms.js';
import { describeBrand } from './brands.js';
import { TermMatcher } from './term-matcher.js';

// By field, how much of a term a prefix, a shared stem and a whole word answer.
const WEIGHTS = [
  [0.8, 0.9, 1], // first word
  [0.8, 0.9, 1], // title
  [0.8, 0.9, 1], // rest of the name
  [0.7, 0.8, 0.9], // ingredient
  [0.4, 0.55, 0.6], // category
  [0.3, 0.4, 0.45], // description
  [0, 0, 0], // said to be absent
].flat();
const VAGUE_SHARE = 0.45;
const NUMBER_SHARE = 0.45;
const QUALIFIER_SHARE = 0.7;
const BRAND_SHARE = 0.8;
const PART_OF_PHRASE_SHARE = 0.8;
const LAST_WORD_BONUS = 0.25;
const HEAD_WORD_BONUS = 1;
const NEIGHBOUR_BONUS = 0.15;
const HEAD_BONUS = 0.2;
const POINTS = 40;

/**
 * How much a term counts. Rare words count for more, and so do those that say what a product is:
 * the last of the query's own words, and any that ends many names, as "shampoo" does.
 */
function importanceOf({ term, readings }, { index }, { isLastWord, isQualifier }) {
  if (readings.length === 0) return 0;
  const { uses, headUses } = index.vocabulary;
  const keySet = readings[0].reading.keySets.reduce((a, b) => (b.size < a.size ? b : a));
  const rarity = Math.sqrt(Math.log(2 + index.slotsByNumber.size / keySet.size) / 4);
  if (term.role === 'strength' && term.token.scale) return rarity;
  if (!term.token.word) return rarity * NUMBER_SHARE;
  if (term.role === 'absent') return rarity * QUALIFIER_SHARE;

  const sum = (counts) => keySet.whole.reduce((total, id) => total + counts[id], 0);
  const headShare = sum(headUses) / (sum(uses) + 2);
  const importance =
    rarity * (1 + HEAD_WORD_BONUS * headShare + (isLastWord ? LAST_WORD_BONUS : 0));
  return importance * (term.isVagueAlone ? VAGUE_SHARE : 1) * (isQualifier ? QUALIFIER_SHARE : 1);
}

function importancesOf(states, scope, tokens) {
  const qualifier = tokens.findIndex(({ word }, at) => at > 0 && QUALIFIERS.has(word));
  const isQualifier = ({ term }) => qualifier >= 0 && tokens.indexOf(term.token) > qualifier;
  const last = states.findLast(
    (state) => state.term.role === 'word' && !state.term.isVague && !isQualifier(state),
  );
  return states.map((state) =>
    importanceOf(state, scope, { isLastWord: state === last, isQualifier: isQualifier(state) }),
  );
}

function readTerms(scope, terms, readingsOf) {
  return terms.map((term) => {
    const readings = readingsOf(term, SOURCE.wordList);
    if (term.role !== 'word') return { ...term, readings, isVague: true };
    const { word } = term.token;
    const { isMaker, ingredientWords } = describeBrand(scope, word);
    if (ingredientWords.length > 0) {
      const keySets = ingredientWords.map((one) => scope.lexicon.word(one));
      readings.push(toReading(keySets, { source: SOURCE.brand, share: BRAND_SHARE }));
    }
    const longPhrases = term.phrases.filter(({ span }) => span.length > 1);
    // "Sleep" alone says less than what "can't sleep" stands for.
    if (longPhrases.some(({ kind }) => kind === 'complaint')) {
      for (const reading of readings) if (!reading.phrase) reading.share = PART_OF_PHRASE_SHARE;
    }
    const isVagueAlone = isVague(word) && !term.lettered;
    const saysLittle = isVagueAlone && longPhrases.length === 0;
    return {
      ...term,
      readings,
      isMaker,
      isVagueAlone,
      isVague: saysLittle || (isMaker && !isEnglish(word)),
    };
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
  const telling = terms.filter((term) => !term.isVague && term.readings.length > 0);
  if (telling.length === 0) return null;
  const unknown = terms.flatMap(({ role, token, readings }) =>
    role === 'word' && readings.length === 0 ? token.word : [],
  );
  // Whoever asks for a drug that the chain lacks is not offered some other medicine.
  const lacksDrug = unknown.some((word) => KNOWN_DRUG_NAMES.has(word));
  // Beside an unknown name, "potassium" is more likely that drug's salt than a medicine of its own.
  const mayLackDrug = lacksDrug || !unknown.every(isEnglish);

  const matcher = new TermMatcher(index, terms, ({ readings }) => readings, WEIGHTS);
  const { states } = matcher;
  const importances = importancesOf(states, scope, query.tokens);
  const withoutSalts = states.filter(({ term }) => !SALTS.has(term.token.word));
  const found = [];
  let best = null;
  const sources = states.filter(({ term }) => telling.includes(term));
  matcher.forEachCandidate(sources, isShown, (slot) => {
    matcher.match(slot);
    let score = 0;
    let matched = 0;
    let previous = null;
    let hasHead = false;
    states.forEach((state, at) => {
      if (state.weight === 0) return;
      matched |= 1 << at;
      score += state.weight * importances[at];
      if (state.first === previous?.last + 1 && state.field <= FIELD.name) score += NEIGHBOUR_BONUS;
      hasHead ||=
        state.last === index.headPositions[slot] && state.reading.phrase?.kind !== 'complaint';
      previous = state;
    });
    if (hasHead) score += HEAD_BONUS;
    if (index.drugCounts[slot] > 1) score -= 1 / POINTS;
    const isMedicine = index.isMedicine[slot];
    const counts =
      index.needsPrescription[slot] || (lacksDrug && isMedicine) ? namesProduct : saysEnough;
    const evidence = mayLackDrug && isMedicine ? withoutSalts : states;
    if (!evidence.some(counts) || !accepts(slot)) return;
    found.push({ slot, score, matched });
    if (!(best?.score >= score)) best = found.at(-1);
  });
  if (!best) return null;

  const kept = found.filter(({ matched }) => (matched & best.matched) === best.matched);
  return {
    slots: kept.map(({ slot }) => slot),
    scores: kept.map(({ score }) => Math.round(score * POINTS)),
    matcher,
    bestSlot: best.slot,
  };
}
