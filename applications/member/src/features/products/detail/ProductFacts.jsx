import { Button, Card, Section, Text } from '@shared/components';
import { View } from 'react-native';

import { formatProductText } from '../product-name';
import { ingredientSearch } from './ingredient-search';

export function ProductFacts({ product }) {
  const { description, activeIngredient, barcode, sku } = product;
  const ingredient = formatProductText(activeIngredient ?? '');
  const facts = [
    ['Active ingredient', ingredient],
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
        {ingredient ? (
          <Button
            {...ingredientSearch(product)}
            variant="outlined"
            compact
            className="self-start"
          />
        ) : null}
      </Card>
    </Section>
  );
}
