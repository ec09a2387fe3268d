import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Button, Card, Notice } from '@shared/components';
import { ClosedUnitNotice } from './ClosedUnitNotice';
import { OpeningBadge } from './OpeningBadge';
import { UnitSummary } from './UnitSummary';

const chooseUnit = () => router.push('/choose-unit');
const CHOOSE = { label: 'Choose unit', onPress: chooseUnit };

/** Home's card: it opens the unit's page, and offers to change unit or to see them all. */
export function HomeUnitCard({ unit }) {
  if (!unit) {
    return (
      <Notice tone="blue" icon="storefront-outline" action={CHOOSE}>
        Choose a home unit to see its hours and what it has in stock.
      </Notice>
    );
  }
  if (!unit.active) return <ClosedUnitNotice unit={unit} action={CHOOSE} />;
  return (
    <Card padded={false}>
      <Pressable
        role="button"
        onPress={() => router.push(`/units/${unit.id}`)}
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
          onPress={chooseUnit}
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
