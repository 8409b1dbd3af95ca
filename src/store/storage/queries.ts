import { compareStrings } from '../../utils/collections';
import {
  compareByEventTime,
  getRecordMonth,
  isClosureInRange,
  type LogRecord,
} from '../../utils/records/recordTime';
import { isLive } from '../../utils/records/recordTypes';
import type { Addition, PoolRecords, Reading } from '../../utils/records/types';
import { getAdditionIdsSlot } from './additionIndex';
import { readRecords } from './entries';
import { listMonths, type PoolKey, readPoolIndex } from './poolIndex';
import { readPropertyState } from './propertyState';
import { EVENTS_PARTITION, getPoolShardName, listRecords, readShards, STRUCTURE_SHARD } from './shards';
import type { Transaction } from './Transaction';

/** Both months are `YYYY-MM` and included. */
export interface MonthRange {
  fromMonth: string;
  toMonth: string;
}

export function isMonthInRange(month: string, { fromMonth, toMonth }: MonthRange): boolean {
  return month >= fromMonth && month <= toMonth;
}

export function sortLiveRecords<Item extends LogRecord>(records: Item[]): Item[] {
  return records.filter(isLive).sort(compareByEventTime);
}

export async function queryPoolRecords(
  transaction: Transaction,
  poolKey: PoolKey,
  range: MonthRange,
): Promise<PoolRecords> {
  const { liveCounts } = await readPoolIndex(transaction, poolKey);
  const months = listMonths(liveCounts).filter((month) => isMonthInRange(month, range));
  const shardNames = [...months, EVENTS_PARTITION].map((partition) =>
    getPoolShardName(poolKey.poolId, partition),
  );
  const entries = await readShards(transaction, poolKey.propertyId, shardNames);
  return {
    readings: sortLiveRecords(listRecords(entries, 'reading')),
    additions: sortLiveRecords(listRecords(entries, 'addition')),
    closures: sortLiveRecords(listRecords(entries, 'closure')).filter((closure) =>
      isClosureInRange(closure, range.fromMonth, range.toMonth),
    ),
    incidents: sortLiveRecords(listRecords(entries, 'incident')).filter((incident) =>
      isMonthInRange(getRecordMonth(incident), range),
    ),
  };
}

/** Includes deleted additions. */
export async function queryAdditions(
  transaction: Transaction,
  propertyId: string,
  readingId: string,
): Promise<Addition[]> {
  const additionIds = await transaction.read(getAdditionIdsSlot(propertyId, readingId));
  return readRecords(transaction, propertyId, 'addition', additionIds ?? []);
}

/** Returns the most recently deleted first. */
export async function queryDeletedReadings(transaction: Transaction, poolKey: PoolKey): Promise<Reading[]> {
  const { deletedCounts } = await readPoolIndex(transaction, poolKey);
  const shardNames = listMonths(deletedCounts).map((month) => getPoolShardName(poolKey.poolId, month));
  return listRecords(await readShards(transaction, poolKey.propertyId, shardNames), 'reading')
    .filter((reading) => !isLive(reading))
    .sort((first, second) => compareStrings(second.deletedAt ?? '', first.deletedAt ?? ''));
}

/** Returns every shard of the property, with the structure first. */
export async function queryShardNames(transaction: Transaction, propertyId: string): Promise<string[]> {
  const shardNames = [STRUCTURE_SHARD];
  for (const poolId of (await readPropertyState(transaction, propertyId)).indexedPoolIds) {
    const { liveCounts } = await readPoolIndex(transaction, { propertyId, poolId });
    const partitions = [...Object.keys(liveCounts), EVENTS_PARTITION];
    shardNames.push(...partitions.map((partition) => getPoolShardName(poolId, partition)));
  }
  return shardNames;
}
