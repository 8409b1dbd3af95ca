import { calculateVolumeGallons, parseDimension } from '../../../src/utils/pools/volumeCalculator';
import { formatVolume } from '../../../src/utils/units/volume';

it.each([
  ['rectangle', ['40', '20', '3', '8'], 'us', '32,914 gal'],
  ['round', ['24', '', '4', ''], 'us', '13,536 gal'],
  ['oval', ['30', '15', '4', '4'], 'us', '10,575 gal'],
  ['rectangle', ['10', '5', '1,2', '1.8'], 'metric', '75,000 L'],
] as const)(
  'calculates a %s of %j (%s) as %s',
  (shape, [length, width, shallowDepth, deepDepth], units, expected) => {
    const gallons = calculateVolumeGallons(shape, { length, width, shallowDepth, deepDepth }, units);

    expect(formatVolume(gallons ?? 0, units)).toBe(expected);
  },
);

it.each([{ width: '' }, { length: '0' }, { deepDepth: 'x' }])('returns no volume with %j', (overrides) => {
  const texts = { length: '40', width: '20', shallowDepth: '3', deepDepth: '8', ...overrides };

  expect(calculateVolumeGallons('rectangle', texts, 'us')).toBeNull();
});

it('rejects a depth typed in inches', () => {
  expect(parseDimension('shallowDepth', '48', 'us').error).toBe('Enter 0 to 20 ft');
});
