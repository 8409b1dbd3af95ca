import type { ReactElement } from 'react';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { usePlatform } from '../../hooks/usePlatform';
import { CHART_HEIGHT, type ChartLayout } from '../../utils/trends/chartLayout';
import type { Interval, Metric } from '../../utils/trends/metrics';
import { listTimeTicks } from '../../utils/trends/span';
import { formatAxisTick } from '../../utils/trends/valueAxis';
import { TEXT_STYLES } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

const TIME_LABEL_WIDTH = 56;
/** Keeps a target whose minimum equals its maximum visible. */
const MIN_BAND_HEIGHT = 3;

interface ChartAxesProps {
  layout: ChartLayout;
  metric: Metric;
  timeDomain: Interval;
}

/** The target band, the grid and the labels of both axes. */
export function ChartAxes({ layout, metric, timeDomain }: ChartAxesProps): ReactElement {
  const colors = useColors();
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  const { plot, axis, scaleTime, scaleValue } = layout;
  const { band } = metric;
  const plotWidth = plot.right - plot.left;
  const { fontFamily, fontSize } = TEXT_STYLES.tab;
  const labelProps = { fontFamily, fontSize, fill: colors.textMuted };
  return (
    <G>
      {band && (
        <Rect
          x={plot.left}
          y={scaleValue(band.max)}
          width={plotWidth}
          height={Math.max(scaleValue(band.min) - scaleValue(band.max), MIN_BAND_HEIGHT)}
          rx={6}
          fill={colors.successContainer}
        />
      )}
      {axis.ticks.map((tick) => {
        const y = scaleValue(tick);
        return (
          <G key={tick}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} strokeDasharray="2 3" />
            <SvgText x={0} y={y + fontSize / 3} {...labelProps}>
              {formatAxisTick(tick, metric)}
            </SvgText>
          </G>
        );
      })}
      {listTimeTicks(timeDomain, Math.floor(plotWidth / TIME_LABEL_WIDTH), uses24HourClock).map(
        ({ x, label }) => (
          <SvgText key={x} x={scaleTime(x)} y={CHART_HEIGHT - 4} textAnchor="middle" {...labelProps}>
            {label}
          </SvgText>
        ),
      )}
    </G>
  );
}
