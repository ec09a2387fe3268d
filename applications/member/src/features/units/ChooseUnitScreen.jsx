import { router } from 'expo-router';
import { IconButton, Notice, Screen, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMember } from '@shared/session/member';
import { EssentialLinks } from './EssentialLinks';
import { ChoiceCard } from './list/ChoiceCard';
import { UnitFinder } from './list/UnitFinder';
import { UnitList } from './list/UnitList';
import { UnitSearchField } from './list/UnitSearchField';
import { useSetHomeUnit } from './useSetHomeUnit';

function Intro() {
  const homeUnit = useMember()?.homeUnit;
  const largeText = useLargeText();
  if (homeUnit?.active) return null;
  if (homeUnit) {
    return (
      <Notice
        tone="amber"
        icon="store-off-outline"
        title={`${homeUnit.name} has closed`}
        className="mb-3"
      >
        Choose a new home unit. Your points and cashback are safe, and any voucher for that unit
        alone was refunded.
      </Notice>
    );
  }
  // In large text, this would push the first unit off the screen.
  if (largeText) return null;
  return <Text className="mb-3">Pick the unit you use most. You can change it at any time.</Text>;
}

function Actions({ hasHome }) {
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
}

export function ChooseUnitScreen() {
  const choice = useSetHomeUnit({ thenGoHome: true });
  const hasHome = choice.homeUnitId !== null;
  return (
    <UnitFinder>
      <Screen
        title="Choose unit"
        back={hasHome}
        scroll={false}
        search={<UnitSearchField />}
        actions={<Actions hasHome={hasHome} />}
        footer={!hasHome && <EssentialLinks />}
      >
        <UnitList intro={<Intro />} Card={ChoiceCard} choice={choice} />
      </Screen>
    </UnitFinder>
  );
}
