import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorKind } from '../../utils/api/errors';
import { isSameJson } from '../../utils/collections';
import { accountClosed, storageUpdated } from '../actions';
import { type AccountState, INITIAL_ACCOUNT_STATE } from '../storage/accountState';
import type { PropertyState } from '../storage/propertyState';
import type { RejectedChanges } from '../storage/rejectedChanges';

/** Why the last sync did not finish. `storage` is a failed read or write on the device. */
export type SyncFailure = Exclude<ApiErrorKind, 'http'> | 'server' | 'storage';

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  failure: SyncFailure | null;
  /** The server's `changeSequence` of each property that the running sync downloads in full. */
  fullPullTargets: Record<string, number>;
  account: AccountState;
  propertyStates: Record<string, PropertyState>;
  rejectedChanges: RejectedChanges;
}

const initialState: SyncState = {
  isOnline: true,
  isSyncing: false,
  failure: null,
  fullPullTargets: {},
  account: INITIAL_ACCOUNT_STATE,
  propertyStates: {},
  rejectedChanges: { items: [], totalCount: 0 },
};

/** Every sync rewrites the account. Keeping equal parts spares their subscribers a render. */
function applyAccount(state: SyncState, account: AccountState): void {
  const fields = Object.keys(account) as (keyof AccountState)[];
  for (const field of fields.filter((name) => !isSameJson(state.account[name], account[name]))) {
    Object.assign(state.account, { [field]: account[field] });
  }
  for (const propertyId of account.erasablePropertyIds) {
    delete state.propertyStates[propertyId];
  }
}

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    fullPullsPlanned(state, action: PayloadAction<SyncState['fullPullTargets']>) {
      state.fullPullTargets = action.payload;
    },
    syncFinished(state, action: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
      state.fullPullTargets = {};
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storageUpdated, (state, { payload: { account, propertyStates, rejectedChanges } }) => {
        Object.assign(state.propertyStates, propertyStates);
        if (account) {
          applyAccount(state, account);
        }
        if (rejectedChanges) {
          state.rejectedChanges = rejectedChanges;
        }
      })
      .addCase(accountClosed, ({ isOnline }) => ({ ...initialState, isOnline })),
});

export const syncReducer = slice.reducer;
export const { connectivityChanged, syncStarted, fullPullsPlanned, syncFinished } = slice.actions;
