import { describeNextReward } from './next-reward';
import { describeExpectedRefund } from './voucher-outcome';
import { describeDiscountTerms, titleAddsMeaning } from './voucher-text';

const money = (amount) => `$${amount}`;
const fixed = (value, more) => ({ kind: 'fixed', value, minPurchase: '0.00', ...more });

test.each([
  ['$2.00 off', false],
  ['R$ 2 OFF', false],
  ['2,00 € off', false],
  ['$2 off a big shop', true],
  ['$20 off', true],
  ['Birthday treat', true],
])('beside 2.00, the title %j adds meaning: %s', (title, adds) => {
  expect(titleAddsMeaning(fixed('2.00', { title }))).toBe(adds);
});

test.each([
  [193, 'Points: 7 more for $2.00 off'],
  [393, 'Points: enough for $2.00 off, or 107 more for $5.00 off'],
  [500, 'Points: enough for $5.00 off'],
])('%d points read "%s"', (pointsBalance, words) => {
  const types = [
    fixed('2.00', { pointsCost: 200, unitId: 'home' }),
    fixed('9.00', { pointsCost: 400, unitId: 'elsewhere' }),
    fixed('5.00', { pointsCost: 500 }),
  ];
  expect(describeNextReward(types, { pointsBalance, homeUnitId: 'home' }, money)).toBe(words);
});

test.each([
  [{ points: 0, expired: 300 }, 'No points will go back: all 300 points have expired.'],
  [
    { points: 80, expired: 220 },
    '80 points will go back to your balance. The other 220 points have',
  ],
  [undefined, 'Its points will go back to your balance, unless they have expired.'],
])('cancelling with the refund %j promises no more than that', (pointsRefund, words) => {
  const voucher = { source: 'points', pointsCost: 300, pointsRefund };
  expect(describeExpectedRefund(voucher, money)).toContain(words);
});

test('the terms name the exclusions, and the excess wherever there can be one', () => {
  const terms = (type) => describeDiscountTerms(type, { excludedCategories: ['Baby'] }, money);
  expect(terms(fixed('15.00'))).toMatch(
    /prescriptions, Baby or .* less than \$15\.00, the rest is lost/,
  );
  expect(terms(fixed('15.00', { minPurchase: '15.00' }))).not.toContain('lost');
});
