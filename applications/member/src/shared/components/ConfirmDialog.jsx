import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorMessage } from '../api/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MARGIN = 20;

/** `children` is a sentence or any content. `error` is an error or a message. */
export function ConfirmDialog({
  visible,
  title,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  busy = false,
  confirmDisabled = false,
  error,
  onConfirm,
  onCancel,
}) {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  const dismiss = () => busy || onCancel();
  return (
    <Overlay
      title={title}
      onClose={dismiss}
      className="items-center justify-center"
      style={{ padding: MARGIN, paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
    >
      <View className="w-full max-w-[480px] shrink overflow-hidden rounded-3xl bg-white">
        <ScrollView contentContainerClassName="gap-3 p-6">
          {/* Takes a browser's first focus, which would otherwise land on the confirming button. */}
          <Text variant="heading" tabIndex={-1} className="web:outline-none">
            {title}
          </Text>
          {typeof children === 'string' ? <Text>{children}</Text> : children}
          {error ? (
            <Notice tone="red">{typeof error === 'string' ? error : errorMessage(error)}</Notice>
          ) : null}
          <View className="mt-2 gap-2">
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'filled'}
              loading={busy}
              disabled={confirmDisabled}
              onPress={() => onConfirm()}
            />
            <Button label={cancelLabel} variant="text" onPress={dismiss} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
