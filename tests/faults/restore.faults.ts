/** One restore by the commands of docs/deployment.md. Each test has a property of its own. */
import { endMembership } from '../../src/store/members/thunks';
import { savePool } from '../../src/store/records/poolThunks';
import { deleteReading } from '../../src/store/records/readingThunks';
import { selectAppPhase } from '../../src/store/session/selectors';
import { selectRejectedChanges } from '../../src/store/sync/selectors';
import type { Pool } from '../../src/utils/records/types';
import { changeReading, readAllReadings, syncDevices } from '../support/storeActions';
import { Deployment } from './support/Deployment';
import { Device } from './support/Device';

let deployment: Deployment;
let owner: Device;
let editor: Device;
let viewer: Device;
let newOwner: Device;
const pools: Record<string, Pool> = {};

async function createSharedPool(): Promise<Pool> {
  const pool = await owner.createPool();
  await owner.addMember(pool, editor, 'editor');
  await owner.addMember(pool, viewer, 'viewer');
  return pool;
}

/** Two rounds, so that every device sees what the others sent. */
function syncTeam(): Promise<void> {
  return syncDevices(viewer, editor, owner, editor, owner, viewer);
}

async function workBeforeBackup(): Promise<void> {
  await Promise.all([owner, editor, viewer].map((device) => device.signIn()));
  for (const name of ['added', 'edited', 'deleted']) {
    pools[name] = await createSharedPool();
    await owner.logNote(pools[name], 'Before');
  }
  pools.rejoined = await owner.createPool();
  await owner.store.dispatch(endMembership(await owner.addMember(pools.rejoined, editor, 'editor')));
  await syncTeam();
  // A real backup is older than the limit of one code a minute.
  await deployment.runSql('DELETE FROM rate_limit_windows');
}

async function workAfterBackup(): Promise<void> {
  await owner.logNote(pools.added, 'By the owner');
  await editor.logNote(pools.added, 'By the editor');
  await changeReading(editor, (await readAllReadings(editor, pools.edited.id))[0], { note: 'Edited' });
  await owner.store.dispatch(deleteReading((await readAllReadings(owner, pools.deleted.id))[0]));
  pools.newPool = await owner.store.dispatch(savePool({ ...pools.added, id: undefined, name: 'Spa' }));
  pools.newProperty = await createSharedPool();
  await owner.logNote(pools.newProperty, 'By the owner');
  await owner.addMember(pools.rejoined, editor, 'editor');
  await newOwner.signIn();
  pools.newAccount = await newOwner.createPool();
  await newOwner.logNote(pools.newAccount, 'By the new owner');
  editor.expireAccessToken();
  await syncDevices(newOwner);
  await syncTeam();
}

/** Leaves readings that the owner's device has not pulled. */
async function workWithoutOwner(): Promise<void> {
  owner.platform.connectivity.setOnline(false);
  for (const name of ['newPool', 'newProperty', 'rejoined']) {
    await editor.logNote(pools[name], 'By the editor');
  }
  await syncDevices(editor, viewer);
}

async function restoreBackup(): Promise<void> {
  await deployment.stopServices();
  await deployment.switchToEmptyDatabase('restored');
  await deployment.runDocumentedCommands('pg_restore');
  await editor.logNote(pools.added, 'During the restore');
  await newOwner.logNote(pools.newAccount, 'During the restore');
  await deployment.startServices();
}

/** The backup has neither the editor's current refresh token nor the new account. */
async function signInAgain(device: Device): Promise<void> {
  device.expireAccessToken();
  await syncDevices(device);
  expect(selectAppPhase(device.store.getState())).toBe('signedOut');
  await device.signIn();
}

beforeAll(async () => {
  deployment = await Deployment.create();
  await deployment.start();
  [owner, editor, viewer, newOwner] = ['owner', 'editor', 'viewer', 'new'].map(
    (name) => new Device(deployment, `${name}@example.com`),
  );
  await workBeforeBackup();
  await deployment.runDocumentedCommands('pg_dump');
  await workAfterBackup();
  await workWithoutOwner();
  await restoreBackup();
  await signInAgain(editor);
  await signInAgain(newOwner);
  owner.platform.connectivity.setOnline(true);
  await syncTeam();
});

afterAll(async () => {
  [owner, editor, viewer, newOwner].forEach((device) => device?.shutDown());
  await deployment.destroy();
});

async function expectNotes(pool: Pool, notes: string[], devices = [owner, editor, viewer]): Promise<void> {
  expect(await deployment.listNotes(pool.id)).toEqual(notes);
  for (const device of devices) {
    expect(await device.listNotes(pool)).toEqual(notes);
  }
}

it('gets back the readings that the backup lacks, each once', async () => {
  await expectNotes(pools.added, ['Before', 'By the editor', 'By the owner', 'During the restore']);
});

it('gets back an edit, with the earlier version in its history', async () => {
  await expectNotes(pools.edited, ['Edited']);
  expect(await readAllReadings(viewer, pools.edited.id)).toMatchObject([
    { history: [{ note: 'Before', hasLostConflict: false }] },
  ]);
});

it('does not bring back a deleted reading', async () => {
  await expectNotes(pools.deleted, []);
});

it('gets back the editor’s reading once the owner has sent its new pool', async () => {
  await expectNotes(pools.newPool, ['By the editor']);
});

it('gets back the property of a new account', async () => {
  await expectNotes(pools.newAccount, ['By the new owner', 'During the restore'], [newOwner]);
});

it('gets back a new property, whose members keep their copy until they are invited again', async () => {
  const notes = ['By the editor', 'By the owner'];
  await expectNotes(pools.newProperty, ['By the owner'], [owner]);
  expect(await editor.listNotes(pools.newProperty)).toEqual(notes);
  expect(await viewer.listNotes(pools.newProperty)).toEqual(notes);

  await owner.addMember(pools.newProperty, viewer, 'viewer');
  expect(await viewer.listNotes(pools.newProperty)).toEqual(notes);
  await owner.addMember(pools.newProperty, editor, 'editor');
  await syncTeam();

  await expectNotes(pools.newProperty, notes);
});

it('keeps the reading of a member whom the backup lists as removed', async () => {
  expect(await editor.listNotes(pools.rejoined)).toEqual(['By the editor']);

  await owner.addMember(pools.rejoined, editor, 'editor');
  await syncTeam();

  await expectNotes(pools.rejoined, ['By the editor'], [owner, editor]);
});

it('rejects no change', () => {
  for (const { store } of [owner, editor, viewer, newOwner]) {
    expect(selectRejectedChanges(store.getState())).toEqual([]);
  }
});
