import { DAY_MS } from '#platform/calendar';
import { toInstant } from '#platform/http/responses';

export const LEVELS = ['out', 'low', 'in_stock'];
// Two clocks never agree to the millisecond, and a till that stamps "now" must not be refused.
const CLOCK_SLACK_MS = 5000;

export const IN_THE_FUTURE = 'This date is in the future. Check the clock and the time zone.';
export const NO_LEVEL = 'Give a quantity or a level.';

/** A quantity, where there is one, says more than a level. */
export function levelOf({ quantity, level }, { lowStockQuantity }) {
  if (quantity == null) return level;
  if (quantity <= 0) return 'out';
  return quantity <= lowStockQuantity ? 'low' : 'in_stock';
}

/** When an update counts as made, or null if it is dated in the future. */
export function momentOf({ updatedAt }, now) {
  return updatedAt > now + CLOCK_SLACK_MS ? null : Math.min(updatedAt ?? now, now);
}

/** Levels older than this moment read as unknown. */
export const trustedSince = (now, { stockUnknownAfterDays }) =>
  now - stockUnknownAfterDays * DAY_MS;

export const shownLevel = (record, since) =>
  record?.updatedAt >= since ? record.level : 'unknown';

/** `record` is `{level, updatedAt}`, or undefined where the unit never reported the product. */
export const toAvailability = (record, since) => ({
  level: shownLevel(record, since),
  updatedAt: toInstant(record?.updatedAt),
});

/** The newest record for each key. Of two from the same moment, the later in the list counts. */
export function newestBy(key, records) {
  const newest = new Map();
  for (const record of records) {
    if (!(newest.get(record[key])?.updatedAt > record.updatedAt)) newest.set(record[key], record);
  }
  return newest;
}

// A level and its moment fit one number, for lists of millions.
export const pack = ({ level, updatedAt }) => updatedAt * 4 + LEVELS.indexOf(level);
export const momentIn = (packed) => Math.floor(packed / 4);
export const levelIn = (packed) => LEVELS[packed - momentIn(packed) * 4];
