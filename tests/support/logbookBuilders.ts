import { calculateLsi } from '../../src/utils/chemistry/lsi';
import { buildPoolMonth } from '../../src/utils/logbook/buildPoolMonth';
import type { Logbook, PoolMonth, PoolMonthInput } from '../../src/utils/logbook/types';
import type { PoolRecords, Reading } from '../../src/utils/records/types';
import { getDefaultTargets } from '../../src/utils/targets/poolDefaults';
import { DAY_MS, HOUR_MS } from '../../src/utils/time/localTime';
import { buildPool, buildPoolRecords, buildReading, MONTH } from './builders';

/** Returns an instant in March 2027. `time` is UTC. */
export function getMarchInstant(day: number, time = '08:00') {
  return `${MONTH}-${String(day).padStart(2, '0')}T${time}:00.000Z`;
}

/** Builds March 2027 of a default pool, as seen on April 1. */
export function buildMarch(records: Partial<PoolRecords>, overrides: Partial<PoolMonthInput> = {}) {
  const { pool = buildPool() } = overrides;
  return buildPoolMonth({
    pool,
    ranges: getDefaultTargets(pool),
    records: buildPoolRecords(records),
    month: MONTH,
    today: '2027-04-01',
    hasEarlierRecords: false,
    units: 'us',
    uses24HourClock: false,
    ...overrides,
  });
}

export function buildLogbook(pools: PoolMonth[], overrides: Partial<Logbook> = {}): Logbook {
  return {
    propertyName: 'Harbor Hotel',
    month: MONTH,
    exportDay: '2027-04-01',
    units: 'us',
    pools,
    ...overrides,
  };
}

/** Returns on-target readings from 8:00 UTC on `firstDay`. The first of each week is a full test. */
export function buildDailyReadings(firstDay: string, dayCount: number, readingsPerDay: number): Reading[] {
  return Array.from({ length: dayCount * readingsPerDay }, (_, index) => {
    const dayIndex = Math.floor(index / readingsPerDay);
    const hour = 8 + ((index % readingsPerDay) * 12) / readingsPerDay;
    const isFullTest = index % (7 * readingsPerDay) === 0;
    const reading = buildReading({
      takenAt: new Date(Date.parse(firstDay) + dayIndex * DAY_MS + hour * HOUR_MS).toISOString(),
      initials: index % 2 === 0 ? 'JM' : 'RK',
      fc: [3, 2.6, 3.4, 3, 2.4, 3.6, 3.2][index % 7],
      ph: [7.4, 7.5, 7.5, 7.6, 7.4][index % 5],
      cc: 0.2,
      tempF: 82 + (index % 2),
      flowGpm: 85,
      filterPsi: 14,
      ...(isFullTest && { ta: 100, ch: 300, cya: 30, tds: 1000 }),
    });
    return { ...reading, lsi: calculateLsi(reading).value ?? null };
  });
}
