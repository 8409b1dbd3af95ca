import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';

interface StepFrameProps {
  stepNumber: number;
  title: string;
  isProvisional?: boolean;
  menu?: ReactNode;
  /** The side effects. */
  badges?: string[];
  notes?: string[];
  footer?: ReactNode;
  children: ReactNode;
}

export function StepFrame({
  stepNumber,
  title,
  isProvisional,
  menu,
  badges = [],
  notes = [],
  footer,
  children,
}: StepFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={`Step ${stepNumber}`} style={styles.card}>
      <Row gap="sm">
        <View style={[styles.number, isProvisional && styles.provisionalNumber]}>
          <Text variant="label" color={isProvisional ? 'text' : 'onPrimary'} maxFontSizeMultiplier={1.3}>
            {stepNumber}
          </Text>
        </View>
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
        </Column>
        {menu ? <View style={styles.menu}>{menu}</View> : null}
      </Row>
      {children}
      {(isProvisional || badges.length > 0) && (
        <Row gap="xs" wrap>
          {isProvisional && <Badge label="Provisional" tone="warning" />}
          {badges.map((badge) => (
            <Badge key={badge} label={badge} />
          ))}
        </Row>
      )}
      {notes.length > 0 && (
        <Text variant="secondary" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
      {footer}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  number: {
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  provisionalNumber: { backgroundColor: colors.border },
  menu: { margin: -SPACING.sm },
}));
