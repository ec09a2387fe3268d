import { asDeduction, describeChange, describeLatestChange } from './wallet-text';

const money = (amount, { signed } = {}) => `${signed && amount > 0 ? '+' : ''}${amount}`;
const local = (...parts) => new Date(...parts).toISOString();
const earning = { purchaseId: 'b', unitName: 'Harbour', cashback: '3.60', points: 120 };

test('the latest change has a line for each thing that moved a balance', () => {
  const movements = [
    { reason: 'purchase', label: 'at Harbour', cashback: '0.00', points: 1 },
    { reason: 'return', label: 'return at Hillside', cashback: '-3.60', points: -120 },
    { reason: 'return_cover', label: 'vouchers cancelled', cashback: '12.00', points: 300 },
  ];
  expect(describeLatestChange({ movements }, money, 'today')).toEqual([
    '+1 point at Harbour, today',
    '-3.60, return at Hillside',
    '+12.00 and +300 points, vouchers cancelled',
  ]);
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
