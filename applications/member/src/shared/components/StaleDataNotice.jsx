import { View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { formatUpdatedAt } from '../utils/format';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says how old a query's data is, whenever it may be out of date. Otherwise shows nothing. */
export function StaleDataNotice({ query, className = '' }) {
  const online = useOnline();
  // A next page that failed is reported at the foot of its list.
  const failed = query.isError && !query.isFetchNextPageError;
  if (query.data === undefined || (online && !failed)) return null;
  return (
    <View
      aria-live="polite"
      className={`min-h-11 flex-row flex-wrap items-center gap-x-2 rounded-xl bg-amber-tint pl-3 ${className}`}
    >
      <Icon name={online ? 'alert-outline' : 'wifi-off'} size={18} tone="amber" />
      <Text variant="small" weight="medium" tone="amber" className="flex-1 py-2 pr-2">
        {online ? 'Could not refresh' : 'Offline'} · {formatUpdatedAt(query.dataUpdatedAt)}
      </Text>
      {online && (
        <Button
          label="Try again"
          variant="text"
          tone="amber"
          compact
          loading={query.isFetching}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  );
}
