import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '../../time/localTime';
import type { Connectivity } from '../ports';
import { lifecycle } from './lifecycle';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // The default address is a third party's. Android's own check uses one too, so it is turned off.
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 10_000,
    reachabilityLongTimeout: 5 * MINUTE_MS,
  });
  // iOS sends no network event to an app in the background, so the state is stale when the app returns.
  lifecycle.subscribe((isForeground) => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means not known yet, which must not delay the first request.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        // NetInfo also reports changes of signal strength and network type.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
