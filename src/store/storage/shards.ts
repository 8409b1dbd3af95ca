import { hasShape, isArrayOf, isNullOr, isNumber, isObject, isString } from '../../utils/guards';
import { isRecordType, RECORD_GUARDS } from '../../utils/records/recordGuards';
import { getRecordMonth } from '../../utils/records/recordTime';
import {
  type AnyRecord,
  isStructureRecord,
  pairWithType,
  type RecordByType,
  type RecordType,
  type TypedLogRecord,
  type TypedRecord,
} from '../../utils/records/recordTypes';
import { type PagedList, readLists } from './pagedList';
import { getPropertyPrefix } from './propertyState';
import type { Transaction } from './Transaction';

/** One record as this device knows it. An entry with neither version is not stored. */
export interface Entry {
  type: RecordType;
  id: string;
  /** The last version that the server sent. A rejected change reverts to it. */
  synced: AnyRecord | null;
  /** The latest local version that the server has not answered. */
  pending: AnyRecord | null;
  pendingChangeId: string | null;
  /** The property's `generation` when `synced` arrived. */
  generation: number;
}

/** The shard of the property, its pools and their targets. */
export const STRUCTURE_SHARD = 'structure';
/** Closures and incidents are few and can span months, so each pool keeps them in one shard. */
export const EVENTS_PARTITION = 'events';

const hasEntryShape = hasShape<Entry>({
  type: isRecordType,
  id: isString,
  synced: isNullOr(isObject),
  pending: isNullOr(isObject),
  pendingChangeId: isNullOr(isString),
  generation: isNumber,
});

function isEntry(value: unknown): value is Entry {
  if (!hasEntryShape(value)) {
    return false;
  }
  const isRecord = RECORD_GUARDS[value.type];
  return (!value.synced || isRecord(value.synced)) && (!value.pending || isRecord(value.pending));
}

const isEntryPage = isArrayOf(isEntry);

/** Returns the version that the user sees. */
export function getVisibleRecord({ type, pending, synced }: Entry): TypedRecord | null {
  const record = pending ?? synced;
  return record && pairWithType(type, record);
}

/** Returns the visible records of `type`, deleted ones included. */
export function listRecords<Type extends RecordType>(entries: Entry[], type: Type): RecordByType[Type][] {
  return entries
    .filter((entry) => entry.type === type)
    .map((entry) => entry.pending ?? entry.synced)
    .filter((record): record is RecordByType[Type] => record !== null);
}

export function getPartition({ type, record }: TypedLogRecord): string {
  return type === 'reading' || type === 'addition' ? getRecordMonth(record) : EVENTS_PARTITION;
}

export function getPoolShardName(poolId: string, partition: string): string {
  return `${poolId}/${partition}`;
}

export function getShardName(typedRecord: TypedRecord): string {
  return isStructureRecord(typedRecord)
    ? STRUCTURE_SHARD
    : getPoolShardName(typedRecord.record.poolId, getPartition(typedRecord));
}

export function getShardList(propertyId: string, shardName: string): PagedList<Entry> {
  return { key: `${getPropertyPrefix(propertyId)}${shardName}`, isPage: isEntryPage };
}

export function readShards(
  transaction: Transaction,
  propertyId: string,
  shardNames: string[],
): Promise<Entry[]> {
  return readLists(
    transaction,
    shardNames.map((shardName) => getShardList(propertyId, shardName)),
  );
}
