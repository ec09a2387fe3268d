import { Chip, ChipRow } from '@shared/components';
import { useFinder } from './UnitFinder';

export function Filters() {
  const { all, chosen, toggle } = useFinder().filters;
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
}
