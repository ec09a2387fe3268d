import { Text } from '@shared/components';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const ARRIVE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 14 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: '450ms',
  animationTimingFunction: 'ease-out',
};

/** A figure that rises into place when it changes. It never counts through values nobody sent. */
export function Figure({ children, ...text }) {
  const [seen, setSeen] = useState({ value: children, changes: 0 });
  if (seen.value !== children) setSeen({ value: children, changes: seen.changes + 1 });
  const still = useReducedMotion() || seen.changes === 0;
  return (
    <Animated.View key={seen.changes} style={still ? undefined : ARRIVE}>
      <Text role="none" tone="white" numberOfLines={1} adjustsFontSizeToFit {...text}>
        {children}
      </Text>
    </Animated.View>
  );
}

export function LabelledFigure({ label, ...figure }) {
  return (
    <View className="max-w-full grow">
      <Text variant="small" tone="white">
        {label}
      </Text>
      <Figure variant="title" {...figure} />
    </View>
  );
}
