import { isLive, isStructureRecord } from '../../utils/records/recordTypes';
import { readAccountState, updateAccountState } from '../storage/accountState';
import { getPropertyPrefix, readPropertyState } from '../storage/propertyState';
import { getVisibleRecord, listRecords, readShards, STRUCTURE_SHARD } from '../storage/shards';
import type { Transaction } from '../storage/Transaction';
import type { PropertyContext, SyncContext } from './context';
import { drainOutbox, rejectAll } from './push';
import { rejectLostRecords } from './reconciliation';

/** Hides the property and marks its keys for removal. Returns false if a save has refilled the outbox. */
async function detachProperty(transaction: Transaction, propertyId: string): Promise<boolean> {
  if ((await readPropertyState(transaction, propertyId)).pendingCount > 0) {
    return false;
  }
  const structure = await readShards(transaction, propertyId, [STRUCTURE_SHARD]);
  // The purge of a deleted property is no news to the user.
  const notices = listRecords(structure, 'property')
    .filter(isLive)
    .map(({ name }) => ({ propertyId, propertyName: name }));
  await updateAccountState(transaction, ({ accessByPropertyId, erasablePropertyIds, revocations }) => ({
    accessByPropertyId: Object.fromEntries(
      Object.entries(accessByPropertyId).filter(([id]) => id !== propertyId),
    ),
    erasablePropertyIds: [...erasablePropertyIds, propertyId],
    revocations: [...revocations, ...notices],
  }));
  transaction.update.removedStructure = structure
    .flatMap((entry) => getVisibleRecord(entry) ?? [])
    .filter(isStructureRecord);
  return true;
}

/** Its keys stay until the next call of `removeRevokedProperties`. */
export async function dropProperty(context: PropertyContext): Promise<void> {
  await rejectLostRecords(context);
  do {
    await drainOutbox(context, (changes) => Promise.resolve(rejectAll(changes, 'revoked')));
  } while (
    !(await context.database.transact((transaction) => detachProperty(transaction, context.propertyId)))
  );
}

/** Removes each revoked property from the device. Its pending changes move to the rejected list first. */
export async function removeRevokedProperties(context: SyncContext): Promise<void> {
  const { database, status } = context;
  const { accessByPropertyId } = await database.transact(readAccountState);
  // A restored backup can predate the user's current membership, and list only the removal before it.
  const isRevoked = (propertyId: string): boolean => {
    const access = accessByPropertyId[propertyId];
    return (
      !!access && (access.membershipId === null || status.revokedMembershipIds.includes(access.membershipId))
    );
  };
  for (const propertyId of status.revokedPropertyIds.filter(isRevoked)) {
    await dropProperty({ ...context, propertyId });
  }
  for (const propertyId of (await database.transact(readAccountState)).erasablePropertyIds) {
    await database.removeByPrefix(getPropertyPrefix(propertyId));
    await database.transact((transaction) =>
      updateAccountState(transaction, ({ erasablePropertyIds }) => ({
        erasablePropertyIds: erasablePropertyIds.filter((id) => id !== propertyId),
      })),
    );
  }
}
