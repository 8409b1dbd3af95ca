import { summarizeLsi } from '../../../src/utils/readings/lsiSummary';

const WATER = { ph: 7.5, tempF: 82, ch: 300, ta: 100, cya: 0, tds: 1000, bounds: {} };

it('has no qualifier when every input was measured', () => {
  expect(summarizeLsi(WATER)).toMatchObject({ valueText: '+0.04', statusText: 'Balanced', qualifier: null });
});

it('names the missing inputs', () => {
  expect(summarizeLsi({ ph: 7.5, ta: 100, bounds: {} }).statusText).toBe('Needs temperature and calcium');
});

it('marks an assumed TDS', () => {
  expect(summarizeLsi({ ...WATER, tds: null }).qualifier).toBe('TDS assumed');
});

it('marks a value that depends on a test-kit bound as an estimate', () => {
  expect(summarizeLsi({ ...WATER, cya: 30, bounds: { cya: 'below' } }).qualifier).toBe('Estimate');
});

it('clamps the pointer but not the value', () => {
  expect(summarizeLsi({ ...WATER, ph: 9.5 })).toMatchObject({ pointerValue: 1, valueText: '+2.04' });
});

it('points at corrosive when the corrected alkalinity is not positive', () => {
  expect(summarizeLsi({ ph: 6.7, ta: 18, cya: 75, ch: 65, bounds: {} })).toMatchObject({
    pointerValue: -1,
    statusText: 'Corrosive',
    qualifier: 'Alkalinity too low to calculate',
  });
});
