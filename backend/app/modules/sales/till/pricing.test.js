import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { spread, sum } from '#platform/arithmetic';
import { linesWithEarnings, priceBasket } from './pricing.js';
import { keptQuantities, pickLines, priceReturn } from './return-rules.js';

const RATES = { pointsPerHundredUnits: 100 };
const SEEDED = { seed: 4, numRuns: 2000 };

const PLAIN = { discount: 0, cashbackPays: true, pointsMultiplier: 1, cashbackBasisPoints: 300 };
const EARNS_NOTHING = { pointsMultiplier: 0, cashbackBasisPoints: 0 };

const line = (unitPrice, qty = 1, more = {}) => ({ sku: 'A', unitPrice, qty, ...PLAIN, ...more });
const points = (kind, value) => ({ id: 'p', source: 'points', kind, value });
const cashback = (value, expiresAt = 0) => ({ id: 'c', source: 'cashback', value, expiresAt });
const sell = (lines, vouchers = []) => ({
  lines,
  ...RATES,
  ...priceBasket(lines, vouchers, RATES).figures,
});

const cents = fc.oneof(fc.nat(5), fc.nat(20_000));
const anyLine = fc
  .record({
    sku: fc.constantFrom('A', 'B', 'C'),
    qty: fc.integer({ min: 1, max: 7 }),
    unitPrice: cents,
    off: fc.oneof(fc.constant(0), cents),
    terms: fc.constantFrom(
      {},
      { pointsMultiplier: 3, cashbackBasisPoints: 1250 },
      { requiresPrescription: true },
      { requiresPrescription: true, cashbackPays: false },
      { requiresPrescription: true, ...EARNS_NOTHING },
      { outsideRewards: true, cashbackPays: false, ...EARNS_NOTHING },
    ),
  })
  .map(({ sku, qty, unitPrice, off, terms }) =>
    line(unitPrice, qty, { sku, discount: Math.min(off, qty * unitPrice), ...terms }),
  );
const anySale = fc
  .tuple(
    fc.array(anyLine, { minLength: 1, maxLength: 5 }),
    fc.array(fc.tuple(fc.constantFrom('percent', 'fixed'), fc.nat(10_000)), { maxLength: 1 }),
    fc.array(fc.oneof(cents, fc.constant(1_000_000)), { maxLength: 2 }),
  )
  .map(([lines, discounts, amounts]) =>
    sell(lines, [
      ...amounts.map((amount) => cashback(amount)),
      ...discounts.map(([kind, value]) => points(kind, value)),
    ]),
  );

describe('pricing', () => {
  it.each([
    [12_000, 120, 360],
    [1100, 11, 33],
    [99, 0, 2],
    [33, 0, 0],
  ])('%i cents earn %i points and %i cents', (total, pointsEarned, cashbackEarned) => {
    expect(sell([line(total)])).toMatchObject({ pointsEarned, cashbackEarned });
  });

  it('counts whole units before it applies the rate of points', () => {
    const lines = [line(1099, 1, { cashbackBasisPoints: 250 })];
    expect(priceBasket(lines, [], { pointsPerHundredUnits: 200 }).figures).toMatchObject({
      pointsEarned: 20,
      cashbackEarned: 27,
    });
  });

  it('rounds a percentage down once, not line by line', () => {
    expect(sell([line(19), line(19)], [points('percent', 1000)]).discount).toBe(3);
  });

  it('spends the cashback that expires first', () => {
    const { uses } = priceBasket([line(700)], [cashback(500, 2), cashback(400, 1)], RATES);
    expect(uses.map(({ voucher, amount }) => [voucher.value, amount])).toEqual([
      [400, 400],
      [500, 300],
    ]);
  });

  it('always adds up, and never goes below zero', () => {
    fc.assert(
      fc.property(anySale, (sale) => {
        expect(sale.discount + sale.cashbackUsed + sale.total).toBe(sale.subtotal);
        expect(Math.min(sale.discount, sale.cashbackUsed, sale.total)).toBeGreaterThanOrEqual(0);
        const lines = linesWithEarnings(sale);
        expect(sum(lines, ({ paid }) => paid)).toBe(sale.total);
        expect(sum(lines, ({ pointsEarned }) => pointsEarned)).toBe(sale.pointsEarned);
        expect(sum(lines, ({ cashbackEarned }) => cashbackEarned)).toBe(sale.cashbackEarned);
      }),
      SEEDED,
    );
  });
});

describe('spreading', () => {
  it('rounds the running total down', () => {
    expect(spread(100, [300, 300, 300])).toEqual([33, 33, 34]);
  });

  it('gives parts that add up and fit their lines, however large', () => {
    const weights = fc.array(fc.integer({ min: 0, max: 1e13 }), { minLength: 1, maxLength: 9 });
    fc.assert(
      fc.property(weights, fc.maxSafeNat(), (lines, wish) => {
        const amount = wish % (sum(lines) + 1);
        const parts = spread(amount, lines);
        expect(sum(parts)).toBe(amount);
        expect(parts.every((part, index) => part >= 0 && part <= lines[index])).toBe(true);
      }),
      SEEDED,
    );
  });
});

describe('pricing a return', () => {
  it('takes an SKU from its last line first', () => {
    const sale = sell([line(100, 2), line(50, 1, { sku: 'B' }), line(80, 1)]);
    expect(pickLines(sale, [2, 1, 1], [{ sku: 'A', qty: 2 }]).lines).toEqual([
      { line: 0, qty: 1 },
      { line: 2, qty: 1 },
    ]);
  });

  it('adds up an SKU that is listed twice before it decides that enough is left', () => {
    const twice = [2, 1].map((qty) => ({ sku: 'A', qty }));
    expect(pickLines(sell([line(100, 2)]), [2], twice)).toEqual({ short: { sku: 'A', left: 2 } });
  });

  it('lets the kept units hold their share rounded down', () => {
    const sale = sell([line(1000, 3)], [points('fixed', 100)]);
    expect(priceReturn(sale, [], [{ line: 0, qty: 1 }]).refund).toBe(966);
  });

  it('never asks for a cent when vouchers paid for everything', () => {
    const sale = sell([line(100, 3)], [points('fixed', 100), cashback(200)]);
    expect(priceReturn(sale, [], [{ line: 0, qty: 1 }])).toMatchObject({
      refund: 0,
      cashbackRestored: 66,
    });
  });

  it('undoes the whole sale exactly, in whatever steps', () => {
    fc.assert(
      fc.property(anySale, fc.array(fc.nat(), { maxLength: 12 }), (sale, picks) => {
        const returns = [];
        const steps = picks.map((n) => [{ sku: sale.lines[n % sale.lines.length].sku, qty: 1 }]);
        for (const items of [...steps, undefined]) {
          const { lines } = pickLines(sale, keptQuantities(sale, returns), items);
          if (lines) returns.push({ lines, ...priceReturn(sale, returns, lines) });
        }
        const undone = {
          refund: sale.total,
          cashbackRestored: sale.cashbackUsed,
          pointsOwed: sale.pointsEarned,
          cashbackOwed: sale.cashbackEarned,
        };
        for (const [figure, whole] of Object.entries(undone)) {
          const parts = returns.map((each) => each[figure]);
          expect(sum(parts)).toBe(whole);
          expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
        }
        expect(returns.at(-1).whole).toBe(true);
      }),
      SEEDED,
    );
  });
});
