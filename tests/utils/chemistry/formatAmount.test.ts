import {
  describeAddition,
  formatAmount,
  roundAmount,
  roundAmountUp,
} from '../../../src/utils/chemistry/formatAmount';
import { buildAddition } from '../../support/builders';

it.each([
  [9.6, 'oz', 'us', '9.6 oz'],
  [0.096, 'oz', 'us', '0.096 oz'],
  [16, 'oz', 'us', '1 lb'],
  [15.99, 'oz', 'us', '1 lb'],
  [21_440, 'oz', 'us', '1,340 lb'],
  [127, 'flOz', 'us', '127 fl oz'],
  [171.2, 'flOz', 'us', '1.34 gal'],
  [9.6, 'oz', 'metric', '272 g'],
  [0.096, 'oz', 'metric', '2.72 g'],
  [44.8, 'oz', 'metric', '1.27 kg'],
  [21.4, 'flOz', 'metric', '633 mL'],
  [42.8, 'flOz', 'metric', '1.27 L'],
])('formats %s %s in %s units as %s', (amount, unit, units, expected) => {
  expect(formatAmount(amount, unit, units)).toBe(expected);
});

it('does not lose a digit to floating-point error at a limit', () => {
  expect(roundAmount(20, 'oz', 'us', 9.599999999999998)).toBeCloseTo(9.6, 9);
});

it('rounds down where the nearest amount would exceed the limit', () => {
  expect(formatAmount(roundAmount(30, 'flOz', 'metric', 21.4), 'flOz', 'metric')).toBe('632 mL');
});

it('stays in the small unit under a limit just below the large one', () => {
  expect(formatAmount(roundAmount(20, 'oz', 'us', 15.99), 'oz', 'us')).toBe('15.9 oz');
});

it.each([
  [21.41, 21.5],
  [21.4, 21.4],
])('rounds %s up to %s', (amount, expected) => {
  expect(roundAmountUp(amount, 'flOz', 'us')).toBeCloseTo(expected, 9);
});

it.each([
  [{ strengthPercent: 31.45 }, '26 fl oz muriatic acid'],
  [{ strengthPercent: 14.5 }, '26 fl oz muriatic acid 14.5%'],
  [{ productId: 'calciumChloride77', unit: 'oz', amountBase: 80 }, '5 lb calcium chloride 77%'],
])('describes the addition %j', (overrides, expected) => {
  expect(describeAddition(buildAddition(overrides), 'us')).toBe(expected);
});
