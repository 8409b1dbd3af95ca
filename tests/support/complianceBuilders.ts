import { PARAMETER_IDS } from '../../src/utils/records/parameters';
import { buildPoolSummary, buildReading } from './builders';

/** Returns the summary of a pool whose only reading has `values`. */
export function buildSummaryOfReading(values, overrides = {}) {
  const reading = buildReading(values);
  const { id: readingId, takenAt, utcOffsetMinutes } = reading;
  const buildLatestValue = (value, bound = null) => ({ value, bound, readingId, takenAt, utcOffsetMinutes });
  const measuredIds = PARAMETER_IDS.filter((id) => reading[id] !== null);
  return buildPoolSummary({
    latestReading: reading,
    latestValues: Object.fromEntries(
      measuredIds.map((id) => [id, buildLatestValue(reading[id], reading.bounds[id])]),
    ),
    latestDrainCheck: reading.isDrainVisible === null ? null : buildLatestValue(reading.isDrainVisible),
    ...overrides,
  });
}
