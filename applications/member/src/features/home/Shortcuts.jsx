import { Icon, Pressable, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { router } from 'expo-router';
import { View } from 'react-native';

const SHORTCUTS = [
  { label: 'Vouchers', icon: 'ticket-percent-outline', href: '/vouchers' },
  { label: 'Reminders', icon: 'pill', href: '/reminders' },
  { label: 'History', icon: 'history', href: '/history' },
  { label: 'Partners', icon: 'handshake-outline', href: '/partners' },
];

export function Shortcuts() {
  const width = useLargeText() ? 'w-1/2' : 'grow basis-0';
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Pressable
          key={href}
          role="button"
          aria-label={label}
          onPress={() => router.navigate(href)}
          className={`items-center gap-1.5 active:opacity-70 ${width}`}
        >
          <View className="h-14 w-14 items-center justify-center rounded-2xl border border-sky-light bg-white">
            <Icon name={icon} size={28} />
          </View>
          <Text variant="small" weight="medium" tone="ink">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
