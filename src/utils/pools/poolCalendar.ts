import type { PoolSummary } from '../records/types';
import { getLocalDay, type ZonedInstant } from '../time/localTime';

/** Returns the current day at the pool, whose zone is that of its latest reading, as `YYYY-MM-DD`. */
export function getPoolToday({ latestReading }: PoolSummary, now: ZonedInstant): string {
  return getLocalDay({
    at: now.at,
    utcOffsetMinutes: latestReading?.utcOffsetMinutes ?? now.utcOffsetMinutes,
  });
}

export function hasRecordsBefore({ months }: PoolSummary, month: string): boolean {
  return months[0] !== undefined && months[0] < month;
}

/** Returns the last month with records before `month`, or else the first one after it. */
export function findNearestMonth({ months }: PoolSummary, month: string): string | undefined {
  return months.filter((other) => other < month).pop() ?? months.find((other) => other > month);
}
