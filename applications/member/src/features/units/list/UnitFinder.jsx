import { createContext, use, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { nearestFirst } from '../distance';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { openAt, rowsAt, searchOf } from './find-units';
import { useFrozenValue, useListActivity } from './list-activity';

const NO_UNITS = [];
const Finder = createContext(null);

export const useFinder = () => use(Finder);

/** Returns the rows that match `text`. The array stays the same until the matches change. */
export function useMatchingRows({ candidates, search }, text) {
  const indexes = text === '' ? null : search.find(text);
  return useMemo(() => (indexes ? rowsAt(candidates, indexes) : candidates), [candidates, indexes]);
}

/**
 * Provides the units that a member is looking through, in order and filtered.
 * Whatever would move the list by itself (a position, a newer list, the clock) waits until it is not
 * being touched, and a new order waits until the member is back at the top.
 */
export function UnitFinder({ children }) {
  const query = useUnits();
  const liveLocation = usePosition();
  const activity = useListActivity();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const [searchFocused, setSearchFocused] = useState(false);
  const [onlyOpen, setOnlyOpen] = useState(false);

  const units = useFrozenValue(query.data ?? NO_UNITS, activity.busy);
  const location = useFrozenValue(liveLocation, activity.busy || activity.scrolledDown);
  const typing = useFrozenValue(searchFocused, activity.busy || activity.scrolledDown);
  const minute = useFrozenValue(useCurrentMinute(), activity.busy);
  const openFilter = onlyOpen ? minute : null;

  const { position } = location;
  const ordered = useMemo(() => nearestFirst(units, position), [units, position]);
  const candidates = useMemo(
    () => (openFilter ? openAt(ordered, openFilter) : ordered),
    [ordered, openFilter],
  );
  const search = searchOf(units);
  useEffect(() => search.prepare(), [search]);
  const rows = useMatchingRows({ candidates, search }, deferredText);

  const finder = {
    query,
    candidates,
    search,
    rows,
    location,
    activity,
    reorderPending: activity.scrolledDown && !position && liveLocation.position !== null,
    stale: deferredText !== text,
    text,
    setText,
    searchFocused,
    setSearchFocused,
    typing,
    onlyOpen,
    toggleOnlyOpen: () => setOnlyOpen(!onlyOpen),
    clearFilters() {
      setText('');
      setOnlyOpen(false);
    },
  };
  return <Finder value={finder}>{children}</Finder>;
}
