import { IconButton, Row, RowGroup } from '@shared/components';
import { View } from 'react-native';

import { formatProductText } from '../product-name';
import { useOpenProduct } from '../useOpenProduct';
import { useSetWatch } from './queries';

function WatchRow({ watch: { product, unit, back } }) {
  const openProduct = useOpenProduct();
  const setWatch = useSetWatch(product);
  const name = formatProductText(product.name);
  const state = back
    ? {
        icon: 'check-circle',
        tone: 'green',
        subtitle: name,
        title: `Back in stock at ${unit.name}`,
      }
    : { icon: 'bell-ring-outline', title: name, subtitle: `Waiting at ${unit.name}` };
  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <Row {...state} right={<View />} onPress={() => openProduct(product)} />
      </View>
      <IconButton
        icon="close"
        tone="muted"
        label={back ? `Dismiss: ${name} is back` : `Stop waiting for ${name}`}
        disabled={setWatch.isPending}
        onPress={() => setWatch.mutate(null)}
      />
    </View>
  );
}

/** Each row opens its product, and has a button that ends its watch. */
export const WatchRows = ({ watches }) => (
  <RowGroup>
    {watches.map((watch) => (
      <WatchRow key={watch.product.id} watch={watch} />
    ))}
  </RowGroup>
);
