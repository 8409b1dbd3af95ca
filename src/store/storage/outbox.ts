import { isArrayOf, isBoolean, isNullOr, isObject, isString } from '../../utils/guards';
import { isTypedRecord } from '../../utils/records/recordGuards';
import type { TypedRecord } from '../../utils/records/recordTypes';
import { getRecordKey, updateEntries } from './entries';
import { appendItems, type PagedList, readFirstItems, removeChanges } from './pagedList';
import { getPropertyPrefix, updatePropertyState } from './propertyState';
import type { Transaction } from './Transaction';

export type Change = TypedRecord & {
  changeId: string;
  /** `updatedAt` of the version that the user edited. Null for a new record. */
  baseUpdatedAt: string | null;
};

/** `endsAction` marks the last change of a user action, so a pool with its targets counts as one. */
export type QueuedChange = Change & { endsAction: boolean };

function isQueuedChange(value: unknown): value is QueuedChange {
  return (
    isObject(value) &&
    isString(value.changeId) &&
    isNullOr(isString)(value.baseUpdatedAt) &&
    isBoolean(value.endsAction) &&
    isTypedRecord(value)
  );
}

const isOutboxPage = isArrayOf(isQueuedChange);

function getOutbox(propertyId: string): PagedList<QueuedChange> {
  return { key: `${getPropertyPrefix(propertyId)}outbox`, isPage: isOutboxPage };
}

/** The server keeps the history itself, and a long one would bloat every push. */
function omitHistory(change: QueuedChange): QueuedChange {
  return change.type === 'reading' ? { ...change, record: { ...change.record, history: [] } } : change;
}

function countActions(changes: QueuedChange[]): number {
  return changes.filter(({ endsAction }) => endsAction).length;
}

/** Stores each record as the pending version and appends its change to the outbox. */
export async function queueChanges(
  transaction: Transaction,
  propertyId: string,
  changes: QueuedChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  await updateEntries(
    transaction,
    propertyId,
    changes.map((change) => ({
      ...getRecordKey(change),
      apply: (entry) => ({ ...entry, pending: change.record, pendingChangeId: change.changeId }),
    })),
  );
  await appendItems(transaction, getOutbox(propertyId), changes.map(omitHistory));
  await updatePropertyState(transaction, propertyId, ({ pendingCount }) => ({
    pendingCount: pendingCount + countActions(changes),
  }));
}

/** Returns the oldest changes first. */
export function readOutbox(
  transaction: Transaction,
  propertyId: string,
  maxCount: number,
): Promise<QueuedChange[]> {
  return readFirstItems(transaction, getOutbox(propertyId), maxCount);
}

export async function removeFromOutbox(
  transaction: Transaction,
  propertyId: string,
  changeIds: string[],
): Promise<void> {
  const removedChanges = await removeChanges(transaction, getOutbox(propertyId), changeIds);
  await updatePropertyState(transaction, propertyId, ({ pendingCount }) => ({
    pendingCount: pendingCount - countActions(removedChanges),
  }));
}
