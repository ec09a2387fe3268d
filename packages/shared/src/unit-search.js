import { fold } from './text.js';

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
    .map((word) => ` ${word}`);
  return (text) => starts.every((start) => text.includes(start));
}
