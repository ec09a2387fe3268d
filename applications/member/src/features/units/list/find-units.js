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

export function matching(rows, query) {
  if (!query.trim()) return rows;
  const matches = matcherFor(query);
  return rows.filter(({ unit }) => matches(searchTextOf(unit)));
}

export const openAt = (rows, now) => rows.filter(({ unit }) => isOpen(unit, now));
