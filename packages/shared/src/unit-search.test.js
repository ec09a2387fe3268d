import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matcherFor, searchableText } from './unit-search.js';

const TEXT = searchableText("St. Mary's Pharmacy", '12-14 Rua Augusta (東京駅前)', 'São Paulo');

test.each(['sao', 'SÃO paulo', 'paulo mary', 'st marys', 'Mary’s', '14 rua', '駅', ' ', ','])(
  '%j finds it',
  (query) => {
    expect(matcherFor(query)(TEXT)).toBe(true);
  },
);

test.each(['aulo', 'sao bento', '.*', '4'])('%j does not', (query) => {
  expect(matcherFor(query)(TEXT)).toBe(false);
});

test("a query finds a unit exactly when each of its words begins one of the unit's", () => {
  const words = fc.array(fc.stringMatching(/^[abя1]{1,3}$/), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(words, words, (own, asked) => {
      const expected = asked.every((start) => own.some((word) => word.startsWith(start)));
      expect(matcherFor(asked.join(' '))(searchableText(...own))).toBe(expected);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
