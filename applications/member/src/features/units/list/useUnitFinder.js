import { useEffect, useMemo, useState } from 'react';
import { nearestFirst } from '../distance';
import { useMinute } from '../useMinute';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { matching, openAt, prepareSearch } from './find-units';
import { useHeld, useListActivity } from './list-activity';

const NO_UNITS = [];

/**
 * The units that a member is looking through, in order and filtered.
 * Whatever would move the list by itself (a position, a newer list, the clock) waits until it is not
 * being touched, and a new order waits until the member is back at the top.
 */
export function useUnitFinder() {
  const query = useUnits();
  const liveLocation = usePosition();
  const activity = useListActivity();
  const [text, setText] = useState('');
  const [onlyOpen, setOnlyOpen] = useState(false);

  const units = useHeld(query.data ?? NO_UNITS, activity.busy);
  const location = useHeld(liveLocation, activity.busy || activity.scrolledDown);
  const minute = useHeld(useMinute(), activity.busy);
  const openFilter = onlyOpen ? minute : null;
  useEffect(() => prepareSearch(units), [units]);

  const { position } = location;
  const ordered = useMemo(() => nearestFirst(units, position), [units, position]);
  const open = useMemo(
    () => (openFilter ? openAt(ordered, openFilter) : ordered),
    [ordered, openFilter],
  );
  const rows = useMemo(() => matching(open, text), [open, text]);

  return {
    query,
    rows,
    location,
    activity,
    newOrderWaits: activity.scrolledDown && !position && liveLocation.position !== null,
    text,
    onlyOpen,
    toggleOnlyOpen: () => setOnlyOpen(!onlyOpen),
    clearFilters() {
      setText('');
      setOnlyOpen(false);
    },
    search: {
      value: text,
      onChangeText: setText,
      placeholder: 'Name, city or address',
      label: 'Search units',
    },
  };
}
