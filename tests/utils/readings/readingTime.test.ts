import { getRestoreDayCount, getTimeAheadMs, isEnteredLate } from '../../../src/utils/readings/readingTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time/localTime';
import { buildReading, NOW, NOW_MS } from '../../support/builders';

const getInstant = (offsetMs: number) => new Date(NOW_MS + offsetMs).toISOString();

it.each([
  ['manual', HOUR_MS, false],
  ['manual', HOUR_MS + 1, true],
  ['import', DAY_MS, false],
] as const)(
  'isEnteredLate of a %s reading created %d ms after its time is %s',
  (source, delayMs, expected) => {
    expect(isEnteredLate(buildReading({ source, createdAt: getInstant(delayMs) }))).toBe(expected);
  },
);

it.each([
  [null, null],
  [getInstant(-5 * MINUTE_MS), null],
  [getInstant(-HOUR_MS), HOUR_MS],
])('getTimeAheadMs with receivedAt %s is %s', (receivedAt, expected) => {
  expect(getTimeAheadMs({ takenAt: NOW, receivedAt })).toBe(expected);
});

it.each([
  [0, 90],
  [90 * DAY_MS - 1, 1],
  [90 * DAY_MS, 0],
])('getRestoreDayCount %d ms after the deletion is %d', (elapsedMs, expected) => {
  expect(getRestoreDayCount(NOW, NOW_MS + elapsedMs)).toBe(expected);
});
