import { Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { errorMessage } from '../api/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

const FRAME = { maxHeight: '92%', marginHorizontal: 20, borderRadius: 24 };
const THEME = { animation: { scale: 0 }, colors: { elevation: { level3: 'white' } } };

/** `children` is a sentence or any content. `error` is a failure, or words for one. */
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
  if (!visible) return null;
  const dismiss = () => busy || onCancel();
  return (
    // The system's modal holds the focus and covers the tab bar; Paper's alone does neither.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <Dialog visible dismissable={false} style={FRAME} theme={THEME}>
        <ScrollView style={{ marginTop: 0 }} contentContainerClassName="gap-3 p-6">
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
      </Dialog>
    </Modal>
  );
}
