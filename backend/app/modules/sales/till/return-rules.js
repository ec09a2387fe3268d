import { shareOf, spread, sum } from '#platform/arithmetic';
import { discountableAmount, earningsOn, lineAmount } from './pricing.js';

/** How many units of each line the buyer still has. A return's `lines` are `{line, qty}`. */
export function keptQuantities(sale, returns) {
  const kept = sale.lines.map(({ qty }) => qty);
  for (const { line, qty } of returns.flatMap(({ lines }) => lines)) kept[line] -= qty;
  return kept;
}

/**
 * Finds the lines that `items` come from, the last line of an SKU first; no `items` means all.
 * Returns `{lines}`, or `{short: {sku, left}}` for an SKU of which too few are left.
 */
export function pickLines(sale, kept, items) {
  const taken = items ? kept.map(() => 0) : kept;
  for (const { sku, qty } of items ?? []) {
    const matching = [...kept.keys()].filter((line) => sale.lines[line].sku === sku).reverse();
    let wanted = qty;
    for (const line of matching) {
      const part = Math.min(wanted, kept[line] - taken[line]);
      taken[line] += part;
      wanted -= part;
    }
    if (wanted > 0) return { short: { sku, left: sum(matching, (line) => kept[line]) } };
  }
  return { lines: taken.map((qty, line) => ({ line, qty })).filter(({ qty }) => qty > 0) };
}

/** What the kept units cost after their share of the discount, and how much of that was cashback. */
function valueKept({ lines, discount, cashbackUsed }, kept) {
  const discounts = spread(discount, lines.map(discountableAmount));
  const cashback = spread(
    cashbackUsed,
    lines.map((line, index) => lineAmount(line) - discounts[index]),
  );
  const keptPart = (amounts) =>
    sum(amounts.map((amount, index) => shareOf(amount, kept[index], lines[index].qty)));
  return {
    net: keptPart(lines.map(lineAmount)) - keptPart(discounts),
    cashback: keptPart(cashback),
  };
}

/** What returning `lines` hands back and takes back, after the `earlier` returns of the sale. */
export function priceReturn(sale, earlier, lines) {
  const kept = keptQuantities(sale, [...earlier, { lines }]);
  const before = valueKept(sale, keptQuantities(sale, earlier));
  const after = valueKept(sale, kept);

  const paidBefore = sale.total - sum(earlier, ({ refund }) => refund);
  // Two shares rounded down can leave the kept units a cent dearer than what was paid in money.
  // That cent stays paid by cashback, so that a return never asks the customer for money.
  const paidAfter = Math.min(paidBefore, after.net - after.cashback);
  const refund = paidBefore - paidAfter;

  const earnedBefore = earningsOn(paidBefore, sale);
  const earnedAfter = earningsOn(paidAfter, sale);
  return {
    refund,
    cashbackRestored: before.net - after.net - refund,
    pointsOwed: earnedBefore.pointsEarned - earnedAfter.pointsEarned,
    cashbackOwed: earnedBefore.cashbackEarned - earnedAfter.cashbackEarned,
    whole: kept.every((qty) => qty === 0),
  };
}
