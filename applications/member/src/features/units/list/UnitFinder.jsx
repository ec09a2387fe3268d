import {
  createContext,
  memo,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { nearestFirst } from '../distance';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { matchingRows, middleOfArea, prepareSearch, rowsAround, searchOf } from './find-units';
import { useFrozenValue, useListActivity } from './list-activity';
import { filtersFor, OPEN_NOW } from './unit-filters';

const NONE = [];
const Finder = createContext(null);
const SearchText = createContext(null);

export const useFinder = () => use(Finder);

/** `{text, setText, stale}`, where `stale` says that the finder has not caught up with the text. */
export const useSearchText = () => use(SearchText);

function useFilters(units, minute) {
  const filters = useMemo(() => filtersFor(units), [units]);
  const [keys, setKeys] = useState(NONE);
  const chosen = useMemo(() => filters.filter(({ key }) => keys.includes(key)), [filters, keys]);
  const now = chosen.includes(OPEN_NOW) ? minute : null;
  const keep = useCallback(
    ({ unit }) => chosen.every(({ keeps }) => keeps(unit, now)),
    [chosen, now],
  );
  const toggle = useCallback(
    ({ key }) =>
      setKeys(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]),
    [keys],
  );
  return { all: filters, chosen, keep, toggle, clear: () => setKeys(NONE) };
}

/** The rows that match, and then without a position the others, around the place that was named. */
function useRows({ units, candidates, found, position }) {
  const matches = useMemo(() => matchingRows(candidates, found), [candidates, found]);
  const middle = useMemo(
    () => (position ? null : middleOfArea(units, found)),
    [units, found, position],
  );
  const around = useMemo(
    () => (middle ? rowsAround(candidates, middle) : NONE),
    [candidates, middle],
  );
  const rows = useMemo(() => {
    const others = around.filter(({ index }) => !found.scores[index]);
    return others.length > 0
      ? matches.concat({ heading: 'Other units, closest to that area first' }, others)
      : matches;
  }, [matches, around, found]);
  return { rows, matchCount: matches.length };
}

/**
 * Whatever would move the list by itself (a position, a newer list, the clock) waits until it is not
 * being touched, and a new order waits until the member is back at the top.
 */
const Results = memo(function FinderResults({ text, children }) {
  const query = useUnits();
  const liveLocation = usePosition();
  const activity = useListActivity();
  const [searchFocused, setSearchFocused] = useState(false);

  const units = useFrozenValue(query.data ?? NONE, activity.busy);
  const location = useFrozenValue(liveLocation, activity.busy || activity.scrolledDown);
  const typing = useFrozenValue(searchFocused, activity.busy || activity.scrolledDown);
  const filters = useFilters(units, useFrozenValue(useCurrentMinute(), activity.busy));

  const { position } = location;
  const ordered = useMemo(() => nearestFirst(units, position), [units, position]);
  const candidates = useMemo(() => ordered.filter(filters.keep), [ordered, filters.keep]);
  const search = searchOf(units);
  useEffect(() => prepareSearch(search), [search]);
  const found = useMemo(() => search.find(text), [search, text]);

  const finder = {
    query,
    candidates,
    search,
    text,
    found,
    ...useRows({ units, candidates, found, position }),
    filters,
    location,
    activity,
    reorderPending: activity.scrolledDown && !position && liveLocation.position !== null,
    searchFocused,
    setSearchFocused,
    typing,
  };
  return <Finder value={finder}>{children}</Finder>;
});

/** Provides the units that a member is looking through. A key redraws only its box, and the results follow. */
export function UnitFinder({ children }) {
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  return (
    <SearchText value={{ text, setText, stale: deferredText !== text }}>
      <Results text={deferredText}>{children}</Results>
    </SearchText>
  );
}
