// eslint-disable-next-line no-restricted-imports -- The deferred value reaches only the map.
import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { useMember } from '@shared/session/member';
import { hasPosition, nearestFirst } from '../distance';
import { matchingRows, searchOf } from '../list/find-units';
import { useFinder } from '../list/UnitFinder';
import { useResults } from '../list/UnitSearch';
import { regionAround } from './region';
import { UnitsMap } from './UnitsMap';

const TYPING_PAUSE_MS = 400;
const UNITS_FRAMED = 6;
const NEIGHBOURHOOD_METRES = 30_000;

/** The nearest few, without a far one that would shrink the rest to a dot. */
function neighbours(rows) {
  const reach = Math.max(NEIGHBOURHOOD_METRES, 2 * rows[0]?.metres);
  return rows
    .slice(0, UNITS_FRAMED)
    .filter(({ metres }) => metres <= reach)
    .map(({ unit }) => unit);
}

/**
 * Frames the units nearest to the member, else to the home unit, else all of them.
 * A search is framed by its results alone, which may be far from both.
 */
const FramedMap = memo(function Framed({ rows, position, searching }) {
  const homeUnit = useMember()?.homeUnit;
  const { units, region } = useMemo(() => {
    const listed = rows.map(({ unit }) => unit);
    const centre = searching ? null : (position ?? homeUnit);
    if (!hasPosition(centre)) return { units: listed, region: regionAround(listed) };
    const near = position ? rows : nearestFirst(listed, centre);
    return {
      units: near.map(({ unit }) => unit),
      region: regionAround([centre, ...neighbours(near)]),
    };
  }, [rows, position, homeUnit, searching]);

  if (!region || units.length === 0) return null;
  return <UnitsMap units={units} region={region} position={position} homeUnitId={homeUnit?.id} />;
});

/** The list is drawn first. The map follows, and waits for a pause in typing so as not to fly about. */
export function MapPanel() {
  const { units, candidates, location } = useFinder();
  const { position } = location;
  const settled = useDebouncedValue(useResults().text, TYPING_PAUSE_MS);
  const rows = useMemo(
    () => matchingRows(candidates, searchOf(units).find(settled)),
    [candidates, units, settled],
  );
  const searching = settled.trim() !== '';
  const framed = useDeferredValue(
    useMemo(() => ({ rows, position, searching }), [rows, position, searching]),
  );
  if (!rows.some(({ unit }) => hasPosition(unit))) return null;
  return (
    <View className="h-1/3 border-b border-line">
      <FramedMap {...framed} />
    </View>
  );
}
