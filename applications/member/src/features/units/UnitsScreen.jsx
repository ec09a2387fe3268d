import { useState } from 'react';
import { IconButton, Screen } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { BrowseCard } from './list/BrowseCard';
import { UnitFinder } from './list/UnitFinder';
import { UnitList } from './list/UnitList';
import { UnitSearchField } from './list/UnitSearchField';
import { MapPanel } from './map/MapPanel';
import { useSetHomeUnit } from './useSetHomeUnit';

export function UnitsScreen() {
  const choice = useSetHomeUnit();
  // Large text needs the whole screen for a card.
  const [mapShown, setMapShown] = useState(!useLargeText());
  return (
    <UnitFinder>
      <Screen
        title="Units"
        scroll={false}
        search={<UnitSearchField />}
        actions={
          <IconButton
            icon={mapShown ? 'format-list-bulleted' : 'map-outline'}
            label={mapShown ? 'Hide the map' : 'Show the map'}
            tone="ink"
            onPress={() => setMapShown(!mapShown)}
          />
        }
      >
        {mapShown && <MapPanel />}
        <UnitList Card={BrowseCard} choice={choice} />
      </Screen>
    </UnitFinder>
  );
}
