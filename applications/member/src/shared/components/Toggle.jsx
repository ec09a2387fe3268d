import { View } from 'react-native';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** A switch with a target fit for a thumb, and a tick so that colour is not the only sign. */
export function Toggle({ label, value, onValueChange, disabled }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="h-11 w-14 items-center justify-center active:opacity-70"
    >
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-sky-deep' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
          {value && <Icon name="check" size={16} />}
        </View>
      </View>
    </Pressable>
  );
}
