import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SIZES, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `checkbox` chip is one of several that can be selected together, and shows a check mark. */
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function Chip({ label, isSelected, onPress, role = 'radio', isDisabled }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && (
        <Icon source={Check} size={16} color="onPrimary" strokeWidth={2.5} />
      )}
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    maxWidth: 260,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
