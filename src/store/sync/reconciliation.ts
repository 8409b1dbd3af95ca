/** What happens, after a full pull, to the records that the device has and the server did not confirm. */
import { groupBy, splitIntoBatches } from '../../utils/collections';
import { listVersions, revertToVersion } from '../../utils/records/readingVersions';
import {
  type AnyRecord,
  canWriteRecord,
  isLive,
  isStructureRecord,
  pairWithType,
  RECORD_TYPES,
  type TypedRecord,
} from '../../utils/records/recordTypes';
import {
  type EntryUpdate,
  getRecordKey,
  MAX_RECORDS_PER_TRANSACTION,
  updateEntries,
} from '../storage/entries';
import { readAccountState } from '../storage/accountState';
import type { Change } from '../storage/outbox';
import { queryShardNames } from '../storage/queries';
import { readShards } from '../storage/shards';
import { loadPropertyState, type PropertyContext, savePropertyState } from './context';
import { findPropertyStatus, isRestoring } from './plan';
import { type ChangeOutcome, type ChangeSender, createChangeSender, rejectAll } from './push';
import { recordRejections } from './rejections';

/** Reads one shard in each transaction, so saves can come between. */
async function listUnconfirmedRecords(context: PropertyContext, generation: number): Promise<TypedRecord[]> {
  const { database, propertyId } = context;
  const recordsByShard: TypedRecord[][] = [];
  for (const shardName of await database.transact((transaction) =>
    queryShardNames(transaction, propertyId),
  )) {
    const entries = await database.transact((transaction) =>
      readShards(transaction, propertyId, [shardName]),
    );
    recordsByShard.push(
      entries.flatMap((entry) =>
        entry.synced && entry.generation < generation ? [pairWithType(entry.type, entry.synced)] : [],
      ),
    );
  }
  return recordsByShard.flat();
}

function setSyncedRecord(
  typedRecord: TypedRecord,
  synced: AnyRecord | null,
  generation: number,
): EntryUpdate {
  return { ...getRecordKey(typedRecord), apply: (entry) => ({ ...entry, synced, generation }) };
}

/** Pending versions stay, with their outbox entries. */
export async function removePurgedRecords(context: PropertyContext): Promise<void> {
  const { database, propertyId } = context;
  const { generation } = await loadPropertyState(context);
  const records = await listUnconfirmedRecords(context, generation);
  const updates = records.map((record) => setSyncedRecord(record, null, generation));
  for (const batch of splitIntoBatches(updates, MAX_RECORDS_PER_TRANSACTION)) {
    await database.transact((transaction) => updateEntries(transaction, propertyId, batch));
  }
  await savePropertyState(context, () => ({ reconciliation: null }));
}

/** Returns one change for each version, oldest first. The server ignores those that it has. */
function buildVersionChanges({ ids }: PropertyContext, { type, record }: TypedRecord): Change[] {
  const versions =
    type === 'reading' ? listVersions(record).map((version) => revertToVersion(record, version)) : [record];
  return versions.map((version, index) => ({
    ...pairWithType(type, version),
    changeId: ids.createId(),
    baseUpdatedAt: versions[index - 1]?.updatedAt ?? null,
  }));
}

/** False if the server is still behind the device, as it is when another device must send a parent first. */
function isSettled({ change, rejectionReason, serverRecord }: ChangeOutcome): boolean {
  if (rejectionReason === null || rejectionReason === 'record_purged') {
    return true;
  }
  return (
    serverRecord !== null && (serverRecord.updatedAt >= change.record.updatedAt || !isLive(serverRecord))
  );
}

/** Returns the number of `records` that are still not confirmed. */
async function resendBatch(
  context: PropertyContext,
  sendChanges: ChangeSender,
  records: TypedRecord[],
  generation: number,
): Promise<number> {
  const changes = records.flatMap((record) => buildVersionChanges(context, record));
  const outcomes: ChangeOutcome[] = [];
  while (outcomes.length < changes.length) {
    outcomes.push(...(await sendChanges(changes.slice(outcomes.length))));
  }
  const settledGroups = [
    ...groupBy(outcomes, ({ change }) => `${change.type}/${change.record.id}`).values(),
  ].filter((group) => group.slice(-1).every(isSettled));
  // The server's version replaces the local one, so a reading's refused values go to the user's list.
  const refusedValues = settledGroups
    .flat()
    .filter(({ change, serverRecord }) => change.type === 'reading' && isLive(change.record) && serverRecord);
  const updates = settledGroups
    .flatMap((group) => group.slice(-1))
    .map(({ change, serverRecord }) => setSyncedRecord(change, serverRecord, generation));
  await context.database.transact(async (transaction) => {
    await recordRejections(transaction, context, refusedValues);
    await updateEntries(transaction, context.propertyId, updates);
  });
  return records.length - settledGroups.length;
}

/** Sends back what a restored server lacks, as far as the user's role allows. The rest stays on the device. */
export async function resendLostRecords(context: PropertyContext): Promise<void> {
  const { generation, reconciliation } = await loadPropertyState(context);
  if (reconciliation !== 'resend') {
    return;
  }
  // Only its owner syncs a property that the server does not list.
  const role = findPropertyStatus(context.status, context.propertyId)?.role ?? 'owner';
  const records = await listUnconfirmedRecords(context, generation);
  const sendableRecords = RECORD_TYPES.flatMap((type) =>
    records.filter((record) => record.type === type && canWriteRecord(role, record)),
  );
  const sendChanges = createChangeSender(context);
  let remainingCount = records.length - sendableRecords.length;
  for (const batch of splitIntoBatches(sendableRecords, MAX_RECORDS_PER_TRANSACTION)) {
    remainingCount += await resendBatch(context, sendChanges, batch, generation);
  }
  await savePropertyState(context, () => ({ reconciliation: remainingCount > 0 ? 'awaitChanges' : null }));
}

/** Only a reading names its author. */
function mayBeOwnLogRecord(typedRecord: TypedRecord, userId: string): boolean {
  return typedRecord.type === 'reading'
    ? typedRecord.record.updatedBy === userId
    : !isStructureRecord(typedRecord);
}

/** Moves the user's records that wait to be sent back to the rejected list. For use before a revocation. */
export async function rejectLostRecords(context: PropertyContext): Promise<void> {
  const { database, propertyId, ids, status } = context;
  const state = await loadPropertyState(context);
  const role = (await database.transact(readAccountState)).accessByPropertyId[propertyId]?.role;
  // During the full pull, an unconfirmed record may still be on the server.
  if (!isRestoring(state) || state.fullPullStartedAt !== null || role === 'viewer') {
    return;
  }
  const changes = (await listUnconfirmedRecords(context, state.generation))
    .filter((typedRecord) => isLive(typedRecord.record) && mayBeOwnLogRecord(typedRecord, status.user.id))
    .map((typedRecord) => ({ ...typedRecord, changeId: ids.createId(), baseUpdatedAt: null }));
  for (const batch of splitIntoBatches(changes, MAX_RECORDS_PER_TRANSACTION)) {
    const updates = batch.map((change) => setSyncedRecord(change, null, state.generation));
    await database.transact(async (transaction) => {
      await recordRejections(transaction, context, rejectAll(batch, 'revoked'));
      await updateEntries(transaction, propertyId, updates);
    });
  }
}
