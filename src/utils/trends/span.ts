import moment from 'moment';
import type { DaySpan } from '../time/daySpan';
import { DAY_MS, MINUTE_MS } from '../time/localTime';
import type { Interval } from './metrics';

export interface TimeTick {
  x: number;
  label: string;
}

/** Positions on a time axis are wall-clock times at the pool, so every member sees the same chart. */
export function getWallClockMs(at: string, utcOffsetMinutes: number): number {
  return Date.parse(at) + utcOffsetMinutes * MINUTE_MS;
}

/** `max` is the midnight that ends `toDay`, and is outside the span. */
export function getTimeDomain({ fromDay, toDay }: DaySpan): Interval {
  return { min: Date.parse(fromDay), max: Date.parse(toDay) + DAY_MS };
}

const MAX_WEEKDAY_TICK_COUNT = 7;
const MIN_DAYS_FOR_MONTH_LABELS = 200;

/** Returns at most `maxDateCount` evenly spaced labels, or one weekday for each day of a short span. */
export function listTimeTicks(domain: Interval, maxDateCount: number, uses24HourClock: boolean): TimeTick[] {
  const dayCount = (domain.max - domain.min) / DAY_MS;
  const createTick = (x: number, format: string) => ({ x, label: moment.utc(x).format(format) });
  if (dayCount === 1) {
    return [0.25, 0.5, 0.75].map((fraction) =>
      createTick(domain.min + fraction * DAY_MS, uses24HourClock ? 'HH:mm' : 'h A'),
    );
  }
  const hasWeekdays = dayCount <= MAX_WEEKDAY_TICK_COUNT && maxDateCount >= 3;
  const stepDays = hasWeekdays ? 1 : Math.ceil(dayCount / maxDateCount);
  const dateFormat = dayCount < MIN_DAYS_FOR_MONTH_LABELS ? 'MMM D' : 'MMM ’YY';
  const ticks: TimeTick[] = [];
  for (
    let dayIndex = Math.floor(stepDays / 2);
    dayIndex < dayCount - (stepDays - 1) / 3;
    dayIndex += stepDays
  ) {
    ticks.push(createTick(domain.min + (dayIndex + 0.5) * DAY_MS, hasWeekdays ? 'ddd' : dateFormat));
  }
  return ticks;
}
