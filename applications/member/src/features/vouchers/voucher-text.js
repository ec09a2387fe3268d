import { isZero } from '@features/wallet/wallet-text';
import {
  pluralize,
  formatDay,
  formatTimestamp,
  formatDecimal,
  formatPoints,
} from '@shared/utils/format';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** What a voucher or a type is worth: "10%" or "$5.00". */
export const describeValue = ({ kind, value }, money) =>
  kind === 'percent' ? `${formatDecimal(Number(value))}%` : money(value);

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

export const describeRefund = (voucher, money) =>
  voucher.source === 'cashback' ? money(voucher.value) : formatPoints(voucher.pointsCost);

const CANCELLED_BECAUSE = {
  member: 'You cancelled it.',
  unit_closed: 'Its unit has closed.',
  return: 'Goods that earned it were returned.',
};

/** For a voucher that is no longer active: its label, the short form for a list, and the story. */
export function describeEnd(voucher, money) {
  const refunded = `${describeRefund(voucher, money)} went back to your balance.`;
  switch (voucher.status) {
    case 'used':
      return {
        label: 'Used',
        tone: 'green',
        icon: 'check-circle-outline',
        when: formatDay(voucher.usedAt),
        explanation: `At ${voucher.usedAtUnitName}, ${formatTimestamp(voucher.usedAt)}.`,
      };
    case 'expired':
      return {
        label: 'Expired',
        tone: 'grey',
        icon: 'timer-sand-complete',
        when: formatDay(voucher.expiresAt),
        explanation: voucher.source === 'cashback' ? refunded : 'It was not used in time.',
      };
    case 'cancelled':
      return {
        label: 'Cancelled',
        tone: 'grey',
        icon: 'close-circle-outline',
        explanation: [CANCELLED_BECAUSE[voucher.cancelReason], refunded].join(' ').trim(),
      };
    default:
      return {
        label: 'No longer active',
        tone: 'grey',
        icon: 'help-circle-outline',
        explanation: 'Connect to see what became of it.',
      };
  }
}
