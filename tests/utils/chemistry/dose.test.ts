import { calculateDrainFraction, countDrainCycles } from '../../../src/utils/chemistry/dilution';
import { calculateDose } from '../../../src/utils/chemistry/dose';

const DICHLOR = { productId: 'dichlor', volumeGallons: 20_000, currentPpm: 1, targetPpm: 3 };

describe('calculateDose', () => {
  it('scales the side effects with the change in ppm', () => {
    const { amount, changes } = calculateDose(DICHLOR);

    expect(amount).toBeCloseTo(9.6);
    expect(changes).toMatchObject({ fc: 2, cya: 1.8, ta: -0.7 });
  });

  it.each([
    ['liquidChlorine', 5, 3],
    ['sodiumSulfite', 3, 5],
  ])('refuses %s from %s to %s', (productId, currentPpm, targetPpm) => {
    expect(calculateDose({ ...DICHLOR, productId, currentPpm, targetPpm })).toEqual({
      failure: 'wrongDirection',
    });
  });

  it.each([
    { volumeGallons: 0 },
    { volumeGallons: -1 },
    { currentPpm: NaN },
    { currentPpm: -1 },
    { targetPpm: Infinity },
  ])('refuses the input %j', (input) => {
    expect(calculateDose({ ...DICHLOR, ...input })).toEqual({ failure: 'invalidInput' });
  });

  it('needs a quarter more of 10% liquid chlorine than of 12.5%', () => {
    expect(
      calculateDose({ ...DICHLOR, productId: 'liquidChlorine', strengthPercent: 10 }).amount,
    ).toBeCloseTo(53.5);
  });

  it('counts the lower density of a weaker acid', () => {
    const input = { productId: 'muriaticAcid', volumeGallons: 10_000, currentPpm: 100, targetPpm: 90 };
    const expectedRatio = (31.45 * 1.16) / (14.5 * 1.072);

    const ratio = calculateDose({ ...input, strengthPercent: 14.5 }).amount / calculateDose(input).amount;

    expect(ratio).toBeCloseTo(expectedRatio, 1);
  });
});

describe('dilution', () => {
  it('counts what the fill water adds back', () => {
    expect(calculateDrainFraction({ currentPpm: 600, targetPpm: 400, fillPpm: 200 })).toBe(0.5);
  });

  it('is impossible when the fill water is at the target', () => {
    expect(calculateDrainFraction({ currentPpm: 600, targetPpm: 400, fillPpm: 400 })).toBeNull();
  });

  it.each([
    [0.1, 1],
    [1 / 3, 1],
    [0.5, 2],
    [0.6, 3],
  ])('replaces a fraction of %s in %s cycles', (fraction, cycleCount) => {
    expect(countDrainCycles(fraction)).toBe(cycleCount);
  });
});
