import type { CsvOptions } from '../../../src/utils/csv/types';
import { parseCell, parseLines } from './parseHelpers';

function parseDates(dates: string[], options: Partial<CsvOptions> = {}) {
  const { rows, errors } = parseLines(['Date\tpH', ...dates.map((date) => `${date}\t7.5`)], options);
  return { rows, errors, days: rows.map((row) => row.localTime.slice(0, 10)) };
}

describe('date formats', () => {
  it.each([
    ['2025-08-22', '2025-08-22T12:00'],
    ['2025/8/22 9:40', '2025-08-22T09:40'],
    ['20250822', '2025-08-22T12:00'],
    ['2025-08-22T09:40:15.250', '2025-08-22T09:40'],
    ['8/22/25 12:05 am', '2025-08-22T00:05'],
    ['22.08.2025, 17:05', '2025-08-22T17:05'],
    ['22-Aug-25', '2025-08-22T12:00'],
    ['Friday, August 22nd, 2025 at 9:40\u202FPM', '2025-08-22T21:40'],
    ['Sept. 3, 2025', '2025-09-03T12:00'],
    ['Mo, 14.07.2025', '2025-07-14T12:00'],
    ['3. März 2025', '2025-03-03T12:00'],
    ['lundi 14 juil. 2025', '2025-07-14T12:00'],
    ['29/02/2024', '2024-02-29T12:00'],
    ['45891', '2025-08-22T12:00'],
    ['45891.402777778', '2025-08-22T09:40'],
  ])('reads "%s"', (date, localTime) => {
    expect(parseDates([date]).rows).toMatchObject([{ localTime }]);
  });

  it.each([
    '2025-02-29',
    '2025-13-01',
    '31/31/2025',
    '8/22',
    'Aug 22',
    '3 jui 2025',
    '0025-08-22',
    '2025-08-22 25:00',
    '7',
  ])('rejects "%s"', (date) => {
    expect(parseDates([date]).errors).toMatchObject([{ line: 2, message: expect.stringContaining(date) }]);
  });

  it.each([
    ['2025-08-22T09:40:00-05:00', { localTime: '2025-08-22T09:40', utcOffsetMinutes: -300, isUtc: false }],
    ['2025-08-22T09:40:00Z', { localTime: '2025-08-22T09:40', utcOffsetMinutes: 0, isUtc: true }],
    ['1755855600', { localTime: '2025-08-22T09:40', utcOffsetMinutes: 0, isUtc: true }],
    ['2025-08-22 9:40 AM EDT', { localTime: '2025-08-22T09:40', utcOffsetMinutes: null }],
  ])('reads the offset of "%s"', (date, expected) => {
    expect(parseDates([date]).rows).toMatchObject([expected]);
  });
});

describe('time column', () => {
  it.each([
    ['9:40', '09:40'],
    ['5:05:30 p.m.', '17:05'],
    ['5pm', '17:00'],
    ['12:00 AM', '00:00'],
    ['0940', '09:40'],
    ['17h05', '17:05'],
    ['14h', '14:00'],
    ['Noon', '12:00'],
    ['0.75', '18:00'],
    ['1899-12-30 09:40:00', '09:40'],
  ])('reads "%s"', (time, expected) => {
    expect(parseCell('Time', time).row?.localTime).toBe(`2025-07-07T${expected}`);
  });

  it.each(['2', '9:60', '13:00 AM', 'lunch'])('rejects "%s"', (time) => {
    expect(parseCell('Time', time).error?.message).toContain('is not a time of day');
  });

  it.each(['AM/PM', ''])('takes AM and PM from the next column, named "%s"', (header) => {
    const { rows } = parseLines([`Date,Time,${header},pH`, '2025-07-07,4:00,PM,7.4']);

    expect(rows).toMatchObject([{ localTime: '2025-07-07T16:00' }]);
  });

  it('keeps a part of the day as a note', () => {
    expect(parseCell('Time', 'Morning').row).toMatchObject({ hasTime: false, note: 'Morning' });
  });

  it('reports afternoon hours without AM or PM', () => {
    const { errors } = parseLines(['Date,Time,pH', '2025-07-07,9:00,7.4', '2025-07-07,1:00,7.4']);

    expect(errors).toMatchObject([{ scope: 'column', message: expect.stringContaining('1:00 AM') }]);
  });

  it('accepts a night hour among 24-hour times', () => {
    expect(parseLines(['Date,Time,pH', '2025-07-07,1:00,7.4', '2025-07-07,13:00,7.4']).errors).toEqual([]);
  });
});

describe('day and month order', () => {
  it('settles month first from one date', () => {
    expect(parseDates(['7/8/2025', '08/22/2025']).days).toEqual(['2025-07-08', '2025-08-22']);
  });

  it('settles day first from one date', () => {
    expect(parseDates(['7/8/2025', '22/08/2025']).days).toEqual(['2025-08-07', '2025-08-22']);
  });

  it('settles the order from a pattern in the header', () => {
    const { rows } = parseLines(['Date (DD/MM/YYYY),pH', '03/04/2025,7.5']);

    expect(rows).toMatchObject([{ localTime: '2025-04-03T12:00' }]);
  });

  it.each(['us', 'metric'] as const)('asks when no date settles it, in %s units', (units) => {
    expect(parseDates(['03/04/2025'], { units })).toMatchObject({
      rows: [],
      errors: [{ line: 2, question: 'dateOrder', message: expect.stringContaining('“03/04/2025”') }],
    });
  });

  it('needs no answer for a date that reads the same both ways', () => {
    expect(parseDates(['7/7/2025'])).toMatchObject({ days: ['2025-07-07'], errors: [] });
  });

  it('applies the answer', () => {
    expect(parseDates(['03/04/2025'], { dateOrder: 'dayFirst' }).days).toEqual(['2025-04-03']);
  });

  it('asks when dates contradict each other and one has two meanings', () => {
    const { rows, errors } = parseDates(['8/22/2025', '8/23/2025', '24/8/2025', '3/4/2025']);

    expect(rows).toEqual([]);
    expect(errors.every(({ question }) => question === 'dateOrder')).toBe(true);
  });

  it('refuses dates that seem to start with a two-digit year', () => {
    expect(parseDates(['25-07-03', '25-07-04'])).toMatchObject({
      rows: [],
      errors: [{ scope: 'file', message: expect.stringContaining('may start with the year') }],
    });
  });

  it('reads a monthly log with two-digit years', () => {
    expect(parseDates(['15/12/24', '15/01/25']).days).toEqual(['2024-12-15', '2025-01-15']);
  });

  it('rejects the one date that contradicts the others', () => {
    expect(parseDates(['8/22/2025', '8/23/2025', '24/8/2025'])).toMatchObject({
      days: ['2025-08-22', '2025-08-23'],
      errors: [{ line: 4, message: expect.stringContaining('month first') }],
    });
  });
});
