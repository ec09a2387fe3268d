import { palette } from '@pharmacy-club/shared/palette';
import { configureFonts, DefaultTheme } from 'react-native-paper';

export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: 'Poppins_400Regular', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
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
