import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { Icon, Text } from '@shared/components';
import { toneTints } from '@shared/theme/tones';
import { useOpeningState } from './OpeningBadge';

function Pill({ tone, href, children }) {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(href)}
      className={`min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-3xl py-1.5 pl-3 pr-2 active:opacity-70 ${toneTints[tone]}`}
    >
      <Icon name="storefront-outline" size={20} tone={tone} />
      <Text variant="small" tone={tone} className="shrink">
        {children}
      </Text>
      <Icon name="chevron-right" size={20} tone={tone} />
    </Pressable>
  );
}

function OpeningPill({ unit }) {
  const { label, tone } = useOpeningState(unit);
  return (
    <Pill tone={tone} href={`/units/${unit.id}`}>
      <Text variant="small" weight="semibold" tone={tone}>
        {unit.name}
      </Text>
      {` · ${label}`}
    </Pill>
  );
}

/** The home unit and whether it is open, in one line. */
export function HomeUnitPill({ unit }) {
  if (unit?.active) return <OpeningPill unit={unit} />;
  return (
    <Pill tone="amber" href="/choose-unit">
      Choose your home unit
    </Pill>
  );
}
