import type { Reading } from '../records/types';

/** Identifies a reading in a route's parameters. */
export interface ReadingLocator {
  poolId: string;
  readingId: string;
}

export function getReadingLocator(reading: Pick<Reading, 'id' | 'poolId'>): ReadingLocator {
  return { poolId: reading.poolId, readingId: reading.id };
}
