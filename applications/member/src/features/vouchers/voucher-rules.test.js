import { toDecimal } from '@pharmacy-club/shared/money';
import fc from 'fast-check';
import { cashbackForm } from './voucher-rules';
import { describeTimeLeft } from './voucher-text';

const SEEDED = { seed: 4 };
const check = (amount, balance = '3.60') => cashbackForm(balance, String).safeParse({ amount });

describe('a typed amount', () => {
  test.each([
    ['3,60', '3.60'],
    [' 3.6 ', '3.60'],
    ['1', '1.00'],
  ])('%j is %s', (typed, amount) => expect(check(typed).data).toEqual({ amount }));

  test.each([
    ['3.605', /two decimal places/],
    ['1e2', /two decimal places/],
    ['1,000.00', /two decimal places/],
    ['', /Enter an amount/],
    ['0.99', /smallest voucher is 1\.00/],
    ['-2', /smallest voucher/],
    ['3.61', /more than your balance of 3\.60/],
  ])('%j is refused', (typed, message) => {
    expect(check(typed).error.issues[0].message).toMatch(message);
  });

  test('passes, to the cent, exactly when it is from 1.00 up to the balance', () => {
    const cents = fc.integer({ min: 0, max: 20_000 });
    const agrees = (amount, balance, mark) => {
      const { data } = check(toDecimal(amount).replace('.', mark), toDecimal(balance));
      const allowed = amount >= 100 && amount <= balance;
      expect(data).toEqual(allowed ? { amount: toDecimal(amount) } : undefined);
    };
    fc.assert(fc.property(cents, cents, fc.constantFrom('.', ','), agrees), SEEDED);
  });
});

describe('the countdown', () => {
  const MS = { day: 86_400_000, hour: 3_600_000, minute: 60_000 };
  const withLeft = (ms) => describeTimeLeft(new Date(ms).toISOString(), 0);

  test.each([
    [30 * MS.day - 1, '29 days 23 hours left'],
    [MS.day + 5 * MS.minute, '1 day left'],
    [61 * MS.minute, '1 hour 1 minute left'],
    [59_999, 'Under a minute left'],
    [0, 'Time is up'],
  ])('%d ms reads "%s"', (ms, text) => expect(withLeft(ms)).toBe(text));

  test('never promises more time than there is, nor an hour less', () => {
    const honest = (left) => {
      const promised = [...withLeft(left).matchAll(/(\d+) (day|hour|minute)/g)].reduce(
        (sum, [, count, unit]) => sum + count * MS[unit],
        0,
      );
      return promised <= left && left - promised < MS.hour;
    };
    fc.assert(fc.property(fc.integer({ min: 1, max: 400 * MS.day }), honest), SEEDED);
  });
});
