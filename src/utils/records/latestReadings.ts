import { PARAMETER_IDS } from './parameters';
import { compareByEventTime } from './recordTime';
import type { LatestValue, PoolSummary, Reading } from './types';

/** The fields whose latest value a pool summary holds. Every reading has `takenAt`. */
const TRACKED_FIELDS = ['takenAt', 'isDrainVisible', ...PARAMETER_IDS] as const;

export type TrackedField = (typeof TRACKED_FIELDS)[number];

function findLatest(newestFirst: Reading[], field: TrackedField): Reading | undefined {
  return newestFirst.find((reading) => reading[field] !== null);
}

/** Returns those of `readings` that hold the latest value of some field, newest first. */
export function pickLatestReadings(readings: Reading[]): Reading[] {
  const newestFirst = [...readings].sort((first, second) => compareByEventTime(second, first));
  const holders = new Set(TRACKED_FIELDS.map((field) => findLatest(newestFirst, field)));
  return newestFirst.filter((reading) => holders.has(reading));
}

/**
 * Returns the fields whose latest value in `after` is missing or older than in `before`. For those, the
 * true latest value may be in a reading that neither list holds. Both lists are newest first.
 */
export function listRegressedFields(before: Reading[], after: Reading[]): TrackedField[] {
  return TRACKED_FIELDS.filter((field) => {
    const previous = findLatest(before, field);
    const current = findLatest(after, field);
    return previous !== undefined && (current === undefined || compareByEventTime(current, previous) < 0);
  });
}

function buildLatestValue<Value>(
  reading: Reading,
  value: Value,
  bound: LatestValue['bound'],
): LatestValue<Value> {
  const { id: readingId, takenAt, utcOffsetMinutes } = reading;
  return { value, bound, readingId, takenAt, utcOffsetMinutes };
}

export function summarizeReadings(
  newestFirst: Reading[],
): Pick<PoolSummary, 'latestReading' | 'latestValues' | 'latestDrainCheck'> {
  const latestValues: PoolSummary['latestValues'] = {};
  for (const parameterId of PARAMETER_IDS) {
    const reading = findLatest(newestFirst, parameterId);
    if (reading && reading[parameterId] !== null) {
      const bound = reading.bounds[parameterId] ?? null;
      latestValues[parameterId] = buildLatestValue(reading, reading[parameterId], bound);
    }
  }
  const drainReading = findLatest(newestFirst, 'isDrainVisible');
  return {
    latestReading: newestFirst[0] ?? null,
    latestValues,
    latestDrainCheck: drainReading
      ? buildLatestValue(drainReading, drainReading.isDrainVisible === true, null)
      : null,
  };
}
