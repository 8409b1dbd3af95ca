import Papa from 'papaparse';
import { formatReadingsCsv } from '../../../src/utils/csv/formatReadingsCsv';
import type { Addition, Reading, UnitSystem } from '../../../src/utils/records/types';
import { runTask } from '../../../src/utils/task';
import { buildAddition, buildReading } from '../../support/builders';

function exportRow(overrides: Partial<Reading>, units: UnitSystem = 'us', additions: Addition[] = []) {
  const entry = { poolName: '@Main', reading: buildReading(overrides), additions };
  const text = runTask(formatReadingsCsv([entry], units));
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

it('starts with a byte-order mark and ends lines with CRLF', () => {
  expect(runTask(formatReadingsCsv([], 'us'))).toMatch(/^\uFEFFPool,Date,Time,.*,Notes\r\n$/);
});

it('writes the local time and its offset', () => {
  expect(exportRow({ takenAt: '2027-03-01T02:10:27.000Z', utcOffsetMinutes: -210 })).toMatchObject({
    Date: '2027-02-28',
    Time: '22:40:27',
    'UTC offset': 'UTC-03:30',
  });
});

it('writes values as they were typed, in the units of the property', () => {
  expect(exportRow({ tempF: 82.4, fc: 0, cya: 30, bounds: { cya: 'below' } }, 'metric')).toMatchObject({
    'Temperature (°C)': '28',
    'Free chlorine (ppm)': '0',
    'Stabilizer (ppm)': '<30',
    pH: '',
  });
});

it.each(['=1+1', '+1', '-5 ppm', '@SUM(A1)'])('keeps the note "%s" as text', (note) => {
  expect(exportRow({ note })).toMatchObject({ Notes: `'${note}`, Pool: "'@Main" });
});

it('lists the additions of a reading', () => {
  expect(exportRow({}, 'us', [buildAddition()])).toMatchObject({
    'Chemicals added': '26 fl oz muriatic acid (2027-03-14 09:40, JM)',
  });
});
