import { buildReminders } from '../../../src/utils/compliance/reminders';
import { getTestStatus } from '../../../src/utils/compliance/testSchedule';
import { getEpochMs } from '../../../src/utils/time/localTime';
import { buildClosure, buildIncident, buildPool, NOW, NOW_MS, POOL_ID } from '../../support/builders';
import { buildSummaryOfReading } from '../../support/complianceBuilders';

const clock = { nowMs: NOW_MS, zone: { getUtcOffsetMinutes: () => 0 } };
const pool = buildPool({ testTimes: ['08:00', '16:00'], createdAt: '2027-01-01T00:00:00.000Z' });
const getTodayMs = (time) => Date.parse(`2027-03-14T${time}:00Z`);
const buildSummary = (time, overrides) =>
  buildSummaryOfReading({ fc: 3, takenAt: `2027-03-14T${time}:00.000Z` }, overrides);

describe('getTestStatus', () => {
  it('is due when no reading covers the last scheduled time', () => {
    expect(getTestStatus(pool, buildSummary('06:00'), clock)).toEqual({
      kind: 'due',
      scheduledMs: getTodayMs('08:00'),
    });
  });

  it('counts a reading shortly before the scheduled time', () => {
    expect(getTestStatus(pool, buildSummary('07:45'), clock)).toEqual({
      kind: 'upcoming',
      scheduledMs: getTodayMs('16:00'),
    });
  });

  it('is never due while the pool is closed', () => {
    expect(getTestStatus(pool, buildSummary('06:00', { activeClosure: buildClosure() }), clock).kind).toBe(
      'unscheduled',
    );
  });

  it('is not due for a time before the pool was created', () => {
    expect(getTestStatus({ ...pool, createdAt: NOW }, buildSummary('06:00'), clock).kind).toBe('upcoming');
  });
});

it('keeps the wall-clock time on the day that daylight saving starts', () => {
  const zone = { getUtcOffsetMinutes: (epochMs) => (epochMs < getTodayMs('07:00') ? -300 : -240) };

  expect(getEpochMs('2027-03-14', '06:00', zone)).toBe(getTodayMs('10:00'));
});

describe('buildReminders', () => {
  function getFireTimes(summary, overrides = {}) {
    const pools = [{ pool, summary, propertyName: 'Harbor Hotel' }];
    const input = { pools, areTestRemindersEnabled: false, retestReminders: {}, ...clock, ...overrides };
    return buildReminders(input).map((reminder) => reminder.fireAtMs);
  }

  it('schedules nothing for a user who has not opted in', () => {
    expect(getFireTimes(buildSummary('08:00'))).toEqual([]);
  });

  it('starts with the next scheduled time', () => {
    expect(getFireTimes(buildSummary('08:00'), { areTestRemindersEnabled: true })[0]).toBe(
      getTodayMs('16:00'),
    );
  });

  it('drops the reminder of a test that a reading covers', () => {
    const fireTimes = getFireTimes(buildSummary('15:45'), {
      areTestRemindersEnabled: true,
      nowMs: getTodayMs('15:50'),
    });

    expect(fireTimes).not.toContain(getTodayMs('16:00'));
  });

  it('stays within the 64 notifications that iOS keeps', () => {
    const testTimes = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
    const pools = [
      { pool: { ...pool, testTimes }, summary: buildSummary('08:00'), propertyName: 'Harbor Hotel' },
    ];

    expect(getFireTimes(null, { areTestRemindersEnabled: true, pools })).toHaveLength(60);
  });

  it('schedules a retest without the opt-in', () => {
    const retestReminders = { [POOL_ID]: getTodayMs('11:00') };

    expect(getFireTimes(buildSummary('09:30'), { retestReminders })).toEqual([getTodayMs('11:00')]);
  });

  it('schedules the end of a contamination hold', () => {
    const summary = buildSummary('09:30', { activeIncident: buildIncident({ holdStartedAt: NOW }) });

    expect(getFireTimes(summary)).toEqual([getTodayMs('10:05')]);
  });
});
