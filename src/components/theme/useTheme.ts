import { StyleSheet } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';
import type { AppTheme } from './themes';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export function useTheme(): AppTheme {
  return usePaperTheme<AppTheme>();
}

export function useColors(): Colors {
  return useTheme().colors;
}

/** Builds the style sheet once for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
