import { describeSpaRefill } from '../../../src/utils/dosing/spaRefill';

it.each([
  [20, 'At 20 bathers a day, replace the spa’s water every 10 days.'],
  [300, 'At 300 bathers a day, replace the spa’s water every day.'],
])('gives the refill interval of a 600 gal spa with %d bathers', (batherCount, expected) => {
  expect(describeSpaRefill({ kind: 'spa', volumeGallons: 600 }, batherCount)).toBe(expected);
});

it.each([
  ['pool', 20],
  ['spa', 0],
  ['spa', null],
])('gives no interval for a %s with %s bathers', (kind, batherCount) => {
  expect(describeSpaRefill({ kind, volumeGallons: 600 }, batherCount)).toBeNull();
});
