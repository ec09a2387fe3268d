import { toInstant } from '#backend/http/answers';
import { presentVoucher } from '#backend/vouchers/present';

export function presentVoucherCheck(voucher) {
  const { status, kind, value, minPurchase, unitId, expiresAt } = presentVoucher(voucher);
  return { status, kind, value, minPurchase, unitId, expiresAt, problem: voucher.problem };
}

export const presentTillKey = ({ keyHash, createdAt, revokedAt, ...shown }) => ({
  ...shown,
  createdAt: toInstant(createdAt),
  revokedAt: toInstant(revokedAt),
});
