import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SIZES, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

/** `row` sits in a `ListGroup`, `pill` in a header, and `link` in a card's text. */
export type SelectVariant = 'row' | 'pill' | 'link';

interface SelectTriggerProps {
  variant: SelectVariant;
  label: string;
  valueLabel: string;
}

/** The closed look of a control that opens a picker. */
export function SelectTrigger({ variant, label, valueLabel }: SelectTriggerProps): ReactElement {
  const styles = useStyles();
  if (variant === 'row') {
    return (
      <Row style={styles.row}>
        <Row gap="xs" justify="space-between" wrap fill>
          <Text color="textMuted">{label}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {valueLabel}
          </Text>
        </Row>
        <Icon source={ChevronsUpDown} size={16} color="textMuted" />
      </Row>
    );
  }
  const isPill = variant === 'pill';
  const color = isPill ? 'text' : 'primary';
  return (
    <Row gap="xs" style={styles[variant]}>
      <Text
        variant={isPill ? 'label' : 'bodyStrong'}
        color={color}
        numberOfLines={isPill ? 1 : undefined}
        maxFontSizeMultiplier={isPill ? 1.3 : 2}
        style={styles.value}
      >
        {valueLabel}
      </Text>
      <Icon source={ChevronDown} size={16} color={color} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pill: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  link: { minHeight: SIZES.touchTarget },
  value: { flexShrink: 1 },
}));
