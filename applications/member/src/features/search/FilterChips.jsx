import { Chip, ChipRow } from '@shared/components';
import { View } from 'react-native';

import { useCategories } from './queries';

const MAX_CHIPS = 20;

export function FilterChips({ filters, onChange }) {
  const { category, inStock } = filters;
  const names = useCategories().data?.map(({ name }) => name) ?? [];

  // A chosen category stands alone, so that a filter which is on is never scrolled out of sight.
  return (
    <View className="border-b border-line bg-white py-2">
      <ChipRow key={category}>
        {category && (
          <Chip
            label={category}
            icon="close"
            selected
            onPress={() => onChange({ ...filters, category: undefined })}
          />
        )}
        <Chip
          label="In stock at my unit"
          icon={inStock ? 'check' : 'store-outline'}
          selected={inStock}
          onPress={() => onChange({ ...filters, inStock: !inStock })}
        />
        {!category &&
          names
            .slice(0, MAX_CHIPS)
            .map((name) => (
              <Chip
                key={name}
                label={name}
                selected={false}
                onPress={() => onChange({ ...filters, category: name })}
              />
            ))}
      </ChipRow>
    </View>
  );
}
