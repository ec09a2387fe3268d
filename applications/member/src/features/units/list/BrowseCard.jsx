import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Button, Card } from '@shared/components';
import { OpeningBadge } from '../OpeningBadge';
import { openInMaps } from '../unit-links';
import { UnitSummary } from '../UnitSummary';

/** The card opens its unit's page, and has the two commonest actions at its foot. */
export const BrowseCard = memo(function Browse({ unit, distance, homeUnitId, savingId, choose }) {
  const isHome = unit.id === homeUnitId;
  return (
    <Card padded={false} className="mb-3">
      <Pressable
        role="button"
        testID="unit-card"
        onPress={() => router.push(`/units/${unit.id}`)}
        className="gap-3 p-4 active:opacity-70"
      >
        <UnitSummary unit={unit} distance={distance} isHome={isHome} />
        <View className="flex-row flex-wrap gap-2">
          <OpeningBadge unit={unit} />
          {isHome && <Badge large tone="blue" label="Your unit" />}
        </View>
      </Pressable>
      <View className="flex-row flex-wrap justify-between border-t border-line px-2 py-1">
        <Button
          compact
          variant="text"
          label="Open in maps"
          aria-label={`Open in maps: ${unit.name}`}
          onPress={() => openInMaps(unit)}
        />
        {!isHome && (
          <Button
            compact
            variant="text"
            label="Set as home"
            aria-label={`Set as home: ${unit.name}`}
            loading={unit.id === savingId}
            disabled={savingId !== null}
            onPress={() => choose(unit)}
          />
        )}
      </View>
    </Card>
  );
});
