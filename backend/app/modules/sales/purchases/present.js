import { presentVoucher } from '#modules/loyalty';
import { presentEarning } from '#modules/programme';
import { sum } from '#platform/arithmetic';
import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';
import { linesWithEarnings } from '../till/pricing.js';

const presentLine = (line) => ({
  productId: line.productId,
  sku: line.sku,
  name: line.name,
  qty: line.qty,
  unitPrice: toDecimal(line.unitPrice),
  requiresPrescription: line.requiresPrescription,
  ...(line.discount > 0 && { discount: toDecimal(line.discount) }),
});

const presentLineWithEarning = (line, sale) => ({
  ...presentLine(line),
  discount: toDecimal(line.discount),
  paid: toDecimal(line.paid),
  earning: presentEarning(line, sale),
});

export const presentFigures = (sale) => ({
  subtotal: toDecimal(sale.subtotal),
  discount: toDecimal(sale.discount),
  discountLost: toDecimal(sale.discountLost),
  cashbackUsed: toDecimal(sale.cashbackUsed),
  total: toDecimal(sale.total),
  pointsEarned: sale.pointsEarned,
  cashbackEarned: toDecimal(sale.cashbackEarned),
});

/** Only what never changes, so that a till's retry gets the first response. */
export const presentSale = (sale) => ({
  id: sale.id,
  memberId: sale.memberId,
  unitId: sale.unitId,
  receiptId: sale.receiptId,
  date: toInstant(sale.soldAt),
  items: sale.lines.map(presentLine),
  voucherIds: sale.voucherIds,
  ...presentFigures(sale),
});

export function presentSaleWithoutBuyer(sale) {
  const { memberId, voucherIds, ...shown } = presentSale(sale);
  return shown;
}

export const presentReturnFigures = (record) => ({
  refund: toDecimal(record.refund),
  pointsReversed: record.pointsReversed,
  cashbackReversed: toDecimal(record.cashbackReversed),
  cashbackRestored: toDecimal(record.cashbackRestored),
  cashbackShortfall: toDecimal(record.cashbackShortfall),
  withheld: toDecimal(record.withheld),
});

const UNNAMED = { productId: null, sku: null, name: 'Prescription item' };

// Anyone can register with someone else's tax ID, and must not learn that person's medicines.
const linesForMember = ({ lines, byTaxIdAlone }) =>
  lines.map((line) => (byTaxIdAlone && line.requiresPrescription ? { ...line, ...UNNAMED } : line));

export const presentVoidedSale = (sale) => ({
  ...presentSale({ ...sale, lines: linesForMember(sale) }),
  voidedAt: toInstant(sale.voidedAt),
});

function presentUsedVoucher(voucher) {
  const { id, title, source, kind, value, pointsCost, ...use } = presentVoucher(voucher);
  const { amountUsed, change, discountLost, pointsRefund } = use;
  return {
    id,
    title,
    source,
    kind,
    value,
    pointsCost,
    amountUsed,
    change,
    discountLost,
    pointsRefund,
  };
}

const presentReturn = (record, lines) => ({
  id: record.id,
  date: toInstant(record.createdAt),
  unitName: record.unitName,
  items: record.lines.map(({ line, qty }) => ({ name: lines[line].name, qty })),
  pointsExpired: record.pointsLapsed,
  ...presentReturnFigures(record),
});

/** For its buyer. The sale comes with its `vouchers` and `returns`. */
export function presentPurchase(sale) {
  const lines = linesForMember(sale);
  const returned = (figure) => sum(sale.returns, (record) => record[figure]);
  return {
    ...presentSale(sale),
    items: linesWithEarnings({ ...sale, lines }).map((line) => presentLineWithEarning(line, sale)),
    unitName: sale.unitName,
    addedByStaff: Boolean(sale.addedBy),
    returned: ['part', 'whole'][sale.whole] ?? 'none',
    refunded: toDecimal(returned('refund')),
    pointsKept: sale.pointsEarned - returned('pointsReversed') - returned('pointsLapsed'),
    cashbackKept: toDecimal(sale.cashbackEarned - returned('cashbackReversed')),
    vouchers: sale.vouchers.map(presentUsedVoucher),
    returns: sale.returns.map((record) => presentReturn(record, lines)),
  };
}
