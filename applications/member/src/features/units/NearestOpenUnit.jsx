import { useMemo } from 'react';
import { View } from 'react-native';
import { isOpen } from '@pharmacy-club/shared/hours/opening-state';
import { Icon, Pressable, Text } from '@shared/components';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { hasPosition, nearestFirst } from './distance';
import { OpeningBadge } from './OpeningBadge';
import { openUnitPage } from './unit-links';
import { displayNameOf } from './unit-text';
import { useUnits } from './useUnits';

const WORTH_THE_TRIP_METRES = 80_000;

/** The open unit that is nearest to `shutUnit`. Nothing if there is none within reach. */
export function NearestOpenUnit({ shutUnit }) {
  const { data: units } = useUnits();
  const now = useCurrentMinute();
  const neighbours = useMemo(
    () =>
      nearestFirst((units ?? []).filter(hasPosition), shutUnit).filter(
        ({ unit, metres }) => unit.id !== shutUnit.id && metres <= WORTH_THE_TRIP_METRES,
      ),
    [units, shutUnit],
  );
  const nearest = neighbours.find(({ unit }) => isOpen(unit, now))?.unit;
  if (!nearest) return null;
  return (
    <Pressable
      role="button"
      onPress={() => openUnitPage(nearest)}
      className="flex-row items-center gap-2 border-t border-line px-4 py-3 active:bg-sky-tint"
    >
      <View className="flex-1 gap-1">
        <Text variant="small" tone="muted">
          Nearest unit that is open
        </Text>
        <Text weight="medium" tone="ink">
          {displayNameOf(nearest)}
        </Text>
        <OpeningBadge unit={nearest} />
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Pressable>
  );
}
