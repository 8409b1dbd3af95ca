import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII, SIZES, SPACING } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, isDisabled } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon source={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', backgroundColor: colors.border, borderRadius: RADII.field },
  // The border insets the selected segment, and leaves the whole height as the touch target.
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget + 2,
    paddingHorizontal: 2,
    borderRadius: RADII.field,
    borderWidth: 3,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
