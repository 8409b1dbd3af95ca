import { recognizeHeader } from '../../../src/utils/csv/recognizeHeader';

it.each([
  ['free_chlorine', 'fc', null],
  ['FREECHLORINE', 'fc', null],
  ['freeChlorinePpm', 'fc', 'ppm'],
  ['Free Chlorine (1-3 ppm)', 'fc', 'ppm'],
  ['Free Available Chlorine (FAC)', 'fc', null],
  ['F.C.', 'fc', null],
  ['Chlorine (Total)', 'totalChlorine', null],
  ['Chlorine, combined, mg/L', 'cc', 'ppm'],
  ['pH (target 7.2–7.8)', 'ph', null],
  ['Alkalinity (mg/L as CaCO3)', 'ta', 'ppm'],
  ['T.A.', 'ta', null],
  ['CYA / Stabilizer', 'cya', null],
  ['Cyanuric Acid Stabilizer', 'cya', null],
  ['Temp oF', 'tempF', 'fahrenheit'],
  ['Salt (g/L)', 'salt', 'ppt'],
  ['Temp ºC', 'tempF', 'celsius'],
  ['Temperature（℃）', 'tempF', 'celsius'],
  ['TEMPF', 'tempF', 'fahrenheit'],
  ['water_temp_c', 'tempF', 'celsius'],
  ['Temp (°F/°C)', 'tempF', null],
  ['°F', 'tempF', 'fahrenheit'],
  ['Filter PSI', 'filterPsi', 'psi'],
  ['flowGpm', 'flowGpm', 'gpm'],
  ['# of bathers', 'batherCount', null],
  ['Date/Time', 'date', null],
  ['INSPECTION_DATE', 'date', null],
  ['Time (24h)', 'time', null],
  ['Gebundenes Chlor (mg/l)', 'cc', 'ppm'],
  ['Température de l’eau (°C)', 'tempF', 'celsius'],
  ['Is the main drain visible?', 'isDrainVisible', null],
  ['Tested by', 'initials', null],
])('reads "%s" as %s in %s', (header, field, unit) => {
  expect(recognizeHeader(header)).toMatchObject({ field, unit });
});

it.each([
  'Air Temp',
  'Temp (air)',
  'Chlorine added',
  'Chlorine (oz)',
  'Salt (lbs)',
  'Salt %',
  'pH+',
  'Chlorine/Bromine',
  'pH (target)',
  'Total hardness',
  'Hardness (°dH)',
  'TDS (µS/cm)',
  'Alkalinity (°F)',
  'Next test date',
  'F',
  'CSI',
])('does not guess the field of "%s"', (header) => {
  expect(recognizeHeader(header)).toBeNull();
});
