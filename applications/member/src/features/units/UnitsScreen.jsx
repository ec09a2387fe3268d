import { useState } from 'react';
import { IconButton, Screen } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMember } from '@shared/session/member';
import { BrowseCard } from './list/BrowseCard';
import { UnitList } from './list/UnitList';
import { useUnitFinder } from './list/useUnitFinder';
import { MapPanel } from './map/MapPanel';
import { useSetHomeUnit } from './useSetHomeUnit';

export function UnitsScreen() {
  const finder = useUnitFinder();
  const choice = useSetHomeUnit();
  const homeUnit = useMember()?.homeUnit;
  // Large text needs the whole screen for a card.
  const [mapShown, setMapShown] = useState(!useLargeText());
  return (
    <Screen
      title="Units"
      scroll={false}
      search={finder.search}
      actions={
        <IconButton
          icon={mapShown ? 'format-list-bulleted' : 'map-outline'}
          label={mapShown ? 'Hide the map' : 'Show the map'}
          tone="ink"
          onPress={() => setMapShown(!mapShown)}
        />
      }
    >
      {mapShown && <MapPanel finder={finder} homeUnit={homeUnit} />}
      <UnitList finder={finder} Card={BrowseCard} cardProps={choice} />
    </Screen>
  );
}
