import { palette } from '@pharmacy-club/shared/palette';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const FILL = { flex: 1, backgroundColor: palette.line };
const PULSE = {
  ...FILL,
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Fills its parent with a fading grey. In a file of its own, Reanimated starts only when needed. */
export const Pulse = () => <Animated.View style={useReducedMotion() ? FILL : PULSE} />;
