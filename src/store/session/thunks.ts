import { getResponseData } from '../../utils/api/client';
import { ApiError } from '../../utils/api/errors';
import { buildTokens } from '../../utils/api/SessionStorage';
import type { Session } from '../../utils/api/types';
import type { SingleSignOnResult } from '../../utils/platform/ports';
import { accountPreferencesErased } from '../preferences/slice';
import { connectivityChanged } from '../sync/slice';
import type { AppThunk } from '../types';
import { closeAccount, openStoredAccount } from './accountThunks';
import { selectServerConfig, selectUser } from './selectors';
import { appStarted, serverConfigLoaded } from './slice';

export type SingleSignOnOutcome =
  { status: 'signedIn' } | Exclude<SingleSignOnResult, { status: 'authorized' }>;

function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Does nothing if the config is loaded or the server is unreachable. Each reconnect calls it again. */
export function loadServerConfig(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { anonymousApi }) => {
    if (!selectServerConfig(getState())) {
      await getResponseData(anonymousApi.GET('/config')).then((config) => {
        dispatch(serverConfigLoaded(config));
      }, ignoreApiError);
    }
  };
}

/** Resolves when the first screen is known. The first sync continues in the background. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, syncScheduler }) => {
    if (getState().session.hasStarted) {
      return;
    }
    dispatch(appStarted());
    const contactServer = (isDue: boolean): void => {
      if (isDue) {
        void dispatch(loadServerConfig());
        void syncScheduler.runNow();
      }
    };
    platform.lifecycle.subscribe(contactServer);
    platform.connectivity.subscribe((isOnline) => {
      dispatch(connectivityChanged(isOnline));
      contactServer(isOnline);
    });
    await dispatch(openStoredAccount());
  };
}

export function retryStorage(): AppThunk<Promise<void>> {
  return openStoredAccount();
}

function beginSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, sessionStorage }) => {
    const nowMs = platform.clock.now();
    const { user, entitlement } = session;
    const tokens = buildTokens(session, nowMs);
    await sessionStorage.replace({ user, entitlement, entitlementVerifiedAtMs: nowMs, tokens });
    await dispatch(openStoredAccount());
  };
}

/** Resolves to the `requestId` that `verifySignInCode` needs. */
export function requestSignInCode(email: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { anonymousApi }) => {
    const { requestId } = await getResponseData(anonymousApi.POST('/auth/code', { body: { email } }));
    return requestId;
  };
}

export function verifySignInCode(body: {
  email: string;
  code: string;
  requestId: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { anonymousApi }) => {
    await dispatch(beginSession(await getResponseData(anonymousApi.POST('/auth/verify', { body }))));
  };
}

/** Throws `ApiError` if the exchange of the one-time code fails. */
export function signInWithSingleSignOn(): AppThunk<Promise<SingleSignOnOutcome>> {
  return async (dispatch, _getState, { platform, anonymousApi }) => {
    const result = await platform.singleSignOn.authorize(`${platform.http.baseUrl}/auth/sso/start`);
    if (result.status !== 'authorized') {
      return result;
    }
    const body = { code: result.code, codeVerifier: result.codeVerifier };
    await dispatch(beginSession(await getResponseData(anonymousApi.POST('/auth/sso/exchange', { body }))));
    return { status: 'signedIn' };
  };
}

/** Works offline. Pending changes stay in the account's database for its next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { anonymousApi, sessionStorage }) => {
    const refreshToken = sessionStorage.current?.tokens?.refreshToken;
    await sessionStorage.replace(null);
    await dispatch(closeAccount());
    if (refreshToken) {
      await anonymousApi.POST('/auth/signout', { body: { refreshToken } }).catch(ignoreApiError);
    }
  };
}

/** Removes everything that the device holds for the signed-in account. For use after its deletion. */
export function eraseAccountData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activeDatabase, sessionStorage }) => {
    const userId = selectUser(getState())?.id ?? sessionStorage.current?.user.id;
    try {
      if (userId) {
        dispatch(accountPreferencesErased(userId));
        await activeDatabase.erase(userId);
      }
      await sessionStorage.replace(null);
    } finally {
      await dispatch(closeAccount());
    }
  };
}
