import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { type ColorName, RADII, SIZES, SPACING } from './theme/tokens';
import { useColors } from './theme/useTheme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'transparent' },
  tonal: { background: 'primaryContainer', foreground: 'primary', border: 'transparent' },
  outline: { background: 'surface', foreground: 'text', border: 'border' },
  text: { background: 'transparent', foreground: 'primary', border: 'transparent' },
  danger: { background: 'danger', foreground: 'onPrimary', border: 'transparent' },
  dangerOutline: { background: 'surface', foreground: 'danger', border: 'border' },
  onHero: { background: 'onHero', foreground: 'brand', border: 'transparent' },
  onHeroTonal: { background: 'heroOverlay', foreground: 'onHero', border: 'transparent' },
} satisfies Record<string, Record<'background' | 'foreground' | 'border', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's main action, `small` sits in a card, and `pill` sits in a header. */
  size?: 'large' | 'small' | 'pill';
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'large', icon, isLoading, isDisabled, style } = props;
  const colors = useColors();
  const { background, foreground, border } = VARIANTS[variant];
  const iconSize = size === 'large' ? 20 : 17;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.base,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-label="Working" size={iconSize} color={colors[foreground]} />
      ) : (
        icon && <Icon source={icon} size={iconSize} color={foreground} />
      )}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={size === 'pill' ? 1.3 : 1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: SIZES.button, borderRadius: RADII.field, paddingHorizontal: SPACING.lg },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.field - 2, paddingHorizontal: SPACING.lg },
  pill: { minHeight: SIZES.touchTarget, borderRadius: RADII.pill, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
