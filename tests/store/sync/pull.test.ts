import { saveAddition } from '../../../src/store/records/eventThunks';
import { deleteReading } from '../../../src/store/records/readingThunks';
import { readPoolRecords } from '../../../src/store/records/readThunks';
import { selectPoolSummary, selectProperties } from '../../../src/store/records/selectors';
import {
  selectPendingCount,
  selectRejectedChanges,
  selectRevocations,
  selectSyncStatus,
} from '../../../src/store/sync/selectors';
import { dismissRevocation } from '../../../src/store/sync/thunks';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time/localTime';
import { buildAddition, MONTH } from '../../support/builders';
import {
  addMemberDevice,
  createSignedInStore,
  createStoreWithPool,
  restartApp,
} from '../../support/createSignedInStore';
import {
  changeReading,
  getStoredValues,
  importSeries,
  logReading,
  readAllReadings,
  syncDevices,
} from '../../support/storeActions';

const FEBRUARY = '2027-02-10T08:00:00.000Z';

it('makes one request when nothing changed', async () => {
  const device = await createStoreWithPool({ readings: [{ ph: 7.5 }] });
  device.server.requests.length = 0;

  await syncDevices(device);

  expect(device.server.requests.map(({ path }) => path)).toEqual(['/sync/status']);
});

it('does not overwrite an edit that is saved during the pull', async () => {
  const owner = await createStoreWithPool();
  const editor = await addMemberDevice(owner, 'editor');
  const reading = await logReading(owner, owner.pool.id);
  await syncDevices(owner, editor);
  await changeReading(owner, reading, { ph: 7.1 });
  await syncDevices(owner);
  owner.server.delayNextResponse('/sync/pull', () => changeReading(editor, reading, { ph: 7.9 }));

  await syncDevices(editor);

  expect(await readAllReadings(editor, owner.pool.id)).toMatchObject([{ ph: 7.9 }]);
  expect(selectPendingCount(editor.store.getState())).toBe(1);
});

it('moves a reading and an addition out of their old month on another device', async () => {
  const owner = await createStoreWithPool();
  const poolId = owner.pool.id;
  const viewer = await addMemberDevice(owner, 'viewer');
  const reading = await logReading(owner, poolId);
  const addition = await owner.store.dispatch(
    saveAddition({ ...buildAddition({ poolId, readingId: reading.id }), id: undefined }),
  );
  await syncDevices(owner, viewer);
  await changeReading(owner, reading, { takenAt: FEBRUARY });
  await owner.store.dispatch(saveAddition({ ...addition, addedAt: FEBRUARY }));

  await syncDevices(owner, viewer);

  const readMonth = (month: string) =>
    viewer.store.dispatch(readPoolRecords({ poolId, fromMonth: month, toMonth: month }));
  expect(await readMonth(MONTH)).toMatchObject({ readings: [], additions: [] });
  expect(await readMonth('2027-02')).toMatchObject({
    readings: [{ id: reading.id }],
    additions: [{ id: addition.id }],
  });
  expect(selectPoolSummary(viewer.store.getState(), poolId).months).toEqual(['2027-02']);
});

it('reports the progress of a first sync', async () => {
  const owner = await createStoreWithPool();
  await importSeries(owner, owner.pool.id, 1_500, HOUR_MS);
  await syncDevices(owner);
  const member = await createSignedInStore({ server: owner.server, email: 'viewer@example.com' });
  owner.server.setMembership({ propertyId: owner.property.id, email: 'viewer@example.com', role: 'viewer' });
  const progressValues = new Set<number | null>();
  member.store.subscribe(() =>
    progressValues.add(selectSyncStatus(member.store.getState()).firstSyncProgress),
  );

  await syncDevices(member);

  expect([...progressValues]).toEqual([null, 0, expect.closeTo(0.66), 1]);
});

