import { describePoolMonth } from '../../../src/utils/logbook/summary';
import { buildDailyReadings, buildMarch } from '../../support/logbookBuilders';

it.each([
  ['the whole month', 1, 31, '2027-04-01', 'Tested 31 of 31 days'],
  ['a logbook that began in the month', 20, 12, '2027-04-01', 'Mar 20–31 · Tested 12 of 12 days'],
  ['a month in progress', 1, 9, '2027-03-10', 'Mar 1–9 · Tested 9 of 9 days'],
  ['one day', 1, 1, '2027-03-01', 'Mar 1 · Tested 1 of 1 day'],
])('names the counted days of %s', (_name, firstDay, dayCount, today, expected) => {
  const readings = buildDailyReadings('2027-03-01', 31, 1).slice(firstDay - 1, firstDay - 1 + dayCount);

  expect(describePoolMonth(buildMarch({ readings }, { today }))).toBe(
    `${expected} · 100% of readings on target`,
  );
});
