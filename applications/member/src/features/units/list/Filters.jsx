import { memo } from 'react';
import { Chip, ChipRow } from '@shared/components';

export const Filters = memo(function FilterChips({ all, chosen, toggle }) {
  return (
    <ChipRow className="-mx-4 mb-2">
      {all.map((filter) => (
        <Chip
          key={filter.key}
          label={filter.label}
          icon={filter.icon}
          selected={chosen.includes(filter)}
          onPress={() => toggle(filter)}
        />
      ))}
    </ChipRow>
  );
});
