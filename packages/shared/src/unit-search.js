import { fold } from './text.js';

// From Thai onwards, Unicode's scripts are often written without spaces between words. A word in
// one of them gets no mark, and so is found anywhere.
const FIRST_LETTER = /(?:^| )[^ \u0e00-\uffff]/g;

/**
 * Folded words, each marked after its first letter: "h|igh s|treet". A mark before it would be the
 * same for every word, and a search for it would stop at each one.
 */
const markedWords = (text) =>
  fold(text)
    .replace(/['’.]/g, '')
    .replace(/[\s,;:()/&"|–-]+/g, ' ')
    .trim()
    .replace(FIRST_LETTER, '$&|');

/** What a search looks through: "St. Mary's" is found by "st marys", and São Paulo by "sao". */
export const searchableText = (...fields) => markedWords(fields.join(' '));

/** Gives a test of a `searchableText`: each word of the query must begin a word of it. */
export function matcherFor(query) {
  const starts = markedWords(query).split(' ');
  return (text) => starts.every((start) => text.includes(start));
}
