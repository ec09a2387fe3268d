import { listActiveVouchers, saveVoucherActive, saveVoucherEnd } from './repository.js';

// The three ways in which an active voucher ends, and what each gives back. Only a void undoes one.

const REFUND_REASONS = {
  member: 'voucher_cancelled',
  staff: 'voucher_cancelled',
  unit_closed: 'unit_closed',
  return: 'return_cover',
  account_deleted: 'voucher_cancelled',
};

export const CANCEL_REASONS = Object.keys(REFUND_REASONS);

/** Gives back what the voucher cost. Points go to their own lots, so a refund never renews them. */
export function refundVoucher(wallets, { id, source, lots, value }, cause) {
  const entry = { ...cause, voucherId: id };
  return source === 'points' ? wallets.refillLots(lots, entry) : wallets.moveCashback(value, entry);
}

export async function cancelVoucher(wallets, voucher, cancelReason) {
  const ending = { status: 'cancelled', cancelReason };
  await saveVoucherEnd(wallets.tx, voucher.id, ending);
  refundVoucher(wallets, voucher, { reason: REFUND_REASONS[cancelReason] });
  return { ...voucher, ...ending };
}

/** Cashback that the basket did not need goes back to the balance. */
export async function redeemVoucher(wallets, { voucher, amount }, purchaseId) {
  const ending = { status: 'used', usedAt: wallets.now, amountUsed: amount, purchaseId };
  await saveVoucherEnd(wallets.tx, voucher.id, ending);
  if (voucher.source === 'cashback') {
    const cause = { reason: 'voucher_change', voucherId: voucher.id, purchaseId };
    wallets.moveCashback(voucher.value - amount, cause);
  }
}

/** The first step in undoing a use. Returns false, and takes nothing, if the change has been spent. */
export function takeBackChange(wallets, { id, source, value, amountUsed, purchaseId }) {
  const change = source === 'cashback' ? value - amountUsed : 0;
  if (change > Math.max(0, wallets.balanceOf('cashback'))) return false;
  wallets.moveCashback(-change, { reason: 'void_change', voucherId: id, purchaseId });
  return true;
}

export async function reactivateVoucher(wallets, { id, expiresAt }) {
  await saveVoucherActive(wallets.tx, id);
  wallets.watchExpiry(expiresAt);
}

/** A cashback voucher's money comes back. A points voucher is forfeited. */
export async function expireVouchers(wallets) {
  for (const voucher of await listActiveVouchers(wallets.tx, wallets.account.id)) {
    if (voucher.expiresAt > wallets.now) {
      wallets.watchExpiry(voucher.expiresAt);
      continue;
    }
    await saveVoucherEnd(wallets.tx, voucher.id, { status: 'expired' });
    if (voucher.source === 'cashback') {
      refundVoucher(wallets, voucher, { reason: 'voucher_expired', at: voucher.expiresAt });
    }
  }
}
