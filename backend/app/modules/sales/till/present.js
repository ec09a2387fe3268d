import { presentVoucher } from '#modules/loyalty';
import { toDecimal } from '#shared/money';

export function presentVoucherCheck(voucher) {
  const { status, kind, value, minPurchase, unitId, expiresAt } = presentVoucher(voucher);
  return { status, kind, value, minPurchase, unitId, expiresAt, problem: voucher.problem };
}

export const presentMemberCheck = ({ firstName, account }) => ({
  firstName,
  pointsBalance: account && account.pointsBalance,
  cashbackBalance: account && toDecimal(account.cashbackBalance),
});
