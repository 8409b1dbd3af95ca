import { formatFullDay } from './formatTime';
import { addDays } from './localTime';

/** Local days as `YYYY-MM-DD`. Both ends are included. */
export interface DaySpan {
  fromDay: string;
  toDay: string;
}

export function getRecentSpan(today: string, dayCount: number): DaySpan {
  return { fromDay: addDays(today, 1 - dayCount), toDay: today };
}

/** Returns "Mar 4, 2025 – Aug 22, 2025", or one day. */
export function formatSpan({ fromDay, toDay }: DaySpan): string {
  return fromDay === toDay ? formatFullDay(fromDay) : `${formatFullDay(fromDay)} – ${formatFullDay(toDay)}`;
}
