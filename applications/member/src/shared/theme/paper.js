import { palette } from '@pharmacy-club/shared/palette';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: 'Poppins_400Regular', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.skyDeep,
    primaryContainer: palette.skyTint,
    secondaryContainer: palette.sky,
    onSecondaryContainer: palette.skyInk,
    background: palette.white,
    surface: palette.white,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    error: palette.redDeep,
  },
};
