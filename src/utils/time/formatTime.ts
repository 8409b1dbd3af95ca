import moment from 'moment';
import {
  addDays,
  DAY_MS,
  getLocalDay,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type ZonedInstant,
} from './localTime';

/** The viewer's current time and clock style. */
export interface TimeContext {
  now: ZonedInstant & { at: number };
  uses24HourClock: boolean;
}

/** Formats `HH:mm` as "9:40 AM" or "09:40". */
export function formatTimeOfDay(timeOfDay: string, uses24HourClock: boolean): string {
  if (uses24HourClock) {
    return timeOfDay;
  }
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}:${timeOfDay.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatClockTime(instant: ZonedInstant, uses24HourClock: boolean): string {
  return formatTimeOfDay(getLocalTime(instant).slice(11), uses24HourClock);
}

/** Formats `YYYY-MM-DD` as "Mar 8". */
export function formatShortDay(day: string): string {
  return moment.utc(day).format('MMM D');
}

/** Formats `YYYY-MM-DD` as "Mar 8, 2027". */
export function formatFullDay(day: string): string {
  return moment.utc(day).format('MMM D, YYYY');
}

/** Formats `YYYY-MM-DD` as "Today", "Yesterday", "Tomorrow", "Mar 8" or, in another year, "Mar 8, 2026". */
export function formatDay(day: string, { now }: TimeContext): string {
  const today = getLocalDay(now);
  const relativeNames = {
    [today]: 'Today',
    [addDays(today, -1)]: 'Yesterday',
    [addDays(today, 1)]: 'Tomorrow',
  };
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return relativeNames[day] ?? (isCurrentYear ? formatShortDay(day) : formatFullDay(day));
}

/** Returns "Today, 9:40 AM". */
export function formatDateTime(instant: ZonedInstant, context: TimeContext): string {
  return `${formatDay(getLocalDay(instant), context)}, ${formatClockTime(instant, context.uses24HourClock)}`;
}

/** Returns "today, 9:40 AM" or "Mar 8, 9:40 AM", for use inside a sentence. */
export function formatInlineDateTime(instant: ZonedInstant, context: TimeContext): string {
  return formatDateTime(instant, context).replace(/^(Today|Yesterday|Tomorrow)/, (word) =>
    word.toLowerCase(),
  );
}

/** Formats `YYYY-MM` as "March 2027". */
export function formatMonth(month: string): string {
  return moment.utc(month, 'YYYY-MM').format('MMMM YYYY');
}

/** Returns "just now", "20 min ago", "5 h ago" or "3 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  const dayCount = Math.floor(ageMs / DAY_MS);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

/** Returns "25 minutes", "1 hour" or "12 hours 45 minutes". */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.ceil(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hourText = `${hours} ${hours === 1 ? 'hour' : 'hours'}`;
  const minuteText = `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  if (hours === 0) {
    return minuteText;
  }
  return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
}

/** Like `formatInlineDateTime`, in the viewer's current UTC offset. */
export function formatEpochTime(epochMs: number, timeContext: TimeContext): string {
  return formatInlineDateTime(
    { at: epochMs, utcOffsetMinutes: timeContext.now.utcOffsetMinutes },
    timeContext,
  );
}
