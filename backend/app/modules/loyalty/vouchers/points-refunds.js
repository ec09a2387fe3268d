import { findLoyaltyAccount } from '#modules/members';
import { sum } from '#platform/arithmetic';
import { afterDebt } from '../ledger/lots.js';
import { listPointsRefundsAndExpiries } from './refund-repository.js';

// A refund puts points back in their own lots, and those of a lot that is past its date expire at
// once. A `pointsRefund` is `{points, expired}`: what reaches the balance, and what does not.

const refundOf = ({ pointsCost }, expired) => ({ points: pointsCost - expired, expired });

/** What cancelling would give back to `pointsBalance` at `now`. Null for a cashback voucher. */
export function expectedRefund(voucher, { pointsBalance, now }) {
  if (voucher.source !== 'points') return null;
  const pastDate = afterDebt(voucher.lots, pointsBalance).filter((lot) => lot.expiresAt <= now);
  return refundOf(
    voucher,
    sum(pastDate, ({ points }) => points),
  );
}

/** The entries that expire refunded points are numbered straight after the refund's own. */
function recordedRefund(voucher, entries) {
  const refund = entries.find(({ voucherId }) => voucherId === voucher.id);
  if (!refund) return null;
  const expiryNumbered = (number) =>
    entries.find((entry) => entry.number === number && entry.reason === 'points_expired');
  let expired = 0;
  for (let next = expiryNumbered(refund.number + 1); next; next = expiryNumbered(next.number + 1)) {
    expired -= next.amount;
  }
  return refundOf(voucher, expired);
}

/** Adds to each of one member's vouchers the `pointsRefund` that it would give, or has given. */
export async function withPointsRefunds(connection, vouchers, now) {
  const paidInPoints = vouchers.filter(({ source }) => source === 'points');
  if (paidInPoints.length === 0) return vouchers;
  const [{ memberId }] = vouchers;
  const ended = paidInPoints.filter(({ status }) => status !== 'active');
  const since = Math.min(...ended.map(({ createdAt }) => createdAt));
  const entries =
    ended.length > 0 ? await listPointsRefundsAndExpiries(connection, memberId, since) : [];
  const { pointsBalance } = await findLoyaltyAccount(connection, memberId);
  return vouchers.map((voucher) => ({
    ...voucher,
    pointsRefund:
      voucher.status === 'active'
        ? expectedRefund(voucher, { pointsBalance, now })
        : recordedRefund(voucher, entries),
  }));
}
