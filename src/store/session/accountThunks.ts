import type { Profile } from '../../utils/api/SessionStorage';
import type { Entitlement, User } from '../../utils/api/types';
import { accountClosed, accountOpened } from '../actions';
import { selectServerOffsetMs } from '../sync/selectors';
import type { AppThunk } from '../types';
import { profileUpdated, storageFailed } from './slice';

/** Keeps the tokens out of Redux actions. */
function pickProfile({ user, entitlement, entitlementVerifiedAtMs }: Profile): Profile {
  return { user, entitlement, entitlementVerifiedAtMs };
}

/** Stops syncing and shows the sign-in screen. The account's stored data stays. */
export function closeAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { activeDatabase, sessionStorage, syncScheduler }) => {
    syncScheduler.stop();
    await activeDatabase.close();
    dispatch(accountClosed({ expiredEmail: sessionStorage.current?.user.email ?? null }));
  };
}

/** Closes an account whose session the server has ended, once no form holds unsaved values. */
export function closeExpiredAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessionStorage }) => {
    const { phase, unsavedFormCount } = getState().session;
    if (phase === 'ready' && unsavedFormCount === 0 && sessionStorage.current?.tokens === null) {
      await dispatch(closeAccount());
    }
  };
}

/** Reads the stored session and its account's data, and moves to the phase that follows from them. */
export function openStoredAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { activeDatabase, sessionStorage, syncScheduler, loadPreferences }) => {
    try {
      const [session] = await Promise.all([sessionStorage.load(), loadPreferences()]);
      if (!session?.tokens) {
        await dispatch(closeAccount());
        return;
      }
      await activeDatabase.open(session.user.id);
      dispatch(accountOpened(pickProfile(session)));
      syncScheduler.start();
    } catch {
      dispatch(storageFailed());
    }
  };
}

/** Caches what the server has just reported about the signed-in user, in the keychain and in the state. */
export function saveProfile({
  user,
  entitlement,
}: {
  user?: User;
  entitlement?: Entitlement;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, sessionStorage }) => {
    const userId = user?.id ?? getState().session.user?.id;
    const entitlementVerifiedAtMs = platform.clock.now() + selectServerOffsetMs(getState());
    const changes = { ...(user && { user }), ...(entitlement && { entitlement, entitlementVerifiedAtMs }) };
    const session = userId === undefined ? null : await sessionStorage.update(userId, changes);
    if (session?.tokens) {
      dispatch(profileUpdated(pickProfile(session)));
    }
  };
}
