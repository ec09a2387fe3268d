import { Badge, Card, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { memo } from 'react';
import { View } from 'react-native';

import { FavouriteButton } from './FavouriteButton';
import { PrescriptionLabel } from './PrescriptionLabel';
import { ProductName } from './ProductName';
import { ProductPicture } from './ProductPicture';
import { StockAge } from './StockAge';
import { StockBadge } from './StockBadge';
import { useOpenProduct } from './useOpenProduct';

/**
 * `label` is a badge above the name, and `difference` tells the product from others of the same
 * name. `overlay` lies over the picture, in place of the bookmark.
 */
export const ProductTile = memo(function ProductTile({
  product,
  label,
  difference,
  overlay,
  onOpen,
}) {
  const money = useMoney();
  const openProduct = useOpenProduct();
  const { category, price, requiresPrescription } = product;
  const onSale = product.active !== false;
  const availability = onSale && product.availability;

  function open() {
    onOpen?.();
    openProduct(product);
  }

  return (
    <View testID="product-card" className="grow">
      <Card padded={false} className="grow" onPress={open}>
        <ProductPicture product={product} className="h-[72px]" />
        <View className="grow gap-1 px-2.5 pb-2.5 pt-2">
          {!onSale && <Badge label="No longer sold" tone="grey" icon="package-variant-remove" />}
          {availability && <StockBadge level={availability.level} />}
          {availability && <StockAge stock={availability} brief />}
          {label ? <Badge label={label} /> : null}
          <ProductName product={product} />
          {difference ? (
            <Text variant="caption" tone="text" numberOfLines={5}>
              {difference}
            </Text>
          ) : null}
          <View className="mt-auto">
            {category ? (
              <Text variant="caption" numberOfLines={1}>
                {category}
              </Text>
            ) : null}
            {requiresPrescription && <PrescriptionLabel />}
            {onSale && (
              <Text variant="heading" role="none" weight="bold" tone="blue">
                {money(price)}
              </Text>
            )}
          </View>
        </View>
      </Card>
      {overlay ? (
        <View className="absolute inset-x-px top-px h-[72px] overflow-hidden rounded-t-[15px]">
          {overlay}
        </View>
      ) : (
        <FavouriteButton product={product} className="absolute right-0.5 top-0.5" />
      )}
    </View>
  );
});
