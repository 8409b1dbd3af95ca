import type { ReactElement } from 'react';
import { G, Text as SvgText } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { isOutOfTarget } from '../../utils/targets/targetStatus';
import {
  CHART_HEIGHT,
  type ChartLayout,
  listLabeledOutliers,
  type PlottedPoint,
} from '../../utils/trends/chartLayout';
import type { Metric } from '../../utils/trends/metrics';
import { formatPoint } from '../../utils/trends/series';
import { TEXT_STYLES } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

/** Above this count the on-target markers would merge into the line, and each costs time to mount. */
const MAX_MARKED_POINT_COUNT = 40;
const ADDITION_MARK_OFFSET = 11;
const OUTLIER_LABEL_GAP = 11;
const EDGE_SYMBOLS = { top: 'triangleUp', bottom: 'triangleDown' };

interface ChartSeriesProps {
  layout: ChartLayout;
  metric: Metric;
  additionTimes: number[];
  width: number;
}

function createDatum({ x, y, edge }: PlottedPoint): { x: number; y: number; symbol: string } {
  return { x, y, symbol: edge ? EDGE_SYMBOLS[edge] : 'circle' };
}

/** The line, its markers and the addition marks. */
export function ChartSeries({ layout, metric, additionTimes, width }: ChartSeriesProps): ReactElement {
  const colors = useColors();
  const { points, plot, scaleTime } = layout;
  const isDense = points.length > MAX_MARKED_POINT_COUNT;
  const excursions = points.filter(({ point }) => isOutOfTarget(point.status));
  const markedPoints = points.filter(({ point, edge }) => !isOutOfTarget(point.status) && (edge || !isDense));
  const additionMarks = additionTimes.map((time) => ({
    x: scaleTime(time),
    y: plot.bottom + ADDITION_MARK_OFFSET,
  }));
  // The data is in chart coordinates already, because taps are matched against the same positions.
  const extent: Record<'x' | 'y', [number, number]> = { x: [0, width], y: [0, CHART_HEIGHT] };
  const frame = { standalone: false, domain: extent, range: extent, groupComponent: <G /> };
  const getMarkerStyle = (fill: string) => ({
    data: { fill, stroke: colors.surface, strokeWidth: isDense ? 0.75 : 1.5 },
  });
  const { fontFamily, fontSize } = TEXT_STYLES.tabSelected;
  return (
    <G>
      <VictoryLine
        {...frame}
        data={points.map(createDatum)}
        style={{
          data: { stroke: colors.primary, strokeWidth: isDense ? 1.5 : 2.25, strokeLinejoin: 'round' },
        }}
      />
      <VictoryScatter
        {...frame}
        data={markedPoints.map(createDatum)}
        size={3.75}
        style={getMarkerStyle(colors.primary)}
      />
      <VictoryScatter
        {...frame}
        data={excursions.map(createDatum)}
        size={({ datum }: { datum?: { symbol: string } }) =>
          isDense && datum?.symbol === 'circle' ? 4 : 5.75
        }
        style={getMarkerStyle(colors.gaugeCorrosive)}
      />
      <VictoryScatter
        {...frame}
        data={additionMarks}
        symbol="diamond"
        size={2.75}
        style={{ data: { fill: colors.warning } }}
      />
      {listLabeledOutliers(points).map(({ x, y, point }) => {
        const isInRightHalf = x > width / 2;
        return (
          <SvgText
            key={point.reading.id}
            x={x + (isInRightHalf ? -OUTLIER_LABEL_GAP : OUTLIER_LABEL_GAP)}
            y={y + fontSize / 3}
            textAnchor={isInRightHalf ? 'end' : 'start'}
            fontFamily={fontFamily}
            fontSize={fontSize}
            fill={isOutOfTarget(point.status) ? colors.danger : colors.text}
          >
            {formatPoint(point, metric)}
          </SvgText>
        );
      })}
    </G>
  );
}
