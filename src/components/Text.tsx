import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, TEXT_STYLES, type TextVariant } from './theme/tokens';
import { useColors } from './theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });
