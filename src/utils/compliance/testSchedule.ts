import { getLastTestedMs } from '../pools/latestValues';
import type { Pool, PoolSummary } from '../records/types';
import {
  addDays,
  getEpochMs,
  getLocalDay,
  getZonedInstant,
  MINUTE_MS,
  type TimeZone,
} from '../time/localTime';

/** A reading this long before a scheduled time counts as that test. */
const EARLY_TEST_TOLERANCE_MS = 30 * MINUTE_MS;

export const MAX_TEST_TIMES = 24;

export const SCHEDULE_PRESETS = [
  { label: 'Once a day', testTimes: ['08:00'] },
  { label: 'Twice a day', testTimes: ['08:00', '16:00'] },
  { label: 'Every 4 hours', testTimes: ['08:00', '12:00', '16:00', '20:00'] },
  { label: 'Every 2 hours', testTimes: ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'] },
];

/** Test times are wall-clock times in the device's zone. */
export interface ScheduleClock {
  nowMs: number;
  zone: TimeZone;
}

/** Returns the scheduled times from yesterday to `dayCount` days ahead, ascending. */
function getScheduledTimes(pool: Pool, clock: ScheduleClock, dayCount: number): number[] {
  const today = getLocalDay(getZonedInstant(clock.nowMs, clock.zone));
  const days = Array.from({ length: dayCount + 2 }, (_, index) => addDays(today, index - 1));
  return days.flatMap((day) => pool.testTimes.map((timeOfDay) => getEpochMs(day, timeOfDay, clock.zone)));
}

/** Returns the scheduled times that no reading covers yet, ascending. A closed pool has none. */
export function getOpenTestTimes(
  pool: Pool,
  summary: PoolSummary,
  clock: ScheduleClock,
  dayCount: number,
): number[] {
  if (summary.activeClosure || pool.testTimes.length === 0) {
    return [];
  }
  const testedAtMs = getLastTestedMs(summary);
  const createdAtMs = Date.parse(pool.createdAt);
  return getScheduledTimes(pool, clock, dayCount).filter((timeMs, index, times) => {
    const gapMs = timeMs - (times[index - 1] ?? -Infinity);
    const toleranceMs = Math.min(EARLY_TEST_TOLERANCE_MS, gapMs / 2);
    return timeMs >= createdAtMs && testedAtMs < timeMs - toleranceMs;
  });
}

export type TestStatus = { kind: 'due' | 'upcoming'; scheduledMs: number } | { kind: 'unscheduled' };

export function getTestStatus(pool: Pool, summary: PoolSummary, clock: ScheduleClock): TestStatus {
  const openTimes = getOpenTestTimes(pool, summary, clock, 2);
  const dueMs = openTimes.filter((timeMs) => timeMs <= clock.nowMs).at(-1);
  if (dueMs !== undefined) {
    return { kind: 'due', scheduledMs: dueMs };
  }
  const [nextMs] = openTimes;
  return nextMs === undefined ? { kind: 'unscheduled' } : { kind: 'upcoming', scheduledMs: nextMs };
}
