import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';
import { toneColours, toneTints } from '../theme/tones';
import { Pressable } from './Pressable';

/** Decoration only: the text or the button beside it carries the meaning. */
export const Icon = memo(function Glyph({
  name,
  size = 24,
  tone = 'blue',
  color = toneColours[tone],
}) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
});

export function IconDisc({ name, size = 40, tone = 'blue' }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${toneTints[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

export function IconButton({ icon, label, tone = 'ink', size, className = '', ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-sky-ink/10 ${className}`}
      {...props}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Pressable>
  );
}
