import { readAccountState } from '../storage/accountState';
import { queueChanges } from '../storage/outbox';
import { selectServerOffsetMs } from '../sync/selectors';
import type { AppThunk } from '../types';
import { ChangeSet, RecordUnavailableError } from './ChangeSet';
import { selectPool } from './selectors';

type BuildChanges<Result> = (changeSet: ChangeSet) => Promise<Result>;

interface SaveOptions {
  /** Counts every change as a pending action, instead of all of them as one. */
  isEachChangeAnAction?: boolean;
}

/** Writes the records that `build` adds, with their outbox entries, in one atomic write. Then it syncs. */
export function saveChanges<Result>(
  propertyId: string,
  build: BuildChanges<Result>,
  { isEachChangeAnAction = false }: SaveOptions = {},
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { platform, activeDatabase, syncScheduler }) => {
    const result = await activeDatabase.get().transact(async (transaction) => {
      const nowMs = platform.clock.now() + selectServerOffsetMs(getState());
      const changeSet = new ChangeSet(transaction, propertyId, platform.ids, nowMs);
      const builtResult = await build(changeSet);
      // A revocation can come between the tap and this transaction, and nothing would send its outbox.
      if (!(await readAccountState(transaction)).accessByPropertyId[propertyId]) {
        throw new RecordUnavailableError('property', propertyId);
      }
      const queuedChanges = changeSet.changes.map((change, index, changes) => ({
        ...change,
        endsAction: isEachChangeAnAction || index === changes.length - 1,
      }));
      await queueChanges(transaction, propertyId, queuedChanges);
      return builtResult;
    });
    syncScheduler.runSoon();
    return result;
  };
}

/** As `saveChanges`, for the property of `poolId`. */
export function savePoolChanges<Result>(
  poolId: string,
  build: BuildChanges<Result>,
  options?: SaveOptions,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const pool = selectPool(getState(), poolId);
    if (!pool) {
      throw new RecordUnavailableError('pool', poolId);
    }
    return dispatch(saveChanges(pool.propertyId, build, options));
  };
}
