import { selectPoolSummary, selectProperties } from '../../../src/store/records/selectors';
import { selectAppPhase } from '../../../src/store/session/selectors';
import { retryStorage } from '../../../src/store/session/thunks';
import { StorageError } from '../../../src/store/storage/StorageError';
import { selectPendingCount } from '../../../src/store/sync/selectors';
import { MONTH } from '../../support/builders';
import { createStoreWithPool, restartApp } from '../../support/createSignedInStore';
import {
  changeReading,
  getStoredValues,
  logReading,
  readAllReadings,
  syncDevices,
} from '../../support/storeActions';

it('writes a reading and its outbox entry in one call', async () => {
  const device = await createStoreWithPool();
  const writes: string[][] = [];
  device.platform.disk.onAccess = ({ kind, databaseName, keys }) => {
    if (kind === 'write' && databaseName !== 'preferences') {
      writes.push(keys);
    }
  };

  await logReading(device, device.pool.id);

  expect(writes).toEqual([
    expect.arrayContaining([expect.stringContaining(MONTH), expect.stringContaining('outbox')]),
  ]);
});

it('keeps every one of concurrent saves', async () => {
  const device = await createStoreWithPool();

  await Promise.all([7.1, 7.2, 7.3].map((ph) => logReading(device, device.pool.id, { ph })));

  expect(await readAllReadings(await restartApp(device, { isOnline: false }), device.pool.id)).toHaveLength(
    3,
  );
});

it('leaves no trace of a save whose write failed', async () => {
  const device = await createStoreWithPool();
  device.platform.disk.failAccess('write');
  await expect(logReading(device, device.pool.id, { ph: 7.1 })).rejects.toThrow(StorageError);
  expect(selectPoolSummary(device.store.getState(), device.pool.id).latestReading).toBeNull();
  device.platform.disk.repair();

  await logReading(device, device.pool.id, { ph: 7.2 });

  expect(await readAllReadings(device, device.pool.id)).toMatchObject([{ ph: 7.2 }]);
  expect(selectPendingCount(device.store.getState())).toBe(1);
});

it('refuses a value that JSON cannot hold', async () => {
  const device = await createStoreWithPool();

  await expect(logReading(device, device.pool.id, { ph: NaN })).rejects.toThrow(StorageError);
});

it.each(['account', 'keychain', 'preferences'])(
  'blocks writes after a failed read of %s, until a retry',
  async (name) => {
    const first = await createStoreWithPool();
    const { disk } = first.platform;
    const storedValues = new Map(getStoredValues(first));
    disk.failAccess('read', name);
    const device = await restartApp(first);
    expect(selectAppPhase(device.store.getState())).toBe('storageError');
    await expect(logReading(device, first.pool.id)).rejects.toThrow();
    expect(getStoredValues(first)).toEqual(storedValues);
    disk.repair();

    await device.store.dispatch(retryStorage());

    expect(selectProperties(device.store.getState())).toHaveLength(1);
  },
);

it.each([
  ['account', '{"accessByPro'],
  ['account', '{"invites":[]}'],
  ['account', undefined],
  ['formatVersion', '2'],
  ['formatVersion', undefined],
])('does not start from an empty state if %s is %s', async (key, text) => {
  const device = await createStoreWithPool();
  const values = getStoredValues(device);
  values.delete(key);
  if (text) {
    values.set(key, text);
  }

  const { store } = await restartApp(device);

  expect(selectAppPhase(store.getState())).toBe('storageError');
  expect(values.get(key)).toBe(text);
});

it('neither shows nor overwrites a month that is invalid', async () => {
  const first = await createStoreWithPool({ readings: [{ ph: 7.5 }] });
  const pageKey = `${first.property.id}/${first.pool.id}/${MONTH}/0`;
  getStoredValues(first).set(pageKey, '[{"type":"reading"}]');
  const device = await restartApp(first);

  await expect(readAllReadings(device, first.pool.id)).rejects.toThrow(StorageError);
  await expect(logReading(device, first.pool.id)).rejects.toThrow(StorageError);
  expect(getStoredValues(device).get(pageKey)).toBe('[{"type":"reading"}]');
});

it('stores each confirmed save once, whichever write of a sync the app is killed at', async () => {
  let writeCount = 0;
  for (let wasKilled = true; wasKilled; writeCount += 1) {
    const device = await createStoreWithPool();
    await changeReading(device, await logReading(device, device.pool.id), {
      takenAt: '2027-01-05T08:00:00.000Z',
    });
    device.platform.killAfterWrites(writeCount);
    await syncDevices(device);
    wasKilled = device.platform.isKilled();

    const restarted = await restartApp(device);

    expect(device.server.listRecords('reading')).toMatchObject([{ history: [{ ph: 7.5 }] }]);
    expect(await readAllReadings(restarted, device.pool.id)).toEqual(device.server.listRecords('reading'));
    expect(selectPendingCount(restarted.store.getState())).toBe(0);
  }
  expect(writeCount).toBeGreaterThan(4);
});
