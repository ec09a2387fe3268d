import { QUALIFIERS } from './word-classes.js';
import { isEnglish, stemOf } from './word-forms.js';

const NEGATIONS = new Set(['without', 'no', 'not', 'non', 'zero', 'sans', 'sem', 'ohne']);
const SKIPPED = new Set(['added', 'any', 'artificial', 'harsh']);
const CONJUNCTIONS = new Set(['or', 'nor', 'and', 'ni']);

/** The index key of something that a product says it does not have. */
export const absenceKey = (word) => `-${stemOf(word)}`;

/** What a single word rules out: sugar for "sugarfree", and scented for "unscented". */
export function negatedWithin(word) {
  const found = /^(?:(.{3,})free|non(.{4,})|un(.{3,}ed)|(sugar|odou?r)less)$/.exec(word);
  if (!found) return null;
  const [, free, non, ...others] = found;
  // "Carefree" and "nonsense" rule nothing out.
  if (free ?? non) return isEnglish(word) ? null : (free ?? non);
  return others.find(Boolean);
}

/** "Without dyes or perfume". Only a query is trusted to mean every word of "without aloe vera". */
function negatedAfter(tokens, start, takesPhrase) {
  const negated = [];
  let expectsWord = true;
  for (const token of tokens.slice(start)) {
    if (!token.word || QUALIFIERS.has(token.word) || NEGATIONS.has(token.word)) break;
    if (CONJUNCTIONS.has(token.word)) expectsWord = true;
    else if (token.isFiller || SKIPPED.has(token.word)) continue;
    else if (!expectsWord && !takesPhrase) break;
    else if (/[.;:]/.test(token.gap)) break;
    else {
      negated.push(token);
      expectsWord = false;
    }
  }
  return negated;
}

/** "Dye and perfume free". */
function negatedBefore(tokens, end) {
  const token = tokens[end - 1];
  if (!token?.word || token.isFiller) return [];
  if (tokens[end - 2]?.word === 'and') return [...negatedBefore(tokens, end - 2), token];
  return token.gap.includes('&') ? [...negatedBefore(tokens, end - 1), token] : [token];
}

/**
 * What a text says is absent, as `[{span, negated}]`: all the tokens that say it, and those among
 * them that name the thing.
 */
export function findNegations(tokens, { isQuery = false } = {}) {
  const found = [];
  tokens.forEach((token, at) => {
    const { word } = token;
    const isFreeOf = word === 'free' && ['of', 'from'].includes(tokens[at + 1]?.word);
    let negated = [];
    if (isFreeOf) negated = negatedAfter(tokens, at + 2, isQuery && at > 0);
    else if (NEGATIONS.has(word)) {
      negated = negatedAfter(tokens, at + 1, isQuery && at > 0 && word === 'without');
    } else if (word === 'free' && /^[ -]$/.test(token.gap)) negated = negatedBefore(tokens, at);
    if (negated.length === 0) return;
    const ends = [at, ...negated.map((one) => tokens.indexOf(one))];
    const span = tokens.slice(Math.min(...ends), Math.max(...ends) + 1);
    found.push({ span, negated, negation: token });
  });
  return found;
}
