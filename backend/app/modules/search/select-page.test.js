import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexOf, searchPage } from '#testing/search-index';
import { encodeSearchCursor, searchQuery } from './schemas.js';
import { MAX_SHOWN_EARLY } from './select-page.js';

/** The product numbers of every page, with each cursor taken through its form on the wire. */
function readAllPages(index, query, limit, isHeldOnPage) {
  const numbers = [];
  let cursor;
  for (let page = 0; ; page += 1) {
    const isHeld = (number) => isHeldOnPage(page, number);
    const { slots, next } = searchPage(index, query, {
      isHeld,
      limit,
      cursor,
    });
    numbers.push(...slots.map((slot) => index.numbers[slot]));
    if (!next) return numbers;
    ({ cursor } = searchQuery.parse({ cursor: encodeSearchCursor(next) }));
  }
}

const numbersUpTo = (count) => Array.from({ length: count }, (_, at) => at + 1);

test('however stock changes between pages, each product comes once, better matches first', () => {
  const index = indexOf(numbersUpTo(24).map((n) => (n <= 12 ? `Zinc ${n}` : `Daily zinc ${n}`)));
  const shelves = fc.array(fc.subarray(numbersUpTo(24)), { minLength: 24, maxLength: 24 });
  fc.assert(
    fc.property(shelves, fc.integer({ min: 1, max: 7 }), (held, limit) => {
      const numbers = readAllPages(index, 'zinc', limit, (page, n) => held[page].includes(n));
      expect(numbers.toSorted((a, b) => a - b)).toEqual(numbersUpTo(24));
      expect(Math.max(...numbers.slice(0, 12))).toBe(12);
    }),
    { seed: 1 },
  );
});

test('what the unit has comes first across pages, but never before a better match', () => {
  const index = indexOf(['Zinc 1', 'Zinc 2', 'Zinc 3', 'Zinc 4', 'Zinc 5', 'Daily zinc']);
  expect(readAllPages(index, 'zinc', 2, (_, n) => n >= 3)).toEqual([3, 4, 5, 1, 2, 6]);
});

test('a list too long for its cursor still gives each product once', () => {
  const all = numbersUpTo(3 * MAX_SHOWN_EARLY);
  const numbers = readAllPages(
    indexOf(all.map((n) => `Soap ${n}`)),
    '',
    100,
    (_, n) => n % 2 === 0,
  );
  expect(numbers.slice(0, MAX_SHOWN_EARLY).every((n) => n % 2 === 0)).toBe(true);
  expect(numbers.toSorted((a, b) => a - b)).toEqual(all);
});
