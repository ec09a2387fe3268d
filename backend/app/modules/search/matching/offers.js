import { compareText } from '../index/sorted.js';
import { namesOfSubstance } from '../text/known-drugs.js';
import { Search } from './search.js';

const MAX_OFFERS = 5;
const MAX_TRIED = 8;

const oneForEachSubstance = (words) =>
  words.filter((word) => words.find((other) => namesOfSubstance(word).includes(other)) === word);

function findsEveryWord(search) {
  const { needsDoctor, terms } = search.query;
  if (needsDoctor || search.exact() || search.byOtherName() || search.inOtherStrength())
    return true;
  return (
    terms.some(({ phrases }) => phrases.length > 0) && search.related()?.notes.leftOut.length === 0
  );
}

/** Whole queries with a guess at each of the `unknown` words, best first. Each finds something. */
export function listOffers(search, unknown) {
  if (unknown.length === 0 || unknown.some(({ words }) => words.length === 0)) return [];
  const { uses, ids } = search.scope.index.vocabulary;
  const popularity = (word) => uses[ids.get(word)] ?? 0;
  const guesses = unknown.map(({ token, words }) => {
    const keepsStart = (word) => Number(word[0] === token.word[0]);
    const byLikelihood = (a, b) =>
      keepsStart(b) - keepsStart(a) || popularity(b) - popularity(a) || compareText(a, b);
    return oneForEachSubstance(words.toSorted(byLikelihood)).map((word) => [token, word]);
  });
  const likeliest = guesses.map(([first]) => first);
  const texts = guesses.flat().map((guess) => search.rewrite(new Map([...likeliest, guess])));
  return [...new Set(texts)]
    .slice(0, MAX_TRIED)
    .filter((text) => findsEveryWord(new Search(search.scope, text)))
    .slice(0, MAX_OFFERS);
}
