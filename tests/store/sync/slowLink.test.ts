import { requestSignInCode, signOut, verifySignInCode } from '../../../src/store/session/thunks';
import { selectPendingCount, selectServerOffsetMs } from '../../../src/store/sync/selectors';
import { REQUEST_TIMEOUT_MS } from '../../../src/utils/api/transport';
import { HOUR_MS } from '../../../src/utils/time/localTime';
import { addMemberDevice, createStoreWithPool, type TestDevice } from '../../support/createSignedInStore';
import { importSeries, readAllReadings, syncDevices } from '../../support/storeActions';

const MAX_BODY_LENGTH = 50_000;
const READING_COUNT = 120;

function exceedTimeout({ clock }: TestDevice): Promise<Response> {
  clock.advance(REQUEST_TIMEOUT_MS);
  return Promise.reject(new Error('Aborted'));
}

function refuseBody(): Promise<Response> {
  return Promise.resolve(new Response('<h1>Request Entity Too Large</h1>', { status: 413 }));
}

/** Calls `fail` for each request or response whose body exceeds `MAX_BODY_LENGTH`. */
function limitBodyLength(device: TestDevice, fail: (device: TestDevice) => Promise<Response>): void {
  const isTooLong = async (message: Request | Response) =>
    (await message.clone().text()).length > MAX_BODY_LENGTH;
  device.platform.http.fetch = async (request) => {
    if (await isTooLong(request)) {
      return fail(device);
    }
    const response = await device.server.fetch(request);
    return request.method === 'GET' && (await isTooLong(response)) ? exceedTimeout(device) : response;
  };
}

it.each([
  ['a 413', refuseBody],
  ['a timeout', exceedTimeout],
])('pushes smaller batches after %s', async (_name, fail) => {
  const device = await createStoreWithPool();
  await importSeries(device, device.pool.id, READING_COUNT, HOUR_MS);
  limitBodyLength(device, fail);

  await syncDevices(device);

  expect(selectPendingCount(device.store.getState())).toBe(0);
  expect(device.server.listRecords('reading')).toHaveLength(READING_COUNT);
});

it('pulls smaller pages after a timeout', async () => {
  const owner = await createStoreWithPool();
  const viewer = await addMemberDevice(owner, 'viewer');
  await importSeries(owner, owner.pool.id, READING_COUNT, HOUR_MS);
  await syncDevices(owner);
  limitBodyLength(viewer, exceedTimeout);

  await syncDevices(viewer);

  expect(await readAllReadings(viewer, owner.pool.id)).toHaveLength(READING_COUNT);
});

it('does not push a smaller batch as the account that signed in meanwhile', async () => {
  const device = await createStoreWithPool();
  const { store, server, property } = device;
  const email = 'editor@example.com';
  server.setMembership({ propertyId: property.id, email, role: 'editor' });
  await importSeries(device, device.pool.id, READING_COUNT, HOUR_MS);
  limitBodyLength(device, async () => {
    await store.dispatch(signOut());
    const requestId = await store.dispatch(requestSignInCode(email));
    await store.dispatch(verifySignInCode({ email, requestId, code: server.getSignInCode(email) }));
    return refuseBody();
  });

  await syncDevices(device);

  expect(server.listRecords('reading')).toEqual([]);
});

it('keeps the clock offset when the app was suspended during the status request', async () => {
  const device = await createStoreWithPool();
  device.server.delayNextResponse('/sync/status', async () => device.clock.advance(HOUR_MS));

  await syncDevices(device);

  expect(selectServerOffsetMs(device.store.getState())).toBe(0);
});
