import type { Unsubscribe } from '../../utils/platform/ports';
import type { AppThunk } from '../types';
import { LiveConnection } from './LiveConnection';

/** Syncs on each hint from the gateway at `url`, until the returned function is called. */
export function connectLiveUpdates(url: string): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { platform: { http, clock }, authenticator, syncScheduler }) => {
    const connection = new LiveConnection({
      url,
      http,
      clock,
      getAccessToken: () => authenticator.getAccessToken(),
      onHint: () => void syncScheduler.runNow(),
    });
    connection.open();
    return () => connection.close();
  };
}
