import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { TARGET_BAND } from '../../utils/readings/rangePosition';

const BAR_WIDTH = 92;
const BAR_HEIGHT = 6;
const MARKER_SIZE = 16;

interface RangeBarProps {
  /** From 0 to 1. */
  position: number;
  isOutOfTarget: boolean;
}

export function RangeBar({ position, isOutOfTarget }: RangeBarProps): ReactElement {
  const styles = useStyles();
  const left = position * BAR_WIDTH - MARKER_SIZE / 2;
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.band} />
      <View style={[styles.marker, isOutOfTarget && styles.outOfTarget, { left }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: BAR_WIDTH, height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.border },
  band: {
    height: BAR_HEIGHT,
    width: (TARGET_BAND.end - TARGET_BAND.start) * BAR_WIDTH,
    marginLeft: TARGET_BAND.start * BAR_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.gaugeBalanced,
    opacity: 0.6,
  },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
  outOfTarget: { backgroundColor: colors.danger },
}));
