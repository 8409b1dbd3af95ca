import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncNotice } from '../../components/FirstSyncNotice';
import { LogbookTable } from '../../components/logbook/LogbookTable';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { SPACING } from '../../components/theme/tokens';
import { useOpenReading } from '../../hooks/useOpenReading';
import { usePlatform } from '../../hooks/usePlatform';
import type { PoolContext } from '../../hooks/usePoolContext';
import { usePoolRecords } from '../../hooks/usePoolRecords';
import { buildPoolMonth } from '../../utils/logbook/buildPoolMonth';
import { NO_READINGS_TEXT } from '../../utils/logbook/summary';
import { findNearestMonth, hasRecordsBefore } from '../../utils/pools/poolCalendar';
import type { Pool } from '../../utils/records/types';
import { formatMonth } from '../../utils/time/formatTime';
import { MonthCard } from './MonthCard';

interface PoolLogbookProps {
  context: PoolContext;
  pools: Pool[];
  month: string;
  today: string;
  onMonthChange: (month: string) => void;
  onPoolChange: (poolId: string) => void;
}

export function PoolLogbook({
  context,
  pools,
  month,
  today,
  onMonthChange,
  onPoolChange,
}: PoolLogbookProps): ReactElement {
  const { pool, ranges, units, summary } = context;
  const openReading = useOpenReading();
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  const { status, records, retry } = usePoolRecords(pool.id, month, month);
  const hasEarlierRecords = hasRecordsBefore(summary, month);
  const poolMonth = useMemo(
    () =>
      status === 'ready'
        ? buildPoolMonth({ pool, ranges, records, month, today, hasEarlierRecords, units, uses24HourClock })
        : null,
    [status, pool, ranges, records, month, today, hasEarlierRecords, units, uses24HourClock],
  );

  const nearestMonth = findNearestMonth(summary, month);
  const header = (
    <Column style={styles.header}>
      <MonthCard
        month={month}
        currentMonth={today.slice(0, 7)}
        firstMonth={summary.months[0]}
        poolMonth={poolMonth}
        onMonthChange={onMonthChange}
      />
      <ChipRow>
        {pools.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === pool.id} onPress={() => onPoolChange(id)} />
        ))}
      </ChipRow>
      <FirstSyncNotice propertyId={pool.propertyId} />
      {status === 'loading' && <Skeleton />}
      {status === 'error' && <ReadErrorState onRetry={retry} />}
      {poolMonth?.readingCount === 0 && (
        <EmptyState
          icon={CalendarX}
          title={NO_READINGS_TEXT}
          message={`${pool.name} has no readings in ${formatMonth(month)}.`}
        >
          {nearestMonth !== undefined && (
            <Button
              label={`Show ${formatMonth(nearestMonth)}`}
              variant="tonal"
              onPress={() => onMonthChange(nearestMonth)}
            />
          )}
        </EmptyState>
      )}
    </Column>
  );
  return <LogbookTable poolMonth={poolMonth} header={header} onOpenReading={openReading} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
