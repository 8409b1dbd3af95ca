import { saveProperty } from '../../../src/store/records/propertyThunks';
import {
  selectPendingCount,
  selectRejectedChanges,
  selectRejectedCount,
  selectSyncStatus,
} from '../../../src/store/sync/selectors';
import { dismissAllRejectedChanges, dismissRejectedChange } from '../../../src/store/sync/thunks';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/localTime';
import { HttpError } from '../../../dev/fakeServer/routing';
import { addMemberDevice, createStoreWithPool, restartApp } from '../../support/createSignedInStore';
import {
  changeReading,
  importSeries,
  logReading,
  readAllReadings,
  syncDevices,
} from '../../support/storeActions';

it('shows an offline reading on a second device after the first reconnects', async () => {
  const owner = await createStoreWithPool();
  const viewer = await addMemberDevice(owner, 'viewer');
  owner.platform.connectivity.setOnline(false);
  const reading = await logReading(owner, owner.pool.id);
  await syncDevices(owner);
  expect(selectPendingCount(owner.store.getState())).toBe(1);

  owner.platform.connectivity.setOnline(true);
  await syncDevices(owner, viewer);

  expect(selectPendingCount(owner.store.getState())).toBe(0);
  expect(await readAllReadings(viewer, owner.pool.id)).toMatchObject([{ id: reading.id, ph: 7.5 }]);
});

it.each([
  ['a timeout', 'timeout', 'timeout'],
  ['a 500', 'serverError', 'server'],
  ['a 403 from a proxy', new HttpError(403, 'blocked_by_proxy'), 'server'],
] as const)(
  'keeps the outbox entry when the push fails with %s',
  async (_name, forcedFailure, expectedFailure) => {
    const device = await createStoreWithPool();
    await logReading(device, device.pool.id);
    device.server.failNextRequest(forcedFailure, '/sync/push');

    await syncDevices(device);

    expect(selectPendingCount(device.store.getState())).toBe(1);
    expect(selectSyncStatus(device.store.getState()).failure).toBe(expectedFailure);
  },
);

it('stores an edit once when its push is repeated after a lost response', async () => {
  const device = await createStoreWithPool();
  await changeReading(device, await logReading(device, device.pool.id), { ph: 7.6 });
  device.server.failNextRequest('lostResponse', '/sync/push');

  await syncDevices(device, device);

  expect(device.server.listRecords('reading')).toMatchObject([{ ph: 7.6, history: [{ ph: 7.5 }] }]);
  expect(selectPendingCount(device.store.getState())).toBe(0);
});

it('keeps an edit that is made during a push', async () => {
  const device = await createStoreWithPool();
  const reading = await logReading(device, device.pool.id);
  device.server.delayNextResponse('/sync/push', () => changeReading(device, reading, { ph: 7.8 }));

  await syncDevices(device);

  const expected = [{ ph: 7.8, history: [{ ph: 7.5, hasLostConflict: false }] }];
  expect(await readAllReadings(device, device.pool.id)).toMatchObject(expected);
  expect(device.server.listRecords('reading')).toMatchObject(expected);
});

it.each([HOUR_MS, -HOUR_MS])('lets the later edit win when a clock is off by %d ms', async (clockSkewMs) => {
  const owner = await createStoreWithPool();
  const first = await addMemberDevice(owner, 'editor', { clockSkewMs });
  const second = await addMemberDevice(owner, 'editor', { clockSkewMs: -clockSkewMs });
  const reading = await logReading(owner, owner.pool.id);
  await syncDevices(owner, first, second);
  [first, second].forEach(({ platform }) => platform.connectivity.setOnline(false));
  owner.clock.advance(MINUTE_MS);
  await changeReading(first, reading, { ph: 7.1 });
  owner.clock.advance(MINUTE_MS);
  await changeReading(second, reading, { ph: 7.9 });

  for (const device of [second, first]) {
    device.platform.connectivity.setOnline(true);
    await syncDevices(device);
  }

  expect(await readAllReadings(first, owner.pool.id)).toMatchObject([
    { ph: 7.9, history: [{ ph: 7.5 }, { ph: 7.1, hasLostConflict: true }] },
  ]);
});

it('pushes an outbox that is larger than one request', async () => {
  const device = await createStoreWithPool();
  await importSeries(device, device.pool.id, 1_200, HOUR_MS);

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toHaveLength(1_200);
  expect(selectPendingCount(device.store.getState())).toBe(0);
});

describe('a rejected change', () => {
  it('does not block the other changes of its batch', async () => {
    const device = await createStoreWithPool();
    for (const ph of [7.2, 15, 7.4]) {
      await logReading(device, device.pool.id, { ph });
    }

    await syncDevices(device);

    expect(await readAllReadings(device, device.pool.id)).toMatchObject([{ ph: 7.2 }, { ph: 7.4 }]);
    expect(selectRejectedChanges(device.store.getState())).toMatchObject([
      { reason: 'invalid_record', record: { ph: 15 }, propertyName: 'Harbor Hotel', poolName: 'Main pool' },
    ]);
  });

  it('reverts to the server’s version after a 403', async () => {
    const device = await createStoreWithPool();
    const reading = await logReading(device, device.pool.id);
    await syncDevices(device);
    await changeReading(device, reading, { ph: 7.9 });
    device.server.failNextRequest('forbidden', '/sync/push');

    await syncDevices(device);

    expect(await readAllReadings(device, device.pool.id)).toMatchObject([{ ph: 7.5, history: [] }]);
    expect(selectRejectedChanges(device.store.getState())).toMatchObject([
      { reason: 'forbidden', record: { ph: 7.9 } },
    ]);
  });

  it('that created a property does not make later syncs fail', async () => {
    const device = await createStoreWithPool();
    await device.store.dispatch(saveProperty({ name: '', units: 'us' }));

    await syncDevices(device, device);

    expect(selectRejectedChanges(device.store.getState())).toMatchObject([{ type: 'property' }]);
    expect(selectSyncStatus(device.store.getState()).failure).toBeNull();
  });

  it('stays listed across a restart until it is dismissed', async () => {
    const viewer = await createStoreWithPool({ role: 'viewer' });
    await logReading(viewer, viewer.pool.id);
    await syncDevices(viewer);
    const restarted = await restartApp(viewer);
    const changeIds = selectRejectedChanges(restarted.store.getState()).map(({ changeId }) => changeId);

    await restarted.store.dispatch(dismissRejectedChange(changeIds.join()));

    expect(changeIds).toHaveLength(1);
    expect(selectRejectedChanges((await restartApp(restarted)).store.getState())).toEqual([]);
  });

  it('is counted beyond those that are in memory, and all can be dismissed', async () => {
    const viewer = await createStoreWithPool({ role: 'viewer' });
    await importSeries(viewer, viewer.pool.id, 260, HOUR_MS);
    await syncDevices(viewer);
    expect(selectRejectedChanges(viewer.store.getState())).toHaveLength(100);
    expect(selectRejectedCount(viewer.store.getState())).toBe(260);

    await viewer.store.dispatch(dismissAllRejectedChanges());

    expect(selectRejectedCount(viewer.store.getState())).toBe(0);
  });
});
