import { formatPoints } from '@shared/utils/format';

const NO_CASHBACK = 'Cashback cannot pay for it.';

/** `{ earns, title, note }` for the `earning` of one pack, or null if there is nothing to say. */
export function describeProductEarning(earning, money) {
  const { points, cashback, campaign, noEarningReason, cashbackPays } = earning;
  if (noEarningReason === 'outside_rewards') {
    const note = 'It earns nothing, and vouchers and cashback cannot be used for it.';
    return { earns: false, title: 'Outside rewards', note };
  }
  const note = cashbackPays ? null : NO_CASHBACK;
  if (noEarningReason === 'prescription') {
    return { earns: false, title: 'Prescriptions earn no cashback or points', note };
  }
  const gains = [
    Number(cashback) > 0 && `${money(cashback)} cashback`,
    points > 0 && formatPoints(points),
  ].filter(Boolean);
  if (gains.length === 0) return note && { earns: false, title: note, note: null };
  return {
    earns: true,
    title: `Earns ${gains.join(' and ')}`,
    note: campaign ? `Includes the offer “${campaign}”.` : note,
  };
}
