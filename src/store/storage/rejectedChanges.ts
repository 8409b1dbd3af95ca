import { hasShape, isArrayOf, isNullOr, isNumber, isString } from '../../utils/guards';
import { isTypedRecord } from '../../utils/records/recordGuards';
import type { TypedRecord } from '../../utils/records/recordTypes';
import type { UnitSystem } from '../../utils/records/types';
import { appendItems, type PagedList, readFirstItems, removeChanges } from './pagedList';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

/** A rejected import can hold 100,000 changes, so only the oldest ones are in memory. */
const MAX_LISTED_REJECTIONS = 100;

/** The names and units are copies, because a revocation removes the property from the device. */
interface RejectionDetails {
  changeId: string;
  /** The server's reason code, `forbidden` after a 403, or `revoked`. */
  reason: string;
  rejectedAt: string;
  propertyId: string;
  propertyName: string | null;
  poolName: string | null;
  units: UnitSystem;
}

/** `record` has the values that the user typed. */
export type RejectedChange = TypedRecord & RejectionDetails;

export interface RejectedChanges {
  /** The oldest `MAX_LISTED_REJECTIONS`. */
  items: RejectedChange[];
  totalCount: number;
}

const hasDetails = hasShape<RejectionDetails>({
  changeId: isString,
  reason: isString,
  rejectedAt: isString,
  propertyId: isString,
  propertyName: isNullOr(isString),
  poolName: isNullOr(isString),
  units: isString,
});

const REJECTED_LIST: PagedList<RejectedChange> = {
  key: 'rejected',
  isPage: isArrayOf((value): value is RejectedChange => hasDetails(value) && isTypedRecord(value)),
};
const COUNT_SLOT: Slot<number> = { key: 'rejectedCount', isValid: isNumber };

export async function readRejectedChanges(transaction: Transaction): Promise<RejectedChanges> {
  const totalCount = (await transaction.read(COUNT_SLOT)) ?? 0;
  const items = await readFirstItems(transaction, REJECTED_LIST, Math.min(totalCount, MAX_LISTED_REJECTIONS));
  return { items, totalCount };
}

async function adjustCount(transaction: Transaction, difference: number): Promise<void> {
  transaction.write(COUNT_SLOT, ((await transaction.read(COUNT_SLOT)) ?? 0) + difference);
  transaction.update.rejectedChanges = await readRejectedChanges(transaction);
}

export async function addRejectedChanges(transaction: Transaction, changes: RejectedChange[]): Promise<void> {
  await appendItems(transaction, REJECTED_LIST, changes);
  await adjustCount(transaction, changes.length);
}

export async function removeRejectedChanges(transaction: Transaction, changeIds: string[]): Promise<void> {
  const removedChanges = await removeChanges(transaction, REJECTED_LIST, changeIds);
  await adjustCount(transaction, -removedChanges.length);
}
