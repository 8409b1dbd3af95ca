import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { PoolContext } from '../../hooks/usePoolContext';
import { getRecentSpan, type DaySpan } from '../../utils/time/daySpan';
import { formatFullDay } from '../../utils/time/formatTime';
import { getLocalDay, getTakenInstant } from '../../utils/time/localTime';

const LATEST_SPAN_DAY_COUNT = 90;

interface NoReadingsStateProps {
  context: PoolContext;
  onSpanChange: (span: DaySpan) => void;
}

export function NoReadingsState({
  context: { pool, role, summary },
  onSpanChange,
}: NoReadingsStateProps): ReactElement {
  const navigation = useNavigation();
  const latestDay = summary.latestReading && getLocalDay(getTakenInstant(summary.latestReading));
  const message = latestDay
    ? `The latest reading is from ${formatFullDay(latestDay)}.`
    : 'Charts appear with this pool’s first reading.';
  return (
    <EmptyState icon={ChartLine} title="No readings in this range" message={message}>
      {latestDay && (
        <Button
          label="Show latest readings"
          variant="tonal"
          onPress={() => onSpanChange(getRecentSpan(latestDay, LATEST_SPAN_DAY_COUNT))}
        />
      )}
      {role !== 'viewer' && (
        <Button
          label="Log reading"
          variant={latestDay ? 'text' : 'tonal'}
          onPress={() => navigation.navigate('ReadingEntry', { poolId: pool.id })}
        />
      )}
    </EmptyState>
  );
}
