import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './theme/useTheme';

export function Logo(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={68} height={68} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.onHero} />
        <Path d="M32 11C39 20 47 28 47 37A15 15 0 0 1 17 37C17 28 25 20 32 11Z" fill={colors.water} />
        <Path d="M17 37Q24.5 31 32 37T47 37A15 15 0 0 1 17 37Z" fill={colors.brand} />
      </Svg>
    </View>
  );
}
