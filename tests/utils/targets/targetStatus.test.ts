import { getTargetStatus } from '../../../src/utils/targets/targetStatus';
import { convertToStoredValue } from '../../../src/utils/units/parameterUnits';

const convertToFahrenheit = (celsius) => convertToStoredValue('tempF', celsius, 'metric');

it.each([26, 28])('counts %d °C as on a target of 26 to 28 °C after storage in °F', (celsius) => {
  const range = { min: convertToFahrenheit(26), max: convertToFahrenheit(28) };

  const status = getTargetStatus({
    parameterId: 'tempF',
    value: convertToFahrenheit(celsius),
    range,
    units: 'metric',
  });

  expect(status).toBe('onTarget');
});

it('counts a value as on target when it equals a °F boundary as displayed in °C', () => {
  const input = {
    parameterId: 'tempF',
    value: convertToFahrenheit(28.9),
    range: { min: 78, max: 84 },
    units: 'metric',
  };

  expect(getTargetStatus(input)).toBe('onTarget');
});

it.each([
  [29, null, 30, 'low'],
  [51, null, 30, 'high'],
  [30, 'below', 30, 'low'],
  [50, 'below', 30, 'unknown'],
  [30, 'below', 0, 'onTarget'],
  [100, 'above', 30, 'high'],
  [40, 'above', 30, 'unknown'],
])('rates %d with bound %s against %d to 50 as %s', (value, bound, min, expected) => {
  expect(getTargetStatus({ parameterId: 'cya', value, bound, range: { min, max: 50 }, units: 'us' })).toBe(
    expected,
  );
});
