import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme/useTheme';

export function PoolIllustration(): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={204} height={152} viewBox="0 0 204 152">
        <Circle cx={164} cy={21} r={20} fill={colors.sun} />
        <Rect y={59} width={204} height={92} rx={24} fill={colors.water} opacity={0.35} />
        <Path
          d="M0 101Q25 85 51 101T102 101T153 101T204 101V127A24 24 0 0 1 180 151H24A24 24 0 0 1 0 127Z"
          fill={colors.water}
        />
        <Path
          d="M50 118V31A14 14 0 0 1 78 31M88 118V31A14 14 0 0 1 116 31M50 55H88M50 77H88M50 99H88"
          fill="none"
          stroke={dark ? colors.onHeroMuted : colors.brand}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
