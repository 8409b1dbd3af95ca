import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { mapValues } from '../utils/collections';
import { type ColorName, TEXT_STYLES, type TextVariant } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignStyles;
  /** Gives every digit the same width, for tables and timers. */
  isTabular?: boolean;
}

/** Text that is large already grows less with the system's text size, so that values stay on one line. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize >= 28 ? 1.3 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        colorStyles[color],
        align && alignStyles[align],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));
