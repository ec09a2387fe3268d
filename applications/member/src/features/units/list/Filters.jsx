import { memo } from 'react';
import { View } from 'react-native';
import { Chip, Text } from '@shared/components';
import { counted } from '@shared/utils/format';
import { useFinder } from './UnitFinder';

const SteadyChip = memo(Chip);

export function Filters() {
  const { rows, location, onlyOpen, toggleOnlyOpen } = useFinder();
  const order = location.position ? 'nearest first' : 'A to Z';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-3">
      <SteadyChip
        label="Open now"
        icon="clock-outline"
        selected={onlyOpen}
        onPress={toggleOnlyOpen}
      />
      <Text variant="small" tone="muted" aria-live="polite">
        {`${counted(rows.length, 'unit')}${rows.length > 1 ? `, ${order}` : ''}`}
      </Text>
    </View>
  );
}
