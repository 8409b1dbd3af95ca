import { createSelector } from '@reduxjs/toolkit';
import type { Invite } from '../../utils/api/types';
import type { Revocation } from '../storage/accountState';
import type { RejectedChange } from '../storage/rejectedChanges';
import type { RootState } from '../types';
import type { SyncFailure } from './slice';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Server time of the last sync that finished. */
  lastSyncedAt: string | null;
  failure: SyncFailure | null;
  /** From 0 to 1 while the device downloads properties that are new to it. Otherwise null. */
  firstSyncProgress: number | null;
}

export const selectServerOffsetMs = (state: RootState): number => state.sync.account.serverOffsetMs;
export const selectInvites = (state: RootState): Invite[] => state.sync.account.invites;
export const selectRevocations = (state: RootState): Revocation[] => state.sync.account.revocations;

/** Returns the oldest ones. `selectRejectedCount` is higher if there are more. */
export const selectRejectedChanges = (state: RootState): RejectedChange[] => state.sync.rejectedChanges.items;
export const selectRejectedCount = (state: RootState): number => state.sync.rejectedChanges.totalCount;

/** Returns null until the server has listed the property. */
export function selectMembershipId(state: RootState, propertyId: string): string | null {
  return state.sync.account.accessByPropertyId[propertyId]?.membershipId ?? null;
}

/** Counts user actions: a pool with its targets is 1, and so is a reading. */
export const selectPendingCount: (state: RootState) => number = createSelector(
  [(state: RootState) => state.sync.propertyStates],
  (propertyStates) => Object.values(propertyStates).reduce((sum, { pendingCount }) => sum + pendingCount, 0),
);

function selectFirstSyncProgress({ sync }: RootState): number | null {
  let pulledCount = 0;
  let totalCount = 0;
  for (const [propertyId, changeSequence] of Object.entries(sync.fullPullTargets)) {
    pulledCount += Math.min(sync.propertyStates[propertyId]?.cursor ?? 0, changeSequence);
    totalCount += changeSequence;
  }
  if (totalCount > 0) {
    return pulledCount / totalCount;
  }
  return sync.isSyncing && sync.account.lastSyncedAt === null ? 0 : null;
}

export const selectSyncStatus: (state: RootState) => SyncStatus = createSelector(
  [
    (state: RootState) => state.sync.isOnline,
    (state: RootState) => state.sync.isSyncing,
    (state: RootState) => state.sync.account.lastSyncedAt,
    (state: RootState) => state.sync.failure,
    selectFirstSyncProgress,
  ],
  (isOnline, isSyncing, lastSyncedAt, failure, firstSyncProgress) => ({
    isOnline,
    isSyncing,
    lastSyncedAt,
    failure,
    firstSyncProgress,
  }),
);
