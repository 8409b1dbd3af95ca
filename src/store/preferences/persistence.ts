import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  type PersistConfig,
  type PersistedState,
  persistReducer,
  persistStore,
  type Storage,
} from 'redux-persist';
import {
  hasShape,
  isArrayOf,
  isBoolean,
  isDictionaryOf,
  isNullOr,
  isNumber,
  isString,
} from '../../utils/guards';
import type { KeyValueDatabase, Platform } from '../../utils/platform/ports';
import { createChunkedDatabase } from '../storage/chunkedDatabase';
import { StorageError } from '../storage/StorageError';
import {
  type AccountPreferences,
  type PersistedPreferences,
  preferencesReducer,
  type PreferencesState,
  regionDetected,
} from './slice';

const FORMAT_VERSION = 1;

const isPersistedPreferences = hasShape<PersistedPreferences>({
  unitSystem: isString,
  byUserId: isDictionaryOf(
    hasShape<AccountPreferences>({
      initials: isString,
      memberViewPropertyIds: isArrayOf(isString),
      productChoicesByPoolId: isDictionaryOf(isDictionaryOf(isString)),
      productStrengthsByPoolId: isDictionaryOf(isDictionaryOf(isNullOr(isNumber))),
      areRemindersEnabled: isBoolean,
      retestReminders: isDictionaryOf(isNullOr(isNumber)),
      selectedPoolId: isNullOr(isString),
      pendingUnitSystem: isNullOr(isString),
    }),
  ),
});

interface PreferencesPersistence {
  reducer: Reducer<PreferencesState>;
  /** Throws after a failed or invalid read, and can then be called again. */
  load(store: Store): Promise<void>;
}

function adaptDatabase(database: KeyValueDatabase): Storage {
  return {
    getItem: async (key: string) => (await database.getMany([key]))[key],
    setItem: (key: string, value: string) => database.setMany({ [key]: value }),
    removeItem: (key: string) => database.removeMany([key]),
  };
}

/**
 * After a failed read, redux-persist starts from the defaults and writes them over the stored value. So the
 * read happens here first, and redux-persist starts only with its result.
 */
export function createPreferencesPersistence({ keyValueStorage, locale }: Platform): PreferencesPersistence {
  const config: PersistConfig<PreferencesState> = {
    key: 'preferences',
    version: FORMAT_VERSION,
    storage: adaptDatabase(createChunkedDatabase(keyValueStorage.openDatabase('preferences'))),
    whitelist: ['unitSystem', 'byUserId'],
    timeout: 0,
  };
  let storedState: PersistedState;
  let rehydration: Promise<void> | undefined;

  async function startPersisting(store: Store): Promise<void> {
    storedState = (await getStoredState(config)) as PersistedState;
    if (!storedState) {
      store.dispatch(regionDetected(locale.getUnitSystem()));
    } else if (!isPersistedPreferences(storedState)) {
      throw new StorageError('The stored preferences do not match their schema');
    }
    await new Promise<void>((resolve) => persistStore(store, null, resolve));
  }

  const persistedReducer = persistReducer(
    { ...config, getStoredState: () => Promise.resolve(storedState) },
    preferencesReducer,
  );

  return {
    // The `_persist` field is internal to redux-persist, so the root state's type leaves it out.
    reducer: (state, action) => persistedReducer(state as ReturnType<typeof persistedReducer>, action),
    load: (store) =>
      (rehydration ??= startPersisting(store).catch((error: unknown) => {
        rehydration = undefined;
        throw error;
      })),
  };
}
