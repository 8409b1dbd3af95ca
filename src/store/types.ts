import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Authenticator } from '../utils/api/Authenticator';
import type { ApiClient } from '../utils/api/client';
import type { SessionStorage } from '../utils/api/SessionStorage';
import type { Platform } from '../utils/platform/ports';
import type { RootState } from './rootReducer';
import type { ActiveDatabase } from './storage/ActiveDatabase';
import type { SyncScheduler } from './sync/SyncScheduler';

export type { RootState };

/** The extra argument of every thunk. */
export interface Services {
  platform: Platform;
  /** Sends the bearer token. */
  api: ApiClient;
  anonymousApi: ApiClient;
  authenticator: Authenticator;
  sessionStorage: SessionStorage;
  activeDatabase: ActiveDatabase;
  syncScheduler: SyncScheduler;
  loadPreferences: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
