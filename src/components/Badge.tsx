import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, type Tone, TONE_COLORS } from './theme/tokens';
import { useColors } from './theme/useTheme';

const BADGE_COLORS = { ...TONE_COLORS, onHero: { foreground: 'onHero', background: 'heroOverlay' } } as const;

interface BadgeProps {
  label: string;
  tone?: Tone | 'onHero';
  icon?: IconSource;
  accessibilityLabel?: string;
}

/** A small status label. In a column it stretches, so put it in a `Row`. */
export function Badge({ label, tone = 'neutral', icon, accessibilityLabel }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} strokeWidth={2.4} />}
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.6}
        color={foreground}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.field,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
