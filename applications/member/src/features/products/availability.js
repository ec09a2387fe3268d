const STALE_AFTER_MS = 24 * 60 * 60_000;

/** Each level has a word and an icon of its own, so colour is never the only sign. */
export const LEVELS = {
  in_stock: { label: 'In stock', icon: 'check-circle', tone: 'green' },
  low: { label: 'Low stock', icon: 'alert', tone: 'amber' },
  out: { label: 'Out of stock', icon: 'close-circle', tone: 'red' },
  unknown: { label: 'Stock unknown', icon: 'help-circle', tone: 'grey' },
};

export const isAvailable = ({ level }) => level === 'in_stock' || level === 'low';

export const isStale = ({ level, updatedAt }, now) =>
  level !== 'unknown' && now - Date.parse(updatedAt) > STALE_AFTER_MS;
