import { buildTestQueue } from '../../../src/utils/compliance/testQueue';
import { buildPool, NOW_MS } from '../../support/builders';
import { buildSummaryOfReading } from '../../support/complianceBuilders';

const clock = { nowMs: NOW_MS, zone: { getUtcOffsetMinutes: () => 0 } };

function buildState(name, takenAt, testTimes = []) {
  const pool = buildPool({ name, testTimes, createdAt: '2027-01-01T00:00:00.000Z' });
  return { pool, summary: buildSummaryOfReading({ fc: 3, takenAt }), ranges: {}, units: 'us' };
}

it('lists a due test before the pool that has waited longest', () => {
  const states = [
    buildState('Recent', '2027-03-14T09:00:00.000Z'),
    buildState('Oldest', '2027-03-01T09:00:00.000Z'),
    buildState('Due', '2027-03-14T06:00:00.000Z', ['08:00']),
  ];

  const { tests } = buildTestQueue(states, clock);

  expect(tests.map((test) => test.state.pool.name)).toEqual(['Due', 'Oldest']);
});

it('counts the due tests that do not fit', () => {
  const states = Array.from({ length: 7 }, () => buildState('Due', '2027-03-14T06:00:00.000Z', ['08:00']));

  expect(buildTestQueue(states, clock).hiddenDueCount).toBe(2);
});
