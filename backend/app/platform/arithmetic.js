import { wholeCents } from '#shared/money';

/** Rates are held in hundredths of a percent, so that 2.5% is a whole number too. */
export const BASIS_POINTS = 10_000;

export const sum = (items, valueOf = (item) => item) =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** `amount × part ÷ whole`, rounded down. A product that outgrows a double needs BigInt. */
export function shareOf(amount, part, whole) {
  const product = wholeCents(amount) * part;
  if (Number.isSafeInteger(product)) return wholeCents((product - (product % whole)) / whole);
  return wholeCents(Number((BigInt(amount) * BigInt(part)) / BigInt(whole)));
}

/** Splits `amount` in proportion to `weights`. Rounding the running total makes the parts add up. */
export function spread(amount, weights) {
  if (amount === 0) return weights.map(() => 0);
  const whole = sum(weights);
  let running = 0;
  let given = 0;
  return weights.map((weight) => {
    running += weight;
    const part = shareOf(amount, running, whole) - given;
    given += part;
    return part;
  });
}
