import { router } from 'expo-router';
import { View } from 'react-native';
import { DAY_NAMES, shortDate } from '@pharmacy-club/shared/hours/calendar';
import { comingDays } from '@pharmacy-club/shared/hours/schedule';
import { Button, Card, Notice, Pressable } from '@shared/components';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { hasPosition } from './distance';
import { NearestOpenUnit } from './NearestOpenUnit';
import { OpeningBadge, useOpeningState } from './OpeningBadge';
import { openUnitPage } from './unit-links';
import { formatSpans } from './unit-text';
import { UnitSummary } from './UnitSummary';

function SpecialHoursNotice({ unit }) {
  const lines = comingDays(unit, useCurrentMinute()).week.flatMap(
    ({ special, date, day }, ahead) => {
      if (!special) return [];
      const when = ahead === 0 ? 'Today' : `${DAY_NAMES[day]} ${shortDate(date)}`;
      return `${when}: ${formatSpans(special.spans).join(', ')}${special.note ? ` (${special.note})` : ''}`;
    },
  );
  if (lines.length === 0) return null;
  return (
    <Notice tone="amber" icon="clock-alert-outline" title="Special hours">
      {lines.join('\n')}
    </Notice>
  );
}

/** Home's card: it opens the unit's page, and offers to change unit or to see them all. */
export function HomeUnitCard({ unit }) {
  const shut = useOpeningState(unit).status === 'closed';
  return (
    <Card padded={false}>
      <Pressable
        role="button"
        testID="home-unit"
        onPress={() => openUnitPage(unit)}
        className="gap-3 p-4 active:opacity-70"
      >
        <UnitSummary unit={unit} isHome />
        <OpeningBadge unit={unit} />
        <SpecialHoursNotice unit={unit} />
      </Pressable>
      {shut && hasPosition(unit) && <NearestOpenUnit shutUnit={unit} />}
      <View className="flex-row flex-wrap justify-between border-t border-line px-2 py-1">
        <Button
          compact
          variant="text"
          icon="swap-horizontal"
          label="Change unit"
          onPress={() => router.push('/choose-unit')}
        />
        <Button
          compact
          variant="text"
          icon="map-outline"
          label="All units"
          onPress={() => router.push('/units')}
        />
      </View>
    </Card>
  );
}
