import { router } from 'expo-router';
import { IconButton, Screen, Text } from '@shared/components';
import { useMember } from '@shared/session/member';
import { ClosedUnitNotice } from './ClosedUnitNotice';
import { ChoiceCard } from './list/ChoiceCard';
import { UnitList } from './list/UnitList';
import { useUnitFinder } from './list/useUnitFinder';
import { useSetHomeUnit } from './useSetHomeUnit';

function Intro({ homeUnit }) {
  if (homeUnit?.active) return null;
  if (homeUnit) return <ClosedUnitNotice unit={homeUnit} />;
  return (
    <Text>
      Pick the pharmacy you use most. You earn at all of them, and can change it any time.
    </Text>
  );
}

export function ChooseUnitScreen() {
  const finder = useUnitFinder();
  const homeUnit = useMember()?.homeUnit;
  const choice = useSetHomeUnit({ thenGoHome: true });
  return (
    <Screen
      title="Choose unit"
      back={Boolean(homeUnit?.active)}
      scroll={false}
      search={finder.search}
      actions={
        <IconButton
          icon="map-outline"
          label="Units on a map"
          tone="ink"
          onPress={() => router.push('/units')}
        />
      }
    >
      <UnitList
        finder={finder}
        intro={<Intro homeUnit={homeUnit} />}
        Card={ChoiceCard}
        cardProps={choice}
      />
    </Screen>
  );
}
