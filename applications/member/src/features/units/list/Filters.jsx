import { View } from 'react-native';
import { Chip, Text } from '@shared/components';
import { pluralize } from '@shared/utils/format';
import { useFinder } from './UnitFinder';

export function Filters() {
  const { rows, stale, location, onlyOpen, toggleOnlyOpen } = useFinder();
  const order = location.position ? 'nearest first' : 'A to Z';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-3">
      <Chip label="Open now" icon="clock-outline" selected={onlyOpen} onPress={toggleOnlyOpen} />
      <Text variant="small" tone="muted" aria-live="polite" aria-busy={stale}>
        {`${pluralize(rows.length, 'unit')}${rows.length > 1 ? `, ${order}` : ''}`}
      </Text>
    </View>
  );
}
