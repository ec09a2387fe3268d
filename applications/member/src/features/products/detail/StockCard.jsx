import { OpeningBadge } from '@features/units/OpeningBadge';
import { formatDistance } from '@features/units/unit-text';
import { UnitActions } from '@features/units/UnitActions';
import { UnitSummary } from '@features/units/UnitSummary';
import { Card, Icon, Text } from '@shared/components';
import { toneTints } from '@shared/theme/tones';
import { View } from 'react-native';

import { LEVELS } from '../availability';
import { StockAge } from '../StockAge';

/** One unit's stock of a product, and what it takes to go and get it. */
export function StockCard({ place: { unit, stock, metres }, position, isHome }) {
  const { label, icon, tone } = LEVELS[stock.level];
  return (
    <Card testID="unit-stock" padded={false}>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2 ${toneTints[tone]}`}
      >
        <View className="max-w-full flex-row items-center gap-1.5">
          <Icon name={icon} size={20} tone={tone} />
          <Text weight="semibold" tone={tone} className="shrink">
            {label}
          </Text>
        </View>
        <StockAge stock={stock} />
      </View>
      <View className="gap-3 px-4 pb-4 pt-3">
        <UnitSummary unit={unit} distance={formatDistance(metres, position)} isHome={isHome} />
        <OpeningBadge unit={unit} />
        <UnitActions unit={unit} />
      </View>
    </Card>
  );
}
