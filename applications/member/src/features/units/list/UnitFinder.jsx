import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { nearestFirst } from '../distance';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { usePosition } from '../usePosition';
import { useUnits } from '../useUnits';
import { prepareSearch, searchOf } from './find-units';
import { useFrozenValue, useListActivity } from './list-activity';
import { filtersFor, OPEN_NOW } from './unit-filters';
import { UnitSearch } from './UnitSearch';

const NONE = [];
const Finder = createContext(null);

export const useFinder = () => use(Finder);

function useFilters(units, minute) {
  const filters = useMemo(() => filtersFor(units), [units]);
  const [keys, setKeys] = useState(NONE);
  const chosen = useMemo(() => filters.filter(({ key }) => keys.includes(key)), [filters, keys]);
  const now = chosen.includes(OPEN_NOW) ? minute : null;
  const keep = useCallback(
    ({ unit }) => chosen.every(({ keeps }) => keeps(unit, now)),
    [chosen, now],
  );
  const toggle = ({ key }) =>
    setKeys(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]);
  return { all: filters, chosen, keep, toggle, clear: () => setKeys(NONE) };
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
  const [searchFocused, setSearchFocused] = useState(false);

  const units = useFrozenValue(query.data ?? NONE, activity.busy);
  const location = useFrozenValue(liveLocation, activity.busy || activity.scrolledDown);
  const typing = useFrozenValue(searchFocused, activity.busy || activity.scrolledDown);
  const filters = useFilters(units, useFrozenValue(useCurrentMinute(), activity.busy));

  const { position } = location;
  const ordered = useMemo(() => nearestFirst(units, position), [units, position]);
  const candidates = useMemo(() => ordered.filter(filters.keep), [ordered, filters.keep]);
  useEffect(() => prepareSearch(searchOf(units)), [units]);

  const finder = {
    query,
    units,
    candidates,
    filters,
    location,
    activity,
    reorderPending: activity.scrolledDown && !position && liveLocation.position !== null,
    searchFocused,
    setSearchFocused,
    typing,
  };
  return (
    <Finder value={finder}>
      <UnitSearch units={units} candidates={candidates} position={position}>
        {children}
      </UnitSearch>
    </Finder>
  );
}
