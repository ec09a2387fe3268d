import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Icon';
import { Text } from './Text';

export function Sheet({ visible, title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end bg-sky-ink/60">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="min-h-24 flex-1 web:outline-none"
          onPress={onClose}
        />
        <View className="shrink rounded-t-3xl bg-white" style={{ paddingBottom: bottom }}>
          <View className="flex-row items-center py-3 pl-5 pr-3">
            <Text variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-3 px-5 pb-5">{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}
