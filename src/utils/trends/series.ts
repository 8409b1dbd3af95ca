import type { Addition, Reading } from '../records/types';
import { isOutOfTarget, type TargetStatus } from '../targets/targetStatus';
import type { Interval, Metric } from './metrics';
import { getWallClockMs } from './span';

export interface TimedReading {
  /** Wall-clock milliseconds. */
  x: number;
  reading: Reading;
}

export interface TrendPoint extends TimedReading {
  /** In display units. */
  value: number;
  status: TargetStatus;
}

export interface TrendSeries {
  metric: Metric;
  /** Every reading that has a value, oldest first. */
  points: TrendPoint[];
  onTargetCount: number;
  outOfTargetCount: number;
}

function isInDomain(x: number, domain: Interval): boolean {
  return x >= domain.min && x < domain.max;
}

/** Returns the readings inside `timeDomain`, oldest first. All charts of a screen share the result. */
export function listTimedReadings(readings: Reading[], timeDomain: Interval): TimedReading[] {
  return readings
    .map((reading) => ({ x: getWallClockMs(reading.takenAt, reading.utcOffsetMinutes), reading }))
    .filter(({ x }) => isInDomain(x, timeDomain))
    .sort((first, second) => first.x - second.x);
}

/** Returns the wall-clock milliseconds of the additions inside `timeDomain`. */
export function listAdditionTimes(additions: Addition[], timeDomain: Interval): number[] {
  return additions
    .map(({ addedAt, utcOffsetMinutes }) => getWallClockMs(addedAt, utcOffsetMinutes))
    .filter((x) => isInDomain(x, timeDomain));
}

export function buildSeries(timedReadings: TimedReading[], metric: Metric): TrendSeries {
  const series: TrendSeries = { metric, points: [], onTargetCount: 0, outOfTargetCount: 0 };
  for (const { x, reading } of timedReadings) {
    const storedValue = reading[metric.id];
    if (storedValue !== null) {
      const status = metric.getStatus(storedValue, metric.getBound(reading));
      series.points.push({ x, reading, value: metric.convertValue(storedValue), status });
      series.onTargetCount += Number(status === 'onTarget');
      series.outOfTargetCount += Number(isOutOfTarget(status));
    }
  }
  return series;
}

/** Returns "7.5" or "<30". */
export function formatPoint({ reading }: TrendPoint, metric: Metric): string {
  return metric.formatValue(reading[metric.id] ?? 0, metric.getBound(reading));
}
