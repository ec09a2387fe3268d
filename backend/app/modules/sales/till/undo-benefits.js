import {
  cancelVoucher,
  countExpiredPoints,
  findVouchersByIds,
  listActiveVouchers,
  recordWriteOff,
  refundVoucher,
} from '#modules/loyalty';
import { sum } from '#platform/arithmetic';

// A return's effect on its buyer. `owed` is what `priceReturn` worked out.

/** Points that expired from the sale's own lot count as taken first, and only once. */
async function splitPointsOwed(tx, { sale, earlier, owed }) {
  const expired = await countExpiredPoints(tx, sale);
  const uncounted = expired - sum(earlier, ({ pointsLapsed }) => pointsLapsed);
  const pointsLapsed = Math.min(owed.pointsOwed, uncounted);
  return { pointsLapsed, pointsReversed: owed.pointsOwed - pointsLapsed };
}

/** Cancels the wallet's active vouchers, newest first, until its balance covers `amountDue()`. */
async function cover(wallets, wallet, amountDue) {
  for (const voucher of await listActiveVouchers(wallets.tx, wallets.account.id)) {
    if (voucher.source !== wallet) continue;
    if ((await amountDue()) <= Math.max(0, wallets.balanceOf(wallet))) return;
    await cancelVoucher(wallets, voucher, 'return');
  }
}

/** What was spent comes back first, so that it helps to cover what is then taken. */
async function giveBackSpending(wallets, { sale, owed }) {
  const cause = { reason: 'return_refund', purchaseId: sale.id };
  await wallets.moveCashback(owed.cashbackRestored, cause);
  if (!owed.whole) return;
  for (const voucher of await findVouchersByIds(wallets.tx, sale.voucherIds)) {
    if (voucher.source === 'points') await refundVoucher(wallets, voucher, cause);
  }
}

async function undoInWallets(wallets, undoing) {
  const { sale, owed } = undoing;
  const cause = { reason: 'return', purchaseId: sale.id };
  await giveBackSpending(wallets, undoing);

  // Asked afresh after each cancelling, whose points may go back to the sale's lot and expire.
  const pointsDue = () => splitPointsOwed(wallets.tx, undoing);
  await cover(wallets, 'points', async () => (await pointsDue()).pointsReversed);
  const points = await pointsDue();
  await wallets.takePoints(points.pointsReversed, cause);

  await cover(wallets, 'cashback', () => owed.cashbackOwed);
  await wallets.moveCashback(-owed.cashbackOwed, cause);
  return {
    ...points,
    cashbackReversed: owed.cashbackOwed,
    cashbackRestored: owed.cashbackRestored,
  };
}

async function writeOff({ tx, now }, undoing) {
  const { pointsLapsed, pointsReversed } = await splitPointsOwed(tx, undoing);
  await recordWriteOff(tx, {
    cause: 'return_after_deletion',
    points: pointsReversed,
    cashback: undoing.owed.cashbackOwed,
    receiptId: undoing.sale.receiptId,
    createdAt: now,
  });
  return { pointsLapsed, pointsReversed: 0, cashbackReversed: 0, cashbackRestored: 0 };
}

/** Returns what really moved, which is nothing if the buyer has been deleted. */
export const undoBenefits = (wallets, undoing) =>
  wallets.account.deletedAt === null ? undoInWallets(wallets, undoing) : writeOff(wallets, undoing);
