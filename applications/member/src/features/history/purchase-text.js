import { describeRates } from '@features/wallet/programme-text';
import { formatPoints } from '@shared/utils/format';

export const describeAmounts = (cashback, points, money) =>
  `${money(cashback)} and ${formatPoints(points)}`;

/** What a purchase adds to the total earned. A row that an older app saved does not know. */
export function describeKept(purchase, money) {
  const { returned, cashbackEarned, pointsEarned, cashbackKept, pointsKept } = purchase;
  const earned = `Earned ${describeAmounts(cashbackEarned, pointsEarned, money)}`;
  if (returned === 'none') return earned;
  if (cashbackKept === undefined) return `${earned} before the return`;
  return `Kept ${describeAmounts(cashbackKept, pointsKept, money)}`;
}

const NO_EARNING = {
  outside_rewards: 'This item is outside rewards',
  prescription: 'Prescriptions did not earn',
  nothing_to_pay: 'Nothing was left to pay for it',
};

/** The rates at which a line earned, or why it earned nothing. */
export function describeLineRates({ earning, paid }, money) {
  const { noEarningReason, campaign } = earning;
  if (noEarningReason) return NO_EARNING[noEarningReason];
  const rates = describeRates(earning, money);
  if (!rates) return 'The club gave no rewards at the time';
  return `${campaign ? `${campaign}: ` : ''}${rates}, on the ${money(paid)} paid`;
}
