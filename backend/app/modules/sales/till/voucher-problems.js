import { DateTime } from 'luxon';
import { sum } from '#platform/arithmetic';
import { toDecimal } from '#shared/money';
import { discountableAmount } from './pricing.js';

// Why a voucher cannot be used: a code for the till's program, and a sentence for the cashier.
// `tillContext` is `{ unitId, timeZone, now }`.

const problem = (code, voucher, words) => ({ code, message: `Voucher ${voucher.code} ${words}.` });

const when = (instant, { timeZone }) =>
  DateTime.fromMillis(instant, { zone: timeZone, locale: 'en' }).toFormat("d MMMM y 'at' HH:mm");

/** The stored status lags until expiry is applied, which a till's check must not cause. */
export const statusAt = ({ status, expiresAt }, now) =>
  status === 'active' && expiresAt <= now ? 'expired' : status;

/** What is wrong with the voucher whatever the basket, or null. */
export function problemAtTill(voucher, tillContext) {
  const status = statusAt(voucher, tillContext.now);
  if (status === 'used') {
    const words = `was used on ${when(voucher.usedAt, tillContext)}, at ${voucher.usedAtUnitName}`;
    return problem('voucher_used', voucher, words);
  }
  if (status === 'expired') {
    return problem(
      'voucher_expired',
      voucher,
      `expired on ${when(voucher.expiresAt, tillContext)}`,
    );
  }
  if (status === 'cancelled') return problem('voucher_cancelled', voucher, 'was cancelled');
  if (voucher.unitId && voucher.unitId !== tillContext.unitId) {
    return problem('voucher_wrong_unit', voucher, `can only be used at ${voucher.unitName}`);
  }
  return null;
}

function problemAmong(voucher, earlier, { memberId, lines }) {
  if (voucher.memberId !== memberId) {
    return problem('voucher_other_member', voucher, 'belongs to another member');
  }
  if (earlier.some(({ id }) => id === voucher.id)) {
    return problem('voucher_repeated', voucher, 'was scanned twice');
  }
  if (voucher.source === 'points' && earlier.some(({ source }) => source === 'points')) {
    const words = 'is a second points voucher, and a sale takes only one';
    return problem('too_many_points_vouchers', voucher, words);
  }
  const short = voucher.minPurchase - sum(lines, discountableAmount);
  if (short > 0) {
    const words = `needs a purchase of ${toDecimal(voucher.minPurchase)}, not counting prescriptions or goods outside rewards. This one is ${toDecimal(short)} short`;
    return problem('voucher_below_minimum', voucher, words);
  }
  return null;
}

/** The first thing wrong with the vouchers of a priced basket, or undefined. */
export function problemInBasket(basket, tillContext) {
  const { vouchers, uses } = basket;
  const idle = uses.find(({ amount }) => amount === 0)?.voucher;
  const words = 'would take nothing off this sale. It stays valid for another time';
  return [
    ...vouchers.map(
      (voucher, index) =>
        problemAtTill(voucher, tillContext) ??
        problemAmong(voucher, vouchers.slice(0, index), basket),
    ),
    idle && problem('voucher_gives_nothing', idle, words),
  ].find(Boolean);
}
