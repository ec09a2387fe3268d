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
