import { isZero } from '@features/wallet/wallet-text';
import { formatPoints } from '@shared/utils/format';

// What becomes of a voucher's value. One that an older app saved lacks the figures, and says less.

const sentences = (...parts) => parts.filter(Boolean).join(' ');

const isAboveZero = (amount) => !isZero(amount ?? 0);

/** `comeBack` is "will go back" or "went back". */
function describeRefund({ source, value, pointsCost, pointsRefund }, money, comeBack) {
  if (source === 'cashback') return `${money(value)} ${comeBack} to your balance.`;
  if (!pointsRefund) return `Its points ${comeBack} to your balance, unless they have expired.`;
  const { points, expired } = pointsRefund;
  if (points === 0) return `No points ${comeBack}: all ${formatPoints(pointsCost)} have expired.`;
  return sentences(
    `${formatPoints(points)} ${comeBack} to your balance.`,
    expired > 0 && `The other ${formatPoints(expired)} have expired.`,
  );
}

export const describeExpectedRefund = (voucher, money) =>
  sentences(
    describeRefund(voucher, money, 'will go back'),
    voucher.pointsRefund?.points > 0 && 'Points keep their original expiry dates.',
  );

const CANCELLED_BECAUSE = {
  member: 'You cancelled it.',
  staff: 'Our staff cancelled it.',
  unit_closed: 'Its unit has closed.',
  return: 'A purchase that earned it was returned or cancelled.',
};

export const describeCancellation = (voucher, money) =>
  sentences(CANCELLED_BECAUSE[voucher.cancelReason], describeRefund(voucher, money, 'went back'));

/** What a used voucher gave, and where the rest went. */
export function describeUse(voucher, money) {
  const { source, amountUsed, change, discountLost, pointsRefund, saleVoided } = voucher;
  const refund = describeRefund(voucher, money, 'went back');
  if (saleVoided) return `The till cancelled that sale. ${refund}`;
  if (!amountUsed) return '';
  return sentences(
    source === 'cashback' ? `It paid ${money(amountUsed)}.` : `It took ${money(amountUsed)} off.`,
    isAboveZero(change) && `The other ${money(change)} went back to your balance.`,
    isAboveZero(discountLost) &&
      `The other ${money(discountLost)} was lost: this voucher gives no change.`,
    pointsRefund && `The whole purchase was returned. ${refund}`,
  );
}

/** For a voucher that is no longer active: its label, the short form for a list, and the story. */
export function describeEnd(voucher, money, dates) {
  switch (voucher.status) {
    case 'used':
      return {
        label: voucher.saleVoided ? 'Refunded' : 'Used',
        tone: 'green',
        icon: 'check-circle-outline',
        when: dates.day(voucher.usedAt),
        explanation: `At ${voucher.usedAtUnitName}, ${dates.timestamp(voucher.usedAt)}.`,
        outcome: describeUse(voucher, money),
      };
    case 'expired':
      return {
        label: 'Expired',
        tone: 'grey',
        icon: 'timer-sand-complete',
        when: dates.day(voucher.expiresAt),
        explanation:
          voucher.source === 'cashback'
            ? describeRefund(voucher, money, 'went back')
            : 'It was not used in time.',
      };
    case 'cancelled':
      return {
        label: 'Cancelled',
        tone: 'grey',
        icon: 'close-circle-outline',
        explanation: describeCancellation(voucher, money),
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
