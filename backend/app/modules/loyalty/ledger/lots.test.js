import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { sum } from '#platform/arithmetic';
import { afterDebt, lotExpiry, splitLots } from './lots.js';

const lotsOf = (sizes) => sizes.map((points, number) => ({ number, points }));
const sizesOf = (lots) => lots.map(({ points }) => points);

describe('a lot of points', () => {
  it.each([
    ['2028-02-29T10:00:00Z', 'UTC', '2029-02-28T10:00:00Z'],
    ['2027-03-01T10:07:09Z', 'UTC', '2028-03-01T10:07:09Z'],
    // Still 29 February in São Paulo.
    ['2028-03-01T01:00:00Z', 'America/Sao_Paulo', '2029-03-01T01:00:00Z'],
    // Winter time on the first date, summer time on the second.
    ['2027-03-27T12:00:00Z', 'Europe/London', '2028-03-27T11:00:00Z'],
  ])('earned at %s in %s expires at %s', (earned, zone, expires) => {
    expect(lotExpiry(Date.parse(earned), zone)).toBe(Date.parse(expires));
  });

  it('expires when plain calendar arithmetic says so, in zones with odd offsets too', () => {
    const zones = fc.constantFrom('Asia/Kathmandu', 'Australia/Lord_Howe', 'America/Santiago');
    fc.assert(
      fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), zones, (earnedAt, zone) => {
        const expected = DateTime.fromMillis(earnedAt, { zone }).plus({ years: 1 }).toMillis();
        expect(lotExpiry(earnedAt, zone)).toBe(expected);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });

  it('is spent oldest first', () => {
    const { taken, left } = splitLots(lotsOf([100, 50, 7]), 120);
    expect([sizesOf(taken), sizesOf(left)]).toEqual([
      [100, 20],
      [30, 7],
    ]);
  });

  it('gets only what is left once a debt is repaid', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(500)), fc.integer({ min: -900, max: 900 }), (sizes, balance) => {
        const entering = sum(sizesOf(afterDebt(lotsOf(sizes), balance)));
        expect(Math.max(0, balance) + entering).toBe(Math.max(0, balance + sum(sizes)));
      }),
      { seed: 4 },
    );
  });
});
