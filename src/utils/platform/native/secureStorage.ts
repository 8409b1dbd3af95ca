import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createSerialQueue } from '../../createSerialQueue';
import type { SecureStorage } from '../ports';

const KEYCHAIN_CLEARED_KEY = 'isKeychainCleared';

/** iOS keeps keychain items when the app is deleted, so a reinstall would resume the previous user's session. */
async function clearPreviousInstallation(installation: AsyncStorage): Promise<void> {
  if ((await installation.getItem(KEYCHAIN_CLEARED_KEY)) === null) {
    const services = await getAllGenericPasswordServices();
    await Promise.all(services.map((service) => resetGenericPassword({ service })));
    await installation.setItem(KEYCHAIN_CLEARED_KEY, 'true');
  }
}

async function readItem(key: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service: key });
  return credentials ? credentials.password : null;
}

async function writeItem(key: string, value: string): Promise<void> {
  const result = await setGenericPassword(key, value, {
    service: key,
    // A refresh token rotates, so a copy restored to a second phone would sign both phones out.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the item "${key}"`);
  }
}

export function createSecureStorage(installation: AsyncStorage): SecureStorage {
  const enqueue = createSerialQueue();

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      await clearPreviousInstallation(installation);
      return operation();
    });
  }

  return {
    getItem: (key) => runOperation(() => readItem(key)),
    setItem: (key, value) => runOperation(() => writeItem(key, value)),
    async removeItem(key) {
      await runOperation(() => resetGenericPassword({ service: key }));
    },
  };
}
