import {
  clear,
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type { KeyValueDatabase, KeyValueStorage, SecureStorage } from '../../../src/utils/platform/ports';
import { readSetting } from '../deviceSettings';

function createStoreWithFaults(name: string): UseStore {
  const runTransaction = createStore(name, 'entries');
  return (mode, callback) => {
    const operation = mode === 'readonly' ? 'read' : 'write';
    return readSetting('storageFault') === operation
      ? Promise.reject(new Error(`Simulated ${operation} failure in database "${name}"`))
      : runTransaction(mode, callback);
  };
}

/** Each call is one IndexedDB transaction, as each is one SQLite transaction on a phone. */
function openDatabase(name: string): KeyValueDatabase {
  const store = createStoreWithFaults(name);
  return {
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
    clear: () => clear(store),
  };
}

export const keyValueStorage: KeyValueStorage = { openDatabase };

const keychain = createStore('keychain', 'entries');

export const secureStorage: SecureStorage = {
  getItem: async (key) => (await get<string>(key, keychain)) ?? null,
  setItem: (key, value) => set(key, value, keychain),
  removeItem: (key) => del(key, keychain),
};
