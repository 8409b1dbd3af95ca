import { formatDateTime, formatDuration, formatTimeOfDay } from '../../../src/utils/time/formatTime';
import { NOW_MS } from '../../support/builders';

const context = { now: { at: NOW_MS, utcOffsetMinutes: 0 }, uses24HourClock: false };

it.each([
  ['2027-03-14T08:05:00.000Z', 0, 'Today, 8:05 AM'],
  ['2027-03-14T04:30:00.000Z', -300, 'Yesterday, 11:30 PM'],
  ['2027-03-08T12:00:00.000Z', 0, 'Mar 8, 12:00 PM'],
  ['2026-12-31T00:10:00.000Z', 0, 'Dec 31, 2026, 12:10 AM'],
])('formats %s at offset %d as %p', (at, utcOffsetMinutes, expected) => {
  expect(formatDateTime({ at, utcOffsetMinutes }, context)).toBe(expected);
});

it('keeps the 24-hour form when the phone uses it', () => {
  expect(formatTimeOfDay('16:30', true)).toBe('16:30');
});

it.each([
  [25, '25 minutes'],
  [60, '1 hour'],
  [765, '12 hours 45 minutes'],
])('formats %d minutes as %p', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
