import damerauLevenshtein from 'damerau-levenshtein';
import { distance } from 'fastest-levenshtein';
import { lettersOf } from './index/vocabulary.js';
import { OTHER_SPELLINGS } from './known-drugs.js';

// Short words have so many neighbours that a guess would be noise.
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MIN_LENGTH_WHILE_TYPING = 5;

function hasAtMostBits(bits, count) {
  let left = bits;
  for (let cleared = 0; cleared < count; cleared += 1) left &= left - 1;
  return left === 0;
}

/** Swapping two neighbours is one edit. The quicker library counts it as two, so it only sifts. */
function isWithin(edits, a, b) {
  const plain = distance(a, b);
  return plain <= edits || (plain <= 2 * edits && damerauLevenshtein(a, b).steps <= edits);
}

function wordsWithin(edits, word, vocabulary) {
  const typed = lettersOf(word);
  const { letters, keys, byLength } = vocabulary;
  const found = [];
  for (let length = word.length - edits; length <= word.length + edits; length += 1) {
    for (const id of byLength[length] ?? []) {
      if (
        hasAtMostBits(typed & ~letters[id], edits) &&
        hasAtMostBits(letters[id] & ~typed, edits) &&
        vocabulary.isKnown(id) &&
        isWithin(edits, word, keys[id])
      ) {
        found.push(keys[id]);
      }
    }
  }
  return found;
}

/** "amoxc" is one edit from the start of "amoxicillin". */
function wordsStartingNear(word, vocabulary) {
  const typed = lettersOf(word);
  const { letters, keys } = vocabulary;
  const found = [];
  for (const id of vocabulary.startingWith(word[0])) {
    const key = keys[id];
    if (
      hasAtMostBits(typed & ~letters[id], 1) &&
      key.length > word.length &&
      vocabulary.isKnown(id) &&
      [-1, 0, 1].some((more) => isWithin(1, word, key.slice(0, word.length + more)))
    ) {
      found.push(key);
    }
  }
  return found;
}

/**
 * The words to search for instead of one that matches nothing: all that are equally near. Drugs
 * that are not on sale compete too, so that a typo of one never lands on its look-alike.
 */
export function correct(word, vocabulary, { isLast }) {
  if (OTHER_SPELLINGS.has(word)) return OTHER_SPELLINGS.get(word);
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  if (vocabulary.startingWith(word).some((id) => vocabulary.isKnown(id))) return [];

  let nearest = wordsWithin(1, word, vocabulary);
  if (nearest.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    nearest = wordsWithin(2, word, vocabulary);
  }
  if (nearest.length === 0 && isLast && word.length >= MIN_LENGTH_WHILE_TYPING) {
    nearest = wordsStartingNear(word, vocabulary);
  }
  return [...new Set(nearest.flatMap((near) => [near, ...(OTHER_SPELLINGS.get(near) ?? [])]))];
}
