import { isOpen } from '@pharmacy-club/shared/hours/opening-state';
import { fold } from '@pharmacy-club/shared/text';
import { matcherFor, searchableText } from '@pharmacy-club/shared/unit-search';

const UNITS_PER_BATCH = 300;
const FIRST_KEYS = 'abcdefghijklmnopqrstuvwxyz';

/**
 * `find(query)` returns the indexes in `units` of those that match, so it holds for any order of them.
 * Another letter can only narrow the results: each is looked for among those of the letters before
 * it, and deleting a letter costs nothing.
 */
export function createSearch(units) {
  const allIndexes = units.map((_, index) => index);
  const known = new Map([['', allIndexes]]);
  const texts = Array(units.length);
  const textAt = (index) =>
    (texts[index] ??= searchableText(units[index].name, units[index].address, units[index].city));

  function narrow(letters) {
    if (!known.has(letters)) {
      const wider = narrow(letters.slice(0, -1));
      const matches = matcherFor(letters);
      const found = wider.filter((index) => matches(textAt(index)));
      known.set(letters, found.length === wider.length ? wider : found);
    }
    return known.get(letters);
  }

  /**
   * Only a first key has the whole list to look through, so that is done beforehand, a little at a
   * time. Returns a function that stops it.
   */
  function prepare() {
    const steps = [];
    for (let start = 0; start < units.length; start += UNITS_PER_BATCH) {
      steps.push(() => allIndexes.slice(start, start + UNITS_PER_BATCH).forEach(textAt));
    }
    if (steps.length > 1) for (const key of FIRST_KEYS) steps.push(() => narrow(key));
    let timer = setTimeout(function takeStep() {
      steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(takeStep);
    });
    return () => clearTimeout(timer);
  }

  return { find: (query) => narrow(fold(query)), prepare };
}

const searches = new WeakMap();

/** One search for each list, so that the next screen to show it finds it prepared. */
export function searchOf(units) {
  if (!searches.has(units)) searches.set(units, createSearch(units));
  return searches.get(units);
}

/** Those of `rows` whose unit is at one of `indexes`, which ascend. The rows keep their order. */
export function rowsAt(rows, indexes) {
  const wanted = new Uint8Array(indexes.length > 0 ? indexes[indexes.length - 1] + 1 : 0);
  for (let at = 0; at < indexes.length; at += 1) wanted[indexes[at]] = 1;
  return rows.filter(({ index }) => index < wanted.length && wanted[index] === 1);
}

export const openAt = (rows, now) => rows.filter(({ unit }) => isOpen(unit, now));
