import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Freshness,
  QueryView,
  Screen,
  Text,
} from '@shared/components';
import { useMember } from '@shared/session/member';
import { metresBetween } from './distance';
import { OpeningBadge } from './OpeningBadge';
import { ShownUnit } from './ShownUnit';
import { formatDistance } from './unit-text';
import { UnitActions } from './UnitActions';
import { UnitSummary } from './UnitSummary';
import { usePosition } from './usePosition';
import { useSetHomeUnit } from './useSetHomeUnit';
import { useUnits } from './useUnits';
import { WeekHours } from './WeekHours';

function UnitDetails({ unit, isHome }) {
  const { position } = usePosition();
  const distance = formatDistance(metresBetween(position, unit), position);
  return (
    <ShownUnit unit={unit} distance={distance}>
      <Card className="gap-3">
        <UnitSummary variant="heading" isHome={isHome} />
        <View className="flex-row flex-wrap gap-2">
          <OpeningBadge />
          {isHome && <Badge large tone="blue" label="Your unit" />}
        </View>
        {unit.phone !== '' && <Text selectable>{unit.phone}</Text>}
        <UnitActions />
      </Card>
      <WeekHours unit={unit} />
    </ShownUnit>
  );
}

export function UnitScreen() {
  const { id } = useLocalSearchParams();
  const query = useUnits();
  const homeUnit = useMember()?.homeUnit;
  const { choose, savingId, homeUnitId } = useSetHomeUnit();
  const isHome = id === homeUnitId;
  // The home unit is kept with the member, so its page works even without the list.
  const unit = query.data?.find((each) => each.id === id) ?? (isHome ? homeUnit : null);

  if (!unit) {
    return (
      <Screen title="Unit">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="store-off-outline"
              title="This unit is not listed"
              message="It may have closed."
              action={{ label: 'See all units', onPress: () => router.replace('/units') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  const footer = isHome ? (
    <Button variant="outlined" label="Change unit" onPress={() => router.push('/choose-unit')} />
  ) : (
    <Button
      label="Set as home unit"
      loading={savingId === id}
      disabled={savingId !== null}
      onPress={() => choose(unit)}
    />
  );
  return (
    <Screen title="Unit" onRefresh={query.refetch} footer={footer}>
      {query.data && <Freshness query={query} />}
      <UnitDetails unit={unit} isHome={isHome} />
    </Screen>
  );
}
