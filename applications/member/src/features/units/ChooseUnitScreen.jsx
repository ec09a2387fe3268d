import { router } from 'expo-router';
import { memo } from 'react';
import { IconButton, Screen, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMember } from '@shared/session/member';
import { ClosedUnitNotice } from './ClosedUnitNotice';
import { ChoiceCard } from './list/ChoiceCard';
import { UnitList } from './list/UnitList';
import { useUnitFinder } from './list/useUnitFinder';
import { useSetHomeUnit } from './useSetHomeUnit';

function Intro({ homeUnit }) {
  const largeText = useLargeText();
  if (homeUnit?.active) return null;
  if (homeUnit) return <ClosedUnitNotice unit={homeUnit} />;
  // In large text, this would push the first unit off the screen.
  if (largeText) return null;
  return <Text>Pick the pharmacy you use most. You can change it at any time.</Text>;
}

const Actions = memo(function BarActions({ hasHome }) {
  return (
    <>
      <IconButton
        icon="map-outline"
        label="Units on a map"
        tone="ink"
        onPress={() => router.push('/units')}
      />
      {/* Until there is a home unit, this is the only way to sign out or leave the club. */}
      {!hasHome && (
        <IconButton icon="account-circle" label="Profile" onPress={() => router.push('/profile')} />
      )}
    </>
  );
});

export function ChooseUnitScreen() {
  const finder = useUnitFinder();
  const homeUnit = useMember()?.homeUnit;
  const choice = useSetHomeUnit({ thenGoHome: true });
  const hasHome = choice.homeUnitId !== null;
  return (
    <Screen
      title="Choose unit"
      back={hasHome}
      scroll={false}
      search={finder.search}
      actions={<Actions hasHome={hasHome} />}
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
