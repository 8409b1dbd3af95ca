import { emitNativeEvent, loadAdapter } from './loadAdapter';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
const NO_NETWORK = { type: 'none', isConnected: false, isInternetReachable: false };

const fetchHealth = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchHealth.mockReset().mockResolvedValue({ ok: true } as Response);
});
afterEach(() => jest.useRealTimers());

async function subscribe(initialState: object) {
  const RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => initialState,
  };
  const reports: boolean[] = [];
  loadAdapter('connectivity', { RNCNetInfo })
    .createConnectivity('https://api.example.com')
    .subscribe((isOnline) => reports.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return reports;
}

async function changeNetwork(state: object) {
  emitNativeEvent('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

it('reports the initial state and each change', async () => {
  const reports = await subscribe(NO_NETWORK);

  await changeNetwork(WIFI);
  await changeNetwork(NO_NETWORK);

  expect(reports).toEqual([false, true, false]);
});

it('does not report a change of network type', async () => {
  const reports = await subscribe(WIFI);

  await changeNetwork({ ...WIFI, type: 'cellular' });

  expect(reports).toEqual([true]);
});

it('checks reachability against the API alone', async () => {
  await subscribe(WIFI);

  const requestedUrls = new Set(fetchHealth.mock.calls.map(([url]) => url));
  expect([...requestedUrls]).toEqual(['https://api.example.com/health']);
});

it('reports a Wi-Fi network as offline until the API answers', async () => {
  fetchHealth.mockRejectedValue(new TypeError('Network request failed'));
  const reports = await subscribe(WIFI);
  expect(reports.at(-1)).toBe(false);

  fetchHealth.mockResolvedValue({ ok: true } as Response);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(reports.at(-1)).toBe(true);
});

it('reads the state again on return to the foreground', async () => {
  const nativeState = { ...NO_NETWORK };
  const reports = await subscribe(nativeState);
  Object.assign(nativeState, WIFI);

  const [, changeAppState] = require('react-native').AppState.addEventListener.mock.lastCall;
  changeAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(reports).toEqual([false, true]);
});
