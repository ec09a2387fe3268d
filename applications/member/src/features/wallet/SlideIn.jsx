import Animated, { useReducedMotion } from 'react-native-reanimated';

const SLIDE_IN = {
  animationName: {
    from: { opacity: 0.2, transform: [{ translateY: 12 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: '450ms',
  animationTimingFunction: 'ease-out',
};

/** In a file of its own, so that the first balance is drawn without starting Reanimated. */
export const SlideIn = ({ children }) => (
  <Animated.View style={useReducedMotion() ? undefined : SLIDE_IN}>{children}</Animated.View>
);
