import type { Interval } from './metrics';
import { reducePoints } from './reduction';
import type { TrendPoint, TrendSeries } from './series';
import { calculateValueAxis, clampToAxis, type ValueAxis } from './valueAxis';

export interface Position {
  x: number;
  y: number;
}

export interface PlottedPoint extends Position {
  point: TrendPoint;
  /** Set for an outlier, which is drawn on that edge of the plot. */
  edge: 'top' | 'bottom' | null;
}

/** Positions are in points from the chart's top left corner. */
export interface ChartLayout {
  plot: { left: number; top: number; right: number; bottom: number };
  axis: ValueAxis;
  points: PlottedPoint[];
  scaleTime(wallClockMs: number): number;
  scaleValue(value: number): number;
}

export const CHART_HEIGHT = 152;

const PADDING = { left: 36, top: 10, right: 6, bottom: 34 };
/** A tap further than this from every point opens nothing. */
const MAX_TAP_DISTANCE = 44;

function createScale(domain: Interval, start: number, end: number): (value: number) => number {
  return (value) => start + ((value - domain.min) / (domain.max - domain.min)) * (end - start);
}

function getEdge(value: number, axis: Interval): PlottedPoint['edge'] {
  if (value > axis.max) {
    return 'top';
  }
  return value < axis.min ? 'bottom' : null;
}

export function calculateChartLayout(series: TrendSeries, timeDomain: Interval, width: number): ChartLayout {
  const plot = {
    left: PADDING.left,
    top: PADDING.top,
    right: width - PADDING.right,
    bottom: CHART_HEIGHT - PADDING.bottom,
  };
  const axis = calculateValueAxis(
    series.points.map(({ value }) => value),
    series.metric,
  );
  const scaleTime = createScale(timeDomain, plot.left, plot.right);
  const scaleValue = createScale(axis, plot.bottom, plot.top);
  const points = reducePoints(series.points).map((point) => ({
    point,
    x: scaleTime(point.x),
    y: scaleValue(clampToAxis(point.value, axis)),
    edge: getEdge(point.value, axis),
  }));
  return { plot, axis, points, scaleTime, scaleValue };
}

export function findNearestPoint(points: PlottedPoint[], tap: Position): TrendPoint | null {
  let nearest: TrendPoint | null = null;
  let nearestDistance = MAX_TAP_DISTANCE;
  for (const { x, y, point } of points) {
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (distance <= nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** Returns the most extreme outlier on each edge. One label for each edge cannot overlap another. */
export function listLabeledOutliers(points: PlottedPoint[]): PlottedPoint[] {
  const outliers = points
    .filter(({ edge }) => edge)
    .sort((first, second) => first.point.value - second.point.value);
  return outliers.filter(({ edge }, index) => index === (edge === 'bottom' ? 0 : outliers.length - 1));
}
