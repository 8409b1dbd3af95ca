import { groupBy } from '../../utils/collections';
import { hasShape, isArrayOf, isDictionaryOf, isNullOr, isNumber } from '../../utils/guards';
import {
  listRegressedFields,
  pickLatestReadings,
  summarizeReadings,
} from '../../utils/records/latestReadings';
import { RECORD_GUARDS } from '../../utils/records/recordGuards';
import { compareByEventTime, getRecordMonth } from '../../utils/records/recordTime';
import {
  isLive,
  isStructureRecord,
  type TypedLogRecord,
  type TypedRecord,
} from '../../utils/records/recordTypes';
import type { Closure, Incident, PoolSummary, Reading } from '../../utils/records/types';
import { getPropertyPrefix, updatePropertyState } from './propertyState';
import { EVENTS_PARTITION, getPartition, getPoolShardName, listRecords, readShards } from './shards';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

/** What start-up needs to know about a pool's records without reading a shard. */
export interface PoolIndex {
  /** The readings that hold the latest value of some field, newest first. */
  latestReadings: Reading[];
  activeClosure: Closure | null;
  activeIncident: Incident | null;
  /** Records that are not deleted, by month. Every month that has a shard is a key. */
  liveCounts: Record<string, number>;
  deletedCounts: Record<string, number>;
}

export interface PoolKey {
  propertyId: string;
  poolId: string;
}

/** The visible version of one record before and after a write. Null where there is none. */
export interface RecordTransition {
  before: TypedRecord | null;
  after: TypedRecord | null;
}

/** One version leaving (-1) or entering (+1) a shard. */
type Delta = TypedLogRecord & { sign: -1 | 1 };

const EMPTY_POOL_INDEX: PoolIndex = {
  latestReadings: [],
  activeClosure: null,
  activeIncident: null,
  liveCounts: {},
  deletedCounts: {},
};

const isPoolIndex = hasShape<PoolIndex>({
  latestReadings: isArrayOf(RECORD_GUARDS.reading),
  activeClosure: isNullOr(RECORD_GUARDS.closure),
  activeIncident: isNullOr(RECORD_GUARDS.incident),
  liveCounts: isDictionaryOf(isNumber),
  deletedCounts: isDictionaryOf(isNumber),
});

export function getPoolIndexSlot({ propertyId, poolId }: PoolKey): Slot<PoolIndex> {
  return { key: `${getPropertyPrefix(propertyId)}${poolId}/index`, isValid: isPoolIndex };
}

export async function readPoolIndex(transaction: Transaction, poolKey: PoolKey): Promise<PoolIndex> {
  return (await transaction.read(getPoolIndexSlot(poolKey))) ?? EMPTY_POOL_INDEX;
}

/** Returns the months with a count above 0, ascending. */
export function listMonths(counts: Record<string, number>): string[] {
  return Object.keys(counts)
    .filter((month) => counts[month] !== 0)
    .sort();
}

export function getPoolSummary({
  latestReadings,
  activeClosure,
  activeIncident,
  liveCounts,
}: PoolIndex): PoolSummary {
  return {
    ...summarizeReadings(latestReadings),
    activeClosure,
    activeIncident,
    months: listMonths(liveCounts),
  };
}

function updateCounts(index: PoolIndex, deltas: Delta[]): Pick<PoolIndex, 'liveCounts' | 'deletedCounts'> {
  const liveCounts = { ...index.liveCounts };
  const deletedCounts = { ...index.deletedCounts };
  for (const { record, sign } of deltas) {
    const month = getRecordMonth(record);
    const counts = isLive(record) ? liveCounts : deletedCounts;
    liveCounts[month] ??= 0;
    counts[month] = (counts[month] ?? 0) + sign;
  }
  return { liveCounts, deletedCounts };
}

/** Reads shards only when a change took away a latest value, and only back to the value before it. */
async function updateLatestReadings(
  transaction: Transaction,
  { propertyId, poolId }: PoolKey,
  index: PoolIndex,
  deltas: Delta[],
): Promise<Reading[]> {
  const changedIds = new Set(deltas.map(({ type, record }) => type === 'reading' && record.id));
  let latestReadings = pickLatestReadings([
    ...index.latestReadings.filter(({ id }) => !changedIds.has(id)),
    ...deltas.flatMap(({ type, record, sign }) =>
      type === 'reading' && sign > 0 && isLive(record) ? [record] : [],
    ),
  ]);
  let missingFields = listRegressedFields(index.latestReadings, latestReadings);
  let isComplete = missingFields.length === 0;
  for (const month of listMonths(index.liveCounts).reverse()) {
    if (isComplete) {
      break;
    }
    // The month before a hit is read too: readings from different time zones overlap at a month's edge.
    isComplete = missingFields.length === 0;
    const entries = await readShards(transaction, propertyId, [getPoolShardName(poolId, month)]);
    const readings = listRecords(entries, 'reading').filter(isLive);
    latestReadings = pickLatestReadings([...latestReadings, ...readings]);
    missingFields = missingFields.filter((field) => readings.every((reading) => reading[field] === null));
  }
  return latestReadings;
}

async function readActiveEvents(
  transaction: Transaction,
  { propertyId, poolId }: PoolKey,
): Promise<Pick<PoolIndex, 'activeClosure' | 'activeIncident'>> {
  const entries = await readShards(transaction, propertyId, [getPoolShardName(poolId, EVENTS_PARTITION)]);
  const closures = listRecords(entries, 'closure').filter(
    (closure) => isLive(closure) && !closure.reopenedAt,
  );
  const incidents = listRecords(entries, 'incident').filter(
    (incident) => isLive(incident) && !incident.resolvedAt,
  );
  return {
    activeClosure: closures.sort(compareByEventTime).pop() ?? null,
    activeIncident: incidents.sort(compareByEventTime).pop() ?? null,
  };
}

async function updatePoolIndex(transaction: Transaction, poolKey: PoolKey, deltas: Delta[]): Promise<void> {
  const { propertyId, poolId } = poolKey;
  const storedIndex = await readPoolIndex(transaction, poolKey);
  if (storedIndex === EMPTY_POOL_INDEX) {
    await updatePropertyState(transaction, propertyId, (state) => ({
      indexedPoolIds: [...state.indexedPoolIds, poolId],
    }));
  }
  const partitions = new Set(deltas.map(getPartition));
  const recountedIndex = { ...storedIndex, ...updateCounts(storedIndex, deltas) };
  const index = {
    ...recountedIndex,
    latestReadings: await updateLatestReadings(transaction, poolKey, recountedIndex, deltas),
    ...(partitions.has(EVENTS_PARTITION) && (await readActiveEvents(transaction, poolKey))),
  };
  transaction.write(getPoolIndexSlot(poolKey), index);
  transaction.update.summaries[poolId] = getPoolSummary(index);
  partitions.forEach((partition) => transaction.update.changedShards.push({ poolId, partition }));
}

function listDeltas(version: TypedRecord | null, sign: Delta['sign']): Delta[] {
  return version && !isStructureRecord(version) ? [{ ...version, sign }] : [];
}

/** The shards must already hold the result of `transitions`. */
export async function updatePoolIndexes(
  transaction: Transaction,
  propertyId: string,
  transitions: RecordTransition[],
): Promise<void> {
  const deltas = transitions.flatMap(({ before, after }) => [
    ...listDeltas(before, -1),
    ...listDeltas(after, 1),
  ]);
  for (const [poolId, poolDeltas] of groupBy(deltas, ({ record }) => record.poolId)) {
    await updatePoolIndex(transaction, { propertyId, poolId }, poolDeltas);
  }
}
