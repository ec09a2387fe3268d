import { Card, List, Skeleton } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useMemo } from 'react';
import { View } from 'react-native';

import { findDescriptionDifferences } from './product-name';
import { ProductTile } from './ProductTile';

const MARGINS = { padding: 8 };

/**
 * Cards in two columns, or in one when the text is large. `label` and `onOpen` go to each `Tile`,
 * and other props to the list.
 */
export function ProductGrid({
  products,
  header,
  footer,
  label,
  onOpen,
  Tile = ProductTile,
  ...list
}) {
  const columns = useLargeText() ? 1 : 2;
  const differences = useMemo(() => findDescriptionDifferences(products), [products]);
  return (
    <List
      key={columns}
      testID="product-grid"
      data={products}
      numColumns={columns}
      renderItem={({ item }) => (
        <View className="grow p-1">
          <Tile
            product={item}
            label={label}
            difference={differences.get(item.id)}
            onOpen={onOpen}
          />
        </View>
      )}
      ListHeaderComponent={header ? <View className="gap-2 p-1 pb-2">{header}</View> : null}
      ListFooterComponent={footer}
      contentContainerStyle={MARGINS}
      {...list}
    />
  );
}

export function ProductGridSkeleton() {
  return (
    <View className="-m-2 flex-row flex-wrap">
      {[0, 1, 2, 3].map((place) => (
        <View key={place} className="w-1/2 p-1">
          <Card padded={false}>
            <Skeleton className="h-[72px]" />
            <View className="gap-3 p-3">
              <Skeleton className="h-4 w-5/6 rounded" />
              <Skeleton className="h-4 w-1/2 rounded" />
              <Skeleton className="mt-4 h-5 w-2/5 rounded" />
              <Skeleton className="h-5 w-3/5 rounded-full" />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
