import { useId, useState } from 'react';
import { Pressable as NativePressable } from 'react-native';
import { isStrayTap } from '../utils/double-tap';

/**
 * React Native's Pressable, except that a second tap never acts on what has just appeared under the
 * finger. With another `name`, it counts as another control.
 */
export function Pressable({ name, onPress, ...props }) {
  const control = `${useId()} ${props['aria-label'] ?? name}`;
  const [shownAt] = useState(Date.now);
  function press(event) {
    if (!isStrayTap(event, control, Date.now() - shownAt)) onPress(event);
  }
  return <NativePressable onPress={onPress && press} {...props} />;
}
