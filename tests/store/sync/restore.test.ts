import { savePool } from '../../../src/store/records/poolThunks';
import { saveProperty } from '../../../src/store/records/propertyThunks';
import { deleteReading } from '../../../src/store/records/readingThunks';
import { selectRole } from '../../../src/store/records/selectors';
import { selectPendingCount, selectRejectedChanges } from '../../../src/store/sync/selectors';
import { addMemberDevice, createStoreWithPool, type PoolDevice } from '../../support/createSignedInStore';
import { changeReading, logReading, readAllReadings, syncDevices } from '../../support/storeActions';

function addPool({ store, pool }: PoolDevice, propertyId = pool.propertyId) {
  return store.dispatch(savePool({ ...pool, id: undefined, propertyId, name: 'Spa' }));
}

it('sends back a reading that the backup lacks, with its history', async () => {
  const device = await createStoreWithPool();
  const backup = device.server.createBackup();
  await changeReading(device, await logReading(device, device.pool.id), { ph: 7.6 });
  await syncDevices(device);
  device.server.restoreBackup(backup);

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toMatchObject([
    { ph: 7.6, history: [{ ph: 7.5, hasLostConflict: false }] },
  ]);
});

it('sends back the edit and the deletion that the backup lacks', async () => {
  const device = await createStoreWithPool({ readings: [{ ph: 7.1 }, { ph: 7.2 }] });
  const backup = device.server.createBackup();
  await changeReading(device, device.readings[0]!, { ph: 7.6 });
  await device.store.dispatch(deleteReading(device.readings[1]!));
  await syncDevices(device);
  const expected = device.server.listRecords('reading');
  device.server.restoreBackup(backup);

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toEqual(expected);
});

it('erases nothing when the epoch was not changed', async () => {
  const device = await createStoreWithPool();
  const backup = device.server.createBackup();
  await logReading(device, device.pool.id);
  await syncDevices(device);
  device.server.restoreBackup(backup, backup.epoch);

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toHaveLength(1);
});

it('sends a lost pool before the pending reading that needs it', async () => {
  const device = await createStoreWithPool();
  const backup = device.server.createBackup();
  const spa = await addPool(device);
  await syncDevices(device);
  await logReading(device, spa.id);
  device.server.restoreBackup(backup);

  await syncDevices(device);

  expect(device.server.listRecords('reading')).toMatchObject([{ poolId: spa.id }]);
});

it('keeps a lost reading on a viewer’s device', async () => {
  const owner = await createStoreWithPool();
  const viewer = await addMemberDevice(owner, 'viewer');
  const backup = owner.server.createBackup();
  await logReading(owner, owner.pool.id);
  await syncDevices(owner, viewer);
  owner.server.restoreBackup(backup);

  await syncDevices(viewer);

  expect(await readAllReadings(viewer, owner.pool.id)).toHaveLength(1);
});

it('holds an editor’s readings, lost and pending, until the owner has sent their pool', async () => {
  const owner = await createStoreWithPool();
  const editor = await addMemberDevice(owner, 'editor');
  const backup = owner.server.createBackup();
  const spa = await addPool(owner);
  await syncDevices(owner, editor);
  await logReading(editor, spa.id, { ph: 7.1 });
  await syncDevices(editor);
  await logReading(editor, spa.id, { ph: 7.2 });
  owner.server.restoreBackup(backup);

  await syncDevices(editor, owner, editor);

  expect(owner.server.listRecords('reading')).toMatchObject([{ ph: 7.1 }, { ph: 7.2 }]);
  expect(selectRejectedChanges(editor.store.getState())).toEqual([]);
});

describe('when the backup lacks a whole property', () => {
  async function loseProperty() {
    const owner = await createStoreWithPool();
    const backup = owner.server.createBackup();
    const property = await owner.store.dispatch(saveProperty({ name: 'Annex', units: 'us' }));
    const pool = await addPool(owner, property.id);
    await logReading(owner, pool.id);
    await syncDevices(owner);
    const editor = await addMemberDevice({ ...owner, property }, 'editor');
    await logReading(editor, pool.id);
    owner.server.restoreBackup(backup);
    return { owner, editor, property, pool };
  }

  it('does not let a member create it again', async () => {
    const { editor, property, pool } = await loseProperty();

    await syncDevices(editor);

    expect(editor.server.listRecords('property')).toHaveLength(1);
    expect(selectRole(editor.store.getState(), property.id)).toBe('editor');
    expect(await readAllReadings(editor, pool.id)).toHaveLength(2);
    expect(selectPendingCount(editor.store.getState())).toBe(1);
  });

  it('gets it back from the owner, and the rest from the member who is invited again', async () => {
    const { owner, editor, property } = await loseProperty();

    await syncDevices(owner);
    owner.server.setMembership({ propertyId: property.id, email: 'editor@example.com', role: 'editor' });
    await syncDevices(editor);

    expect(owner.server.listRecords('reading')).toHaveLength(2);
  });
});

it('keeps the reading of a member who joined again after the backup', async () => {
  const owner = await createStoreWithPool();
  const { server, property, pool } = owner;
  await addMemberDevice(owner, 'editor');
  server.revokeMembership({ propertyId: property.id, email: 'editor@example.com' });
  const backup = server.createBackup();
  const editor = await addMemberDevice(owner, 'editor');
  await logReading(editor, pool.id);
  await syncDevices(editor);
  server.restoreBackup(backup);

  await syncDevices(editor);

  expect(await readAllReadings(editor, pool.id)).toHaveLength(1);
});

it('lists a member’s own unsent readings as rejected when access is revoked after a restore', async () => {
  const owner = await createStoreWithPool({ readings: [{ ph: 7.0 }] });
  const { server, property } = owner;
  const editor = await addMemberDevice(owner, 'editor');
  const backup = server.createBackup();
  const spa = await addPool(owner);
  await logReading(owner, spa.id, { ph: 7.1 });
  await syncDevices(owner, editor);
  await logReading(editor, spa.id, { ph: 7.2 });
  server.restoreBackup(backup);
  await syncDevices(editor);
  server.revokeMembership({ propertyId: property.id, email: 'editor@example.com' });

  await syncDevices(editor);

  expect(selectRejectedChanges(editor.store.getState())).toMatchObject([
    { reason: 'revoked', poolName: 'Spa', record: { ph: 7.2 } },
  ]);
});
