import { useIsFavourite, useSetFavourite } from '@features/products/favourite-queries';
import { formatProductText } from '@features/products/product-name';
import { ProductTile } from '@features/products/ProductTile';
import { Button, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { View } from 'react-native';

/** What is no longer sold cannot be bookmarked again, so it has no such button. */
export function UndoButton({ product, ...props }) {
  const setFavourite = useSetFavourite();
  if (product.active === false) return null;
  return (
    <Button
      label="Undo"
      aria-label={`Undo: put back ${formatProductText(product.name)}`}
      variant="outlined"
      compact
      onPress={() => setFavourite({ product, wanted: true })}
      {...props}
    />
  );
}

/** Undo keeps to the left, away from where the bookmark was tapped. */
function RemovedBand({ product }) {
  const layout = useLargeText() ? 'flex-row items-center gap-2' : 'items-start justify-center';
  return (
    <View className={`flex-1 bg-grey-tint px-2.5 ${layout}`}>
      <Text variant="small" weight="semibold" tone="ink">
        Removed
      </Text>
      <UndoButton product={product} />
    </View>
  );
}

export function FavouriteTile({ product: { removed, ...product }, ...tile }) {
  const saved = useIsFavourite(product.id);
  const overlay = removed && !saved && <RemovedBand product={product} />;
  return <ProductTile product={product} overlay={overlay} {...tile} />;
}
