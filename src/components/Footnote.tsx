import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="secondary" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });
