import { Button, IconButton, IconDisc, Pressable, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { announce } from '@shared/utils/announce';
import { dismissToast, useHeaderHeight, useToastStore } from '@shared/utils/toast';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ICONS = { green: 'check', red: 'alert-circle-outline', blue: 'bell-outline' };
const DURATION_MS = 5000;
const LONG_DURATION_MS = 12_000;
const GAP = 4;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const top = Math.max(useHeaderHeight(), useSafeAreaInsets().top) + GAP;
  const largeText = useLargeText();

  useEffect(() => {
    if (!toast) return undefined;
    announce([toast.title, toast.message].join(' '));
    const long = toast.onPress || toast.action || toast.tone === 'red';
    const timer = setTimeout(dismissToast, long ? LONG_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { onPress, action } = toast;
  const stacked = largeText && action;
  const dismissAnd = (act) => () => {
    dismissToast();
    act?.();
  };
  return (
    <View
      role="status"
      className={`absolute inset-x-4 rounded-2xl bg-sky-ink pr-1 ${stacked ? 'pb-3' : 'flex-row items-center'}`}
      style={{ top, pointerEvents: onPress || action ? 'auto' : 'none' }}
    >
      <Pressable
        role={onPress && 'button'}
        focusable={Boolean(onPress)}
        className={`flex-row items-center gap-3 p-3 active:opacity-70 ${stacked ? '' : 'flex-1'}`}
        onPress={dismissAnd(onPress)}
      >
        {!largeText && (
          <IconDisc name={ICONS[toast.tone] ?? ICONS.blue} tone={toast.tone} size={36} />
        )}
        <View className="flex-1">
          {toast.title ? (
            <Text weight="semibold" tone="white">
              {toast.title}
            </Text>
          ) : null}
          <Text variant={toast.title ? 'small' : 'body'} tone="white" numberOfLines={onPress && 2}>
            {toast.message}
          </Text>
        </View>
      </Pressable>
      {action && (
        <Button
          label={action.label}
          variant="light"
          compact
          className={`mr-2 ${stacked ? 'self-end' : ''}`}
          onPress={dismissAnd(action.onPress)}
        />
      )}
      {onPress && <IconButton icon="close" label="Dismiss" tone="white" onPress={dismissToast} />}
    </View>
  );
}
