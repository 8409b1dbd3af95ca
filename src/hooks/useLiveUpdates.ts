import { useEffect, useState } from 'react';
import { connectLiveUpdates } from '../store/live/thunks';
import { selectServerConfig } from '../store/session/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsOnline } from './useIsOnline';
import { usePlatform } from './usePlatform';

/** Listens for changes while the app is online and in the foreground, if the server has a gateway. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = usePlatform();
  const isOnline = useIsOnline();
  const liveUrl = useAppSelector(selectServerConfig)?.liveUrl;
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  useEffect(
    () => (liveUrl && isOnline && isForeground ? dispatch(connectLiveUpdates(liveUrl)) : undefined),
    [dispatch, liveUrl, isOnline, isForeground],
  );
}
