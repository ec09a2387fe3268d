import { router } from 'expo-router';
import { IconButton, Notice, Row, RowGroup, Screen, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMember } from '@shared/session/member';
import { EssentialLinks } from './EssentialLinks';
import { ChoiceCard } from './list/ChoiceCard';
import { useFrozenValue } from './list/list-activity';
import { UnitFinder, useFinder } from './list/UnitFinder';
import { UnitList } from './list/UnitList';
import { UnitSearchField } from './list/UnitSearchField';
import { openUnitPage } from './unit-links';
import { displayNameOf } from './unit-text';
import { useSetHomeUnit } from './useSetHomeUnit';
import { useMostVisitedUnitId } from './useUnits';

/** In a shorter list, the mark on a unit's own card is found at a glance. */
const LONG_LIST = 8;

function Intro() {
  const homeUnit = useMember()?.homeUnit;
  const largeText = useLargeText();
  if (homeUnit?.active) return null;
  if (homeUnit) {
    return (
      <Notice
        tone="amber"
        icon="store-off-outline"
        title={`${displayNameOf(homeUnit)} has closed`}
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

function MostVisitedRow({ unit }) {
  return (
    <RowGroup className="mb-3">
      <Row
        icon="receipt-text-outline"
        title={displayNameOf(unit)}
        subtitle="You shop here most"
        onPress={() => openUnitPage(unit)}
      />
    </RowGroup>
  );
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

function Chooser() {
  const choice = useSetHomeUnit({ thenGoHome: true });
  const hasHome = choice.homeUnitId !== null;
  const { query, activity, typing } = useFinder();
  const mostVisitedId = useFrozenValue(useMostVisitedUnitId(), activity.busy);
  const suggested =
    mostVisitedId &&
    mostVisitedId !== choice.homeUnitId &&
    query.data?.length >= LONG_LIST &&
    query.data.find(({ id }) => id === mostVisitedId);
  const intro = (
    <>
      <Intro />
      {suggested ? <MostVisitedRow unit={suggested} /> : null}
    </>
  );
  return (
    <Screen
      title="Choose unit"
      back={hasHome}
      scroll={false}
      search={<UnitSearchField />}
      actions={<Actions hasHome={hasHome} />}
      footer={!hasHome && !typing && <EssentialLinks />}
    >
      <UnitList intro={intro} Card={ChoiceCard} choice={choice} mostVisitedId={mostVisitedId} />
    </Screen>
  );
}

export const ChooseUnitScreen = () => (
  <UnitFinder>
    <Chooser />
  </UnitFinder>
);
