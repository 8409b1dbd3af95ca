import { type ReactElement, useState } from 'react';
import { FirstSyncNotice } from '../../components/FirstSyncNotice';
import { NoPoolsState } from '../../components/NoPoolsState';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { usePoolContext } from '../../hooks/usePoolContext';
import { usePoolOptions } from '../../hooks/usePoolOptions';
import { useSelectedPool } from '../../hooks/useSelectedPool';
import { getSelectedMetricIds, listPoolMetricIds, type MetricId } from '../../utils/trends/metrics';
import type { TabScreenProps } from '../navigation/routes';
import { MetricChips } from './MetricChips';
import { SpanControl } from './SpanControl';
import { TrendCharts } from './TrendCharts';
import { useSpanSelection } from './useSpanSelection';

export function TrendsScreen({ route }: TabScreenProps<'Trends'>): ReactElement {
  const [pool, selectPool] = useSelectedPool(route.params);
  const poolOptions = usePoolOptions();
  const context = usePoolContext(pool?.id);
  const spanSelection = useSpanSelection(context?.summary, route.params?.span);
  const [chosenMetricIds, setChosenMetricIds] = useState<MetricId[] | null>(null);

  if (!context) {
    return (
      <Screen kind="tab" title="Trends">
        <NoPoolsState message="Add a pool and log a few readings to see how its water changes." />
      </Screen>
    );
  }

  const metricIds = listPoolMetricIds(context.pool, context.summary);
  const selectedMetricIds = getSelectedMetricIds(metricIds, chosenMetricIds);
  return (
    <Screen
      kind="tab"
      title="Trends"
      headerAction={
        <SelectField
          variant="pill"
          label="Pool"
          options={poolOptions}
          value={context.pool.id}
          onChange={selectPool}
        />
      }
    >
      <SpanControl selection={spanSelection} />
      <MetricChips metricIds={metricIds} selectedIds={selectedMetricIds} onChange={setChosenMetricIds} />
      <FirstSyncNotice propertyId={context.property.id} />
      <TrendCharts
        context={context}
        metricIds={selectedMetricIds}
        span={spanSelection.span}
        onSpanChange={spanSelection.setCustomSpan}
      />
    </Screen>
  );
}
