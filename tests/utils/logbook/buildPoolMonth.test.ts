import { describePoolMonth } from '../../../src/utils/logbook/summary';
import {
  buildAddition,
  buildClosure,
  buildIncident,
  buildReading,
  buildReadingVersion,
} from '../../support/builders';
import { buildMarch, getMarchInstant } from '../../support/logbookBuilders';

function buildReadingOn(day: number, overrides = {}) {
  return buildReading({ takenAt: getMarchInstant(day), fc: 3, ...overrides });
}

function getRemarks(poolMonth, day: number) {
  return poolMonth.days[day - 1].rows.map((row) => row.remarks.map(({ text }) => text));
}

function getCellTexts(poolMonth, day: number) {
  return poolMonth.days[day - 1].rows[0].cells.map(({ text }) => text);
}

function getStatuses(poolMonth, fromDay: number, toDay: number) {
  return poolMonth.days.slice(fromDay - 1, toDay).map(({ status }) => status);
}

describe('time zones', () => {
  it('shows a reading at 23:30 on the last day by the clock at the pool', () => {
    const reading = buildReading({ takenAt: '2027-04-01T06:30:00.000Z', utcOffsetMinutes: -420, fc: 3 });

    const { days } = buildMarch({ readings: [reading] });

    expect(days[30]).toMatchObject({ label: 'Wed 31', rows: [{ time: '11:30 PM' }] });
  });

  it('uses the offset of each reading on the day that daylight saving time starts', () => {
    const readings = [
      buildReading({ takenAt: '2027-03-14T06:30:00.000Z', utcOffsetMinutes: -300, fc: 3 }),
      buildReading({ takenAt: '2027-03-15T03:30:00.000Z', utcOffsetMinutes: -240, fc: 3 }),
    ];

    const { days } = buildMarch({ readings });

    expect(days[13].rows.map(({ time }) => time)).toEqual(['1:30 AM', '11:30 PM']);
  });

  it('keeps the order of the hour that repeats when daylight saving time ends', () => {
    const readings = [
      buildReading({ takenAt: '2027-11-07T05:45:00.000Z', utcOffsetMinutes: -240, fc: 3 }),
      buildReading({ takenAt: '2027-11-07T06:15:00.000Z', utcOffsetMinutes: -300, fc: 3 }),
    ];

    const { days } = buildMarch({ readings }, { month: '2027-11', uses24HourClock: true });

    expect(days[6].rows.map(({ time }) => time)).toEqual(['01:45', '01:15']);
  });
});

describe('columns', () => {
  it('has only the columns that were used', () => {
    const { columns } = buildMarch({
      readings: [buildReadingOn(1), buildReadingOn(2, { orp: 700, isBackwashed: true })],
    });

    expect(columns.map(({ id }) => id)).toEqual(['fc', 'orp', 'isBackwashed']);
  });

  it('converts the headings, targets and values of a metric property', () => {
    const reading = buildReadingOn(1, { fc: null, tempF: 82.4, flowGpm: 100, filterPsi: 14.5 });

    const poolMonth = buildMarch({ readings: [reading] }, { units: 'metric' });

    expect(poolMonth.columns.map(({ printHeading }) => printHeading)).toEqual(['°C', 'L/min', 'kPa']);
    expect(poolMonth.columns[0].target).toBe('25.6–30');
    expect(getCellTexts(poolMonth, 1)).toEqual(['28', '378.5', '100']);
  });

  it('marks values outside the target with an arrow, and keeps test-kit bounds', () => {
    const reading = buildReadingOn(1, { fc: 4, ph: 7.9, cya: 30, bounds: { cya: 'below' }, lsi: -0.4 });

    expect(getCellTexts(buildMarch({ readings: [reading] }), 1)).toEqual([
      '4.0',
      '↑ 7.9',
      '↓ <30',
      '↓ −0.40',
    ]);
  });

  it('flags a main drain that is not visible', () => {
    const { days } = buildMarch({
      readings: [buildReadingOn(1, { isDrainVisible: false, isBackwashed: false })],
    });

    expect(days[0].rows[0].cells.map(({ flag }) => flag)).toEqual([null, 'failed', null]);
  });

  it('reports a reading with no chlorine even without a target', () => {
    const poolMonth = buildMarch({ readings: [buildReadingOn(1, { fc: 0 })] }, { ranges: {} });

    expect(poolMonth.days[0]).toMatchObject({
      status: 'outOfTarget',
      rows: [{ cells: [{ text: '0.0' }], remarks: [{ kind: 'alert', text: 'No free chlorine' }] }],
    });
  });
});

