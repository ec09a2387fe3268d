import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';

const presentTerms = (terms) => ({
  id: terms.id,
  title: terms.title,
  kind: terms.kind,
  value: toDecimal(terms.value),
  pointsCost: terms.pointsCost,
  minPurchase: toDecimal(terms.minPurchase),
  unitId: terms.unitId,
  unitName: terms.unitName,
});

export const presentVoucherType = (type) => ({
  ...presentTerms(type),
  validityDays: type.validityDays,
  active: type.active === 1,
  unitClosed: type.unitActive === 0,
});

/** What a used voucher gave, and what became of the rest of its value. */
function presentUse({ status, source, kind, value, amountUsed }) {
  if (status !== 'used') return { amountUsed: null, change: null, discountLost: null };
  const rest = kind === 'fixed' ? value - amountUsed : 0;
  return {
    amountUsed: toDecimal(amountUsed),
    change: toDecimal(source === 'cashback' ? rest : 0),
    discountLost: toDecimal(source === 'points' ? rest : 0),
  };
}

export const presentVoucher = (voucher) => ({
  ...presentTerms(voucher),
  memberId: voucher.memberId,
  typeId: voucher.typeId,
  source: voucher.source,
  code: voucher.code,
  status: voucher.status,
  createdAt: toInstant(voucher.createdAt),
  expiresAt: toInstant(voucher.expiresAt),
  usedAt: toInstant(voucher.usedAt),
  usedAtUnitName: voucher.usedAtUnitName,
  purchaseId: voucher.voidedAt ? null : voucher.purchaseId,
  saleVoided: Boolean(voucher.voidedAt),
  cancelReason: voucher.cancelReason,
  ...presentUse(voucher),
  pointsRefund: voucher.pointsRefund ?? null,
});
