import fc from 'fast-check';
import { getDefaultTargets } from '../../../src/utils/targets/poolDefaults';
import { getRecentSpan } from '../../../src/utils/time/daySpan';
import {
  calculateChartLayout,
  findNearestPoint,
  listLabeledOutliers,
} from '../../../src/utils/trends/chartLayout';
import { describeChart, describeSeriesShare } from '../../../src/utils/trends/describeSeries';
import { createMetric } from '../../../src/utils/trends/metrics';
import { reducePoints } from '../../../src/utils/trends/reduction';
import { buildSeries, listTimedReadings } from '../../../src/utils/trends/series';
import { getTimeDomain, listTimeTicks } from '../../../src/utils/trends/span';
import { calculateValueAxis } from '../../../src/utils/trends/valueAxis';
import { buildPool, buildReading } from '../../support/builders';
import { buildDailyReadings, getMarchInstant } from '../../support/logbookBuilders';

const RANGES = getDefaultTargets(buildPool());
const WEEK = getTimeDomain(getRecentSpan('2027-03-14', 7));
const CHART_WIDTH = 324;

function buildWeekSeries(metricId, values: number[], units = 'us') {
  const readings = values.map((value, index) =>
    buildReading({ takenAt: getMarchInstant(8 + index), [metricId]: value }),
  );
  return buildSeries(listTimedReadings(readings, WEEK), createMetric(metricId, RANGES, units));
}

function getAxis(metricId, values: number[]) {
  return calculateValueAxis(values, createMetric(metricId, RANGES, 'us'));
}

describe('series', () => {
  it('takes the readings of the span by the clock at the pool', () => {
    const instants = ['2027-03-08T07:59', '2027-03-08T08:00', '2027-03-15T07:59', '2027-03-15T08:00'];
    const readings = instants.map((instant) =>
      buildReading({ takenAt: `${instant}:00.000Z`, utcOffsetMinutes: -480 }),
    );

    expect(listTimedReadings(readings, WEEK).map(({ reading }) => reading)).toEqual(readings.slice(1, 3));
  });

  it('plots 0 and skips a blank', () => {
    expect(buildWeekSeries('fc', [0, null, 3]).points.map(({ value }) => value)).toEqual([0, 3]);
  });

  it('converts the values and the band of a metric property', () => {
    const { points, metric } = buildWeekSeries('tempF', [86], 'metric');

    expect(points).toMatchObject([{ value: 30, status: 'onTarget' }]);
    expect(metric.band).toEqual({ min: 25.6, max: 30 });
  });

  it('describes the share on target, or only the count without a target', () => {
    expect(describeSeriesShare(buildWeekSeries('lsi', [0, 0.3, 0.31]))).toBe('66% on target · 3 readings');
    expect(describeSeriesShare(buildWeekSeries('flowGpm', [85]))).toBe('1 reading');
  });

  it('summarizes a chart for a screen reader', () => {
    expect(describeChart(buildWeekSeries('fc', [3, 1, 3.6]))).toBe(
      'Free chlorine chart. 3 readings from 1.0 to 3.6 ppm. Target 2 to 4 ppm. 1 out of target.',
    );
  });
});