describe('days without a test', () => {
  it('counts only the days after the first reading and before today as missed', () => {
    const poolMonth = buildMarch({ readings: [buildReadingOn(2)] }, { today: '2027-03-04' });

    expect(getStatuses(poolMonth, 1, 5)).toEqual(['notDue', 'onTarget', 'missed', 'notDue', 'notDue']);
    expect(getRemarks(poolMonth, 3)).toEqual([['No test recorded']]);
  });

  it('counts the start of the month when the logbook began earlier', () => {
    const poolMonth = buildMarch({ readings: [buildReadingOn(2)] }, { hasEarlierRecords: true });

    expect(getStatuses(poolMonth, 1, 2)).toEqual(['missed', 'onTarget']);
  });

  it('does not count a closed day as missed, but counts an untested reopening', () => {
    const closure = buildClosure({
      closedAt: getMarchInstant(2),
      reopenedAt: getMarchInstant(4),
      reopenedInitials: 'RK',
    });

    const poolMonth = buildMarch(
      { readings: [buildReadingOn(1)], closures: [closure] },
      { today: '2027-03-05' },
    );

    expect(getStatuses(poolMonth, 2, 4)).toEqual(['closed', 'closed', 'missed']);
    expect([2, 3, 4].map((day) => getRemarks(poolMonth, day).flat())).toEqual([
      ['Closed: No chlorine'],
      ['Closed all day'],
      ['No test recorded', 'Reopened'],
    ]);
    expect(describePoolMonth(poolMonth)).toBe(
      'Mar 1–4 · Tested 1 of 2 days · closed 2 days · 100% of readings on target',
    );
  });

  it('applies a closure from an earlier month up to today', () => {
    const closures = [buildClosure({ closedAt: '2026-10-01T08:00:00.000Z' })];

    const poolMonth = buildMarch({ closures }, { today: '2027-03-02', hasEarlierRecords: true });

    expect(getStatuses(poolMonth, 1, 3)).toEqual(['closed', 'closed', 'notDue']);
  });

  it('has no rows for a month without records', () => {
    expect(buildMarch({}, { hasEarlierRecords: true }).days.flatMap(({ rows }) => rows)).toEqual([]);
  });
});

describe('remarks', () => {
  it('shows additions of the same day on their reading, with the strength and other initials', () => {
    const reading = buildReadingOn(1);
    const additions = [
      buildAddition({ readingId: reading.id, addedAt: getMarchInstant(1, '08:10') }),
      buildAddition({
        readingId: reading.id,
        addedAt: getMarchInstant(1, '23:59'),
        strengthPercent: 20,
        initials: 'RK',
      }),
    ];

    expect(getRemarks(buildMarch({ readings: [reading], additions }), 1)).toEqual([
      ['Added 26 fl oz muriatic acid, 26 fl oz muriatic acid 20% (RK)'],
    ]);
  });

  it('gives an addition of a later day its own row, which is not a test', () => {
    const reading = buildReadingOn(1);
    const additions = [buildAddition({ readingId: reading.id, addedAt: getMarchInstant(2, '00:05') })];

    const poolMonth = buildMarch({ readings: [reading], additions });

    expect(getRemarks(poolMonth, 1)).toEqual([[]]);
    expect(getRemarks(poolMonth, 2)).toEqual([['No test recorded'], ['Added 26 fl oz muriatic acid']]);
  });

  it('marks late, imported and edited readings', () => {
    const history = [buildReadingVersion({ takenAt: getMarchInstant(3), fc: 3, ph: 7.7 })];
    const readings = [
      buildReadingOn(1, { createdAt: getMarchInstant(2, '15:05') }),
      buildReadingOn(2, { createdAt: getMarchInstant(20), source: 'import' }),
      buildReadingOn(3, { ph: 7.5, history, editorInitials: 'RK', updatedAt: getMarchInstant(8) }),
    ];

    const poolMonth = buildMarch({ readings });

    expect([1, 2, 3].flatMap((day) => getRemarks(poolMonth, day).flat())).toEqual([
      'Entered late: Mar 2, 3:05 PM',
      'Imported',
      'Edited Mar 8 by RK: pH was 7.7',
    ]);
  });

  it('describes an incident and its hold', () => {
    const incident = buildIncident({
      holdStartedAt: getMarchInstant(14, '10:00'),
      resolvedAt: getMarchInstant(14, '10:25'),
    });

    expect(getRemarks(buildMarch({ incidents: [incident] }), 14)).toEqual([
      [
        'Contamination incident: formed stool',
        'Hold 2 ppm for 25 minutes. Hold started Mar 14, 10:00 AM. Ended Mar 14, 10:25 AM.',
      ],
    ]);
  });

  it.each([null, getMarchInstant(14, '10:01')])(
    'reports an incomplete hold that started at %s',
    (holdStartedAt) => {
      const incident = buildIncident({ holdStartedAt, resolvedAt: getMarchInstant(14, '10:25') });

      expect(getRemarks(buildMarch({ incidents: [incident] }), 14)[0]).toContain(
        'The hold was not completed',
      );
    },
  );
});
