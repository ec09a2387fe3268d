import { formatDay, formatPoints } from '@shared/utils/format';
import dayjs from 'dayjs';

export const isZero = (amount) => Number(amount) === 0;

export const isBelowZero = (amount) => Number(amount) < 0;

function describeDay(instant, now) {
  if (dayjs(now).isSame(instant, 'day')) return 'today';
  if (dayjs(now).subtract(1, 'day').isSame(instant, 'day')) return 'yesterday';
  return formatDay(instant);
}

/** "+$3.60 at Harbour, today". A sale too small for a cent of cashback shows its points. */
export function describeEarning({ cashback, points, unitName, date }, money, now) {
  const earned = isZero(cashback) ? `+${formatPoints(points)}` : money(cashback, { signed: true });
  return `${earned} at ${unitName}, ${describeDay(date, now)}`;
}

export const describeExpiry = ({ points, expiresAt }) =>
  `${formatPoints(points)} ${points === 1 ? 'expires' : 'expire'} on ${formatDay(expiresAt)}`;

/** "3% cashback and 1 point for every $1.00", or null until the club's rates are known. */
export const describeRates = ({ cashbackPercent, pointsPerUnit }, money) =>
  cashbackPercent === undefined
    ? null
    : `${Number(cashbackPercent)}% cashback, and ${formatPoints(Number(pointsPerUnit))} for every ${money('1.00')}`;

// After a whole return, the latest earning is an older purchase, which is no news.
function isNewEarning(before, after) {
  if (!after || after.purchaseId === before?.purchaseId) return false;
  return !before || after.date >= before.date;
}

/** What to tell the member of a change, or null. Only a new earning has a title. */
export function describeChange(before, after, money) {
  const { latestEarning, cashbackBalance, pointsBalance } = after;
  const message = `You now have ${money(cashbackBalance)} cashback and ${formatPoints(pointsBalance)}.`;
  if (isNewEarning(before.latestEarning, latestEarning)) {
    return { title: `Earned at ${latestEarning.unitName}`, message };
  }
  const same = before.cashbackBalance === cashbackBalance && before.pointsBalance === pointsBalance;
  return same ? null : { message };
}

/** An amount as a statement shows what was taken away: "-$3.60", but never "-$0.00". */
export const asDeduction = (amount, money) => money(isZero(amount) ? amount : `-${amount}`);
