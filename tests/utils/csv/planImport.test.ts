import { createReadingContent, planImport, type ImportTarget } from '../../../src/utils/csv/planImport';
import { runTask } from '../../../src/utils/task';
import { buildReading, buildReadingVersion, NOW, NOW_MS, POOL_ID, PROPERTY_ID } from '../../support/builders';
import { parseLines } from './parseHelpers';

const DAYLIGHT_SAVING_START_MS = Date.parse('2026-03-08T07:00:00Z');
const getNewYorkOffset = (epochMs: number) => (epochMs < DAYLIGHT_SAVING_START_MS ? -300 : -240);

function planLines(lines: string[], target: Partial<ImportTarget> = {}) {
  const { rows } = parseLines(['Date,pH', ...lines]);
  const defaults = { poolId: POOL_ID, readings: [], nowMs: NOW_MS, getUtcOffsetMinutes: () => 0 };
  return runTask(planImport(rows, { ...defaults, ...target }));
}

function importLines(lines: string[]) {
  return planLines(lines).newReadings.map((planned) =>
    buildReading({ id: planned.id, ...createReadingContent(planned, 'JM') }),
  );
}

describe('duplicates', () => {
  const lines = ['2026-01-05 09:40,7.4', '2026-01-06 09:40,7.4'];

  it('adds nothing for a file that was imported before', () => {
    expect(planLines(lines, { readings: importLines(lines) })).toMatchObject({
      newReadings: [],
      presentCount: 2,
    });
  });

  it('derives the same ids on a device in another zone', () => {
    const { newReadings } = planLines(lines, { getUtcOffsetMinutes: getNewYorkOffset });

    expect(newReadings.map(({ id }) => id)).toEqual(importLines(lines).map(({ id }) => id));
  });

  it('derives other ids for another pool', () => {
    expect(planLines(lines, { poolId: PROPERTY_ID }).newReadings[0]?.id).not.toBe(importLines(lines)[0]?.id);
  });

  it('keeps two equal tests of one day', () => {
    const readings = importLines(['2026-01-05,7.4']);

    const plan = planLines(['2026-01-05,7.4', '2026-01-05,7.4'], { readings });

    expect(plan.presentCount).toBe(1);
    expect(plan.newReadings).toHaveLength(1);
    expect(plan.newReadings[0]?.id).not.toBe(readings[0]?.id);
  });

  it('matches a logged reading by its minute and values', () => {
    const readings = [buildReading({ takenAt: '2026-01-05T14:40:27.123Z', utcOffsetMinutes: -300, ph: 7.4 })];

    expect(planLines(lines, { readings }).presentCount).toBe(1);
  });

  it('matches the earlier version of an edited reading', () => {
    const takenAt = '2026-01-05T09:40:00.000Z';
    const readings = [
      buildReading({ takenAt, ph: 7.6, history: [buildReadingVersion({ takenAt, ph: 7.4 })] }),
    ];

    expect(planLines(lines, { readings }).presentCount).toBe(1);
  });

  it('leaves an imported reading deleted', () => {
    const readings = importLines(lines).map((reading) => ({ ...reading, deletedAt: NOW }));

    expect(planLines(lines, { readings })).toMatchObject({ newReadings: [], deletedCount: 2 });
  });
});

describe('times', () => {
  it.each([
    ['2026-03-08 01:30', '2026-03-08T06:30:00.000Z', -300],
    ['2026-03-08 03:30', '2026-03-08T07:30:00.000Z', -240],
    ['2026-01-05T09:40+01:00', '2026-01-05T08:40:00.000Z', 60],
    ['2026-01-05T09:40Z', '2026-01-05T09:40:00.000Z', -300],
  ])('resolves "%s" on a device in New York', (date, takenAt, utcOffsetMinutes) => {
    const plan = planLines([`${date},7.4`], { getUtcOffsetMinutes: getNewYorkOffset });

    expect(plan.newReadings).toMatchObject([{ takenAt, utcOffsetMinutes }]);
  });

  it.each(['2027-03-14 09:46', '2027-03-15'])('rejects "%s" as in the future', (date) => {
    expect(planLines([`${date},7.4`])).toMatchObject({
      newReadings: [],
      errors: [{ line: 2, message: expect.stringContaining('in the future') }],
    });
  });

  it('accepts today without a time before noon, and only once', () => {
    const readings = importLines(['2027-03-14,7.4']);

    expect(readings).toMatchObject([{ takenAt: NOW }]);
    expect(planLines(['2027-03-14,7.4'], { readings, nowMs: NOW_MS + 60_000 }).newReadings).toEqual([]);
  });
});

it('marks a reading whose row has no time', () => {
  const readings = importLines(['2026-01-05,7.4', '2026-01-06 12:00,7.4']);

  expect(readings.map(({ note }) => note)).toEqual(['Time not recorded', '']);
});
