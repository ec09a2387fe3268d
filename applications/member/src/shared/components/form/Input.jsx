import { useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useFontScale } from '../../hooks/useFontScale';
import { IconButton } from '../Icon';

/** Paper's outlined input in the club's shape. `secret` hides the text, with a way to show it. */
export function Input({ label, invalid = false, secret = false, multiline, ...props }) {
  const [revealed, setRevealed] = useState(false);
  const scale = Math.min(useFontScale(), 2);
  return (
    <View className="justify-center">
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        multiline={multiline}
        // On iOS, a box that scrolls by itself is left behind the keyboard. This one grows instead.
        scrollEnabled={multiline ? false : undefined}
        // Scaled here, so that the box grows with the text.
        allowFontScaling={false}
        style={{ fontSize: 16 * scale, [multiline ? 'minHeight' : 'height']: 28 + 24 * scale }}
        contentStyle={[secret && { paddingRight: 52 }, multiline && { paddingVertical: 14 }]}
        outlineStyle={{ borderRadius: 12 }}
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...props}
      />
      {secret && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide what is typed' : 'Show what is typed'}
          tone="muted"
          className="absolute right-1"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </View>
  );
}
