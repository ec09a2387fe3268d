import { View } from 'react-native';
import { Button } from '@shared/components';
import { callUnit, openInMaps, phoneUrl } from './unit-links';
import { displayNameOf } from './unit-text';

/** Call, where the unit has a number, and open in the maps app. */
export function UnitActions({ unit }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {phoneUrl(unit) && (
        <Button
          compact
          variant="outlined"
          icon="phone-outline"
          label="Call"
          aria-label={`Call ${displayNameOf(unit)}`}
          onPress={() => callUnit(unit)}
        />
      )}
      <Button
        compact
        variant="outlined"
        icon="map-marker-outline"
        label="Open in maps"
        aria-label={`Open in maps: ${displayNameOf(unit)}`}
        onPress={() => openInMaps(unit)}
      />
    </View>
  );
}
