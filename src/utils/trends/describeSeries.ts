import { formatCount, formatShare } from '../text';
import { formatPoint, type TrendSeries } from './series';

/** Returns "86% on target · 14 readings". Readings whose status is unknown are not part of the share. */
export function describeSeriesShare({ points, onTargetCount, outOfTargetCount }: TrendSeries): string {
  const evaluatedCount = onTargetCount + outOfTargetCount;
  const countText = formatCount(points.length, 'reading');
  return evaluatedCount > 0
    ? `${formatShare(onTargetCount, evaluatedCount)} on target · ${countText}`
    : countText;
}

/** Returns what a screen reader says in place of the chart. `series` has at least one point. */
export function describeChart(series: TrendSeries): string {
  const { metric, points, outOfTargetCount } = series;
  const appendUnit = (text: string) => `${text} ${metric.unitLabel}`.trim();
  const lowest = points.reduce((result, point) => (point.value < result.value ? point : result));
  const highest = points.reduce((result, point) => (point.value > result.value ? point : result));
  const range = appendUnit(`${formatPoint(lowest, metric)} to ${formatPoint(highest, metric)}`);
  const sentences = [`${metric.label} chart`, `${formatCount(points.length, 'reading')} from ${range}`];
  if (metric.band) {
    sentences.push(
      `Target ${appendUnit(`${metric.band.min} to ${metric.band.max}`)}`,
      `${outOfTargetCount} out of target`,
    );
  }
  return `${sentences.join('. ')}.`;
}
