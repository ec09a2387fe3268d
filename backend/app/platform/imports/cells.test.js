import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toDecimal } from '#shared/money';
import * as cells from './cells.js';

const REFUSED = undefined;

describe.each([
  [
    'code',
    cells.code,
    { '000123': '000123', '12E34': '12E34', '3.40095E+12': REFUSED, '3,4E+12': REFUSED },
  ],
  [
    'decimal',
    cells.decimal,
    {
      '53,570': 53.57,
      '-2.39': -2.39,
      '−2,5': -2.5,
      '.5': 0.5,
      '-5E-05': -0.00005,
      '1e2': REFUSED,
      '-': REFUSED,
      '0x10': REFUSED,
    },
  ],
  [
    'wholeNumber',
    cells.wholeNumber,
    {
      12: 12,
      '-3': -3,
      '12,00': 12,
      '1 200': 1200,
      '1,200,000': 1200000,
      '1.000': REFUSED,
      '1,200': REFUSED,
      2.5: REFUSED,
    },
  ],
  [
    'money',
    cells.money,
    {
      '30,52': 3052,
      $4: 400,
      '4,50 €': 450,
      'R$ 1.234,50': 123450,
      '1,234.50 USD': 123450,
      '3.6000': 360,
      '1,234': REFUSED,
      3.605: REFUSED,
      '-1': REFUSED,
      '1,2,3': REFUSED,
    },
  ],
  ['yesNo', cells.yesNo, { YES: true, False: false, 1: true, 0: false, maybe: REFUSED }],
  [
    'choice',
    cells.choice(['in_stock', 'out']),
    { 'In stock': 'in_stock', OUT: 'out', some: REFUSED },
  ],
  [
    'list',
    cells.list,
    { 'https://a/1,2.png, https://b | https://c': ['https://a/1,2.png', 'https://b', 'https://c'] },
  ],
  [
    'instant',
    cells.instant('America/Sao_Paulo'),
    {
      '2027-01-31T09:30:00Z': Date.UTC(2027, 0, 31, 9, 30),
      '2027-01-31 09:30:00 +01:00': Date.UTC(2027, 0, 31, 8, 30),
      '2027-01-31 9:30': Date.UTC(2027, 0, 31, 12, 30),
      '2027/01/31': Date.UTC(2027, 0, 31, 3),
      '01/02/2027': REFUSED,
      '2027-02-30': REFUSED,
    },
  ],
])('%s', (name, schema, examples) => {
  test.each(Object.entries(examples))('%s gives %j', (text, expected) => {
    expect(schema.safeParse(text).data).toEqual(expected);
  });
});

test('a cell as long as a row may be is refused, not puzzled over', () => {
  for (const filler of [' ', '0']) {
    expect(cells.money.safeParse(`1.${filler.repeat(120_000)}1`).success).toBe(false);
  }
});

test('an amount is the same whichever country wrote it', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'pt-BR', 'de-CH');
  const property = fc.property(fc.integer({ min: 0, max: 1e10 }), locale, (cents, tag) => {
    const written = new Intl.NumberFormat(tag, { minimumFractionDigits: 2 }).format(
      toDecimal(cents),
    );
    expect(cells.money.parse(written)).toBe(cents);
  });
  fc.assert(property, { seed: 360, numRuns: 300 });
});
