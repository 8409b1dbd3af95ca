import { getRangePosition } from '../../../src/utils/readings/rangePosition';

const RANGE = { min: 2, ideal: 3, max: 4 };

it.each([
  [0, 0],
  [1.99, 0.22],
  [2, 0.3],
  [3, 0.5],
  [4.01, 0.78],
  [900, 1],
])('positions %d at %d for a target of 2 to 4', (value, expected) => {
  expect(getRangePosition(value, RANGE)).toBeCloseTo(expected);
});

it('centers a value that equals a range of zero width', () => {
  expect(getRangePosition(0, { min: 0, ideal: 0, max: 0 })).toBeCloseTo(0.5);
});
