import type Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/tokens';
import { useColors } from './theme/useTheme';

/** Any Lucide icon. */
export type IconSource = typeof Check;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon: screen readers skip it. */
export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
