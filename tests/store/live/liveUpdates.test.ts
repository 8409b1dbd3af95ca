import { connectLiveUpdates } from '../../../src/store/live/thunks';
import { saveProperty } from '../../../src/store/records/propertyThunks';
import { selectProperties } from '../../../src/store/records/selectors';
import { runSync } from '../../../src/store/sync/thunks';
import { createSignedInStore } from '../../support/createSignedInStore';

async function createConnectedDevice() {
  const device = await createSignedInStore();
  const disconnect = device.store.dispatch(connectLiveUpdates('wss://live.example.com'));
  return { ...device, disconnect, sockets: device.platform.sockets };
}

it('sends the access token as its first message', async () => {
  const { sockets } = await createConnectedDevice();
  const firstMessage = new Promise((resolve) => jest.spyOn(sockets[0], 'send').mockImplementation(resolve));

  sockets[0].listeners.onOpen();

  expect(JSON.parse(await firstMessage)).toEqual({ accessToken: expect.any(String) });
});

it('syncs on a hint', async () => {
  const { store, server, sockets } = await createConnectedDevice();
  const otherDevice = await createSignedInStore({ server });
  await otherDevice.store.dispatch(saveProperty({ name: 'Harbor Hotel', units: 'us' }));
  await otherDevice.store.dispatch(runSync());
  const firstProperty = new Promise((resolve) =>
    store.subscribe(() => selectProperties(store.getState()).forEach(resolve)),
  );

  sockets[0].listeners.onMessage('{"type":"accountChanged"}');

  expect(await firstProperty).toMatchObject({ name: 'Harbor Hotel' });
});

it('reconnects after a delay when the connection drops', async () => {
  const { sockets, clock } = await createConnectedDevice();
  sockets[0].listeners.onClose();
  const countBeforeDelay = sockets.length;

  clock.advance(2000);

  expect([countBeforeDelay, sockets.length]).toEqual([1, 2]);
});

it('does not reconnect after it was disconnected', async () => {
  const { sockets, clock, disconnect } = await createConnectedDevice();
  disconnect();
  sockets[0].listeners.onClose();

  clock.advance(60_000);

  expect(sockets).toHaveLength(1);
});
