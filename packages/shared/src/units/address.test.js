import { expect, test } from 'vitest';
import { fullAddress } from './address.js';
import { displayNames } from './display-names.js';

test.each([
  ['1 Way, Bolton, BL2 6HZ', '', '1 Way, Bolton, BL2 6HZ'],
  ['1 Way, Breightmet Bolton, BL2 6HZ', '', '1 Way, Breightmet Bolton, BL2 6HZ'],
  ['1 Way,Bolton BL2 6HZ', '', '1 Way, Bolton, BL2 6HZ'],
  ['1 Way, Bolton, Lancashire, BOLTON', '', '1 Way, Bolton, Lancashire'],
  ['1 Way, BL2 6HZ', 'BL2 6HZ', '1 Way, Bolton, BL2 6HZ'],
  ['1 Bolton Road', 'BL2 6HZ', '1 Bolton Road, Bolton, BL2 6HZ'],
])('%j names its city and postcode once', (address, postcode, shown) => {
  expect(fullAddress({ address, city: 'Bolton', postcode })).toBe(shown);
});

test('units that share a name gain the least that tells them apart', () => {
  const units = [
    ['Asda', 'Asda Stores, 12-14 Moss Bank Way', 'Bolton'],
    ['Asda', '1 High Street', 'Bury'],
    ['ASDA', '2 High St', 'Bolton'],
    ['Twin', '1 Way', 'Bath'],
    ['Twin', '9 Way', 'Bath'],
    ['Alone', '1 Way', 'Bath'],
  ].map(([name, address, city], id) => ({ id, name, address, city }));
  expect([...displayNames(units).values()]).toEqual([
    'Asda, Moss Bank Way',
    'Asda, Bury',
    'ASDA, High St, Bolton',
    'Twin, 1 Way, Bath',
    'Twin, 9 Way, Bath',
    'Alone',
  ]);
});
