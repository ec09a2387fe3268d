import { displayNameOf } from '@features/units/unit-text';
import { Button, Card, Icon, Section, Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useState } from 'react';
import { View } from 'react-native';

import { ProductName } from '../ProductName';
import { StockAge } from '../StockAge';
import { StockBadge } from '../StockBadge';
import { useOpenProduct } from '../useOpenProduct';

// More would push the nearest unit far down the page.
const SHOWN_FIRST = 2;

function AlternativeCard({ product }) {
  const money = useMoney();
  const openProduct = useOpenProduct();
  return (
    <Card
      testID="alternative"
      className="flex-row items-center gap-2"
      onPress={() => openProduct(product)}
    >
      <View className="flex-1 gap-1">
        <ProductName product={product} />
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="heading" role="none" weight="bold" tone="blue">
            {money(product.price)}
          </Text>
          <View className="max-w-full">
            <StockBadge level={product.availability.level} />
          </View>
          <StockAge stock={product.availability} brief />
        </View>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}

export function Alternatives({ products, unit }) {
  const [showAll, setShowAll] = useState(false);
  if (products.length === 0) return null;
  const shown = showAll ? products : products.slice(0, SHOWN_FIRST);
  return (
    <Section title={`${displayNameOf(unit)} has an alternative`}>
      <Text variant="small" tone="muted" className="-mt-1">
        The same active ingredients, strength and form. Ask the pharmacist if you have an allergy.
      </Text>
      {shown.map((product) => (
        <AlternativeCard key={product.id} product={product} />
      ))}
      {shown.length < products.length && (
        <Button
          label={`More alternatives (${products.length - shown.length})`}
          icon="chevron-down"
          variant="text"
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}
