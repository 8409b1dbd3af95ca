import { getResponseData } from '../../utils/api/client';
import type { PullPage } from '../../utils/api/types';
import { isSameJson, splitIntoBatches } from '../../utils/collections';
import { getVersionKey, listVersions } from '../../utils/records/readingVersions';
import { type AnyRecord, pairWithType, type TypedRecord } from '../../utils/records/recordTypes';
import { getRecordKey, MAX_RECORDS_PER_TRANSACTION, updateEntries } from '../storage/entries';
import { type PropertyState, updatePropertyState } from '../storage/propertyState';
import type { Entry } from '../storage/shards';
import { BatchLimit } from './BatchLimit';
import { loadPropertyState, type PropertyContext } from './context';
import { findPropertyStatus, isRestoring } from './plan';

const MAX_RECORDS_PER_PAGE = 1000;

function listPageRecords({ records }: PullPage): TypedRecord[] {
  return [
    ...records.properties.map((record) => pairWithType('property', record)),
    ...records.pools.map((record) => pairWithType('pool', record)),
    ...records.targets.map((record) => pairWithType('target', record)),
    ...records.readings.map((record) => pairWithType('reading', record)),
    ...records.additions.map((record) => pairWithType('addition', record)),
    ...records.closures.map((record) => pairWithType('closure', record)),
    ...records.incidents.map((record) => pairWithType('incident', record)),
  ];
}

/** A viewer cannot send a version back, so for a viewer only the current version counts. */
function hasLostVersion(local: AnyRecord, remote: AnyRecord, isViewer: boolean): boolean {
  if (isViewer || !('history' in local && 'history' in remote)) {
    return local.updatedAt > remote.updatedAt;
  }
  const remoteKeys = new Set(listVersions(remote).map(getVersionKey));
  return listVersions(local).some((version) => !remoteKeys.has(getVersionKey(version)));
}

/** Never touches `entry.pending`, so an edit that is not pushed yet stays visible. */
function applyPulledRecord(entry: Entry, record: AnyRecord, state: PropertyState, isViewer: boolean): Entry {
  const { synced, generation } = entry;
  if (generation === state.generation && synced && isSameJson(synced, record)) {
    return entry;
  }
  // Left unconfirmed, the entry is sent back after the pull.
  if (
    generation < state.generation &&
    synced &&
    isRestoring(state) &&
    hasLostVersion(synced, record, isViewer)
  ) {
    return entry;
  }
  return { ...entry, synced: record, generation: state.generation };
}

function advanceCursor(state: PropertyState, page: PullPage): Partial<PropertyState> {
  const isRetryDue = state.reconciliation === 'awaitChanges' && page.nextSince > state.cursor;
  return {
    cursor: page.nextSince,
    fullPullStartedAt: page.hasMore ? state.fullPullStartedAt : null,
    reconciliation: isRetryDue ? 'resend' : state.reconciliation,
  };
}

/** The cursor is written with the last batch. Applying an earlier batch again has no effect. */
async function storePage(context: PropertyContext, state: PropertyState, page: PullPage): Promise<void> {
  const { database, propertyId, status } = context;
  const isViewer = findPropertyStatus(status, propertyId)?.role === 'viewer';
  const updates = listPageRecords(page).map((typedRecord) => ({
    ...getRecordKey(typedRecord),
    apply: (entry: Entry) => applyPulledRecord(entry, typedRecord.record, state, isViewer),
  }));
  const batches = splitIntoBatches(updates, MAX_RECORDS_PER_TRANSACTION);
  const lastBatch = batches.pop() ?? [];
  for (const batch of batches) {
    await database.transact((transaction) => updateEntries(transaction, propertyId, batch));
  }
  await database.transact(async (transaction) => {
    await updateEntries(transaction, propertyId, lastBatch);
    await updatePropertyState(transaction, propertyId, (current) => advanceCursor(current, page));
  });
}

/** Pulls pages until the device has every change of the property. */
export async function pullRecords(context: PropertyContext): Promise<void> {
  const { api, database, propertyId, status } = context;
  const changeSequence = findPropertyStatus(status, propertyId)?.changeSequence ?? 0;
  const batchLimit = new BatchLimit(database, MAX_RECORDS_PER_PAGE);
  for (let hasMore = true; hasMore;) {
    const state = await loadPropertyState(context);
    const query = { propertyId, since: state.cursor, isFullPull: state.fullPullStartedAt !== null };
    const page = await batchLimit.sendRequest(changeSequence - state.cursor, (limit) =>
      getResponseData(api.GET('/sync/pull', { params: { query: { ...query, limit } } })),
    );
    await storePage(context, state, page);
    hasMore = page.hasMore;
  }
}
