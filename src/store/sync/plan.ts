/** Decides, from the server's status and the stored cursors, what each property needs. */
import type { PropertyStatus, ServerStatus } from '../../utils/api/types';
import { DAY_MS } from '../../utils/time/localTime';
import { INITIAL_PROPERTY_STATE, type PropertyState } from '../storage/propertyState';
import type { SyncState } from './slice';

/** A full pull is exempt from the purge check, so one that stalls must start over well within the 90 days. */
const MAX_FULL_PULL_AGE_MS = 30 * DAY_MS;

export function findPropertyStatus(status: ServerStatus, propertyId: string): PropertyStatus | undefined {
  return status.properties.find(({ id }) => id === propertyId);
}

export function isRestoring({ reconciliation }: PropertyState): boolean {
  return reconciliation === 'resend' || reconciliation === 'awaitChanges';
}

/** A cursor ahead of the server also reveals a restore, if the operator has not changed the epoch yet. */
export function wasServerRestored(state: PropertyState, status: ServerStatus, propertyId: string): boolean {
  const changeSequence = findPropertyStatus(status, propertyId)?.changeSequence ?? 0;
  return (
    (state.databaseEpoch !== null && state.databaseEpoch !== status.databaseEpoch) ||
    state.cursor > changeSequence
  );
}

export function needsFullPull(state: PropertyState, status: ServerStatus, propertyId: string): boolean {
  const fullPullAgeMs =
    Date.parse(status.serverTime) - Date.parse(state.fullPullStartedAt ?? status.serverTime);
  return (
    state.databaseEpoch === null ||
    wasServerRestored(state, status, propertyId) ||
    fullPullAgeMs > MAX_FULL_PULL_AGE_MS
  );
}

/** Returns the changes to `state` that begin a full pull. Only a known purge allows records to be removed. */
export function planFullPull(
  state: PropertyState,
  status: ServerStatus,
  propertyId: string,
): Partial<PropertyState> {
  const isRestore = isRestoring(state) || wasServerRestored(state, status, propertyId);
  const isFirstSync = state.databaseEpoch === null;
  return {
    databaseEpoch: status.databaseEpoch,
    cursor: 0,
    fullPullStartedAt: status.serverTime,
    generation: state.generation + 1,
    reconciliation: isFirstSync ? null : isRestore ? 'resend' : 'remove',
  };
}

function isSyncDue(state: PropertyState, status: ServerStatus, propertyId: string): boolean {
  return (
    state.pendingCount > 0 ||
    state.fullPullStartedAt !== null ||
    state.reconciliation === 'remove' ||
    state.reconciliation === 'resend' ||
    state.cursor !== (findPropertyStatus(status, propertyId)?.changeSequence ?? 0) ||
    needsFullPull(state, status, propertyId)
  );
}

/**
 * Returns the properties to sync, those with pending changes first. A member waits for a property that the
 * server does not list: pushing it would create it again with the member as its owner.
 */
export function listDuePropertyIds({ account, propertyStates }: SyncState, status: ServerStatus): string[] {
  const getState = (propertyId: string): PropertyState =>
    propertyStates[propertyId] ?? INITIAL_PROPERTY_STATE;
  return Object.entries(account.accessByPropertyId)
    .filter(([propertyId, { role }]) => role === 'owner' || findPropertyStatus(status, propertyId))
    .map(([propertyId]) => propertyId)
    .filter((propertyId) => isSyncDue(getState(propertyId), status, propertyId))
    .sort(
      (first, second) => Math.sign(getState(second).pendingCount) - Math.sign(getState(first).pendingCount),
    );
}

/** Returns the `changeSequence` of each property that the device has not downloaded completely yet. */
export function getFullPullTargets(
  { propertyStates }: SyncState,
  status: ServerStatus,
): Record<string, number> {
  const isUnfinished = ({ id }: PropertyStatus): boolean => {
    const state = propertyStates[id];
    return !state || (state.fullPullStartedAt !== null && state.reconciliation === null);
  };
  return Object.fromEntries(
    status.properties.filter(isUnfinished).map(({ id, changeSequence }) => [id, changeSequence]),
  );
}
