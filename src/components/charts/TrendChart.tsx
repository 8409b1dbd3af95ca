import { type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Reading } from '../../utils/records/types';
import { calculateChartLayout, CHART_HEIGHT, findNearestPoint } from '../../utils/trends/chartLayout';
import { describeChart } from '../../utils/trends/describeSeries';
import type { Interval } from '../../utils/trends/metrics';
import type { TrendSeries } from '../../utils/trends/series';
import { ChartAxes } from './ChartAxes';
import { ChartSeries } from './ChartSeries';

export interface TrendChartProps {
  series: TrendSeries;
  timeDomain: Interval;
  /** Wall-clock milliseconds. */
  additionTimes: number[];
  onOpenReading: (reading: Reading) => void;
}

/** `series` has at least one point. */
export function TrendChart({
  series,
  timeDomain,
  additionTimes,
  onOpenReading,
}: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const summary = useMemo(() => describeChart(series), [series]);
  const layout = useMemo(
    () => (width > 0 ? calculateChartLayout(series, timeDomain, width) : null),
    [series, timeDomain, width],
  );

  function openNearestReading({ nativeEvent }: GestureResponderEvent): void {
    const point = findNearestPoint(layout?.points ?? [], {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
    });
    if (point) {
      onOpenReading(point.reading);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={openNearestReading}
      style={styles.chart}
    >
      {layout && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartAxes layout={layout} metric={series.metric} timeDomain={timeDomain} />
            <ChartSeries layout={layout} metric={series.metric} additionTimes={additionTimes} width={width} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  // Taps must land on the chart itself, because their location is relative to the view that they hit.
  drawing: { pointerEvents: 'none' },
});
