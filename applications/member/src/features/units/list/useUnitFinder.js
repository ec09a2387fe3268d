import { useCallback, useEffect, useMemo, useState } from 'react';
import { useLargeText } from '@shared/hooks/useLargeText';
import { nearestFirst } from '../distance';
import { useMinute } from '../useMinute';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { createSearch, openAt, prepareSearch } from './find-units';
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
  const placeholder = useLargeText() ? 'Name or place' : 'Name, city or address';
  const [text, setText] = useState('');
  const [onlyOpen, setOnlyOpen] = useState(false);
  const toggleOnlyOpen = useCallback(() => setOnlyOpen((was) => !was), []);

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
  const search = useMemo(() => createSearch(open), [open]);
  const rows = search(text);

  return {
    query,
    rows,
    location,
    activity,
    newOrderWaits: activity.scrolledDown && !position && liveLocation.position !== null,
    text,
    onlyOpen,
    toggleOnlyOpen,
    clearFilters() {
      setText('');
      setOnlyOpen(false);
    },
    search: {
      value: text,
      onChangeText: setText,
      placeholder,
      label: 'Search units',
    },
  };
}
