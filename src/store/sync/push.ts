import { getResponseData } from '../../utils/api/client';
import { hasErrorCode } from '../../utils/api/errors';
import { splitIntoBatches } from '../../utils/collections';
import { type AnyRecord, isLive } from '../../utils/records/recordTypes';
import { getRecordKey, MAX_RECORDS_PER_TRANSACTION, updateEntries } from '../storage/entries';
import { type Change, readOutbox, removeFromOutbox } from '../storage/outbox';
import { type PropertyState, readPropertyState } from '../storage/propertyState';
import type { Entry } from '../storage/shards';
import { BatchLimit } from './BatchLimit';
import type { PropertyContext } from './context';
import { isRestoring } from './plan';
import { recordRejections } from './rejections';

export const MAX_CHANGES_PER_PUSH = 500;

export interface ChangeOutcome {
  change: Change;
  /** Null if the server took the change, as the current version or into the history. */
  rejectionReason: string | null;
  /** The server's current version, if it sent one. */
  serverRecord: AnyRecord | null;
}

/** Returns the outcomes of the first one or more of `changes`, in order. */
export type ChangeSender = (changes: Change[]) => Promise<ChangeOutcome[]>;

export function rejectAll(changes: Change[], rejectionReason: string): ChangeOutcome[] {
  return changes.map((change) => ({ change, rejectionReason, serverRecord: null }));
}

/** Pushes `changes` in one request, and returns an outcome for each, in order. */
async function sendChanges(
  { api, propertyId }: PropertyContext,
  changes: Change[],
): Promise<ChangeOutcome[]> {
  const body = {
    propertyId,
    changes: changes.map(({ changeId, type, baseUpdatedAt, record }) => ({
      changeId,
      type,
      baseUpdatedAt,
      record,
    })),
  };
  try {
    const { results } = await getResponseData(api.POST('/sync/push', { body }));
    const resultsById = new Map(results.map((result) => [result.changeId, result]));
    return changes.map((change) => {
      const result = resultsById.get(change.changeId);
      if (!result) {
        throw new Error(`The push response has no result for changeId ${change.changeId}`);
      }
      const rejectionReason = result.status === 'rejected' ? (result.reason ?? 'invalid_record') : null;
      return { change, rejectionReason, serverRecord: result.record };
    });
  } catch (error) {
    // The code, not the status: a 403 from a proxy or a captive portal says nothing about the user's role.
    if (hasErrorCode(error, 'forbidden')) {
      return rejectAll(changes, 'forbidden');
    }
    throw error;
  }
}

function isAdditionDeletion(change: Change | undefined): boolean {
  return change?.type === 'addition' && !isLive(change.record);
}

/** If a reading's deletion loses a conflict, the server keeps only the additions deleted in the same push. */
function takeBatch(changes: Change[], maxCount: number): Change[] {
  let endIndex = maxCount;
  while (isAdditionDeletion(changes[endIndex])) {
    endIndex -= 1;
  }
  return changes.slice(0, endIndex > 0 ? endIndex : maxCount);
}

export function createChangeSender(context: PropertyContext): ChangeSender {
  const batchLimit = new BatchLimit(context.database, MAX_CHANGES_PER_PUSH);
  return (changes) =>
    batchLimit.sendRequest(changes.length, (maxCount) => sendChanges(context, takeBatch(changes, maxCount)));
}

/** A later edit of the record has another `changeId`, so it stays pending. */
function applyOutcome(
  entry: Entry,
  { change, rejectionReason, serverRecord }: ChangeOutcome,
  generation: number,
): Entry {
  return {
    ...entry,
    ...(serverRecord && { synced: serverRecord, generation }),
    ...(rejectionReason === 'record_purged' && { synced: null }),
    ...(entry.pendingChangeId === change.changeId && { pending: null, pendingChangeId: null }),
  };
}

/** After a restore, the parent may be on its way back from the owner's device. */
function isAwaitingParent({ rejectionReason }: ChangeOutcome, state: PropertyState): boolean {
  return rejectionReason === 'parent_missing' && isRestoring(state);
}

/** Makes the version one of the lost records, which are sent again after each pull that brings changes. */
function deferChange(entry: Entry, { changeId, record }: Change): Entry {
  return entry.pendingChangeId === changeId
    ? { ...entry, synced: entry.pending, generation: 0, pending: null, pendingChangeId: null }
    : { ...entry, synced: record, generation: 0 };
}

/** A change leaves the outbox in the same write that stores its result or lists it as rejected. */
async function settleChanges(context: PropertyContext, outcomes: ChangeOutcome[]): Promise<void> {
  const { database, propertyId } = context;
  for (const batch of splitIntoBatches(outcomes, MAX_RECORDS_PER_TRANSACTION)) {
    await database.transact(async (transaction) => {
      const state = await readPropertyState(transaction, propertyId);
      await recordRejections(
        transaction,
        context,
        batch.filter((outcome) => !isAwaitingParent(outcome, state)),
      );
      await updateEntries(
        transaction,
        propertyId,
        batch.map((outcome) => ({
          ...getRecordKey(outcome.change),
          apply: (entry) =>
            isAwaitingParent(outcome, state)
              ? deferChange(entry, outcome.change)
              : applyOutcome(entry, outcome, state.generation),
        })),
      );
      await removeFromOutbox(
        transaction,
        propertyId,
        batch.map(({ change }) => change.changeId),
      );
    });
  }
}

/** Passes the outbox to `getOutcomes`, oldest changes first, until it is empty. */
export async function drainOutbox(context: PropertyContext, getOutcomes: ChangeSender): Promise<void> {
  const { database, propertyId } = context;
  // `takeBatch` inspects the change after a full batch.
  const readBatch = (): Promise<Change[]> =>
    database.transact((transaction) => readOutbox(transaction, propertyId, MAX_CHANGES_PER_PUSH + 1));
  for (let changes = await readBatch(); changes.length > 0; changes = await readBatch()) {
    await settleChanges(context, await getOutcomes(changes));
  }
}

export function pushOutbox(context: PropertyContext): Promise<void> {
  return drainOutbox(context, createChangeSender(context));
}
