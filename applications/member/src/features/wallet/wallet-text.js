import { formatDay, formatPoints } from '@shared/utils/format';

export const isZero = (amount) => Number(amount) === 0;

export const isBelowZero = (amount) => Number(amount) < 0;

// What a purchase does to points follows from what it does to cashback, so one figure tells both.
const FOLLOWS_PURCHASE = ['purchase', 'return', 'void'];

function describeMovement({ reason, label, cashback, points }, money) {
  const amounts = [
    !isZero(cashback) && money(cashback, { signed: true }),
    points !== 0 && `${points > 0 ? '+' : ''}${formatPoints(points)}`,
  ].filter(Boolean);
  const shown = FOLLOWS_PURCHASE.includes(reason) ? amounts[0] : amounts.join(' and ');
  return `${shown}${reason === 'purchase' ? '' : ','} ${label}`;
}

/** A line for each thing that last moved the balances: "-$1.80, return at Harbour, today". */
export const describeLatestChange = ({ movements }, money, day) =>
  movements.map(
    (movement, index) => `${describeMovement(movement, money)}${index === 0 ? `, ${day}` : ''}`,
  );

export const describeExpiry = ({ points, expiresAt }) =>
  `${formatPoints(points)} ${points === 1 ? 'expires' : 'expire'} on ${formatDay(expiresAt)}`;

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
