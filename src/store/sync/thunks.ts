import { updateAccountState } from '../storage/accountState';
import { removeRejectedChanges } from '../storage/rejectedChanges';
import type { AppThunk } from '../types';
import { selectRejectedChanges } from './selectors';

/** Resolves after a sync that began after this call. It never throws: `selectSyncStatus` has the failure. */
export function runSync(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.runNow();
}

function dismissRejectedChanges(changeIds: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { activeDatabase }) =>
    activeDatabase.get().transact((transaction) => removeRejectedChanges(transaction, changeIds));
}

export function dismissRejectedChange(changeId: string): AppThunk<Promise<void>> {
  return dismissRejectedChanges([changeId]);
}

export function dismissAllRejectedChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectRejectedChanges(getState()).length > 0) {
      await dispatch(
        dismissRejectedChanges(selectRejectedChanges(getState()).map(({ changeId }) => changeId)),
      );
    }
  };
}

export function dismissRevocation(propertyId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { activeDatabase }) =>
    activeDatabase.get().transact((transaction) =>
      updateAccountState(transaction, ({ revocations }) => ({
        revocations: revocations.filter((revocation) => revocation.propertyId !== propertyId),
      })),
    );
}
