import { Icon, Text } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { formatAgo } from '@shared/utils/format';
import { View } from 'react-native';

import { isStale } from './availability';

/** How old a stock level is. `brief` speaks only when the level is old enough to doubt. */
export function StockAge({ stock, brief = false }) {
  const now = useNow();
  const stale = isStale(stock, now);
  if (stock.level === 'unknown' || (brief && !stale)) return null;

  const age = formatAgo(stock.updatedAt, now);
  const tone = stale ? 'amber' : 'muted';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {stale && <Icon name="clock-alert-outline" size={16} tone={tone} />}
      <Text variant={brief ? 'caption' : 'small'} tone={tone} className="shrink">
        {stale ? `As of ${age}${brief ? '' : ', may have changed'}` : `Updated ${age}`}
      </Text>
    </View>
  );
}
