import { fold } from './text.js';

// From Thai onwards, Unicode's scripts are often written without spaces between words.
const UNSPACED_SCRIPT = /^[\u0e00-\uffff]/;

const plainWords = (text) =>
  fold(text)
    .replace(/['’.]/g, '')
    .replace(/[\s,;:()/&"–-]+/g, ' ')
    .trim();

/** What a search looks through: "St. Mary's" is found by "st marys", and São Paulo by "sao". */
export const searchableText = (...fields) => ` ${plainWords(fields.join(' '))}`;

/** Gives a test of a `searchableText`: each word of the query must begin a word of it. */
export function matcherFor(query) {
  const starts = plainWords(query)
    .split(' ')
    .map((word) => (UNSPACED_SCRIPT.test(word) ? word : ` ${word}`));
  return (text) => starts.every((start) => text.includes(start));
}
