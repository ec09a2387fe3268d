import { describeProductEarning } from './earning-text';

const USUAL = {
  points: 8,
  cashback: '0.25',
  campaign: null,
  noEarningReason: null,
  cashbackPays: true,
};
const NOTHING = { points: 0, cashback: '0.00' };

test.each([
  [{}, 'Earns $0.25 cashback and 8 points'],
  [{ points: 0, cashback: '0.02' }, 'Earns $0.02 cashback'],
  [{ points: 1, cashback: '0.00' }, 'Earns 1 point'],
  [{ campaign: 'Winter' }, 'Earns $0.25 cashback and 8 points|Includes the offer “Winter”.'],
  [{ cashbackPays: false }, 'Earns $0.25 cashback and 8 points|Cashback cannot pay for it.'],
  [{ ...NOTHING, noEarningReason: 'prescription' }, 'Prescriptions earn no cashback or points'],
  [
    { ...NOTHING, noEarningReason: 'outside_rewards', cashbackPays: false },
    'Outside rewards|It earns nothing, and vouchers and cashback cannot be used for it.',
  ],
  [NOTHING, ''],
])('%j reads "%s"', (earning, expected) => {
  const text = describeProductEarning({ ...USUAL, ...earning }, (amount) => `$${amount}`);
  expect([text?.title, text?.note].filter(Boolean).join('|')).toBe(expected);
});
