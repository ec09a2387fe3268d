import { Card, Section, Text } from '@shared/components';
import { View } from 'react-native';

import { readable } from '../product-name';

export function ProductFacts({ product: { description, activeIngredient, barcode, sku } }) {
  const facts = [
    ['Active ingredient', readable(activeIngredient ?? '')],
    ['Description', description],
    barcode ? ['Barcode', barcode] : ['Product code', sku],
  ].filter(([, value]) => value);

  return (
    <Section title="About this product">
      <Card className="gap-3">
        {facts.map(([label, value]) => (
          <View key={label}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
