import { earningsOn } from '#modules/programme';
import { BASIS_POINTS, shareOf, spread, sum } from '#platform/arithmetic';

// A line is the till's `{qty, unitPrice, discount}`, with the programme's terms for its goods.

export const lineAmount = (line) => line.qty * line.unitPrice - line.discount;

/** What a points voucher sees of a line: nothing, if it is on prescription or outside rewards. */
export const discountableAmount = (line) =>
  line.requiresPrescription || line.outsideRewards ? 0 : lineAmount(line);

/** What cashback could pay of each line, once each has its share of the voucher's discount. */
const payableByCashback = (lines, discounts) =>
  lines.map((line, index) => (line.cashbackPays ? lineAmount(line) - discounts[index] : 0));

/** Each line's share of the voucher's discount and of the cashback used, and what is left to pay. */
export function spreadOverLines({ lines, discount, cashbackUsed }) {
  const discounts = spread(discount, lines.map(discountableAmount));
  const cashback = spread(cashbackUsed, payableByCashback(lines, discounts));
  const paid = lines.map((line, index) => lineAmount(line) - discounts[index] - cashback[index]);
  return { discounts, cashback, paid };
}

/** The sale's lines, each with what was `paid` for it and its share of what the sale earned. */
export function linesWithEarnings(sale) {
  const { paid } = spreadOverLines(sale);
  const weights = (figure) => sale.lines.map((line, index) => paid[index] * line[figure]);
  const points = spread(sale.pointsEarned, weights('pointsMultiplier'));
  const cashback = spread(sale.cashbackEarned, weights('cashbackBasisPoints'));
  return sale.lines.map((line, index) => ({
    ...line,
    paid: paid[index],
    pointsEarned: points[index],
    cashbackEarned: cashback[index],
  }));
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
export function priceBasket(lines, vouchers, programme) {
  const subtotal = sum(lines, lineAmount);
  const pointsVoucher = vouchers.find(({ source }) => source === 'points');
  const { discount, discountLost } = discountBy(pointsVoucher, lines);
  const uses = pointsVoucher ? [{ voucher: pointsVoucher, amount: discount }] : [];

  const payable = sum(payableByCashback(lines, spread(discount, lines.map(discountableAmount))));
  let cashbackUsed = 0;
  for (const voucher of vouchers.filter(({ source }) => source === 'cashback').sort(byExpiry)) {
    const amount = Math.min(voucher.value, payable - cashbackUsed);
    uses.push({ voucher, amount });
    cashbackUsed += amount;
  }

  const { paid } = spreadOverLines({ lines, discount, cashbackUsed });
  const { pointsEarned, cashbackEarned } = earningsOn(lines, paid, programme);
  return {
    figures: {
      subtotal,
      discount,
      discountLost,
      cashbackUsed,
      total: sum(paid),
      pointsEarned,
      cashbackEarned,
    },
    uses,
  };
}
