import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Icon';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function Sheet({ title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} className="justify-end">
      <Pressable aria-hidden className="min-h-24 flex-1" onPress={onClose} />
      <View className="shrink rounded-t-3xl bg-white" style={{ paddingBottom: bottom }}>
        <View className="flex-row items-center py-3 pl-5 pr-3">
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerClassName="gap-3 px-5 pb-5">{children}</ScrollView>
      </View>
    </Overlay>
  );
}
