import { earningsOn } from '#modules/programme';
import { shareOf, spread, sum } from '#platform/arithmetic';
import { barcodeKey } from '#shared/barcode';
import { spreadOverLines } from './pricing.js';

/** How many units of each line the buyer still has. A return's `lines` are `{line, qty}`. */
export function keptQuantities(sale, returns) {
  const kept = sale.lines.map(({ qty }) => qty);
  for (const { line, qty } of returns.flatMap(({ lines }) => lines)) kept[line] -= qty;
  return kept;
}

/** The lines that an item can come from, last first. `line` counts from 1, as on a receipt. */
function linesOf(sale, { sku, productId, line }) {
  const where = (matches) => [...sale.lines.keys()].filter((index) => matches(sale.lines[index]));
  const bySku = where((sold) => sold.sku === sku);
  const isBarcodeOf = (sold) =>
    (productId && sold.productId === productId) ||
    barcodeKey(sold.scannedAs ?? sold.sku) === barcodeKey(sku);
  const found = bySku.length > 0 ? bySku : where(isBarcodeOf);
  return line ? found.filter((index) => index === line - 1) : found.reverse();
}

/**
 * Finds the lines that `items` come from; no `items` means all that is left.
 * Returns `{lines}`, or `{short: {sku, line, left}}` for an item of which too few are left.
 */
export function pickLines(sale, kept, items) {
  const taken = items ? kept.map(() => 0) : kept;
  // Named lines first, so that an item which could come from any line does not use them up.
  for (const item of items?.toSorted((a, b) => Boolean(b.line) - Boolean(a.line)) ?? []) {
    const matching = linesOf(sale, item);
    let wanted = item.qty;
    for (const line of matching) {
      const part = Math.min(wanted, kept[line] - taken[line]);
      taken[line] += part;
      wanted -= part;
    }
    if (wanted > 0) {
      const left = sum(matching, (line) => kept[line]);
      return { short: { sku: item.sku, line: item.line, left } };
    }
  }
  return { lines: taken.map((qty, line) => ({ line, qty })).filter(({ qty }) => qty > 0) };
}

/**
 * What the `kept` units stand at: their `value` after discounts, the part of it `paid` in money, and
 * their earnings. They hold each share rounded down, which can make them a cent dearer than they
 * were `before`. No figure is let rise, so that a return never asks the customer for anything.
 */
function standingOf(sale, kept, before) {
  const { discounts, cashback } = spreadOverLines(sale);
  const held = (amount, index) => shareOf(amount, kept[index], sale.lines[index].qty);
  const values = sale.lines.map(
    (line, index) =>
      kept[index] * line.unitPrice - held(line.discount, index) - held(discounts[index], index),
  );
  const toPay = values.map((value, index) => value - held(cashback[index], index));

  const value = Math.min(before.value, sum(values));
  const paid = Math.min(before.paid, Math.max(0, value - sum(cashback.map(held))));
  const earned = earningsOn(sale.lines, spread(paid, toPay), sale);
  return {
    value,
    paid,
    pointsEarned: Math.min(before.pointsEarned, earned.pointsEarned),
    cashbackEarned: Math.min(before.cashbackEarned, earned.cashbackEarned),
  };
}

/** What returning `lines` hands back and takes back, after the `earlier` returns of the sale. */
export function priceReturn(sale, earlier, lines) {
  const { subtotal, discount, total, pointsEarned, cashbackEarned } = sale;
  let after = { value: subtotal - discount, paid: total, pointsEarned, cashbackEarned };
  let before;
  let kept;
  const returns = [];
  for (const step of [...earlier, { lines }]) {
    returns.push(step);
    kept = keptQuantities(sale, returns);
    before = after;
    after = standingOf(sale, kept, before);
  }
  const refund = before.paid - after.paid;
  return {
    refund,
    cashbackRestored: before.value - after.value - refund,
    pointsOwed: before.pointsEarned - after.pointsEarned,
    cashbackOwed: before.cashbackEarned - after.cashbackEarned,
    whole: kept.every((qty) => qty === 0),
  };
}
