import { assignColumns, reassignColumn } from '../../../src/utils/csv/assignColumns';
import { FILE_REFUSALS, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../../src/utils/csv/limits';
import { parseReadingsCsv } from '../../../src/utils/csv/parseReadingsCsv';
import { readTable } from '../../../src/utils/csv/readTable';
import { parseLines, readCsvFixture } from './parseHelpers';

describe('sample files', () => {
  it('reads a Pool Math export', () => {
    const { rows, errors } = parseReadingsCsv(readCsvFixture('pool-math.csv'), { units: 'metric' });

    expect(errors).toEqual([]);
    expect(rows).toMatchObject([
      { localTime: '2026-06-14T19:05', fc: 5.5, ph: 7.6, ta: 70, ch: 350, cya: 70, salt: 3200, tempF: 84 },
      { localTime: '2026-06-15T00:10', seconds: 30, ta: null, isBackwashed: true },
      { localTime: '2026-06-16T12:15', fc: 0, ph: null, isBackwashed: false },
    ]);
    expect(rows[0]?.note).toBe('After the storm, added 2" of water');
  });

  it('reads a spreadsheet with a title, empty rows and unknown columns', () => {
    const { rows, errors } = parseReadingsCsv(readCsvFixture('hotel-log.csv'), { units: 'us' });

    expect(rows).toMatchObject([
      { line: 4, localTime: '2025-08-22T17:05', cc: 0.5, cya: 30, bounds: { cya: 'below' }, initials: 'RK' },
      { line: 5, localTime: '2025-07-07T09:40', cc: 0.2, cya: 30, tempF: 82, initials: 'JM' },
      { line: 7, localTime: '2025-07-08T12:00', bounds: { ph: 'below', cya: 'above' }, initials: null },
    ]);
    expect(errors).toMatchObject([
      { line: 8, message: 'This row has no date.' },
      { line: 9, message: 'pH “74” is outside 0 to 14.' },
    ]);
  });

  it('reads a metric file with a byte-order mark, semicolons and decimal commas', () => {
    const { rows, errors } = parseReadingsCsv(readCsvFixture('metric-semicolon.csv'), { units: 'us' });

    expect(errors).toEqual([]);
    expect(rows).toMatchObject([
      { localTime: '2025-08-22T09:40', fc: 1.5, ph: 7.4, tds: 1200, tempF: 83.3 },
      { localTime: '2025-09-03T17:05', tds: 950, tempF: 100.4 },
    ]);
    expect(rows[0]?.flowGpm).toBeCloseTo(52.83, 2);
    expect(rows[0]?.filterPsi).toBeCloseTo(17.4, 1);
  });
});

describe('layout', () => {
  it.each([
    ['CR line endings', 'Date,pH,FC\r2025-07-07,7.4,2\r'],
    ['mixed line endings', 'Pool log\r\nDate,pH,FC\n2025-07-07,7.4,2\r\n'],
    ['tabs', 'Date\tpH\tFC\n2025-07-07\t7,4\t2'],
    ['a separator hint', 'sep=;\nDate;pH;FC\n2025-07-07;7,4;2'],
    ['spaces before quoted cells', 'Date, Weather, pH, FC\n2025-07-07, "Hot, dry", 7.4, 2'],
    ['export details above the header', 'Date,2025-08-01\nPool,Main\n\nDate,pH,FC\n2025-07-07,7.4,2'],
    [
      'a row of details above the header',
      'Pool:,Main,Date:,July,By:,JM,Site:,Roof\nDate,pH,FC\n2025-07-07,7.4,2',
    ],
    ['a row of targets', 'Date,pH,FC\nIdeal,7.2-7.8,2-4\n2025-07-07,7.4,2'],
    ['a month title', 'Date,pH,FC\nJuly 2025,,\n2025-07-07,7.4,2'],
    ['totals and a footer', 'Date,pH,FC\n2025-07-07,7.4,2\nAverage,7.4,2\nSignature: ____,,'],
    ['a row of dashes', 'Date,pH,FC\n,-,-\n2025-07-07,7.4,2'],
    ['a repeated header', 'Date,pH,FC\nDATE,PH,FC\n2025-07-07,7.4,2'],
    ['trailing separators', 'Date,pH,FC\n2025-07-07,7.4,2,,\n,,,,'],
    ['a timestamp under "Time"', 'Time,pH,FC\n2025-07-07 12:00,7.4,2'],
    ['a group name above the header', ',,Chlorine,\nDate,pH,Total,Free\n2025-07-07,7.4,,2'],
    ['names below a group name', 'Date,pH,Chlorine,\n,,Total,Free\n2025-07-07,7.4,2.5,2'],
  ])('reads a file with %s', (_name, text) => {
    expect(parseReadingsCsv(text, { units: 'us' })).toMatchObject({
      rows: [{ localTime: '2025-07-07T12:00', ph: 7.4, fc: 2 }],
      errors: [],
    });
  });

  it('takes units from a row below the header', () => {
    const { rows } = parseLines(['Date,FC,Temp', ',ppm,°C', '2025-07-07,2,38']);

    expect(rows).toMatchObject([{ fc: 2, tempF: 100.4 }]);
  });

  it('counts the lines inside a quoted note', () => {
    const { errors } = parseLines(['Date,pH,Notes', '2025-07-07,7.4,"one', 'two"', '', '2025-07-08,x,']);

    expect(errors).toMatchObject([{ line: 5 }]);
  });

  it('rejects a row that an unquoted decimal comma has shifted', () => {
    const { rows, errors } = parseLines(['Date,pH,FC', '2025-07-07,7,4,2']);

    expect(rows).toEqual([]);
    expect(errors[0]?.message).toContain('more cells than there are columns');
  });

  it('names the lines that an unclosed quotation mark hides', () => {
    const { rows, errors } = parseLines([
      'Date,pH,Notes',
      '2025-07-06,7,',
      '2025-07-07,7,"a',
      '2025-07-08,7,',
    ]);

    expect(rows).toHaveLength(1);
    expect(errors[0]?.message).toContain('lines 3 to 4');
  });

  it('stops at a header with other columns', () => {
    const { rows, errors } = parseLines(['Date,pH,FC', '2025-07-07,7.4,2', 'Date,FC,pH', '2025-08-07,2,7.4']);

    expect(rows).toHaveLength(1);
    expect(errors).toMatchObject([{ scope: 'column', line: 3 }]);
  });

  it('reports a second column for the same parameter', () => {
    const { rows, errors } = parseLines(['Date,pH AM,pH PM', '2025-07-07,7.4,7.6']);

    expect(rows).toMatchObject([{ ph: 7.4 }]);
    expect(errors).toMatchObject([{ scope: 'column', message: expect.stringContaining('“pH PM”') }]);
  });

  it('reports text between readings, which may start another pool', () => {
    expect(parseLines(['Date,pH', '2025-07-07,7.4', 'Spa', '2025-07-07,7.6']).errors).toMatchObject([
      { line: 3 },
    ]);
  });

  it('does not take a first row without a leading digit for units', () => {
    expect(parseLines(['Date,CYA', 'Jul 3 2025,<30 ppm', 'Jul 4 2025,40']).rows).toHaveLength(2);
  });

  it.each([
    ['above', [',,Chemicals added,', 'Date,pH,Calcium,Stabilizer,Initials']],
    ['beside that of the tests, above', [',Tests,Chemicals,', 'Date,pH,Calcium,Stabilizer,Initials']],
    ['in', ['Date,pH,Chemicals added,,Initials', ',,Calcium,Stabilizer,']],
  ])('does not read doses as results, with their group name %s the header', (_name, headerLines) => {
    const { rows } = parseLines([...headerLines, '2025-07-07,7.4,5,4,JM']);

    expect(rows).toMatchObject([{ ph: 7.4, ch: null, cya: null, initials: 'JM' }]);
  });

  it('gives each row its pool', () => {
    const { rows } = parseLines(['Pool,Date,pH', 'Main,2025-07-07,7.4', 'Spa,2025-07-07,7.6']);

    expect(rows.map((row) => row.poolName)).toEqual(['Main', 'Spa']);
  });
});

describe('column assignments', () => {
  it('reads every row of a file without a header once its columns are assigned', () => {
    const lines = ['2025-07-07,7.4', '2025-07-08,7.6'];
    const assignments = [
      { field: 'date' as const, unit: null },
      { field: 'ph' as const, unit: null },
    ];

    expect(parseLines(lines).errors).toMatchObject([{ scope: 'file' }]);
    expect(parseLines(lines, { assignments }).rows).toMatchObject([{ ph: 7.4 }, { ph: 7.6 }]);
  });

  it('moves a field to the column that the user chose', () => {
    const lines = ['Date,Chlorine,Strip', '2025-07-07,1,2'];
    const assignments = reassignColumn(parseLines(lines).assignments, 2, { field: 'fc', unit: 'ppm' });

    expect(assignments.map(({ field }) => field)).toEqual(['date', null, 'fc']);
    expect(parseLines(lines, { assignments }).rows).toMatchObject([{ fc: 2 }]);
  });

  it.each([
    ['pool', ['date', 'ph', null, null]],
    ['spa', ['date', null, 'ph', 'tempF']],
  ] as const)('takes only the %s columns from a sheet of a pool and a spa', (poolKind, expected) => {
    const table = readTable('Date,pH,Spa pH,Spa temp\n2025-07-07,7.4,7.6,102');

    expect(assignColumns(table, poolKind).map(({ field }) => field)).toEqual(expected);
  });

  it('keeps every column that is named as notes', () => {
    const { rows } = parseLines(['Date,pH,Notes,Corrective action', '2025-07-07,7.9,Cloudy,Acid']);

    expect(rows).toMatchObject([{ note: 'Cloudy\nAcid' }]);
  });

  it('joins several columns of notes', () => {
    const lines = ['Date,pH,Notes,Weather', '2025-07-07,7.4,Clear,Sunny'];
    const assignments = reassignColumn(parseLines(lines).assignments, 3, { field: 'note', unit: null });

    expect(parseLines(lines, { assignments }).rows).toMatchObject([{ note: 'Clear\nSunny' }]);
  });
});

describe('refusals', () => {
  const text = 'Date,pH,Temp °C\n2025-07-07,7.4,28\n';
  const repeatRow = (rowCount: number) => `Date,pH\n${'2025-07-07,7.4\n'.repeat(rowCount)}`;

  it.each([
    ['an empty file', '', FILE_REFUSALS.empty],
    ['a header alone', 'Date,pH\n', FILE_REFUSALS.empty],
    ['a workbook', 'PK\u0003\u0004\u0014\0\u0006', FILE_REFUSALS.notUtf8],
    ['UTF-16', Buffer.from(text, 'utf16le').toString(), FILE_REFUSALS.notUtf8],
    ['Windows-1252', Buffer.from(text, 'latin1').toString(), FILE_REFUSALS.notUtf8],
    ['too many characters', text.padEnd(MAX_FILE_BYTES + 1), FILE_REFUSALS.tooLarge],
    ['too many rows', repeatRow(MAX_ROW_COUNT + 1), FILE_REFUSALS.tooManyRows],
    ['too many columns', `Date,pH${',x'.repeat(500)}\n2025-07-07,7`, FILE_REFUSALS.tooManyColumns],
  ])('refuses %s', (_name, fileText, message) => {
    expect(parseReadingsCsv(fileText, { units: 'us' })).toMatchObject({
      rows: [],
      errors: [{ scope: 'file', message }],
    });
  });

  it('accepts exactly the row limit', () => {
    expect(parseReadingsCsv(repeatRow(MAX_ROW_COUNT), { units: 'us' }).rows.length).toBe(MAX_ROW_COUNT);
  });
});
