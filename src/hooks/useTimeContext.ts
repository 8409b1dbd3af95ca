import { useEffect, useMemo, useState } from 'react';
import { selectServerOffsetMs } from '../store/sync/selectors';
import type { TimeContext } from '../utils/time/formatTime';
import { getZonedInstant } from '../utils/time/localTime';
import { useAppSelector } from './useAppStore';
import { usePlatform } from './usePlatform';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the server-corrected time for display. It advances every `intervalMs`, and on return to the foreground. */
export function useTimeContext(intervalMs = DEFAULT_INTERVAL_MS): TimeContext {
  const { clock, lifecycle, locale } = usePlatform();
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setDeviceNowMs(clock.now());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return useMemo(
    () => ({
      now: getZonedInstant(deviceNowMs + serverOffsetMs, clock),
      uses24HourClock: locale.uses24HourClock(),
    }),
    [clock, locale, deviceNowMs, serverOffsetMs],
  );
}
