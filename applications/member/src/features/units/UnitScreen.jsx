import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  StaleDataNotice,
  QueryView,
  Screen,
  Section,
  Text,
} from '@shared/components';
import { useMember } from '@shared/session/member';
import { metresBetween } from './distance';
import { OpeningBadge } from './OpeningBadge';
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
    <>
      <Card className="gap-3">
        <UnitSummary unit={unit} distance={distance} variant="heading" isHome={isHome} />
        <View className="flex-row flex-wrap gap-2">
          <OpeningBadge unit={unit} />
          {isHome && <Badge large tone="blue" label="Your unit" />}
        </View>
        {unit.phone !== '' && <Text selectable>{unit.phone}</Text>}
        <UnitActions unit={unit} />
      </Card>
      {unit.services?.length > 0 && (
        <Section title="Services">
          <View className="flex-row flex-wrap gap-2">
            {unit.services.map((service) => (
              <Badge key={service} large icon="check" label={service} />
            ))}
          </View>
        </Section>
      )}
      <WeekHours unit={unit} />
    </>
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
      {query.data && <StaleDataNotice query={query} />}
      <UnitDetails unit={unit} isHome={isHome} />
    </Screen>
  );
}
