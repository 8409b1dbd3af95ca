import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant (ISO string or epoch milliseconds) and the UTC offset of the place where it happened. */
export interface ZonedInstant {
  at: string | number;
  utcOffsetMinutes: number;
}

export interface TimeZone {
  getUtcOffsetMinutes(epochMs: number): number;
}

export function getZonedInstant(epochMs: number, zone: TimeZone): ZonedInstant & { at: number } {
  return { at: epochMs, utcOffsetMinutes: zone.getUtcOffsetMinutes(epochMs) };
}

/** Returns the UTC offset of `zone` at a wall-clock time, which is given as if it were UTC. */
export function getWallClockOffsetMinutes(wallClockMs: number, zone: TimeZone): number {
  // The offset depends on the instant, so the first estimate can be an hour off on a daylight-saving day.
  const estimateMs = wallClockMs - zone.getUtcOffsetMinutes(wallClockMs) * MINUTE_MS;
  return zone.getUtcOffsetMinutes(estimateMs);
}

/** Returns the instant at which clocks in `zone` show `timeOfDay` (`HH:mm`) on `day` (`YYYY-MM-DD`). */
export function getEpochMs(day: string, timeOfDay: string, zone: TimeZone): number {
  const wallClockMs = Date.parse(`${day}T${timeOfDay}:00Z`);
  return wallClockMs - getWallClockOffsetMinutes(wallClockMs, zone) * MINUTE_MS;
}

/** Returns the wall-clock time as `YYYY-MM-DDTHH:mm`. It avoids moment, because it runs once for every record. */
export function getLocalTime({ at, utcOffsetMinutes }: ZonedInstant): string {
  const epochMs = typeof at === 'string' ? Date.parse(at) : at;
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDay(instant: ZonedInstant): string {
  return getLocalTime(instant).slice(0, 10);
}

/** Returns `YYYY-MM`. */
export function getLocalMonth(instant: ZonedInstant): string {
  return getLocalTime(instant).slice(0, 7);
}

/** Returns the instant of a reading or of a latest value. */
export function getTakenInstant(record: { takenAt: string; utcOffsetMinutes: number }): ZonedInstant {
  return { at: record.takenAt, utcOffsetMinutes: record.utcOffsetMinutes };
}

export function getAddedInstant(addition: {
  addedAt: string;
  utcOffsetMinutes: number;
}): ZonedInstant & { at: string } {
  return { at: addition.addedAt, utcOffsetMinutes: addition.utcOffsetMinutes };
}

/** Returns the `YYYY-MM` range that holds every record from `fromMs` to `toMs`, whatever its UTC offset. */
export function getCoveringMonths(fromMs: number, toMs: number): { fromMonth: string; toMonth: string } {
  return {
    fromMonth: getLocalMonth({ at: fromMs - DAY_MS, utcOffsetMinutes: 0 }),
    toMonth: getLocalMonth({ at: toMs + DAY_MS, utcOffsetMinutes: 0 }),
  };
}

export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM');
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the months from `lastMonth` back to `firstMonth`, as `YYYY-MM`. */
export function listMonthsDescending(firstMonth: string, lastMonth: string): string[] {
  const months: string[] = [];
  for (let month = lastMonth; month >= firstMonth; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}
