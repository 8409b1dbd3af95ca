import { getResponseData } from '../../utils/api/client';
import type { DeletionSummary } from '../../utils/api/types';
import { saveProfile } from '../session/accountThunks';
import { eraseAccountData } from '../session/thunks';
import type { AppThunk } from '../types';

export function changeDisplayName(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const user = await getResponseData(api.PATCH('/account', { body: { displayName } }));
    await dispatch(saveProfile({ user }));
  };
}

export function fetchDeletionSummary(): AppThunk<Promise<DeletionSummary>> {
  return (_dispatch, _getState, { api }) => getResponseData(api.GET('/account/deletion'));
}

/** Resolves to the `requestId` that `deleteAccount` needs. */
export function requestDeletionCode(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { api }) =>
    (await getResponseData(api.POST('/account/deletion/code'))).requestId;
}

export function deleteAccount(body: { code: string; requestId: string }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.POST('/account/deletion/confirm', { body });
    await dispatch(eraseAccountData());
  };
}
