import { levelOf } from './levels.js';

export const LEVELS_DIFFER =
  'Another report of this product, of the same date, gives a different level. Give one level, or quantities.';

/** Reports of one product and one moment are lots of it: their quantities add up. */
function mergeLots(lots, settings) {
  const counted = lots.filter(({ quantity }) => quantity != null);
  const stated = lots.filter(({ quantity }) => quantity == null);
  const quantity = counted.reduce((total, lot) => total + lot.quantity, 0);
  const level = counted.length > 0 ? levelOf({ quantity }, settings) : stated[0].level;
  const agree = stated.every((lot) => lot.level === level);
  return { level: agree || counted.length > 0 ? level : null, conflicts: agree ? [] : stated };
}

/**
 * Turns a unit's `{product, updatedAt, quantity or level}` reports into each product's newest
 * `{product, level, updatedAt}`, sorted by product. `conflicts` are the reports whose levels differ
 * from their other lots', which are left out.
 */
export function newestLevels(reports, settings) {
  const sorted = reports.toSorted((a, b) => a.product - b.product || a.updatedAt - b.updatedAt);
  const records = [];
  const conflicts = [];
  for (let start = 0, end = 0; start < sorted.length; start = end) {
    const { product, updatedAt } = sorted[start];
    while (sorted[end]?.product === product && sorted[end].updatedAt === updatedAt) end += 1;
    const merged = mergeLots(sorted.slice(start, end), settings);
    for (const report of merged.conflicts) conflicts.push(report);
    if (!merged.level) continue;
    if (records.at(-1)?.product === product) records.pop();
    records.push({ product, level: merged.level, updatedAt });
  }
  return { records, conflicts };
}
