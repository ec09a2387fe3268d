import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCents, toDecimal, typedToCents } from './money.js';

test('any amount survives the wire, as text and as a JSON number', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e13, max: 1e13 }), (cents) => {
      expect(toCents(toDecimal(cents))).toBe(cents);
      expect(toCents(Number(toDecimal(cents)))).toBe(cents);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a typed amount takes a point or a comma, and nothing else', () => {
  expect(['3,60', ' 3.6 ', '3', ',50'].map(typedToCents)).toEqual([360, 360, 300, 50]);
  expect(['٣٫٦٠', '۳.۶', '३,६०'].map(typedToCents)).toEqual([360, 360, 360]);
  const refused = ['3.605', '1e2', '', '1,000.00', '3..6', '0x10', 'Infinity'];
  expect(refused.map(typedToCents)).toEqual(refused.map(() => null));
});

test('a fraction of a cent is a bug', () => {
  expect(() => toDecimal(0.5)).toThrow(RangeError);
});
