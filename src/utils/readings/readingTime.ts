import type { Reading, ReadingContent } from '../records/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/localTime';

export type ReadingTime = Pick<ReadingContent, 'takenAt' | 'utcOffsetMinutes'>;

/** How far `takenAt` may be ahead of the server's clock. */
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
export const RESTORE_PERIOD_DAYS = 90;

/** An imported reading is never late: it has a mark of its own. */
export function isEnteredLate(reading: Pick<Reading, 'source' | 'createdAt' | 'takenAt'>): boolean {
  return reading.source === 'manual' && Date.parse(reading.createdAt) - Date.parse(reading.takenAt) > HOUR_MS;
}

/** Returns how far `takenAt` is after `receivedAt`, or null if that is within the tolerance or unknown. */
export function getTimeAheadMs({
  takenAt,
  receivedAt,
}: Pick<Reading, 'takenAt' | 'receivedAt'>): number | null {
  const aheadMs = receivedAt === null ? 0 : Date.parse(takenAt) - Date.parse(receivedAt);
  return aheadMs > FUTURE_TOLERANCE_MS ? aheadMs : null;
}

/** Returns the days, rounded up, in which a reading can still be restored. */
export function getRestoreDayCount(deletedAt: string, nowMs: number): number {
  const elapsedDayCount = Math.floor(Math.max(0, nowMs - Date.parse(deletedAt)) / DAY_MS);
  return Math.max(0, RESTORE_PERIOD_DAYS - elapsedDayCount);
}
