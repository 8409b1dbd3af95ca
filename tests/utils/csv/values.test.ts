import type { CsvOptions } from '../../../src/utils/csv/types';
import { parseCell, parseLines } from './parseHelpers';

function parseTemperatures(cells: string[], options: Partial<CsvOptions> = {}) {
  const { rows, errors } = parseLines(['Date,Temp', ...cells.map((cell) => `2025-07-07,${cell}`)], options);
  return { errors, values: rows.map((row) => row.tempF) };
}

describe('test results', () => {
  it.each([
    ['FC', '0', { fc: 0 }],
    ['FC', '.5', { fc: 0.5 }],
    ['FC', '1,250', { fc: 1.25 }],
    ['FC', '２.５', { fc: 2.5 }],
    ['FC', '2.5E+00', { fc: 2.5 }],
    ['FC', '2.5 mg/L', { fc: 2.5 }],
    ['FC', 'N/A', { fc: null }],
    ['CC', '#VALUE!', { cc: null }],
    ['FC', '—', { fc: null }],
    ['CYA', '< 30 ppm', { cya: 30, bounds: { cya: 'below' } }],
    ['CYA', '100+', { cya: 100, bounds: { cya: 'above' } }],
    ['TDS', '1,200', { tds: 1200 }],
    ['TDS', '1\u00A0200,5', { tds: 1200.5 }],
    ['TA', '100.000', { ta: 100 }],
    ['Salt', '3.2 ppt', { salt: 3200 }],
    ['Temp °F', '28°C', { tempF: 82.4 }],
    ['Temp', '82°', { tempF: 82 }],
    ['Main drain visible', 'Y', { isDrainVisible: true }],
  ])('reads %s "%s"', (header, cell, expected) => {
    expect(parseCell(header, cell).row).toMatchObject(expected);
  });

  it.each([
    ['FC', '1-3', 'Free chlorine “1-3” is not a number.'],
    ['FC', 'none', 'Free chlorine “none” is not a number.'],
    ['FC', '2 oz', 'Free chlorine “2 oz” is not a number.'],
    ['FC', '2 psi', 'Free chlorine “2 psi” is not a number.'],
    ['FC', '-1', 'Free chlorine “-1” is outside 0 to 100,000 ppm.'],
    ['Temp °C', '82', 'Temperature “82” is outside 0 to 50 °C.'],
    ['TDS', '1.200', 'TDS “1.200” can mean 1.2 or 1200. Write it without a thousands separator.'],
    ['Bathers', '2.5', 'Bathers “2.5” is not a whole number.'],
    ['Backwashed', 'soon', 'Filter backwashed “soon” is not Yes or No.'],
  ])('rejects %s "%s"', (header, cell, message) => {
    expect(parseCell(header, cell)).toEqual({ row: undefined, error: { scope: 'row', line: 2, message } });
  });

  it('does not read a salt meter’s 3.2 as ppm', () => {
    expect(parseCell('Salt', '3.2')).toMatchObject({
      row: undefined,
      error: { message: expect.stringContaining('Salt (ppt)') },
    });
  });

  it('reads flow without a unit in the given unit system', () => {
    expect(parseCell('Flow', '100', { units: 'metric' }).row?.flowGpm).toBeCloseTo(26.42, 2);
  });

  it('rejects a row without a test result', () => {
    const { errors } = parseLines(['Date,pH,Backwashed', '2025-07-07,,True']);

    expect(errors).toMatchObject([{ line: 2, message: 'This row has no test result.' }]);
  });
});

describe('total chlorine', () => {
  const parseChlorine = (cells: string) => parseLines(['Date,pH,TC,FC,CC', `2025-07-07,7.5,${cells}`]);

  it('gives combined chlorine', () => {
    expect(parseChlorine('2.7,2.5,').rows).toMatchObject([{ fc: 2.5, cc: 0.2 }]);
  });

  it('passes its bound to combined chlorine', () => {
    expect(parseChlorine('>5,3,').rows).toMatchObject([{ cc: 2, bounds: { cc: 'above' } }]);
  });

  it('does not replace measured combined chlorine', () => {
    expect(parseChlorine('3,2.5,0.4').rows).toMatchObject([{ cc: 0.4 }]);
  });

  it('is kept in the note when free chlorine is blank', () => {
    expect(parseChlorine('3,,').rows).toMatchObject([{ fc: null, cc: null, note: 'Total chlorine 3.0 ppm' }]);
  });

  it('is an error below free chlorine', () => {
    expect(parseChlorine('2,2.5,').errors[0]?.message).toContain('is below free chlorine');
  });
});

describe('temperature unit', () => {
  it('settles °F from one value', () => {
    expect(parseTemperatures(['45', '82'], { units: 'metric' }).values).toEqual([45, 82]);
  });

  it('settles °C from one value', () => {
    expect(parseTemperatures(['35', '28']).values).toEqual([95, 82.4]);
  });

  it.each(['us', 'metric'] as const)('asks when every value fits both, in %s units', (units) => {
    expect(parseTemperatures(['38'], { units })).toMatchObject({
      values: [],
      errors: [{ question: 'temperatureUnit', message: expect.stringContaining('°F or °C') }],
    });
  });

  it('applies the answer', () => {
    expect(parseTemperatures(['38'], { temperatureUnit: 'celsius' }).values).toEqual([100.4]);
  });

  it('does not take 0 as evidence of °C', () => {
    expect(parseTemperatures(['0', '45']).values).toEqual([]);
  });

  it('rejects a mistyped value instead of reading it as °C', () => {
    expect(parseTemperatures(['82', '8', '84'])).toMatchObject({
      values: [82, 84],
      errors: [{ line: 3, message: 'Temperature “8” is outside 32 to 122 °F.' }],
    });
  });
});

describe('text', () => {
  it.each([
    ['j.m.', 'JM'],
    ['Pool staff', 'PS'],
    ['Staff, Pool', 'PS'],
    ['JM/RK', 'JMRK'],
    ['Lifeguard', 'L'],
    ['E\u0301M', 'ÉM'],
    ['NA', 'NA'],
    ['n/a', null],
    ['1042', null],
  ])('reads the initials of "%s"', (cell, initials) => {
    expect(parseCell('Operator', cell).row?.initials).toBe(initials);
  });

  it('rejects a note that is too long to store', () => {
    expect(parseCell('Notes', 'x'.repeat(501)).error?.message).toContain('longer than 500 characters');
  });

  it('removes control characters from a note', () => {
    expect(parseCell('Notes', 'Clear\0').row?.note).toBe('Clear');
  });

  it('rejects a note that was not decoded as UTF-8', () => {
    expect(parseCell('Notes', 'Caf\uFFFD').error?.message).toContain('CSV UTF-8');
  });
});
