import moment from 'moment';
import type { DaySpan } from '../trends/span';

/** Formats `YYYY-MM-DD` as "Mar 4, 2025". The year is always shown, so that a misread one is noticed. */
export function formatFullDay(day: string): string {
  return moment.utc(day).format('MMM D, YYYY');
}

/** Returns "Mar 4, 2025 – Aug 22, 2025", or one day. */
export function formatSpan({ fromDay, toDay }: DaySpan): string {
  return fromDay === toDay ? formatFullDay(fromDay) : `${formatFullDay(fromDay)} – ${formatFullDay(toDay)}`;
}
