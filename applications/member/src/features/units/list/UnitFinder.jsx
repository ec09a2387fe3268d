import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { nearestFirst } from '../distance';
import { useMinute } from '../useMinute';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { createSearch, openAt, prepareSearch } from './find-units';
import { useHeld, useListActivity } from './list-activity';

const NO_UNITS = [];
const Finder = createContext(null);

export const useFinder = () => use(Finder);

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
  const open = useMemo(
    () => (openFilter ? openAt(ordered, openFilter) : ordered),
    [ordered, openFilter],
  );
  const search = useMemo(() => createSearch(open), [open]);
  const awaitsFirstKey = text === '';
  useEffect(() => (awaitsFirstKey ? prepareSearch(search) : undefined), [awaitsFirstKey, search]);

  const finder = {
    query,
    search,
    rows: search(text),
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
