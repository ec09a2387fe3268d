import { palette } from '@pharmacy-club/shared/palette';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

/** A view over a diagonal gradient. White text keeps its contrast on the default colours. */
export function Gradient({
  colors = [palette.skyDeep, palette.skyInk],
  start = { x: 0, y: 0 },
  end = { x: 1, y: 1 },
  className = '',
  style,
  children,
  ...props
}) {
  return (
    <View
      className={`overflow-hidden ${className}`}
      style={[{ backgroundColor: colors[0] }, style]}
      {...props}
    >
      <LinearGradient colors={colors} start={start} end={end} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
