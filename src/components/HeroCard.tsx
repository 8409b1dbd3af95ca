import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { RADII, SPACING } from './theme/tokens';
import { createThemedStyles, useColors } from './theme/useTheme';

const HeroBackground = memo(function HeroBackground(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        <Path d="M0 72C18 58 34 82 56 68S86 52 100 60V100H0Z" fill={colors.onHero} opacity={0.05} />
        <Path d="M0 84C22 68 44 96 68 88S90 78 100 76V100H0Z" fill={colors.onHero} opacity={0.07} />
      </Svg>
    </View>
  );
});

/** The dark card that carries a screen's answer. Its text uses the `onHero` colors. */
export function HeroCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <HeroBackground />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.heroStart,
    borderRadius: RADII.hero,
    paddingVertical: SPACING.lg,
    paddingHorizontal: 18,
    overflow: 'hidden',
  },
}));
