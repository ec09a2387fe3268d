import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import drawings from '../theme/icons';
import { toneColours, toneTints } from '../theme/tones';
import { Pressable } from './Pressable';

// A drawing would otherwise take the touch that is meant for its button.
const UNTOUCHABLE = { pointerEvents: 'none' };

/** Decoration only: the text or the button beside it carries the meaning. */
export const Icon = memo(function Glyph({
  name,
  size = 24,
  tone = 'blue',
  color = toneColours[tone],
}) {
  if (__DEV__ && !drawings[name]) throw new Error(`Add the icon '${name}' to theme/icons.js.`);
  return (
    <View aria-hidden style={UNTOUCHABLE}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={drawings[name]} fill={color} />
      </Svg>
    </View>
  );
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
