/** After each fault, no test syncs or restarts anything that the fault did not stop. */

import { selectAppPhase } from '../../src/store/session/selectors';
import { requestSignInCode, startApp, verifySignInCode } from '../../src/store/session/thunks';
import type { Pool } from '../../src/utils/records/types';
import { Deployment } from './support/Deployment';
import { Device } from './support/Device';
import { waitUntil } from './support/processes';

let deployment: Deployment;
let owner: Device;
let viewer: Device;
let pool: Pool;

beforeAll(async () => {
  deployment = await Deployment.create();
  await deployment.start();
  owner = new Device(deployment, 'owner@example.com');
  viewer = new Device(deployment, 'viewer@example.com');
  await Promise.all([owner.signIn(), viewer.signIn()]);
  viewer.connectToGateway();
});

beforeEach(async () => {
  pool = await owner.createPool();
  await owner.addMember(pool, viewer, 'viewer');
});

afterAll(async () => {
  [owner, viewer].forEach((device) => device?.shutDown());
  await deployment.destroy();
});

async function expectNotesEverywhere(notes: string[]): Promise<void> {
  await owner.waitForEmptyOutbox();
  for (const note of notes) {
    await viewer.waitForNote(pool, note);
  }
  expect(await deployment.listNotes(pool.id)).toEqual(notes);
  expect(await owner.listNotes(pool)).toEqual(notes);
  expect(await viewer.listNotes(pool)).toEqual(notes);
}

it('stores a reading once when the API process is killed in mid-push', async () => {
  await deployment.interruptPush(
    () => owner.logNote(pool, 'Interrupted'),
    async () => {
      await deployment.api.killChildren();
      await owner.waitForSyncFailure();
    },
  );

  await expectNotesEverywhere(['Interrupted']);
});

describe.each(['fast', 'immediate'] as const)('after PostgreSQL stops in %s mode', (mode) => {
  it('keeps the confirmed reading, and delivers the interrupted and the later one', async () => {
    await owner.logNote(pool, 'Confirmed');
    await owner.waitForEmptyOutbox();

    await deployment.interruptPush(
      () => owner.logNote(pool, 'Interrupted'),
      () => deployment.postgres.stop(mode),
    );
    await owner.waitForSyncFailure();
    await owner.logNote(pool, 'Later');
    await deployment.postgres.start();

    await expectNotesEverywhere(['Confirmed', 'Interrupted', 'Later']);
  });

  it('answers 503, and then mails codes again', async () => {
    const device = new Device(deployment, `${mode}@example.com`);

    await deployment.postgres.stop(mode);
    const { status } = await fetch(`${deployment.baseUrl}/health`);
    await deployment.postgres.start();
    await device.signIn();

    expect(status).toBe(503);
    expect(selectAppPhase(device.store.getState())).toBe('ready');
    device.shutDown();
  });
});

it('mails the code that was requested while SMTP was down', async () => {
  const device = new Device(deployment, 'new@example.com');
  const { store, email } = device;
  await store.dispatch(startApp());

  await deployment.mail.stop();
  const requestId = await store.dispatch(requestSignInCode(email));
  await waitUntil('a delivery fails', () =>
    deployment.runSql('SELECT id FROM mail_outbox WHERE attempt_count > 0'),
  );
  await deployment.mail.start();
  await store.dispatch(verifySignInCode({ email, requestId, code: await deployment.mail.takeCode(email) }));

  expect(selectAppPhase(store.getState())).toBe('ready');
  device.shutDown();
});

it.each(['SIGTERM', 'SIGKILL'] as const)(
  'syncs without the gateway after %s, and catches up when it returns',
  async (signal) => {
    await deployment.gateway.stop(signal);
    await owner.logNote(pool, 'During the outage');
    await owner.waitForEmptyOutbox();

    deployment.gateway.start();
    await viewer.waitForNote(pool, 'During the outage');
    await owner.logNote(pool, 'Later');

    await expectNotesEverywhere(['During the outage', 'Later']);
  },
);

it('has logged no unhandled exception and no address', () => {
  for (const { log } of [deployment.api, deployment.worker, deployment.gateway]) {
    expect(log).not.toMatch(/Traceback|@example\.com/);
  }
});
