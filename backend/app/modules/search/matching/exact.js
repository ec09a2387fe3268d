import { FIELD } from '../text/describe-product.js';
import { unaskedAudiences } from '../text/word-classes.js';
import { commonCandidates } from './candidates.js';
import { TermMatcher } from './term-matcher.js';

// By field, the worth of a prefix, a shared stem and a whole word.
const WEIGHTS = [
  [32, 36, 48], // first word
  [16, 20, 28], // title
  [16, 20, 28], // rest of the name
  [10, 11, 12], // ingredient
  [5, 5, 6], // category
  [2, 2, 3], // description
  [1, 1, 1], // said to be absent
].flat();
const WHOLE_TITLE_BONUS = 6;
const TYPED_ORDER_BONUS = 2;
const SINGLE_DRUG_BONUS = 1;
// Other goods are named by phrases, whose last word says what they are. Medicines are not.
const NEIGHBOUR_BONUS = 20;
const HEAD_BONUS = 3;
// "Organic coconut oil" is coconut oil, and "Coconut oil shampoo" is not.
const PHRASE_HEAD_BONUS = 22;
const UNASKED_AUDIENCE_PENALTY = 3;
// Of two products with "cold", the one that is also what the word list means by it comes first.
const MEANING_BONUS = 26;

function scoreOf(matcher, slot, unasked) {
  const { titleLengths, headPositions, drugCounts, isMedicine, audiences } = matcher.index;
  let score = drugCounts[slot] > 1 ? 0 : SINGLE_DRUG_BONUS;
  if (matcher.titleWords >= titleLengths[slot]) score += WHOLE_TITLE_BONUS;
  if (!isMedicine[slot] && audiences[slot] & unasked) score -= UNASKED_AUDIENCE_PENALTY;
  let previous = null;
  for (const state of matcher.states) {
    if (state.weight === 0) continue;
    if (state.term.role === 'meaning') {
      score += Math.round(MEANING_BONUS * state.reading.share);
      continue;
    }
    score += state.weight;
    if (previous && state.first > previous.last) score += TYPED_ORDER_BONUS;
    if (!isMedicine[slot]) {
      const follows =
        previous && (state.first === previous.last + 1 || state.first === previous.first);
      if (follows) score += NEIGHBOUR_BONUS;
      if (state.last === headPositions[slot] && state.isWhole) {
        score += follows ? PHRASE_HEAD_BONUS : HEAD_BONUS;
      }
    }
    previous = state;
  }
  return score;
}

const isUnmatched = ({ weight }) => weight === 0;

/**
 * The products that match every term that `isRequired`, as `{slots, scores, matcher}`, or null.
 * `accepts(slot)` is the last word on each.
 */
export function matchEvery(scope, query, readingsOf, { isRequired, accepts }) {
  const readings = new Map();
  for (const term of query.terms) {
    readings.set(term, readingsOf(term));
    if (isRequired(term) && readings.get(term).length === 0) return null;
  }
  const needed = query.terms.filter(isRequired).map((term) => readings.get(term));
  const candidates = needed.length > 0 ? commonCandidates(scope, needed) : [];
  if (candidates.length === 0) return null;

  if (query.meaning) readings.set(query.meaning, readingsOf(query.meaning));
  const matcher = new TermMatcher(
    scope.index,
    [...readings.keys()],
    (term) => readings.get(term),
    WEIGHTS,
  );
  const required = matcher.states.filter(({ term }) => term !== query.meaning && isRequired(term));

  // A last letter is the start of a word only if no product has it by itself, as Claritin-D does.
  const letter =
    required.length > 1 &&
    /^[a-z]$/.test(required.at(-1).term.token.word) &&
    !required.at(-1).term.lettered &&
    required.at(-1);
  const [whole, others] = [0, 1].map(() => ({ slots: [], scores: [], matcher }));
  const unasked = unaskedAudiences(query.tokens);
  for (const slot of candidates) {
    matcher.match(slot);
    if (required.some(isUnmatched) || !accepts(slot)) continue;
    const found = letter && letter.isWhole && letter.field <= FIELD.title ? whole : others;
    found.slots.push(slot);
    found.scores.push(scoreOf(matcher, slot, unasked));
  }
  return [whole, others].find(({ slots }) => slots.length > 0) ?? null;
}
