import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Footnote } from './Footnote';
import { Column } from './Stack';
import { Text } from './Text';
import { type ColorName, SPACING } from './theme/tokens';

interface SectionProps {
  title?: string;
  titleColor?: ColorName;
  /** An explanation below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, titleColor = 'textMuted', footnote, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color={titleColor} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
