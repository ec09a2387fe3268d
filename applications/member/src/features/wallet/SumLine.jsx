import { Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { View } from 'react-native';

/** One line of a receipt or a statement. `total` rules it off from the lines above. */
export function SumLine({ label, note, value, tone = 'ink', total = false, strong = total }) {
  const stacked = useLargeText();
  const layout = stacked ? '' : 'flex-row gap-3';
  return (
    <View accessible className={`${layout} ${total ? 'border-t border-line pt-3' : ''}`}>
      <View className={stacked ? '' : 'flex-1'}>
        <Text {...(strong && { weight: 'medium', tone: 'ink' })}>{label}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <Text
        weight={strong ? 'semibold' : 'medium'}
        tone={tone}
        className={stacked ? '' : 'max-w-[65%] text-right'}
      >
        {value}
      </Text>
    </View>
  );
}
