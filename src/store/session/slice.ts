import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../utils/api/SessionStorage';
import type { Entitlement, ServerConfig, User } from '../../utils/api/types';
import { isSameJson } from '../../utils/collections';
import { accountClosed, accountOpened } from '../actions';

export type AppPhase = 'starting' | 'signedOut' | 'storageError' | 'ready';

export interface SessionState {
  hasStarted: boolean;
  phase: AppPhase;
  user: User | null;
  entitlement: Entitlement | null;
  entitlementVerifiedAtMs: number;
  expiredEmail: string | null;
  serverConfig: ServerConfig | null;
  unsavedFormCount: number;
}

const initialState: SessionState = {
  hasStarted: false,
  phase: 'starting',
  user: null,
  entitlement: null,
  entitlementVerifiedAtMs: 0,
  expiredEmail: null,
  serverConfig: null,
  unsavedFormCount: 0,
};

/** Every sync delivers the profile again. Keeping equal objects spares their subscribers a render. */
function applyProfile(state: SessionState, { user, entitlement, entitlementVerifiedAtMs }: Profile): void {
  if (!isSameJson(state.user, user)) {
    state.user = user;
  }
  if (!isSameJson(state.entitlement, entitlement)) {
    state.entitlement = entitlement;
  }
  state.entitlementVerifiedAtMs = entitlementVerifiedAtMs;
}

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    appStarted(state) {
      state.hasStarted = true;
    },
    storageFailed(state) {
      state.phase = 'storageError';
    },
    serverConfigLoaded(state, action: PayloadAction<ServerConfig>) {
      state.serverConfig = action.payload;
    },
    unsavedFormOpened(state) {
      state.unsavedFormCount += 1;
    },
    unsavedFormClosed(state) {
      state.unsavedFormCount -= 1;
    },
    profileUpdated(state, action: PayloadAction<Profile>) {
      applyProfile(state, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, action) => {
        applyProfile(state, action.payload);
        state.phase = 'ready';
        state.expiredEmail = null;
      })
      .addCase(accountClosed, ({ hasStarted, serverConfig, unsavedFormCount }, action) => ({
        ...initialState,
        hasStarted,
        serverConfig,
        unsavedFormCount,
        phase: 'signedOut' as const,
        expiredEmail: action.payload.expiredEmail,
      })),
});

export const sessionReducer = slice.reducer;
export const {
  appStarted,
  storageFailed,
  serverConfigLoaded,
  profileUpdated,
  unsavedFormOpened,
  unsavedFormClosed,
} = slice.actions;
