import { Icon, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { View } from 'react-native';

import { describeProductEarning } from './earning-text';

/** The foot of the product's card: what buying one earns, or why it earns nothing. */
export function ProductEarning({ earning }) {
  const text = describeProductEarning(earning, useMoney());
  if (!text) return null;
  const tone = text.earns ? 'green' : 'muted';
  return (
    <View className="flex-row gap-2 border-t border-line px-4 py-2">
      <Icon name={text.earns ? 'cash-plus' : 'information-outline'} size={20} tone={tone} />
      <View className="flex-1">
        <Text variant="small" weight="semibold" tone={tone}>
          {text.title}
        </Text>
        {text.note && (
          <Text variant="small" tone="muted">
            {text.note}
          </Text>
        )}
      </View>
    </View>
  );
}
