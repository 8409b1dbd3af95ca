import { calculateAmountPerPpm, CHANGES_PER_PPM } from '../chemistry/dose';
import { affectsPh, getChangedValue, predictPh } from '../chemistry/equilibrium';
import type { Water } from '../chemistry/water';
import { PARAMETER_IDS, PARAMETERS } from '../records/parameters';
import type { Addition, Bounds, LatestValue, ParameterId, Reading } from '../records/types';
import { DAY_MS } from '../time/localTime';
import { roundTo } from '../units/numbers';
import type { BoundedWater, DosingContext, Measurements } from './types';

/** An older value counts as not measured. This also bounds the months of additions that a dose needs. */
export const MAX_MEASUREMENT_AGE_DAYS = 90;

export interface WaterEstimate extends BoundedWater {
  /** The additions that changed each value since it was measured. */
  countedAdditions: Partial<Record<ParameterId, Addition[]>>;
}

export function isTooOldToUse({ takenAt }: { takenAt: string }, nowMs: number): boolean {
  return nowMs - Date.parse(takenAt) > MAX_MEASUREMENT_AGE_DAYS * DAY_MS;
}

/** Returns the values of `reading`, completed by the pool's `latestValues`, without those that are too old. */
export function collectMeasurements(
  latestValues: Measurements,
  reading: Reading | null,
  nowMs: number,
): Measurements {
  const measurements: Measurements = {};
  for (const parameterId of PARAMETER_IDS) {
    const measurement = (reading && getMeasurement(reading, parameterId)) ?? latestValues[parameterId];
    if (measurement && !isTooOldToUse(measurement, nowMs)) {
      measurements[parameterId] = measurement;
    }
  }
  return measurements;
}

function getMeasurement(reading: Reading, parameterId: ParameterId): LatestValue | null {
  const { id: readingId, takenAt, utcOffsetMinutes, bounds, [parameterId]: value } = reading;
  return value === null
    ? null
    : { value, bound: bounds[parameterId] ?? null, readingId, takenAt, utcOffsetMinutes };
}

/** An addition that is attached to a reading follows it, even if both were stamped in the same minute. */
export function isAddedAfter(
  addition: Addition,
  measurement: Pick<LatestValue, 'readingId' | 'takenAt'>,
): boolean {
  return addition.readingId === measurement.readingId || addition.addedAt >= measurement.takenAt;
}

/** Returns the absolute change of the product's main parameter. */
export function calculateAdditionPpm(addition: Addition, volumeGallons: number): number {
  const { productId, strengthPercent, amountBase } = addition;
  return amountBase / calculateAmountPerPpm({ productId, strengthPercent, volumeGallons });
}

/**
 * Returns the inputs of the pH model. A buffer that is only known to be below a limit may be far lower,
 * and a dose for the limit would overshoot. So such a TA is unknown, and such a CYA or borate counts as 0.
 */
export function getPhModelWater({ water, bounds }: BoundedWater): Water {
  return {
    ...water,
    ...(bounds.ta === 'below' && { ta: null }),
    ...(bounds.cya === 'below' && { cya: 0 }),
    ...(bounds.borate === 'below' && { borate: 0 }),
  };
}

export function getMeasuredWater(measurements: Measurements): BoundedWater {
  const water: Water = {};
  const bounds: Bounds = {};
  for (const [parameterId, { value, bound }] of Object.entries(measurements) as [
    ParameterId,
    LatestValue,
  ][]) {
    water[parameterId] = value;
    if (bound) {
      bounds[parameterId] = bound;
    }
  }
  return { water, bounds };
}

/** Returns the water now: each measured value plus the effect of every addition since that measurement. */
export function estimateWater({
  measurements,
  additions,
  pool,
}: Pick<DosingContext, 'measurements' | 'additions' | 'pool'>): WaterEstimate {
  const { water, bounds } = getMeasuredWater(measurements);
  const countedAdditions: WaterEstimate['countedAdditions'] = {};

  function countAddition(addition: Addition, parameterId: ParameterId): boolean {
    const measurement = measurements[parameterId];
    const isCounted = measurement !== undefined && isAddedAfter(addition, measurement);
    if (isCounted) {
      (countedAdditions[parameterId] ??= []).push(addition);
    }
    return isCounted;
  }

  // `water` is updated in place, because a rarely tested value can have hundreds of later additions.
  for (const addition of additions) {
    const { productId } = addition;
    const changePpm = calculateAdditionPpm(addition, pool.volumeGallons);
    if (affectsPh(productId) && countAddition(addition, 'ph')) {
      water.ph = predictPh(getPhModelWater({ water, bounds }), productId, changePpm);
    }
    for (const [parameterId, coefficient] of CHANGES_PER_PPM[productId]) {
      if (countAddition(addition, parameterId)) {
        water[parameterId] = getChangedValue(water, parameterId, coefficient * changePpm);
      }
    }
  }
  return { water, bounds, countedAdditions };
}

/** Rounds a predicted value to the digits that a test shows. A value that is still as measured stays exact. */
export function roundPrediction(measurements: Measurements, parameterId: ParameterId, value: number): number {
  return value === measurements[parameterId]?.value
    ? value
    : roundTo(value, PARAMETERS[parameterId].precision);
}
