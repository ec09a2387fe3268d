import { asDeduction, describeChange, describeEarning } from './wallet-text';

const money = (amount, { signed } = {}) => `${signed ? '+' : ''}${amount}`;
const local = (...parts) => new Date(...parts).toISOString();
const earning = { purchaseId: 'b', unitName: 'Harbour', cashback: '3.60', points: 120 };

test.each([
  [local(2027, 2, 10, 0, 1), 'today'],
  [local(2027, 2, 9, 23, 59), 'yesterday'],
  [local(2027, 2, 8, 23, 59), 'Mar 8, 2027'],
])('an earning at %s reads "%s" just after midnight on 10 March', (date, day) => {
  const now = local(2027, 2, 10, 0, 5);
  expect(describeEarning({ ...earning, date }, money, now)).toBe(`+3.60 at Harbour, ${day}`);
});

test('an older purchase that a return uncovers is not announced as an earning', () => {
  const wallet = (purchaseId, day, pointsBalance) => ({
    cashbackBalance: '3.60',
    pointsBalance,
    latestEarning: { ...earning, purchaseId, date: local(2027, 2, day) },
  });
  const [first, second] = [wallet('a', 1, 120), wallet('b', 2, 150)];

  expect(describeChange(first, second, money).title).toBe('Earned at Harbour');
  expect(describeChange(second, first, money)).toEqual({
    message: 'You now have 3.60 cashback and 120 points.',
  });
  expect(describeChange(first, first, money)).toBeNull();
});

test('nothing taken away has no minus sign', () => {
  expect(['0.00', '3.60'].map((amount) => asDeduction(amount, money))).toEqual(['0.00', '-3.60']);
});
