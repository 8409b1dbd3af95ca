import { formatNumber, roundTo } from '../units/numbers';
import type { Interval, Metric } from './metrics';

export interface ValueAxis extends Interval {
  ticks: number[];
}

/** A value further than this many times the typical range from it is an outlier, drawn at the axis' edge. */
const OUTLIER_DISTANCE = 3;
const MARGIN_FRACTION = 0.3;
const MAX_TICK_COUNT = 4;
const STEP_FACTORS = [1, 2, 4, 5, 10];
/** Removes floating-point noise from ticks such as 7.2 + 0.2. */
const TICK_DECIMALS = 8;

/** Returns the interquartile range joined with `band`. It is never empty, so equal values draw mid-chart. */
function getTypicalRange(sortedValues: Float64Array, band: Interval | null): Interval {
  const getQuantile = (fraction: number) =>
    sortedValues[Math.floor((sortedValues.length - 1) * fraction)] ?? 0;
  const min = Math.min(getQuantile(0.25), band?.min ?? Infinity);
  const max = Math.max(getQuantile(0.75), band?.max ?? -Infinity);
  const hasUsableBand = band !== null && band.max > band.min;
  const padding = hasUsableBand ? 0 : Math.max(Math.abs(max) * 0.1, 0.5);
  return { min: min - padding, max: max + padding };
}

function listTicks({ min, max }: Interval, step: number): number[] {
  const firstIndex = Math.ceil(roundTo(min / step, TICK_DECIMALS));
  const lastIndex = Math.floor(roundTo(max / step, TICK_DECIMALS));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    roundTo((firstIndex + index) * step, TICK_DECIMALS),
  );
}

function listRoundTicks(range: Interval): number[] {
  const magnitude = 10 ** Math.floor(Math.log10((range.max - range.min) / MAX_TICK_COUNT));
  const candidates = STEP_FACTORS.map((factor) => listTicks(range, factor * magnitude));
  return candidates.find((ticks) => ticks.length <= MAX_TICK_COUNT) ?? listTicks(range, 20 * magnitude);
}

/** Returns an axis with round ticks that holds the target band and every value but the outliers. */
export function calculateValueAxis(values: number[], metric: Pick<Metric, 'band' | 'axisFloor'>): ValueAxis {
  const sortedValues = Float64Array.from(values).sort();
  const typical = getTypicalRange(sortedValues, metric.band);
  const typicalWidth = typical.max - typical.min;
  const maxDistance = OUTLIER_DISTANCE * typicalWidth;
  const inliers = sortedValues.filter(
    (value) => value >= typical.min - maxDistance && value <= typical.max + maxDistance,
  );
  // The margin keeps the band off the edges, and leaves room to draw an outlier outside it.
  const margin = MARGIN_FRACTION * typicalWidth;
  const range = {
    min: Math.max(Math.min(inliers[0] ?? Infinity, typical.min - margin), metric.axisFloor),
    max: Math.max(inliers[inliers.length - 1] ?? -Infinity, typical.max + margin),
  };
  return { ...range, ticks: listRoundTicks(range) };
}

export function clampToAxis(value: number, axis: Interval): number {
  return Math.min(Math.max(value, axis.min), axis.max);
}

/** Returns "7.0", "2500" or "12k", which all fit beside the plot. */
export function formatAxisTick(tick: number, { precision }: Pick<Metric, 'precision'>): string {
  return tick >= 10_000
    ? `${formatNumber(tick / 1000, { maxDecimals: 1 })}k`
    : formatNumber(tick, { minDecimals: precision, maxDecimals: 2 });
}
