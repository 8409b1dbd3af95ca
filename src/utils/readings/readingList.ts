import { groupBy } from '../collections';
import type { Reading } from '../records/types';
import { getLocalDay, getTakenInstant } from '../time/localTime';

export type ReadingListItem =
  | { type: 'day'; key: string; day: string }
  | { type: 'reading'; key: string; reading: Reading; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Returns `readings` (oldest first) as list items, newest first, with a heading before each day. */
export function buildReadingListItems(readings: Reading[]): ReadingListItem[] {
  const readingsByDay = groupBy([...readings].reverse(), (reading) => getLocalDay(getTakenInstant(reading)));
  return [...readingsByDay].flatMap(([day, dayReadings]): ReadingListItem[] => [
    { type: 'day', key: day, day },
    ...dayReadings.map((reading, index) => ({
      type: 'reading' as const,
      key: reading.id,
      reading,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayReadings.length - 1,
    })),
  ]);
}
