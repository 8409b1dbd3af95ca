import { selectPool } from '../../../src/store/records/selectors';
import { selectSyncStatus } from '../../../src/store/sync/selectors';
import { pairWithType } from '../../../src/utils/records/recordTypes';
import { buildReading } from '../../support/builders';
import { createStoreWithPool, restartApp } from '../../support/createSignedInStore';
import { logReading, readAllReadings, syncDevices } from '../../support/storeActions';

it('syncs and restarts with enumeration values and fields that a newer server added', async () => {
  const device = await createStoreWithPool();
  const { server, property, pool } = device;
  const newPoolFields: object = { kind: 'splashPad', fields: ['ph', 'phosphate'], depthFeet: 4 };
  const newReadingFields: object = { source: 'sensor', phosphate: 120 };
  server.seedRecords(property.id, [
    pairWithType('pool', { ...pool, ...newPoolFields }),
    pairWithType('reading', buildReading({ poolId: pool.id, ph: 7.4, ...newReadingFields })),
  ]);

  await syncDevices(device);
  const restarted = await restartApp(device);

  expect(selectSyncStatus(restarted.store.getState()).failure).toBeNull();
  expect(selectPool(restarted.store.getState(), pool.id)).toMatchObject(newPoolFields);
  expect(await readAllReadings(restarted, pool.id)).toMatchObject([newReadingFields]);
});

it.each([
  ['replaces a NUL', 'a\0b', 'a\uFFFDb'],
  ['replaces lone surrogates', 'a\uDE00b\uD83D', 'a\uFFFDb\uFFFD'],
  ['keeps a surrogate pair', 'a😀b', 'a😀b'],
])('%s in a note, so that the server accepts the reading', async (_name, note, expectedNote) => {
  const device = await createStoreWithPool();
  await logReading(device, device.pool.id, { ph: 7.5, note });

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toMatchObject([{ note: expectedNote }]);
});
