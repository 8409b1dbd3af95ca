import type { Change } from '../../src/store/storage/outbox';
import type { ChangeResult } from '../../src/utils/api/types';
import { PARAMETER_IDS, PARAMETERS } from '../../src/utils/records/parameters';
import { isTypedRecord } from '../../src/utils/records/recordGuards';
import {
  isLive,
  isStructureRecord,
  pairWithType,
  type TypedRecord,
} from '../../src/utils/records/recordTypes';
import type { Reading } from '../../src/utils/records/types';
import { type FakeState, type FakeUser, getRowKey, getServerTime, putRow, type Row } from './state';
import { createRecord, findKnownVersion, isDirectSuccessor, mergeChange } from './versionRules';

export type Outcome = Pick<ChangeResult, 'status' | 'reason'>;

export interface Batch {
  state: FakeState;
  propertyId: string;
  author: FakeUser;
  isOwner: boolean;
  /** Readings whose deletion lost against a later edit. They keep their additions. */
  retainedReadingIds: Set<string>;
}

export function listParentKeys({ type, record }: TypedRecord): string[] {
  if (type === 'property') {
    return [];
  }
  if (type === 'pool') {
    return [getRowKey('property', record.propertyId)];
  }
  const poolKey = getRowKey('pool', record.poolId);
  return type === 'addition' ? [poolKey, getRowKey('reading', record.readingId)] : [poolKey];
}

/** Returns undefined for a row of another property, too. */
export function findRow({ state, propertyId }: Batch, key: string): Row | undefined {
  const row = state.database.rows.get(key);
  return row?.propertyId === propertyId ? row : undefined;
}

function isValidReading(reading: Reading): boolean {
  const measuredIds = PARAMETER_IDS.filter((parameterId) => reading[parameterId] !== null);
  const isWithinLimits = measuredIds.every((parameterId) => {
    const value = reading[parameterId] ?? 0;
    return value >= PARAMETERS[parameterId].min && value <= PARAMETERS[parameterId].max;
  });
  return measuredIds.length > 0 && isWithinLimits && /^\p{L}{1,4}$/u.test(reading.initials);
}

/** Checks shapes, names and readings. The real server checks every field. */
function isValidChange(change: Change): boolean {
  const { type, record } = change;
  if (!isTypedRecord(change)) {
    return false;
  }
  if (type === 'property' || type === 'pool') {
    return record.name.length >= 1 && record.name.length <= 80;
  }
  return type !== 'reading' || isValidReading(record);
}

function checkIdentity(batch: Batch, change: Change, key: string): Outcome['reason'] {
  const { rows, purgedKeys } = batch.state.database;
  const parentKeys = listParentKeys(change);
  if (rows.has(key)) {
    const row = findRow(batch, key);
    if (!row) {
      return 'id_conflict';
    }
    return listParentKeys(row).join() === parentKeys.join() ? null : 'parent_changed';
  }
  if (purgedKeys.has(key)) {
    return 'record_purged';
  }
  if (change.type === 'property' && change.record.id !== batch.propertyId) {
    return 'id_conflict';
  }
  return parentKeys.every((parentKey) => findRow(batch, parentKey)) ? null : 'parent_missing';
}

function checkPermission({ isOwner }: Batch, change: Change, row: Row | undefined): Outcome['reason'] {
  const isRestore = row !== undefined && !isLive(row.record) && isDirectSuccessor(change, row);
  return !isOwner && (isStructureRecord(change) || !isLive(change.record) || isRestore) ? 'owner_only' : null;
}

function checkState(batch: Batch, change: Change, row: Row | undefined): Outcome['reason'] {
  const { deletedAt } = change.record;
  if (row && !isLive(row.record)) {
    const isAllowed =
      deletedAt === null ? isDirectSuccessor(change, row) : deletedAt !== row.record.deletedAt;
    if (!isAllowed) {
      return 'record_deleted';
    }
  }
  if (deletedAt !== null || change.type === 'property') {
    return null;
  }
  const ancestorKeys = [getRowKey('property', batch.propertyId), ...listParentKeys(change)];
  return ancestorKeys.some((key) => findRow(batch, key)?.record.deletedAt) ? 'parent_deleted' : null;
}

function updateRow(batch: Batch, change: Change, row: Row): Outcome['status'] {
  const { state, author, retainedReadingIds } = batch;
  const isDeletion = !isLive(change.record);
  const isRetained = change.type === 'addition' && retainedReadingIds.has(change.record.readingId);
  if (isDeletion && (!isLive(row.record) || isRetained)) {
    return 'stale';
  }
  const { status, record } = mergeChange(change, row, author, getServerTime(state));
  if (record !== row.record) {
    const submittedUpdatedAt = status === 'applied' ? change.record.updatedAt : row.submittedUpdatedAt;
    putRow(state, { ...pairWithType(row.type, record), propertyId: row.propertyId, submittedUpdatedAt });
  }
  if (status === 'stale' && isDeletion && change.type === 'reading') {
    retainedReadingIds.add(record.id);
  }
  return status;
}

export function applyChange(batch: Batch, change: Change): Outcome {
  const { state, propertyId, author } = batch;
  const key = getRowKey(change.type, change.record.id);
  const row = findRow(batch, key);
  const inputReason = isValidChange(change) ? checkIdentity(batch, change, key) : 'invalid_record';
  const knownStatus = !inputReason && row ? findKnownVersion(change, row) : null;
  if (knownStatus) {
    return { status: knownStatus, reason: null };
  }
  const reason = inputReason ?? checkPermission(batch, change, row) ?? checkState(batch, change, row);
  if (reason) {
    return { status: 'rejected', reason };
  }
  if (row) {
    return { status: updateRow(batch, change, row), reason: null };
  }
  const created = createRecord(change, author, getServerTime(state));
  putRow(state, { ...created, propertyId, submittedUpdatedAt: change.record.updatedAt });
  return { status: 'applied', reason: null };
}
