import { type PoolEventValues, resolveEventMs } from '../utils/compliance/poolEventForm';
import { normalizeInitials } from '../utils/readings/initials';
import { useCorrectedClock } from './useCorrectedClock';
import { usePlatform } from './usePlatform';

interface PoolEventStamp {
  at: string;
  utcOffsetMinutes: number;
  initials: string;
}

/** Returns a function that turns a closure, reopening or incident form into the stored time and initials. */
export function usePoolEventStamp(): (values: PoolEventValues, earliestMs?: number) => PoolEventStamp {
  const { clock } = usePlatform();
  const getNow = useCorrectedClock();
  return (values, earliestMs) => {
    const atMs = resolveEventMs(values.atMs, getNow().at, earliestMs);
    return {
      at: new Date(atMs).toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(atMs),
      initials: normalizeInitials(values.initials),
    };
  };
}
