import { createHttp } from '../../../src/utils/platform/native/http';
import type { Connectivity, Http } from '../../../src/utils/platform/ports';
import { API_URL } from '../apiUrl';
import { readSetting, subscribeToSetting } from '../deviceSettings';

export function isOnline(): boolean {
  return navigator.onLine && !readSetting('isAirplaneMode');
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(isOnline());
    const unsubscribeFromSetting = subscribeToSetting('isAirplaneMode', reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromSetting();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const browserHttp = createHttp(API_URL);

/** Airplane mode cuts off the API but not the preview's own files, so the app can restart offline. */
export const http: Http = {
  baseUrl: API_URL,
  fetch: (request) =>
    isOnline() ? browserHttp.fetch(request) : Promise.reject(new TypeError('Network request failed')),
  openSocket(url, listeners) {
    const socket = browserHttp.openSocket(url, {
      ...listeners,
      onClose() {
        unsubscribe();
        listeners.onClose();
      },
    });
    const unsubscribe = connectivity.subscribe((isConnected) => {
      if (!isConnected) {
        socket.close();
      }
    });
    return socket;
  },
};
