import { formatValueWithUnit } from '../../../src/utils/units/parameterUnits';

it.each([
  ['fc', 3, 'us', null, '3.0 ppm'],
  ['fc', 0.25, 'us', null, '0.25 ppm'],
  ['ph', 7.5, 'us', null, '7.5'],
  ['tempF', 82.4, 'metric', null, '28 °C'],
  ['filterPsi', 10, 'metric', null, '68.9 kPa'],
  ['cya', 30, 'us', 'below', '<30 ppm'],
])('formats %s %d in %s units with bound %s as %p', (parameterId, value, units, bound, expected) => {
  expect(formatValueWithUnit(parameterId, value, units, bound)).toBe(expected);
});
