import { presentVoucher } from '#modules/loyalty';

export function presentVoucherCheck(voucher) {
  const { status, kind, value, minPurchase, unitId, expiresAt } = presentVoucher(voucher);
  return { status, kind, value, minPurchase, unitId, expiresAt, problem: voucher.problem };
}
