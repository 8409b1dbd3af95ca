import type { LatestValue, ParameterId, Pool, PoolSummary } from '../records/types';
import { getLocalDay, getTakenInstant } from '../time/localTime';
import { getSanitizerParameter } from './poolFields';

export interface KeyValue {
  parameterId: ParameterId;
  latest: LatestValue | undefined;
  /** The day (`YYYY-MM-DD`) of `latest`, if it is not the day of the pool's latest reading. */
  earlierDay: string | null;
}

/** Returns the latest sanitizer, pH, alkalinity and temperature, as far as the pool's form has them. */
export function getKeyValues(pool: Pool, { latestReading, latestValues }: PoolSummary): KeyValue[] {
  const parameterIds: ParameterId[] = [getSanitizerParameter(pool.sanitizer), 'ph', 'ta', 'tempF'];
  const latestDay = latestReading && getLocalDay(getTakenInstant(latestReading));
  return parameterIds
    .filter((parameterId) => pool.fields.includes(parameterId))
    .map((parameterId) => {
      const latest = latestValues[parameterId];
      const day = latest ? getLocalDay(getTakenInstant(latest)) : null;
      return { parameterId, latest, earlierDay: day === latestDay ? null : day };
    });
}

/** Returns the time of the pool's latest reading, or 0 if it has none. */
export function getLastTestedMs({ latestReading }: PoolSummary): number {
  return latestReading ? Date.parse(latestReading.takenAt) : 0;
}
