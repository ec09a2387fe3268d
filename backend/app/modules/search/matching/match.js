import { invalidField } from '#platform/errors';
import { MAX_SEARCH_LENGTH } from '#shared/schemas/product';
import { lexiconOf } from '../query/lexicon.js';
import { readQuery } from '../query/parse-query.js';
import { matchCode, matchLongIngredient } from './codes.js';
import { listOffers } from './offers.js';
import { Search } from './search.js';

/** Related search keeps one bit for each term. */
const MAX_WORDS = 30;

const NOTHING = { slots: [], scores: [], match: 'exact', notes: {} };

const withNotes = (result, notes) => ({ ...result, notes: { ...result.notes, ...notes } });

/** Searches with the safe guesses. Null if there are none, or the results do not rest on them. */
function matchCorrected(search, unknown) {
  const guesses = unknown
    .filter(({ isSafe }) => isSafe)
    .map(({ token, words }) => [token, words[0]]);
  if (guesses.length === 0) return null;
  const text = search.rewrite(new Map(guesses));
  const result = matchInOrder(new Search(search.scope, text), { mayCorrect: false });
  if (result.slots.length === 0) return result;
  if (guesses.every(([, word]) => result.notes.leftOut?.includes(word))) return null;
  const match = result.match === 'exact' ? 'spelling' : result.match;
  return withNotes({ ...result, match }, { searchedFor: result.notes.searchedFor ?? text });
}

function matchLoosely(search, mayCorrect) {
  const unknown = search.unknownWords();
  const found =
    unknown.length === 0 ? search.inOtherStrength() : mayCorrect && matchCorrected(search, unknown);
  if (found) return found;
  const { didYouMean, isLikelyTypo } = listOffers(search, unknown);
  // A typo is better asked about than buried under what the other words find.
  return withNotes((!isLikelyTypo && search.related()) || NOTHING, { didYouMean });
}

/** Exact, another name for the substance, a safe correction, another strength, related. */
function matchInOrder(search, { mayCorrect }) {
  if (search.query.needsDoctor && !search.scope.isForStaff) {
    return withNotes(NOTHING, { advice: 'doctor' });
  }
  const result =
    search.exact() ??
    search.byWholeName() ??
    search.byOtherName() ??
    matchLoosely(search, mayCorrect);
  return search.isComplaint() ? withNotes(result, { advice: 'pharmacist' }) : result;
}

/**
 * Every product that answers `text`, whatever its stock or category: `{slots, scores, match, notes}`.
 * With `isForStaff`, deactivated products are found too, and no complaint hides a product.
 */
export function matchProducts({ index, wordList, isForStaff = false }, text) {
  const isShown = isForStaff ? index.isCurrent : index.isOnSale;
  const lexicon = lexiconOf(index, isForStaff);
  const scope = { index, wordList, isForStaff, isShown, lexicon };
  const equally = (slots) => ({ ...NOTHING, slots, scores: new Uint8Array(slots.length) });
  if (text === '') return equally(index.slotsByName.filter((slot) => isShown[slot]));

  const tokens = readQuery(text);
  if (tokens.length > MAX_WORDS || text.length > MAX_SEARCH_LENGTH) {
    const slots = matchLongIngredient(scope, text, tokens);
    if (slots.length > 0) return equally(slots);
    throw invalidField(
      'q',
      `Search for at most ${MAX_WORDS} words and ${MAX_SEARCH_LENGTH} characters.`,
    );
  }
  return (
    matchCode(scope, text) ?? matchInOrder(new Search(scope, text, tokens), { mayCorrect: true })
  );
}
