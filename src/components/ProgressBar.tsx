import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnHero?: boolean;
}

export function ProgressBar({ label, progress, isOnHero }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnHero && styles.heroTrack]}
    >
      <View style={[styles.fill, isOnHero && styles.heroFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.border, overflow: 'hidden' },
  heroTrack: { backgroundColor: colors.heroOverlay },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
  heroFill: { backgroundColor: colors.water },
}));
