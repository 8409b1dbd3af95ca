/** Last write wins, and the history of a reading. */
import { compareStrings } from '../../src/utils/collections';
import { getCurrentVersion } from '../../src/utils/records/readingVersions';
import { type AnyRecord, pairWithType, type TypedRecord } from '../../src/utils/records/recordTypes';
import type { ReadingVersion } from '../../src/utils/records/types';
import type { Change } from '../../src/store/storage/outbox';
import type { FakeUser, Row } from './state';

const METADATA_FIELDS = new Set([
  'id',
  'poolId',
  'createdAt',
  'updatedAt',
  'ownerId',
  'seatLimit',
  'lsi',
  'source',
  'history',
  'createdBy',
  'updatedBy',
  'updatedByName',
  'receivedAt',
  'hasLostConflict',
]);

function serializeContent(record: AnyRecord | ReadingVersion): string {
  const fields = Object.entries(record).filter(([name]) => !METADATA_FIELDS.has(name));
  return JSON.stringify(fields.sort(([first], [second]) => compareStrings(first, second)));
}

function getAuthorship({
  id,
  displayName,
  email,
}: FakeUser): Pick<ReadingVersion, 'updatedBy' | 'updatedByName'> {
  return { updatedBy: id, updatedByName: displayName || email };
}

function capTimestamp(timestamp: string, serverTime: string): string {
  return timestamp < serverTime ? timestamp : serverTime;
}

export function isDirectSuccessor({ baseUpdatedAt }: Change, row: Row): boolean {
  return baseUpdatedAt === row.record.updatedAt || baseUpdatedAt === row.submittedUpdatedAt;
}

/** Returns `applied` if `change` repeats the current version, and `stale` if one in the history. */
export function findKnownVersion({ record }: Change, row: Row): 'applied' | 'stale' | null {
  const content = serializeContent(record);
  const hasCurrentTimestamp = [row.record.updatedAt, row.submittedUpdatedAt].includes(record.updatedAt);
  if (hasCurrentTimestamp && content === serializeContent(row.record)) {
    return 'applied';
  }
  const history = row.type === 'reading' ? row.record.history : [];
  const isInHistory = history.some(
    (version) => version.updatedAt === record.updatedAt && serializeContent(version) === content,
  );
  return isInHistory ? 'stale' : null;
}

export function createRecord(
  { type, record }: TypedRecord,
  author: FakeUser,
  serverTime: string,
): TypedRecord {
  return pairWithType(type, {
    ...record,
    updatedAt: capTimestamp(record.updatedAt, serverTime),
    ...(type === 'property' && { ownerId: author.id, seatLimit: author.entitlement.seatLimit }),
    ...(type === 'reading' && {
      ...getAuthorship(author),
      createdBy: author.id,
      receivedAt: serverTime,
      history: [],
    }),
  });
}

function appendToHistory(winner: AnyRecord, loser: AnyRecord, hasLostConflict: boolean): AnyRecord {
  const isDuplicate = hasLostConflict && serializeContent(winner) === serializeContent(loser);
  if (!('history' in winner && 'history' in loser) || isDuplicate) {
    return winner;
  }
  const history = [...winner.history, { ...getCurrentVersion(loser), hasLostConflict }];
  return {
    ...winner,
    history: history.sort((first, second) => compareStrings(first.updatedAt, second.updatedAt)),
  };
}

function buildIncomingVersion(change: Change, row: Row, author: FakeUser, serverTime: string): AnyRecord {
  const cappedMs = Date.parse(capTimestamp(change.record.updatedAt, serverTime));
  const earliestMs = isDirectSuccessor(change, row) ? Date.parse(row.record.updatedAt) + 1 : 0;
  const { type, record: current } = row;
  return {
    ...change.record,
    createdAt: current.createdAt,
    updatedAt: new Date(Math.max(cappedMs, earliestMs)).toISOString(),
    ...(type === 'property' && { ownerId: current.ownerId, seatLimit: current.seatLimit }),
    ...(type === 'reading' && {
      ...getAuthorship(author),
      createdBy: current.createdBy,
      receivedAt: current.receivedAt,
      history: current.history,
    }),
  };
}

export function mergeChange(
  change: Change,
  row: Row,
  author: FakeUser,
  serverTime: string,
): { status: 'applied' | 'stale'; record: AnyRecord } {
  const incoming = buildIncomingVersion(change, row, author, serverTime);
  const isConflict = !isDirectSuccessor(change, row);
  const getSortKey = (record: AnyRecord): string => record.updatedAt + serializeContent(record);
  return isConflict && getSortKey(incoming) <= getSortKey(row.record)
    ? { status: 'stale', record: appendToHistory(row.record, incoming, true) }
    : { status: 'applied', record: appendToHistory(incoming, row.record, isConflict) };
}
