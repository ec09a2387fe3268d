import { displayNameOf } from '@features/units/unit-text';
import { Icon, Text } from '@shared/components';
import { toneTints } from '@shared/theme/tones';
import { View } from 'react-native';

import { LEVELS } from '../availability';
import { StockAge } from '../StockAge';

/** The head of a card: a stock level and its age. With `unit`, it says where. */
export function StockBanner({ stock, unit }) {
  const { label, icon, tone } = LEVELS[stock.level];
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2 ${toneTints[tone]}`}
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name={icon} size={20} tone={tone} />
        <Text weight="semibold" tone={tone} className="shrink">
          {unit ? `${label} at ${displayNameOf(unit)}` : label}
        </Text>
      </View>
      <StockAge stock={stock} />
    </View>
  );
}
