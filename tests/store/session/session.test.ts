import { selectInitials } from '../../../src/store/preferences/selectors';
import { selectProperties } from '../../../src/store/records/selectors';
import {
  selectAppPhase,
  selectExpiredSessionEmail,
  selectHasPro,
  selectUser,
} from '../../../src/store/session/selectors';
import { eraseAccountData, signInWithSingleSignOn, signOut } from '../../../src/store/session/thunks';
import { selectPendingCount } from '../../../src/store/sync/selectors';
import { DAY_MS } from '../../../src/utils/time/localTime';
import { NOW_MS } from '../../support/builders';
import {
  createSignedInStore,
  createStartedStore,
  createStoreWithPool,
  OWNER_EMAIL,
  restartApp,
  signIn,
  type TestDevice,
} from '../../support/createSignedInStore';
import { getStoredValues, logReading, syncDevices } from '../../support/storeActions';

function countRequests({ server }: TestDevice, path: string): number {
  return server.requests.filter((request) => request.path === path).length;
}

async function createDeviceWithPendingReading() {
  const device = await createStoreWithPool();
  await logReading(device, device.pool.id);
  return device;
}

it('opens offline with the cached session', async () => {
  const { store } = await restartApp(await createStoreWithPool(), { isOnline: false });

  expect(selectAppPhase(store.getState())).toBe('ready');
  expect(selectProperties(store.getState())).toHaveLength(1);
});

it('signs in with single sign-on', async () => {
  const { store, server, platform } = await createStartedStore();
  platform.singleSignOn.result = { status: 'authorized', code: 'code', codeVerifier: 'verifier' };
  server.addRoute('POST', '/auth/sso/exchange', () => server.createSession(OWNER_EMAIL));

  await store.dispatch(signInWithSingleSignOn());

  expect(selectUser(store.getState())?.email).toBe(OWNER_EMAIL);
});

describe('a 401', () => {
  it('causes one refresh, and the request is repeated with its body', async () => {
    const device = await createDeviceWithPendingReading();
    device.server.delayNextResponse('/sync/status', () =>
      Promise.resolve(device.server.expireAccessTokens()),
    );

    await syncDevices(device);

    expect(countRequests(device, '/auth/refresh')).toBe(1);
    expect(device.server.listRecords('reading')).toHaveLength(1);
  });

  it('causes one refresh for concurrent requests', async () => {
    const device = await createSignedInStore();
    device.server.expireAccessTokens();

    await device.store.dispatch((_dispatch, _getState, { api }) =>
      Promise.all([api.GET('/sync/status'), api.GET('/sync/status')]),
    );

    expect(countRequests(device, '/auth/refresh')).toBe(1);
  });

  it.each(['timeout', 'serverError'] as const)(
    'does not sign out if the refresh ends in a %s',
    async (failure) => {
      const device = await createSignedInStore();
      device.server.expireAccessTokens();
      device.server.failNextRequest(failure, '/auth/refresh');

      await syncDevices(device);

      expect(selectAppPhase(device.store.getState())).toBe('ready');
    },
  );

  it('does not sign out if a proxy answers the refresh with a 401', async () => {
    const device = await createSignedInStore();
    device.platform.http.fetch = async () => new Response('<h1>Unauthorized</h1>', { status: 401 });

    await syncDevices(device);

    expect(selectAppPhase(device.store.getState())).toBe('ready');
  });

  it('leads to sign-in if the refresh is refused, and the pending change survives', async () => {
    const device = await createDeviceWithPendingReading();
    device.server.revokeAllSessions();
    await syncDevices(device);
    expect(selectAppPhase(device.store.getState())).toBe('signedOut');
    const restarted = await restartApp(device);
    expect(selectExpiredSessionEmail(restarted.store.getState())).toBe(OWNER_EMAIL);

    await signIn(restarted, OWNER_EMAIL);

    expect(device.server.listRecords('reading')).toHaveLength(1);
  });
});

describe('a second account on the same phone', () => {
  async function switchAccount() {
    const device = await createDeviceWithPendingReading();
    await device.store.dispatch(signOut());
    await signIn(device, 'other@example.com');
    return device;
  }

  it('neither sees nor sends the data of the first', async () => {
    const { store, server } = await switchAccount();

    expect(selectProperties(store.getState())).toEqual([]);
    expect(selectPendingCount(store.getState())).toBe(0);
    expect(selectInitials(store.getState())).toBe('');
    expect(server.listRecords('reading')).toEqual([]);
  });

  it('leaves the pending change for the next sign-in of the first', async () => {
    const device = await switchAccount();

    await device.store.dispatch(signOut());
    await signIn(device, OWNER_EMAIL);

    expect(device.server.listRecords('reading')).toHaveLength(1);
  });

  it('is not used to retry a push that the first began', async () => {
    const device = await createDeviceWithPendingReading();
    let secondSignIn = Promise.resolve();
    device.server.delayNextResponse('/sync/status', () =>
      Promise.resolve(device.server.expireAccessTokens()),
    );
    device.server.delayNextResponse('/sync/push', async () => {
      await device.store.dispatch(signOut());
      secondSignIn = signIn(device, 'other@example.com');
      await new Promise((resolve) =>
        device.store.subscribe(() => selectUser(device.store.getState()) && resolve(true)),
      );
    });
    const earlierPushCount = countRequests(device, '/sync/push');

    await syncDevices(device);
    await secondSignIn;

    expect(countRequests(device, '/sync/push')).toBe(earlierPushCount + 1);
  });
});

it('signs out offline', async () => {
  const device = await createSignedInStore();
  device.platform.connectivity.setOnline(false);

  await device.store.dispatch(signOut());

  expect(selectAppPhase((await restartApp(device)).store.getState())).toBe('signedOut');
});

it('erases everything of a deleted account', async () => {
  const device = await createDeviceWithPendingReading();
  const values = getStoredValues(device);

  await device.store.dispatch(eraseAccountData());

  expect(values.size).toBe(0);
  expect(device.platform.disk.getValues('keychain').size).toBe(0);
  expect(selectAppPhase(device.store.getState())).toBe('signedOut');
});

describe('Pro', () => {
  it('holds for seven days after the last verification', async () => {
    const { store } = await restartApp(await createSignedInStore({ isPro: true }), { isOnline: false });

    expect(selectHasPro(store.getState(), null, NOW_MS + 7 * DAY_MS)).toBe(true);
    expect(selectHasPro(store.getState(), null, NOW_MS + 7 * DAY_MS + 1)).toBe(false);
  });

  it('of the owner applies to a member on that property only', async () => {
    const { store, property } = await createStoreWithPool({ role: 'editor', isPro: true });

    expect(selectHasPro(store.getState(), property.id, NOW_MS)).toBe(true);
    expect(selectHasPro(store.getState(), null, NOW_MS)).toBe(false);
  });
});
