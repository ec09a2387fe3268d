import { palette } from '@pharmacy-club/shared/palette';
import { TextInput, View } from 'react-native';
import { Icon, IconButton } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const BOX = 'min-h-12 flex-row items-center gap-2 rounded-xl bg-white pl-3';

/** With `onPress` it is a button that looks like the field, and leads to the real one. */
export function SearchField({
  value,
  onChangeText,
  onSubmit,
  onPress,
  placeholder,
  label = placeholder,
  ...input
}) {
  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className={`${BOX} active:opacity-80`}
      >
        <Icon name="magnify" />
        <Text tone="muted" numberOfLines={1} className="flex-1 pr-3">
          {placeholder}
        </Text>
      </Pressable>
    );
  }
  return (
    <View className={BOX}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit && (() => onSubmit(value))}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className="min-h-12 min-w-0 flex-1 py-1 font-regular text-[1rem] text-text web:outline-none"
        {...input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="muted"
          size={20}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}
