import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { SIZES } from '../theme/tokens';

const PRODUCT_LINE_HEIGHT = 22;

interface DoseRowProps {
  amount: string;
  /** "For 20,000 gal": a mistyped volume is then visible beside every dose. */
  volume: string;
  /** A name, or the control that selects the product. */
  product: ReactNode;
  action?: ReactNode;
}

/** The amount and product of a dose, with the action beside them, or below them where that does not fit. */
export function DoseRow({ amount, volume, product, action }: DoseRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The control is as high as a touch target, but takes only the height of its text.
  const marginVertical = Math.min(0, (PRODUCT_LINE_HEIGHT * fontScale - SIZES.touchTarget) / 2);
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Column gap="none" align="flex-start" style={styles.dose}>
        <Text variant="caption" color="textMuted">
          {volume}
        </Text>
        <Text variant="screenTitle">{amount}</Text>
        {typeof product === 'string' ? (
          <Text variant="bodyStrong">{product}</Text>
        ) : (
          <Column style={[styles.select, { marginVertical }]}>{product}</Column>
        )}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  dose: { flexShrink: 1 },
  select: { maxWidth: '100%' },
});
