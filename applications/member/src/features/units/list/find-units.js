import { isOpen } from '@pharmacy-club/shared/hours/opening-state';
import { fold } from '@pharmacy-club/shared/text';
import { matcherFor, searchableText } from '@pharmacy-club/shared/unit-search';

const UNITS_PER_TURN = 300;
const FIRST_KEYS = 'abcdefghijklmnopqrstuvwxyz';
const searchTexts = new WeakMap();

function searchTextOf({ unit }) {
  let text = searchTexts.get(unit);
  if (text === undefined) {
    text = searchableText(unit.name, unit.address, unit.city);
    searchTexts.set(unit, text);
  }
  return text;
}

/**
 * Gives a search over `allRows`. Another letter can only narrow the results, so each is looked for
 * among those of the letters before it, and deleting a letter costs nothing.
 */
export function createSearch(allRows) {
  const known = new Map([['', allRows]]);
  function find(letters) {
    if (!known.has(letters)) {
      const wider = find(letters.slice(0, -1));
      const matches = matcherFor(letters);
      const found = wider.filter((row) => matches(searchTextOf(row)));
      known.set(letters, found.length === wider.length ? wider : found);
    }
    return known.get(letters);
  }
  return (query) => find(fold(query));
}

/**
 * Only a first key has the whole list to look through, so that is done beforehand, a little at a
 * time. Gives a way to stop.
 */
export function prepareSearch(search) {
  const rows = search('');
  if (rows.length <= UNITS_PER_TURN) return undefined;
  const steps = [];
  for (let start = 0; start < rows.length; start += UNITS_PER_TURN) {
    steps.push(() => rows.slice(start, start + UNITS_PER_TURN).forEach(searchTextOf));
  }
  for (const key of FIRST_KEYS) steps.push(() => search(key));
  let timer = setTimeout(function takeStep() {
    steps.shift()();
    if (steps.length > 0) timer = setTimeout(takeStep);
  });
  return () => clearTimeout(timer);
}

export const openAt = (rows, now) => rows.filter(({ unit }) => isOpen(unit, now));
