import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, DARK_COLORS, FONTS, LIGHT_COLORS } from './tokens';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  navigation: NavigationTheme;
}

function createTheme(base: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme {
  const { primary, onPrimary, primaryContainer, background, surface, border, text, textMuted, danger } =
    colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      onBackground: text,
      onSurface: text,
      surfaceVariant: border,
      onSurfaceVariant: textMuted,
      outline: textMuted,
      outlineVariant: border,
      error: danger,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: surface,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: base.dark,
      colors: { primary, background, card: surface, text, border, notification: danger },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);
