import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Card, Pressable } from '@shared/components';
import { OpeningBadge } from './OpeningBadge';
import { openUnitPage } from './unit-links';
import { UnitSummary } from './UnitSummary';

/** Home's card: it opens the unit's page, and offers to change unit or to see them all. */
export function HomeUnitCard({ unit }) {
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
      </Pressable>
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
