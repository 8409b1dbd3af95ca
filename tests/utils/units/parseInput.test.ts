import { parseParameterInput, parseVolumeInput } from '../../../src/utils/units/parseInput';

describe('parseParameterInput', () => {
  it.each(['7.4', '7,4', ' 7.40 '])('reads %p as pH 7.4', (text) => {
    expect(parseParameterInput('ph', text, 'us')).toEqual({ value: 7.4, error: null });
  });

  it.each(['1,000', '1 000', '1000'])('reads %p as a TDS of one thousand', (text) => {
    expect(parseParameterInput('tds', text, 'us').value).toBe(1000);
  });

  it('reads a comma before three digits as a decimal comma for chlorine', () => {
    expect(parseParameterInput('fc', '1,250', 'us').value).toBe(1.25);
  });

  it('reads 0 as a value', () => {
    expect(parseParameterInput('fc', '0', 'us').value).toBe(0);
  });

  it('reads blank as null', () => {
    expect(parseParameterInput('fc', ' ', 'us')).toEqual({ value: null, error: null });
  });

  it.each(['abc', '7.4.1', '1e3', '.', 'Infinity'])('refuses %p', (text) => {
    expect(parseParameterInput('ph', text, 'us')).toEqual({ value: null, error: 'Enter a number' });
  });

  it('stores 28 °C in °F', () => {
    expect(parseParameterInput('tempF', '28', 'metric').value).toBe(82.4);
  });

  it('accepts the upper temperature limit in °C', () => {
    expect(parseParameterInput('tempF', '50', 'metric').value).toBe(122);
  });

  it('refuses 82 °C with the limits in °C', () => {
    expect(parseParameterInput('tempF', '82', 'metric').error).toBe('Enter 0 to 50 °C');
  });

  it('refuses a fractional bather count', () => {
    expect(parseParameterInput('batherCount', '2.5', 'us').error).toBe('Enter a whole number');
  });
});

describe('parseVolumeInput', () => {
  it('converts liters to gallons', () => {
    expect(parseVolumeInput('75,708', 'metric').value).toBeCloseTo(20_000, 0);
  });

  it('refuses "20.000" as ambiguous', () => {
    expect(parseVolumeInput('20.000', 'metric')).toEqual({
      value: null,
      error: 'Leave out the point in thousands',
    });
  });

  it('refuses 0', () => {
    expect(parseVolumeInput('0', 'us').error).toBe('Enter a volume above 0');
  });

  it('refuses a volume above the limit', () => {
    expect(parseVolumeInput('5,000,001', 'us').error).toBe('Enter at most 5,000,000 gal');
  });

  it('accepts the limit as it is displayed in liters', () => {
    expect(parseVolumeInput('18,927,059', 'metric').value).toBe(5_000_000);
  });
});
