import { Button, Card, Section, Text } from '@shared/components';
import { router } from 'expo-router';
import { View } from 'react-native';

import { formatProductText } from '../product-name';

export function ProductFacts({ product: { description, activeIngredient, barcode, sku } }) {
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
            label="Search by this ingredient"
            icon="magnify"
            variant="outlined"
            compact
            className="self-start"
            onPress={() => router.dismissTo({ pathname: '/search', params: { q: ingredient } })}
          />
        ) : null}
      </Card>
    </Section>
  );
}
