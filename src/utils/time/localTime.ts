import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant (ISO string or epoch milliseconds) and the UTC offset of the place where it happened. */
export interface ZonedInstant {
  at: string | number;
  utcOffsetMinutes: number;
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

export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM');
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
