import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeDayStatuses } from '../../utils/logbook/summary';
import type { PoolMonth } from '../../utils/logbook/types';
import { createThemedStyles } from '../theme/useTheme';

/** One bar for each day. Each status also has its own shape: a dot, an outline or half the height. */
export function MonthStrip({ poolMonth }: { poolMonth: PoolMonth | null }): ReactElement {
  const styles = useStyles();
  if (!poolMonth) {
    return <View style={[styles.strip, styles.loading]} />;
  }
  return (
    <View accessible role="img" aria-label={describeDayStatuses(poolMonth)} style={styles.strip}>
      {poolMonth.days.map(({ day, status }) => (
        <View key={day} style={[styles.bar, styles[status]]}>
          {status === 'outOfTarget' && <View style={styles.dot} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 18, marginHorizontal: 10 },
  loading: { borderRadius: 3, backgroundColor: colors.border },
  bar: { flex: 1, height: 18, borderRadius: 3, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.surface },
  onTarget: { backgroundColor: colors.gaugeBalanced },
  outOfTarget: { backgroundColor: colors.gaugeCorrosive },
  missed: { borderWidth: 1, borderColor: colors.textMuted },
  closed: { height: 8, backgroundColor: colors.textMuted },
  notDue: { backgroundColor: colors.border },
}));
