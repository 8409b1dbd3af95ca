import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isOutOfTarget } from '../../utils/targets/targetStatus';
import { describeSeriesShare } from '../../utils/trends/describeSeries';
import type { Metric } from '../../utils/trends/metrics';
import { formatPoint, type TrendPoint } from '../../utils/trends/series';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { STATUS_LABELS, StatusIcon } from '../StatusIcon';
import { Text } from '../Text';
import { SIZES, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { TrendChart, type TrendChartProps } from './TrendChart';

export function TrendCard(props: TrendChartProps): ReactElement {
  const { series, onOpenReading } = props;
  const { metric, points } = series;
  const latestPoint = points[points.length - 1];
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column gap="none" fill>
          <Text role="heading" variant="button">
            {metric.label}
          </Text>
          <Text variant="caption" color="textMuted">
            {latestPoint ? describeSeriesShare(series) : 'Not measured in this range'}
          </Text>
        </Column>
        {latestPoint && (
          <LatestValue
            point={latestPoint}
            metric={metric}
            onPress={() => onOpenReading(latestPoint.reading)}
          />
        )}
      </Row>
      {latestPoint && <TrendChart {...props} />}
    </Card>
  );
}

function LatestValue({
  point,
  metric,
  onPress,
}: {
  point: TrendPoint;
  metric: Metric;
  onPress: () => void;
}): ReactElement {
  const text = formatPoint(point, metric);
  const isExcursion = isOutOfTarget(point.status);
  const labelParts = [
    `Latest ${metric.label}`,
    `${text} ${metric.unitLabel}`.trim(),
    STATUS_LABELS[point.status],
  ];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.latest}>
      {isExcursion && <StatusIcon status={point.status} />}
      <Text variant="value" color={isExcursion ? 'danger' : 'text'} maxFontSizeMultiplier={1.4}>
        {text}
        {metric.unitLabel !== '' && (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
          >{` ${metric.unitLabel}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  latest: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
});
