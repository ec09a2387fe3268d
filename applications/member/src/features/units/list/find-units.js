import { isOpen } from '@pharmacy-club/shared/hours/opening-state';
import { matcherFor, searchableText } from '@pharmacy-club/shared/unit-search';

const UNITS_PER_TURN = 300;
const searchTexts = new WeakMap();

function searchTextOf(unit) {
  let text = searchTexts.get(unit);
  if (text === undefined) {
    text = searchableText(unit.name, unit.address, unit.city);
    searchTexts.set(unit, text);
  }
  return text;
}

/** Folds a long list's text a little at a time, before the first keystroke. Gives a way to stop. */
export function prepareSearch(units) {
  let timer;
  const prepareFrom = (start) => {
    units.slice(start, start + UNITS_PER_TURN).forEach(searchTextOf);
    if (start < units.length) timer = setTimeout(prepareFrom, 0, start + UNITS_PER_TURN);
  };
  timer = setTimeout(prepareFrom, 0, 0);
  return () => clearTimeout(timer);
}

/**
 * Gives a search over `allRows`. Another letter can only narrow the results, so each is looked for
 * among those of the letters before it, and deleting a letter costs nothing.
 */
export function createSearch(allRows) {
  const trail = [{ query: '', rows: allRows }];
  return (query) => {
    while (!query.startsWith(trail[trail.length - 1].query)) trail.pop();
    const last = trail[trail.length - 1];
    if (query === last.query) return last.rows;
    const matches = matcherFor(query);
    const found = last.rows.filter(({ unit }) => matches(searchTextOf(unit)));
    const rows = found.length === last.rows.length ? last.rows : found;
    trail.push({ query, rows });
    return rows;
  };
}

export const openAt = (rows, now) => rows.filter(({ unit }) => isOpen(unit, now));
