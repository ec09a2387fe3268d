import { Pressable } from 'react-native';
import { Icon, Text } from '@shared/components';
import { toneTints } from '@shared/theme/tones';
import { useOpeningState } from './OpeningBadge';
import { openUnitPage } from './unit-links';

/** The home unit and whether it is open, in one line. */
export function HomeUnitPill({ unit }) {
  const { label, tone } = useOpeningState(unit);
  return (
    <Pressable
      role="button"
      onPress={() => openUnitPage(unit)}
      className={`min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-3xl py-1.5 pl-3 pr-2 active:opacity-70 ${toneTints[tone]}`}
    >
      <Icon name="storefront-outline" size={20} tone={tone} />
      <Text variant="small" tone={tone} className="shrink">
        <Text variant="small" weight="semibold" tone={tone}>
          {unit.name}
        </Text>
        {` · ${label}`}
      </Text>
      <Icon name="chevron-right" size={20} tone={tone} />
    </Pressable>
  );
}
