import { useCallback } from 'react';
import { selectServerOffsetMs } from '../store/sync/selectors';
import type { TimeContext } from '../utils/time/formatTime';
import { getZonedInstant } from '../utils/time/localTime';
import { useAppSelector } from './useAppStore';
import { usePlatform } from './usePlatform';

/** Returns a function that reads the server-corrected time. Use it to stamp a record. */
export function useCorrectedClock(): () => TimeContext['now'] {
  const { clock } = usePlatform();
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  return useCallback(() => getZonedInstant(clock.now() + serverOffsetMs, clock), [clock, serverOffsetMs]);
}
