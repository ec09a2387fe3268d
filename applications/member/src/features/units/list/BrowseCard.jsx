import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, Pressable } from '@shared/components';
import { OpeningBadge } from '../OpeningBadge';
import { openInMaps, openUnitPage } from '../unit-links';
import { displayNameOf } from '../unit-text';
import { UnitSummary } from '../UnitSummary';

function Action({ unit, label, onPress, ...props }) {
  return (
    <Button
      compact
      variant="text"
      label={label}
      aria-label={`${label}: ${displayNameOf(unit)}`}
      onPress={() => onPress(unit)}
      {...props}
    />
  );
}

/** The card opens its unit's page, and has the two commonest actions at its foot. */
export const BrowseCard = memo(function Browse({
  unit,
  distance,
  isHome,
  isSaving,
  disabled,
  choose,
}) {
  return (
    <Card padded={false} className="mb-3">
      <Pressable
        role="button"
        testID="unit-card"
        onPress={() => openUnitPage(unit)}
        className="gap-3 p-4 active:opacity-70"
      >
        <UnitSummary unit={unit} distance={distance} isHome={isHome} />
        <View className="flex-row flex-wrap gap-2">
          <OpeningBadge unit={unit} />
          {isHome && <Badge large tone="blue" label="Your unit" />}
        </View>
      </Pressable>
      <View className="flex-row flex-wrap justify-between border-t border-line px-2 py-1">
        <Action unit={unit} label="Open in maps" onPress={openInMaps} />
        {!isHome && (
          <Action
            unit={unit}
            label="Set as home"
            loading={isSaving}
            disabled={disabled}
            onPress={choose}
          />
        )}
      </View>
    </Card>
  );
});
