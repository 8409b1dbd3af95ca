import { configureStore, type Store } from '@reduxjs/toolkit';
import { Authenticator } from '../utils/api/Authenticator';
import { createApiClient } from '../utils/api/client';
import { SessionStorage } from '../utils/api/SessionStorage';
import { createTransport } from '../utils/api/transport';
import type { Platform } from '../utils/platform/ports';
import { storageUpdated } from './actions';
import { createPreferencesPersistence } from './preferences/persistence';
import { createRootReducer } from './rootReducer';
import { closeExpiredAccount } from './session/accountThunks';
import { ActiveDatabase } from './storage/ActiveDatabase';
import { syncAccount } from './sync/syncAccount';
import { SyncScheduler } from './sync/SyncScheduler';
import type { AppDispatch, RootState, Services } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

type ApiServices = Pick<Services, 'api' | 'anonymousApi' | 'authenticator' | 'sessionStorage'>;

function createApiServices(platform: Platform, onSessionExpired: () => Promise<void>): ApiServices {
  const { http, clock, secureStorage } = platform;
  const sendRequest = createTransport(platform);
  const sessionStorage = new SessionStorage(secureStorage);
  const anonymousApi = createApiClient(http.baseUrl, sendRequest);
  const authenticator = new Authenticator({
    clock,
    sessionStorage,
    anonymousApi,
    sendRequest,
    onSessionExpired,
  });
  const api = createApiClient(http.baseUrl, (request) => authenticator.send(request));
  return { api, anonymousApi, authenticator, sessionStorage };
}

/** Creates the store without reading anything. Dispatch `startApp` next. */
export function createAppStore(platform: Platform): AppStore {
  const preferences = createPreferencesPersistence(platform);
  const services: Services = {
    platform,
    ...createApiServices(platform, () => store.dispatch(closeExpiredAccount())),
    activeDatabase: new ActiveDatabase(platform.keyValueStorage, (update) => {
      store.dispatch(storageUpdated(update));
    }),
    syncScheduler: new SyncScheduler(platform.clock, () => store.dispatch(syncAccount())),
    loadPreferences: () => preferences.load(store),
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(preferences.reducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which stalls a debug build during a pull.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
