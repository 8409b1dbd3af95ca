import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement, useMemo } from 'react';
import { TrendCard } from '../../components/charts/TrendCard';
import type { TrendChartProps } from '../../components/charts/TrendChart';
import { EmptyState } from '../../components/EmptyState';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useOpenReading } from '../../hooks/useOpenReading';
import type { PoolContext } from '../../hooks/usePoolContext';
import { usePoolRecords } from '../../hooks/usePoolRecords';
import type { DaySpan } from '../../utils/time/daySpan';
import { createMetric, type MetricId } from '../../utils/trends/metrics';
import { reduceTimes } from '../../utils/trends/reduction';
import {
  buildSeries,
  listAdditionTimes,
  listTimedReadings,
  type TimedReading,
} from '../../utils/trends/series';
import { getTimeDomain } from '../../utils/trends/span';
import { ChartLegend } from './ChartLegend';
import { NoReadingsState } from './NoReadingsState';

const CARD_HEIGHT = 226;

interface TrendChartsProps {
  context: PoolContext;
  metricIds: MetricId[];
  span: DaySpan;
  onSpanChange: (span: DaySpan) => void;
}

export function TrendCharts({
  context,
  metricIds,
  span: { fromDay, toDay },
  onSpanChange,
}: TrendChartsProps): ReactElement {
  const { pool, ranges, units } = context;
  const openReading = useOpenReading();
  const { status, records, retry } = usePoolRecords(pool.id, fromDay.slice(0, 7), toDay.slice(0, 7));
  const chartData = useMemo(() => {
    const timeDomain = getTimeDomain({ fromDay, toDay });
    return {
      timeDomain,
      timedReadings: listTimedReadings(records.readings, timeDomain),
      additionTimes: reduceTimes(listAdditionTimes(records.additions, timeDomain), timeDomain),
    };
  }, [records, fromDay, toDay]);

  if (status === 'loading') {
    return <Skeleton cardCount={2} cardHeight={CARD_HEIGHT} />;
  }
  if (status === 'error') {
    return <ReadErrorState onRetry={retry} />;
  }
  if (chartData.timedReadings.length === 0) {
    return <NoReadingsState context={context} onSpanChange={onSpanChange} />;
  }
  if (metricIds.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title="Nothing selected"
        message="Choose what to chart from the row above."
      />
    );
  }
  return (
    <>
      {metricIds.map((metricId) => (
        <MetricCard
          key={metricId}
          {...chartData}
          metricId={metricId}
          ranges={ranges}
          units={units}
          onOpenReading={openReading}
        />
      ))}
      <ChartLegend hasAdditions={chartData.additionTimes.length > 0} />
    </>
  );
}

interface MetricCardProps extends Omit<TrendChartProps, 'series'>, Pick<PoolContext, 'ranges' | 'units'> {
  metricId: MetricId;
  timedReadings: TimedReading[];
}

/** Memoized, so that selecting one metric does not rebuild the charts of the others. */
const MetricCard = memo(function MetricCard({
  metricId,
  timedReadings,
  ranges,
  units,
  ...chartProps
}: MetricCardProps) {
  return (
    <TrendCard {...chartProps} series={buildSeries(timedReadings, createMetric(metricId, ranges, units))} />
  );
});
