import { Platform, ScrollView } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

// A browser allows `aria-selected` on no button, and a phone knows no `aria-pressed`.
const SELECTED = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

export function Chip({ label, selected, icon, className = '', ...props }) {
  const tone = selected ? 'white' : 'blue';
  const colours = selected ? 'border-sky-deep bg-sky-deep' : 'border-sky-light bg-white';
  return (
    <Pressable
      role="button"
      {...{ [SELECTED]: selected }}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${colours} ${className}`}
      {...props}
    >
      {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
      <Text variant="small" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

/** Runs from edge to edge, with the screen's margin inside the scrolling part. */
export function ChipRow({ children, className = '' }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`shrink-0 grow-0 ${className}`}
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
