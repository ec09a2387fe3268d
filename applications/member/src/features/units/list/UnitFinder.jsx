import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { nearestFirst } from '../distance';
import { useMinute } from '../useMinute';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { openAt, rowsAt, searchOf } from './find-units';
import { useHeld, useListActivity } from './list-activity';

const NO_UNITS = [];
const Finder = createContext(null);

export const useFinder = () => use(Finder);

/** Those of a finder's units that match `text`. The same array, until the matches change. */
export function useMatchingRows({ candidates, search }, text) {
  const places = text === '' ? null : search.find(text);
  return useMemo(() => (places ? rowsAt(candidates, places) : candidates), [candidates, places]);
}

/**
 * Gives the parts inside it the units that a member is looking through, in order and filtered.
 * Whatever would move the list by itself (a position, a newer list, the clock) waits until it is not
 * being touched, and a new order waits until the member is back at the top.
 */
export function UnitFinder({ children }) {
  const query = useUnits();
  const liveLocation = usePosition();
  const activity = useListActivity();
  const [text, setText] = useState('');
  const [typing, setTyping] = useState(false);
  const [onlyOpen, setOnlyOpen] = useState(false);
  const toggleOnlyOpen = useCallback(() => setOnlyOpen((was) => !was), []);
  const clearFilters = useCallback(() => {
    setText('');
    setOnlyOpen(false);
  }, []);
  const { stopBrowsing } = activity;
  const searchFor = useCallback(
    (typed) => {
      setText(typed);
      stopBrowsing();
    },
    [stopBrowsing],
  );

  const units = useHeld(query.data ?? NO_UNITS, activity.busy);
  const location = useHeld(liveLocation, activity.busy || activity.scrolledDown);
  const heldTyping = useHeld(typing, activity.busy || activity.scrolledDown);
  const minute = useHeld(useMinute(), activity.busy);
  const openFilter = onlyOpen ? minute : null;

  const { position } = location;
  const ordered = useMemo(() => nearestFirst(units, position), [units, position]);
  const candidates = useMemo(
    () => (openFilter ? openAt(ordered, openFilter) : ordered),
    [ordered, openFilter],
  );
  const search = searchOf(units);
  useEffect(() => search.prepare(), [search]);
  const rows = useMatchingRows({ candidates, search }, text);

  const finder = {
    query,
    candidates,
    search,
    rows,
    location,
    activity,
    newOrderWaits: activity.scrolledDown && !position && liveLocation.position !== null,
    text,
    onlyOpen,
    toggleOnlyOpen,
    clearFilters,
    startTyping() {
      setTyping(true);
      stopBrowsing();
    },
    stopTyping: () => setTyping(false),
    typing: heldTyping,
    searchFor,
  };
  return <Finder value={finder}>{children}</Finder>;
}
