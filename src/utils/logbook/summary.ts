import moment from 'moment';
import { formatCount, formatShare } from '../text';
import { formatShortDay } from '../time/formatTime';
import type { DayStatus, PoolMonth } from './types';

export const NO_READINGS_TEXT = 'No readings recorded';

function countDays({ days }: PoolMonth, ...statuses: DayStatus[]): number {
  return days.filter(({ status }) => statuses.includes(status)).length;
}

/** Returns "Tested 28 of 29 days · closed 2 days". A closed day is not a day on which a test was due. */
export function describeTestedDays(poolMonth: PoolMonth, isInProgress = false): string {
  const testedDayCount = countDays(poolMonth, 'onTarget', 'outOfTarget');
  const dueDayCount = testedDayCount + countDays(poolMonth, 'missed');
  const closedDayCount = countDays(poolMonth, 'closed');
  const testedText =
    dueDayCount > 0 ? `Tested ${testedDayCount} of ${formatCount(dueDayCount, 'day')}` : 'No tests';
  const text = isInProgress ? `${testedText} so far` : testedText;
  return closedDayCount > 0 ? `${text} · closed ${formatCount(closedDayCount, 'day')}` : text;
}

/** Returns "Mar 20–31" if the figures cover only part of the month, or else null. */
function describePartialMonth({ days }: PoolMonth): string | null {
  const countedDays = days.filter(({ status }) => status !== 'notDue');
  const [first, last] = [countedDays[0], countedDays[countedDays.length - 1]];
  if (!first || !last || countedDays.length === days.length) {
    return null;
  }
  const start = formatShortDay(first.day);
  return first === last ? start : `${start}–${moment.utc(last.day).date()}`;
}

/** Returns "Tested 30 of 31 days · 95% of readings on target", after the days counted if those are not all. */
export function describePoolMonth(poolMonth: PoolMonth): string {
  const { readingCount, onTargetReadingCount } = poolMonth;
  const shareText =
    readingCount > 0 && `${formatShare(onTargetReadingCount, readingCount)} of readings on target`;
  return [describePartialMonth(poolMonth), describeTestedDays(poolMonth), shareText]
    .filter(Boolean)
    .join(' · ');
}

const DAY_STATUS_LABELS: [DayStatus, string][] = [
  ['onTarget', 'on target'],
  ['outOfTarget', 'out of target'],
  ['missed', 'without a test'],
  ['closed', 'closed'],
];

/** Returns what a screen reader says in place of the month strip. */
export function describeDayStatuses(poolMonth: PoolMonth): string {
  return DAY_STATUS_LABELS.map(
    ([status, label]) => `${formatCount(countDays(poolMonth, status), 'day')} ${label}`,
  ).join(', ');
}