it('syncs the other properties when one fails', async () => {
  const other = await createStoreWithPool();
  const device = await createStoreWithPool({ server: other.server });
  await logReading(device, other.pool.id);
  await logReading(device, device.pool.id);
  device.server.failNextRequest('serverError', '/sync/push');

  await syncDevices(device);

  expect(selectPendingCount(device.store.getState())).toBe(1);
  expect(selectSyncStatus(device.store.getState()).failure).toBe('server');
});

describe('after a purge', () => {
  it('removes the reading whose deletion the device missed, and keeps its own', async () => {
    const owner = await createStoreWithPool({ readings: [{ ph: 7.1 }] });
    const editor = await addMemberDevice(owner, 'editor');
    await owner.store.dispatch(deleteReading(owner.readings[0]!));
    await syncDevices(owner);
    owner.server.purgeDeletedRecords();
    await logReading(editor, owner.pool.id, { ph: 7.2 });
    owner.server.delayNextResponse('/sync/pull', () => logReading(editor, owner.pool.id, { ph: 7.3 }));

    await syncDevices(editor);

    expect(await readAllReadings(editor, owner.pool.id)).toMatchObject([{ ph: 7.2 }, { ph: 7.3 }]);
    expect(selectPendingCount(editor.store.getState())).toBe(1);
  });

  it('starts a first pull again if it stalled for months', async () => {
    const owner = await createStoreWithPool({ readings: [{ ph: 7.1 }] });
    const { server } = owner;
    await importSeries(owner, owner.pool.id, 1_000, HOUR_MS);
    await syncDevices(owner);
    const viewer = await createSignedInStore({ server, email: 'viewer@example.com' });
    server.setMembership({ propertyId: owner.property.id, email: 'viewer@example.com', role: 'viewer' });
    server.delayNextResponse('/sync/pull', () => Promise.resolve(server.failNextRequest('serverError')));
    await syncDevices(viewer);
    viewer.platform.kill();
    await owner.store.dispatch(deleteReading(owner.readings[0]!));
    await syncDevices(owner);
    owner.clock.advance(91 * DAY_MS);
    server.purgeDeletedRecords();

    const restarted = await restartApp(viewer);

    expect(await readAllReadings(restarted, owner.pool.id)).toHaveLength(1_000);
  });
});

describe('after a revocation', () => {
  async function createRevokedEditor() {
    const editor = await createStoreWithPool({ role: 'editor', readings: [{ ph: 7.1 }] });
    await logReading(editor, editor.pool.id, { ph: 7.7 });
    editor.server.revokeMembership({ propertyId: editor.property.id, email: 'editor@example.com' });
    await syncDevices(editor);
    return editor;
  }

  it('erases the property from the device', async () => {
    const editor = await createRevokedEditor();

    expect(selectProperties(editor.store.getState())).toEqual([]);
    expect([...getStoredValues(editor).keys()].filter((key) => key.includes(editor.property.id))).toEqual([]);
  });

  it('lists the pending change with its values', async () => {
    const { store } = await createRevokedEditor();

    expect(selectPendingCount(store.getState())).toBe(0);
    expect(selectRejectedChanges(store.getState())).toMatchObject([
      { reason: 'revoked', record: { ph: 7.7 }, propertyName: 'Harbor Hotel', poolName: 'Main pool' },
    ]);
  });

  it('tells the user until the notice is dismissed', async () => {
    const { store, property } = await createRevokedEditor();
    expect(selectRevocations(store.getState())).toEqual([
      { propertyId: property.id, propertyName: 'Harbor Hotel' },
    ]);

    await store.dispatch(dismissRevocation(property.id));

    expect(selectRevocations(store.getState())).toEqual([]);
  });

  it('pulls the whole history when the member is invited again', async () => {
    const editor = await createRevokedEditor();
    editor.server.setMembership({
      propertyId: editor.property.id,
      email: 'editor@example.com',
      role: 'editor',
    });

    await syncDevices(editor);

    expect(await readAllReadings(editor, editor.pool.id)).toMatchObject([{ ph: 7.1 }]);
  });
});
