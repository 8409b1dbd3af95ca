import { compareStrings } from '../collections';
import { getLocalMonth } from '../time/localTime';
import type { Addition, Closure, Incident, Reading } from './types';

/** A record that happens at a time in one pool. */
export type LogRecord = Reading | Addition | Closure | Incident;

function getEventTime(record: LogRecord): string {
  if ('takenAt' in record) {
    return record.takenAt;
  }
  if ('addedAt' in record) {
    return record.addedAt;
  }
  return 'closedAt' in record ? record.closedAt : record.occurredAt;
}

/** Returns the `YYYY-MM` in which `record` happened, by the clock at the pool. */
export function getRecordMonth(record: LogRecord): string {
  return getLocalMonth({ at: getEventTime(record), utcOffsetMinutes: record.utcOffsetMinutes });
}

/** Orders by creation. The id breaks ties, so every device has the same order. */
export function compareByCreation(
  first: Pick<LogRecord, 'createdAt' | 'id'>,
  second: Pick<LogRecord, 'createdAt' | 'id'>,
): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** Orders oldest first. */
export function compareByEventTime(first: LogRecord, second: LogRecord): number {
  return compareStrings(getEventTime(first), getEventTime(second)) || compareByCreation(first, second);
}

/** Returns whether the pool was closed at any time from `fromMonth` to `toMonth`, both included. */
export function isClosureInRange(closure: Closure, fromMonth: string, toMonth: string): boolean {
  const { reopenedAt, reopenedUtcOffsetMinutes, utcOffsetMinutes } = closure;
  const reopenedMonth =
    reopenedAt === null
      ? toMonth
      : getLocalMonth({ at: reopenedAt, utcOffsetMinutes: reopenedUtcOffsetMinutes ?? utcOffsetMinutes });
  return getRecordMonth(closure) <= toMonth && reopenedMonth >= fromMonth;
}
