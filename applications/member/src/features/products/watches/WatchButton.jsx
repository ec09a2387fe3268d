import { Button, Icon, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { View } from 'react-native';

import { useSetWatch, useStockWatches } from './queries';

const PROMISE = "When it's back, we'll tell you here in the app.";

/** Asks to be told when `unit` has the product again, or takes that back. */
export function WatchButton({ product, unit }) {
  const watches = useStockWatches().data;
  const setWatch = useSetWatch(product);
  const waiting = watches?.some(
    (watch) => watch.product.id === product.id && watch.unit.id === unit.id && !watch.back,
  );
  useAnnouncement(waiting && setWatch.isSuccess && PROMISE);

  if (!waiting) {
    return (
      <Button
        label="Tell me when it's back"
        icon="bell-outline"
        loading={setWatch.isPending}
        onPress={() => setWatch.mutate(unit)}
      />
    );
  }
  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-2">
        <Icon name="bell-ring-outline" tone="green" />
        <Text weight="medium" tone="green" className="flex-1">
          {PROMISE}
        </Text>
      </View>
      <Button
        label="Don't tell me"
        variant="text"
        compact
        className="-mb-2 ml-4 self-start"
        loading={setWatch.isPending}
        onPress={() => setWatch.mutate(null)}
      />
    </View>
  );
}
