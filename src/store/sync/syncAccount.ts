import { getResponseData } from '../../utils/api/client';
import { ApiError, hasHttpStatus } from '../../utils/api/errors';
import { REQUEST_TIMEOUT_MS } from '../../utils/api/transport';
import type { ServerStatus } from '../../utils/api/types';
import { pushUnitSystem } from '../preferences/thunks';
import { saveProfile } from '../session/accountThunks';
import type { AccountDatabase } from '../storage/AccountDatabase';
import { updateAccountState } from '../storage/accountState';
import { StorageError } from '../storage/StorageError';
import type { AppThunk } from '../types';
import type { SyncContext } from './context';
import { getFullPullTargets, listDuePropertyIds } from './plan';
import { removeRevokedProperties } from './revocation';
import { selectServerOffsetMs } from './selectors';
import { fullPullsPlanned, type SyncFailure, syncFinished, syncStarted } from './slice';
import { syncProperty } from './syncProperty';
import type { SyncOutcome } from './SyncScheduler';

/** Network latency moves the measured offset on every request. A smaller change is not worth a render. */
const OFFSET_TOLERANCE_MS = 1_000;

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ApiError && error.kind !== 'http') {
    return error.kind;
  }
  return error instanceof StorageError ? 'storage' : 'server';
}

/** True for a failure that the next property would meet as well. */
function isAccountWide(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.kind !== 'http' || hasHttpStatus(error, 401) || hasHttpStatus(error, 429))
  );
}

/** Returns null if the app was suspended or the device's clock was changed during the request. */
function measureOffsetMs(status: ServerStatus, sentAtMs: number, receivedAtMs: number): number | null {
  const isReliable = Math.abs(receivedAtMs - sentAtMs) <= REQUEST_TIMEOUT_MS;
  return isReliable ? Date.parse(status.serverTime) - receivedAtMs : null;
}

/** A property that `status` does not list keeps its access: it is not pushed yet, or was lost in a restore. */
function storeStatus({ database, status }: SyncContext, offsetMs: number): Promise<void> {
  const listedAccess = Object.fromEntries(
    status.properties.map(({ id, role, membershipId, ownerProUntil }) => [
      id,
      { role, membershipId, ownerProUntil },
    ]),
  );
  return database.transact((transaction) =>
    updateAccountState(transaction, ({ accessByPropertyId, revocations, serverOffsetMs }) => ({
      accessByPropertyId: { ...accessByPropertyId, ...listedAccess },
      revocations: revocations.filter(({ propertyId }) => !listedAccess[propertyId]),
      invites: status.invites,
      statusCheckedAt: status.serverTime,
      serverOffsetMs: Math.abs(offsetMs - serverOffsetMs) < OFFSET_TOLERANCE_MS ? serverOffsetMs : offsetMs,
    })),
  );
}

/** One property's failure does not hold back the others. Throws the first failure at the end. */
async function syncProperties(context: SyncContext, propertyIds: string[]): Promise<void> {
  const errors: unknown[] = [];
  for (const propertyId of propertyIds) {
    try {
      await syncProperty({ ...context, propertyId });
    } catch (error) {
      if (isAccountWide(error)) {
        throw error;
      }
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

function exchangeChanges(database: AccountDatabase): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, platform: { clock, ids } }) => {
    const sentAtMs = clock.now();
    const status: ServerStatus = await getResponseData(api.GET('/sync/status'));
    const offsetMs = measureOffsetMs(status, sentAtMs, clock.now()) ?? selectServerOffsetMs(getState());
    const context = { api, database, ids, status };
    await removeRevokedProperties(context);
    await storeStatus(context, offsetMs);
    dispatch(fullPullsPlanned(getFullPullTargets(getState().sync, status)));
    // A keychain that is locked or failing must not keep readings from the server.
    await dispatch(saveProfile(status)).catch(() => undefined);
    await syncProperties(context, listDuePropertyIds(getState().sync, status));
    await dispatch(pushUnitSystem());
    const lastSyncedAt = new Date(clock.now() + offsetMs).toISOString();
    await database.transact((transaction) => updateAccountState(transaction, () => ({ lastSyncedAt })));
  };
}

/** One sync. Only the scheduler dispatches it; everything else uses `runSync`. */
export function syncAccount(): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, _getState, { activeDatabase }) => {
    if (!activeDatabase.isOpen) {
      return { isSuccessful: false, minRetryDelayMs: 0 };
    }
    const database = activeDatabase.get();
    let failure: SyncFailure | null = null;
    let minRetryDelayMs = 0;
    dispatch(syncStarted());
    try {
      await dispatch(exchangeChanges(database));
    } catch (error) {
      failure = classifyFailure(error);
      minRetryDelayMs = hasHttpStatus(error, 429) ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    }
    if (!database.isClosed) {
      dispatch(syncFinished(failure));
    }
    return { isSuccessful: failure === null, minRetryDelayMs };
  };
}
