import { isOpen } from '@pharmacy-club/shared/hours/opening-state';
import { opensLate, opensOnSundays } from '@pharmacy-club/shared/hours/schedule';
import { fold } from '@pharmacy-club/shared/text';

const MAX_SERVICE_FILTERS = 20;

export const OPEN_NOW = {
  key: 'open now',
  label: 'Open now',
  icon: 'clock-outline',
  keeps: isOpen,
};
const BY_WEEK = [
  { key: 'sundays', label: 'Open Sundays', keeps: opensOnSundays },
  { key: 'late', label: 'Open late', keeps: opensLate },
];

/** The commonest first. A service is one filter, whatever its case or accents. */
function serviceFilters(units) {
  const services = new Map();
  for (const name of units.flatMap((unit) => unit.services)) {
    const key = fold(name);
    if (!services.has(key)) services.set(key, { label: name, spellings: new Set(), count: 0 });
    services.get(key).spellings.add(name);
    services.get(key).count += 1;
  }
  return [...services]
    .sort(([, a], [, b]) => b.count - a.count)
    .slice(0, MAX_SERVICE_FILTERS)
    .map(([key, { label, spellings }]) => ({
      key: `service ${key}`,
      label,
      keeps: (unit) => unit.services.some((name) => spellings.has(name)),
    }));
}

/** The filters that are worth offering for a chain, each `{key, label, keeps(unit, now)}`. */
export const filtersFor = (units) => [
  OPEN_NOW,
  ...BY_WEEK.filter(({ keeps }) => units.some(keeps)),
  ...serviceFilters(units),
];
