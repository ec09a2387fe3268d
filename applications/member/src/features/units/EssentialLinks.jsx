import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, Pressable, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';

// The tabs take this screen's place, so that it is not left behind Home once a unit is chosen.
const LINKS = [
  { label: 'My card', icon: 'barcode', open: () => router.push('/card') },
  { label: 'Vouchers', icon: 'ticket-percent-outline', open: () => router.dismissTo('/vouchers') },
  { label: 'Reminders', icon: 'bell-outline', open: () => router.dismissTo('/reminders') },
];

/** What a member needs at the till or for a dose, which never waits for a home unit. */
export function EssentialLinks() {
  const largeText = useLargeText();
  return (
    <View className="-mx-2 -my-2 flex-row flex-wrap">
      {LINKS.map(({ label, icon, open }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={open}
          className="min-h-11 grow items-center justify-center rounded-xl p-1 active:bg-sky-tint"
        >
          {!largeText && <Icon name={icon} />}
          <Text variant="caption" tone="blue">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
