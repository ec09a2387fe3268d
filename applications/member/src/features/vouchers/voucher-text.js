import { describeDiscountUse } from '@features/wallet/programme-text';
import { isZero } from '@features/wallet/wallet-text';
import { typedToCents, toCents } from '@pharmacy-club/shared/money';
import { formatDecimal, pluralize } from '@shared/utils/format';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** What a voucher or a type is worth: "10%" or "$5.00". */
export const describeValue = ({ kind, value }, money) =>
  kind === 'percent' ? `${formatDecimal(Number(value))}%` : money(value);

/** "10% off" or "$5.00 cashback". */
export const describeWorth = (offer, money) =>
  `${describeValue(offer, money)} ${offer.source === 'cashback' ? 'cashback' : 'off'}`;

// "$2 off", "2,00 € off", "10% off": a number, and no word but the last.
const BARE_TITLE = /^[A-Z]{0,3}\W*(\d[\d.,]*)\W*(?:off|discount)?$/i;

/** False for a title that only repeats the worth, which is always shown beside it. */
export function titleAddsMeaning({ source, title, value }) {
  const [, number = ''] = BARE_TITLE.exec(title.trim()) ?? [];
  return source !== 'cashback' && typedToCents(number) !== toCents(value);
}

/** The two largest units, never rounded up: "29 days 23 hours left". */
export function describeTimeLeft(expiresAt, now) {
  const left = Date.parse(expiresAt) - now;
  if (left <= 0) return 'Time is up';
  const parts = [
    [Math.floor(left / DAY), 'day'],
    [Math.floor((left % DAY) / HOUR), 'hour'],
    [Math.floor((left % HOUR) / MINUTE), 'minute'],
  ];
  const largest = parts.findIndex(([count]) => count > 0);
  if (largest < 0) return 'Under a minute left';
  const shown = parts.slice(largest, largest + 2).filter(([count]) => count > 0);
  return `${shown.map(([count, unit]) => pluralize(count, unit)).join(' ')} left`;
}

export const endsSoon = (expiresAt, now) => Date.parse(expiresAt) - now < 3 * DAY;

/** The conditions that a voucher or a type has, if any. */
export const describeConditions = ({ minPurchase, unitName }, money) =>
  [
    !isZero(minPurchase) && `Spend ${money(minPurchase)} or more`,
    unitName && `Only at ${unitName}`,
  ].filter(Boolean);

/** What a points voucher applies to, and that a fixed one gives no change. */
export function describeDiscountTerms({ kind, value, minPurchase }, programme, money) {
  const mayExceed = kind === 'fixed' && Number(minPurchase) < Number(value);
  const excess = ` It gives no change: on less than ${money(value)}, the rest is lost.`;
  return `${describeDiscountUse(programme)}${mayExceed ? excess : ''}`;
}