describe('value axis', () => {
  it('stays readable with chlorine of 2, 3 and 900, and draws 900 on its edge with a label', () => {
    const { axis, points, plot } = calculateChartLayout(
      buildWeekSeries('fc', [2, 3, 900]),
      WEEK,
      CHART_WIDTH,
    );

    expect(axis.ticks).toEqual([2, 3, 4]);
    expect(listLabeledOutliers(points)).toMatchObject([{ y: plot.top, edge: 'top', point: { value: 900 } }]);
  });

  it('does not go below 0 for a target of 0 to 0.4', () => {
    expect(getAxis('cc', [0, 0.2]).ticks).toEqual([0, 0.2, 0.4]);
  });

  it('goes below 0 for the LSI', () => {
    expect(getAxis('lsi', [-0.6]).min).toBeLessThanOrEqual(-0.6);
  });

  it.each([[[85]], [[85, 85, 85]]])('draws %j without a target inside the axis', (values) => {
    const { min, max } = getAxis('flowGpm', values);

    expect(min).toBeLessThan(85);
    expect(max).toBeGreaterThan(85);
  });

  it('includes values that are all far from the target', () => {
    expect(getAxis('ta', [400, 410, 420]).max).toBeGreaterThanOrEqual(420);
  });

  it('always has 2 to 4 ticks, holds the band and starts at 0 or above', () => {
    const value = fc.integer({ min: 0, max: 10_000_000 }).map((hundredths) => hundredths / 100);
    const band = fc.option(
      fc.tuple(value, value).map((ends) => ({ min: Math.min(...ends), max: Math.max(...ends) })),
    );

    fc.assert(
      fc.property(fc.array(value, { minLength: 1 }), band, (values, band) => {
        const { min, max, ticks } = calculateValueAxis(values, { band, axisFloor: 0 });

        expect([2, 3, 4]).toContain(ticks.length);
        expect(min).toBeGreaterThanOrEqual(0);
        expect(min).toBeLessThanOrEqual(band?.min ?? Infinity);
        expect(max).toBeGreaterThanOrEqual(band?.max ?? 0);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('reduction', () => {
  const domain = getTimeDomain({ fromDay: '2024-01-01', toDay: '2026-12-31' });

  it('keeps the excursions of three years at 12 readings a day', () => {
    const readings = buildDailyReadings('2024-01-01', 1096, 12);
    const excursions = new Map([
      [100, 1.9],
      [101, 4.1],
      [7000, 0],
      [13_000, 900],
    ]);
    excursions.forEach((value, index) => (readings[index].fc = value));
    const { points } = buildSeries(listTimedReadings(readings, domain), createMetric('fc', RANGES, 'us'));

    const reduced = reducePoints(points);

    expect(reduced.length).toBeLessThanOrEqual(122);
    expect(reduced.filter(({ status }) => status !== 'onTarget').map(({ value }) => value)).toEqual([
      ...excursions.values(),
    ]);
    expect([reduced[0], reduced.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  it('keeps a test-kit bound that is an excursion among equal values', () => {
    const readings = buildDailyReadings('2024-01-01', 500, 1).map((reading) => ({ ...reading, cya: 30 }));
    readings[251].bounds = { cya: 'below' };
    const { points } = buildSeries(listTimedReadings(readings, domain), createMetric('cya', RANGES, 'us'));

    expect(reducePoints(points).map(({ status }) => status)).toContain('low');
  });
});

describe('time axis', () => {
  it('spaces points by their time, not by their order', () => {
    const [first, second, third] = calculateChartLayout(
      buildWeekSeries('fc', [3, 3, null, null, 3]),
      WEEK,
      CHART_WIDTH,
    ).points;

    expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
  });

  it.each([
    [7, ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']],
    [30, ['Feb 16', 'Feb 22', 'Feb 28', 'Mar 6', 'Mar 12']],
    [1096, ['Jul ’24', 'Feb ’25', 'Sep ’25', 'Apr ’26', 'Nov ’26']],
  ])('labels %i days', (dayCount, expected) => {
    const ticks = listTimeTicks(getTimeDomain(getRecentSpan('2027-03-14', dayCount)), 5, false);

    expect(ticks.map(({ label }) => label)).toEqual(expected);
  });

  it('labels one day in the 24-hour clock', () => {
    const ticks = listTimeTicks(getTimeDomain(getRecentSpan('2027-03-14', 1)), 5, true);

    expect(ticks.map(({ label }) => label)).toEqual(['06:00', '12:00', '18:00']);
  });
});

describe('taps', () => {
  const { points } = calculateChartLayout(buildWeekSeries('fc', [2, 4]), WEEK, CHART_WIDTH);

  it('finds the point nearest to a tap that misses it', () => {
    expect(findNearestPoint(points, { x: points[1].x + 15, y: points[1].y - 15 })?.value).toBe(4);
  });

  it('finds nothing far from every point', () => {
    expect(findNearestPoint(points, { x: CHART_WIDTH, y: 0 })).toBeNull();
  });
});
