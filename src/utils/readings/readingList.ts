import type { Reading } from '../records/types';
import { getLocalDay, getTakenInstant } from '../time/localTime';

export type ReadingListItem =
  | { type: 'day'; key: string; day: string }
  | { type: 'reading'; key: string; reading: Reading; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Returns `readings` (oldest first) as list items, newest first, with a heading before each day. */
export function buildReadingListItems(readings: Reading[]): ReadingListItem[] {
  const readingsByDay = new Map<string, Reading[]>();
  for (const reading of [...readings].reverse()) {
    const day = getLocalDay(getTakenInstant(reading));
    const dayReadings = readingsByDay.get(day) ?? [];
    dayReadings.push(reading);
    readingsByDay.set(day, dayReadings);
  }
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
