import { calculateLsi, formatLsi, getLsiBand } from '../../../src/utils/chemistry/lsi';

const WATER = { ph: 7.5, tempF: 82, ch: 300, ta: 100, cya: 0, tds: 1000 };

it('gives +0.04 for balanced water', () => {
  const { value, band, assumedInputs } = calculateLsi(WATER);

  expect([formatLsi(value), band, assumedInputs]).toEqual(['+0.04', 'balanced', []]);
});

it.each([null, undefined, 0])('assumes 1,000 ppm for a TDS of %s', (tds) => {
  expect(calculateLsi({ ...WATER, tds })).toMatchObject({
    value: calculateLsi(WATER).value,
    assumedInputs: ['tds'],
  });
});

it.each([null, 1000])('counts salt in a TDS of %s that cannot include it', (tds) => {
  expect(calculateLsi({ ...WATER, tds, salt: 3200 }).value).toBe(calculateLsi({ ...WATER, tds: 4200 }).value);
});

it('names the missing inputs and has no value', () => {
  const result = calculateLsi({ ph: 7.5, ta: 100, ch: null });

  expect(result.missingInputs).toEqual(['tempF', 'ch']);
  expect(result).not.toHaveProperty('value');
});

it('reports corrosive water when corrected alkalinity is not above 0', () => {
  const result = calculateLsi({ ph: 6.7, tempF: 82, ta: 18, cya: 75, ch: 65 });

  expect(result).toMatchObject({ band: 'corrosive', tooLowInput: 'ta' });
  expect(result).not.toHaveProperty('value');
});

it('has no value for a calcium hardness of 0', () => {
  expect(calculateLsi({ ...WATER, ch: 0 })).not.toHaveProperty('value');
});

it.each([
  [0.304, '+0.30', 'balanced'],
  [0.306, '+0.31', 'scaleForming'],
  [-0.304, '−0.30', 'balanced'],
  [-0.306, '−0.31', 'corrosive'],
  [-0.001, '0.00', 'balanced'],
])('takes the band of %s from the displayed %s', (value, text, band) => {
  expect([formatLsi(value), getLsiBand(value)]).toEqual([text, band]);
});
