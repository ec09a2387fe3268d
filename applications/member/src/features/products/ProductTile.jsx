import { FavouriteButton } from './FavouriteButton';
import { Badge, Card, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { PrescriptionLabel } from './PrescriptionLabel';
import { ProductName } from './ProductName';
import { ProductPicture } from './ProductPicture';
import { previewProduct } from './queries';
import { StockAge } from './StockAge';
import { StockBadge } from './StockBadge';

// The notice above the results scrolls away, so every guessed card says so itself.
const MATCH_LABELS = { spelling: 'Similar spelling', other_strength: 'Other strength' };

/** `difference` tells the product from others of the same name. */
export const ProductTile = memo(function ProductTile({ product, difference, onOpen }) {
  const money = useMoney();
  const queryClient = useQueryClient();
  const { availability, category, match, price, requiresPrescription } = product;

  function open() {
    Keyboard.dismiss();
    onOpen?.();
    previewProduct(queryClient, product);
    router.push(`/product/${product.id}`);
  }

  return (
    <View testID="product-card" className="grow">
      <Card padded={false} className="grow" onPress={open}>
        <ProductPicture product={product} className="h-[72px]" />
        <View className="grow gap-1 px-2.5 pb-2.5 pt-2">
          {availability && <StockBadge level={availability.level} />}
          {availability && <StockAge stock={availability} brief />}
          {MATCH_LABELS[match] && <Badge label={MATCH_LABELS[match]} />}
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
            <Text variant="heading" role="none" weight="bold" tone="blue">
              {money(price)}
            </Text>
          </View>
        </View>
      </Card>
      <FavouriteButton product={product} className="absolute right-0.5 top-0.5" />
    </View>
  );
});
