import { FavouriteButton } from '../FavouriteButton';
import { Card, QueryView, Screen, SkeletonList, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useMember } from '@shared/session/member';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { PrescriptionLabel } from '../PrescriptionLabel';
import { ProductName } from '../ProductName';
import { useProduct } from '../queries';
import { Gallery } from './Gallery';
import { ProductEarning } from './ProductEarning';
import { ProductFacts } from './ProductFacts';
import { ProductStock } from './ProductStock';
import { UnlistedProduct } from './UnlistedProduct';

function ProductSummary({ product }) {
  const money = useMoney();
  return (
    <Card padded={false}>
      <Gallery product={product} />
      <View className="gap-1 px-4 py-3">
        {product.category ? <Text variant="caption">{product.category}</Text> : null}
        <ProductName product={product} large />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title" role="none" weight="bold" tone="blue">
            {money(product.price)}
          </Text>
          {product.requiresPrescription && <PrescriptionLabel variant="small" />}
        </View>
      </View>
      {product.earning && <ProductEarning earning={product.earning} />}
    </Card>
  );
}

export function ProductScreen() {
  const { id } = useLocalSearchParams();
  const homeUnit = useMember()?.homeUnit;
  const { query, product } = useProduct(id);
  useRefetchOnFocus(query.refetch);

  if (query.error?.status === 404 || product?.active === false) {
    return (
      <Screen title="Product" back="/search">
        <UnlistedProduct product={product} />
      </Screen>
    );
  }

  const about = product && <ProductFacts product={product} />;
  return (
    <Screen
      title="Product"
      back="/search"
      actions={product && <FavouriteButton product={product} tone="ink" />}
      onRefresh={query.refetch}
    >
      {product && <ProductSummary product={product} />}
      <QueryView query={query} skeleton={<SkeletonList rows={2} />}>
        {() => homeUnit && <ProductStock product={product} homeUnit={homeUnit} about={about} />}
      </QueryView>
      {!query.data && about}
    </Screen>
  );
}
