import type { Addition, PoolRecords, Reading } from '../../utils/records/types';
import { readRecords } from '../storage/entries';
import type { PoolKey } from '../storage/poolIndex';
import {
  type MonthRange,
  queryAdditions,
  queryDeletedReadings,
  queryPoolRecords,
  sortLiveRecords,
} from '../storage/queries';
import type { Transaction } from '../storage/Transaction';
import type { AppThunk } from '../types';
import { selectPool } from './selectors';

export interface ReadingWithAdditions {
  /** Null if the device has no such reading. It may be deleted. */
  reading: Reading | null;
  /** None is deleted. Oldest first. */
  additions: Addition[];
}

export const NO_RECORDS: PoolRecords = { readings: [], additions: [], closures: [], incidents: [] };
export const NO_READING: ReadingWithAdditions = { reading: null, additions: [] };
export const NO_READINGS: Reading[] = [];

/** Resolves to `emptyResult` for a pool that is deleted or not on the device. */
function queryPool<Result>(
  poolId: string,
  emptyResult: Result,
  query: (transaction: Transaction, poolKey: PoolKey) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { activeDatabase }) => {
    const pool = selectPool(getState(), poolId);
    if (!pool) {
      return emptyResult;
    }
    return activeDatabase
      .get()
      .transact((transaction) => query(transaction, { propertyId: pool.propertyId, poolId }));
  };
}

export function readPoolRecords({
  poolId,
  ...range
}: MonthRange & { poolId: string }): AppThunk<Promise<PoolRecords>> {
  return queryPool(poolId, NO_RECORDS, (transaction, poolKey) =>
    queryPoolRecords(transaction, poolKey, range),
  );
}

export function readReading(poolId: string, readingId: string): AppThunk<Promise<ReadingWithAdditions>> {
  return queryPool(poolId, NO_READING, async (transaction, { propertyId }) => {
    const [reading = null] = await readRecords(transaction, propertyId, 'reading', [readingId]);
    return { reading, additions: sortLiveRecords(await queryAdditions(transaction, propertyId, readingId)) };
  });
}

/** Resolves to every deleted reading that the device holds, most recently deleted first. */
export function readDeletedReadings(poolId: string): AppThunk<Promise<Reading[]>> {
  return queryPool(poolId, NO_READINGS, queryDeletedReadings);
}
