import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
