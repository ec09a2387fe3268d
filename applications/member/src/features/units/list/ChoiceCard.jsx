import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Card, IconButton, Text } from '@shared/components';
import { OpeningBadge } from '../OpeningBadge';
import { UnitSummary } from '../UnitSummary';

function pillLabel(isHome, isSaving) {
  if (isSaving) return 'Saving…';
  return isHome ? 'Your unit' : 'Select';
}

/** The whole card chooses its unit. The button in its corner opens the unit's page instead. */
export const ChoiceCard = memo(function Choice({ unit, distance, homeUnitId, savingId, choose }) {
  const isHome = unit.id === homeUnitId;
  const isSaving = unit.id === savingId;
  const waiting = savingId !== null && !isSaving;
  return (
    <Card padded={false}>
      <Pressable
        role="button"
        testID="unit-card"
        disabled={savingId !== null}
        onPress={() => choose(unit)}
        className={`gap-3 p-4 active:opacity-70 ${waiting ? 'opacity-50' : 'opacity-100'}`}
      >
        <UnitSummary unit={unit} distance={distance} isHome={isHome} className="pr-7" />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full">
            <OpeningBadge unit={unit} />
          </View>
          <View className={`rounded-full px-4 py-1.5 ${isHome ? 'bg-sky-tint' : 'bg-sky-deep'}`}>
            <Text variant="small" weight="semibold" tone={isHome ? 'blue' : 'white'}>
              {pillLabel(isHome, isSaving)}
            </Text>
          </View>
        </View>
      </Pressable>
      <View className="absolute right-1 top-1">
        <IconButton
          icon="information-outline"
          tone="blue"
          label={`Hours and details of ${unit.name}`}
          onPress={() => router.push(`/units/${unit.id}`)}
        />
      </View>
    </Card>
  );
});
