import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII, SIZES, type Tone, TONE_COLORS } from './theme/tokens';
import { useColors } from './theme/useTheme';

export function IconTile({ icon, tone = 'primary' }: { icon: IconSource; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon source={icon} size={22} color={foreground} />
    </View>
  );
}

/** Shows the first letters of a display name or an email address. */
export function Avatar({ name }: { name: string }): ReactElement {
  const colors = useColors();
  const words = name.trim().split(/\s+/).slice(0, 2);
  return (
    <View aria-hidden style={[styles.tile, styles.round, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
        {words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.field - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADII.pill },
});
