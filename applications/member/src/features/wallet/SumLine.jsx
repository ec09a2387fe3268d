import { Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { View } from 'react-native';

/** One line of a receipt or a statement. `total` rules it off from the lines above. */
export function SumLine({ label, note, value, tone = 'ink', total = false }) {
  const layout = useLargeText() ? '' : 'flex-row justify-between gap-3';
  return (
    <View accessible className={`${layout} ${total ? 'border-t border-line pt-3' : ''}`}>
      <View className="shrink">
        <Text {...(total && { weight: 'semibold', tone: 'ink' })}>{label}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <Text weight={total ? 'bold' : 'medium'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}
