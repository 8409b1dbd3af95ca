import type { Reading } from '../records/types';
import { getLocalMonth, getTakenInstant } from '../time/localTime';

/** Identifies a reading: its shard is `poolId` and `month` (`YYYY-MM`). */
export interface ReadingLocator {
  poolId: string;
  month: string;
  readingId: string;
}

export function getReadingLocator(
  reading: Pick<Reading, 'id' | 'poolId' | 'takenAt' | 'utcOffsetMinutes'>,
): ReadingLocator {
  return { poolId: reading.poolId, month: getLocalMonth(getTakenInstant(reading)), readingId: reading.id };
}
