import { BASIS_POINTS, shareOf, sum } from '#platform/arithmetic';

export const lineAmount = (line) => line.qty * line.unitPrice;

/** What a points voucher sees of a line: nothing, if it is on prescription. */
export const discountableAmount = (line) => (line.requiresPrescription ? 0 : lineAmount(line));

export function earningsOn(total, { pointsPerHundredUnits, cashbackBasisPoints }) {
  return {
    pointsEarned: shareOf(shareOf(total, 1, 100), pointsPerHundredUnits, 100),
    cashbackEarned: shareOf(total, cashbackBasisPoints, BASIS_POINTS),
  };
}

function discountBy(voucher, lines) {
  if (!voucher) return { discount: 0, discountLost: 0 };
  const discountable = sum(lines, discountableAmount);
  if (voucher.kind === 'percent') {
    return { discount: shareOf(discountable, voucher.value, BASIS_POINTS), discountLost: 0 };
  }
  const discount = Math.min(voucher.value, discountable);
  return { discount, discountLost: voucher.value - discount };
}

const byExpiry = (a, b) => a.expiresAt - b.expiresAt || (a.id < b.id ? -1 : 1);

/**
 * Prices a basket in cents: the points voucher first, then cashback by earliest expiry.
 * `uses` says what each voucher gave, in the order applied.
 */
export function priceBasket(lines, vouchers, rates) {
  const subtotal = sum(lines, lineAmount);
  const pointsVoucher = vouchers.find(({ source }) => source === 'points');
  const { discount, discountLost } = discountBy(pointsVoucher, lines);
  const uses = pointsVoucher ? [{ voucher: pointsVoucher, amount: discount }] : [];

  let total = subtotal - discount;
  for (const voucher of vouchers.filter(({ source }) => source === 'cashback').sort(byExpiry)) {
    const amount = Math.min(voucher.value, total);
    uses.push({ voucher, amount });
    total -= amount;
  }

  const cashbackUsed = subtotal - discount - total;
  const { pointsEarned, cashbackEarned } = earningsOn(total, rates);
  return {
    figures: {
      subtotal,
      discount,
      discountLost,
      cashbackUsed,
      total,
      pointsEarned,
      cashbackEarned,
    },
    uses,
  };
}
