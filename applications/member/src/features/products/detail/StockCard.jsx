import { OpeningBadge } from '@features/units/OpeningBadge';
import { openUnitPage } from '@features/units/unit-links';
import { formatDistance } from '@features/units/unit-text';
import { UnitActions } from '@features/units/UnitActions';
import { UnitSummary } from '@features/units/UnitSummary';
import { Card, Icon, Pressable } from '@shared/components';
import { View } from 'react-native';

import { StockBanner } from './StockBanner';

/** One unit's stock of a product, and what it takes to go and get it. It opens the unit's page. */
export function StockCard({ place: { unit, stock, metres }, position, isHome }) {
  return (
    <Card testID="unit-stock" padded={false}>
      <Pressable role="button" onPress={() => openUnitPage(unit)} className="active:opacity-70">
        <StockBanner stock={stock} />
        <View className="flex-row items-center gap-1 py-3 pl-4 pr-2">
          <View className="flex-1 gap-3">
            <UnitSummary unit={unit} distance={formatDistance(metres, position)} isHome={isHome} />
            <OpeningBadge unit={unit} />
          </View>
          <Icon name="chevron-right" tone="muted" />
        </View>
      </Pressable>
      <View className="px-4 pb-4">
        <UnitActions unit={unit} />
      </View>
    </Card>
  );
}
