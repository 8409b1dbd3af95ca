import type { TargetStatus } from '../targets/targetStatus';
import type { Interval } from './metrics';
import type { TrendPoint } from './series';

/** A bucket is about as wide as a marker on a phone, so more points would not show. */
const BUCKET_COUNT = 60;
const MAX_UNREDUCED_POINT_COUNT = 2 * BUCKET_COUNT;

const STATUS_RANKS: Record<TargetStatus, number> = { low: -1, onTarget: 0, unknown: 0, high: 1 };

/** The status decides first, because "<30" can be low where 30 is on target. */
function comparePoints(first: TrendPoint, second: TrendPoint): number {
  return STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || first.value - second.value;
}

function getBucketIndex(x: number, domain: Interval): number {
  return Math.floor(((x - domain.min) / (domain.max - domain.min)) * BUCKET_COUNT);
}

/**
 * Keeps the lowest and the highest point of each time bucket, and both ends of the line. A bucket with an
 * excursion therefore always shows its worst one, in each direction. `points` is oldest first.
 */
export function reducePoints(points: TrendPoint[]): TrendPoint[] {
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint || points.length <= MAX_UNREDUCED_POINT_COUNT) {
    return points;
  }
  const domain = { min: firstPoint.x, max: lastPoint.x + 1 };
  const buckets = new Map<number, { lowest: TrendPoint; highest: TrendPoint }>();
  for (const point of points) {
    const bucketIndex = getBucketIndex(point.x, domain);
    const bucket = buckets.get(bucketIndex);
    if (!bucket) {
      buckets.set(bucketIndex, { lowest: point, highest: point });
    } else if (comparePoints(point, bucket.lowest) < 0) {
      bucket.lowest = point;
    } else if (comparePoints(point, bucket.highest) > 0) {
      bucket.highest = point;
    }
  }
  const extremes = [...buckets.values()].flatMap(({ lowest, highest }) => [lowest, highest]);
  return [...new Set([firstPoint, ...extremes, lastPoint])].sort((first, second) => first.x - second.x);
}

/** Keeps one time in each bucket, so that marks do not overlap. */
export function reduceTimes(times: number[], timeDomain: Interval): number[] {
  return [...new Map(times.map((x) => [getBucketIndex(x, timeDomain), x])).values()];
}
