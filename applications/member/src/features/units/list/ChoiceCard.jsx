import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Card, Icon, Pressable, Text } from '@shared/components';
import { OpeningBadge } from '../OpeningBadge';
import { openUnitPage } from '../unit-links';
import { displayNameOf } from '../unit-text';
import { UnitSummary } from '../UnitSummary';

const Pill = memo(function SelectPill({ isHome, isSaving }) {
  const label = isHome ? 'Your unit' : 'Select';
  return (
    <View
      className={`ml-auto rounded-full px-3.5 py-1.5 ${isHome ? 'bg-sky-tint' : 'bg-sky-deep'}`}
    >
      <Text variant="small" weight="semibold" tone={isHome ? 'blue' : 'white'}>
        {isSaving ? 'Saving…' : label}
      </Text>
    </View>
  );
});

/** The whole card chooses its unit. The button in its corner opens the unit's page instead. */
export const ChoiceCard = memo(function Choice({
  unit,
  distance,
  isHome,
  isMostVisited,
  isSaving,
  disabled,
  choose,
}) {
  const waiting = disabled && !isSaving;
  return (
    <Card padded={false} className="mb-3">
      <Pressable
        role="button"
        testID="unit-card"
        disabled={disabled}
        onPress={() => choose(unit)}
        className={`gap-3 p-4 active:opacity-70 ${waiting ? 'opacity-50' : 'opacity-100'}`}
      >
        <UnitSummary unit={unit} distance={distance} isHome={isHome} className="pr-7" />
        {isMostVisited && <Badge large icon="receipt-text-outline" label="You shop here most" />}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <OpeningBadge unit={unit} className="my-auto" />
          <Pill isHome={isHome} isSaving={isSaving} />
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Hours and details of ${displayNameOf(unit)}`}
        onPress={() => openUnitPage(unit)}
        className="absolute right-1 top-1 h-11 w-11 items-center justify-center rounded-full active:bg-sky-ink/10"
      >
        <Icon name="information-outline" />
      </Pressable>
    </Card>
  );
});
