import { calculateChanges, calculateDose } from '../../../src/utils/chemistry/dose';
import { calculateAirPh, calculatePhDose, predictAddition } from '../../../src/utils/chemistry/equilibrium';
import { calculateLsi } from '../../../src/utils/chemistry/lsi';
import airCases from '../../fixtures/chemistry/air-cases.json';
import doseCases from '../../fixtures/chemistry/dose-cases.json';
import phCases from '../../fixtures/chemistry/ph-cases.json';
import publishedCases from '../../fixtures/chemistry/published-cases.json';

function calculateMedian(values) {
  const sorted = [...values].sort((first, second) => first - second);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

function predictCase({ volumeGallons, productId, amount, ...water }) {
  return predictAddition({ water, volumeGallons, productId, amount });
}

function calculateRelativeDoseError({ volumeGallons, productId, targetPh, expectedAmount, ...water }) {
  const { amount } = calculatePhDose({ water, volumeGallons, productId, targetPh });
  return Math.abs(amount / expectedAmount - 1);
}

function listPublishedCases(kind) {
  return publishedCases.filter((publishedCase) => publishedCase.kind === kind);
}

describe('agreement with PHREEQC', () => {
  it('predicts pH after an addition within 0.03', () => {
    const errors = phCases.map((phCase) => Math.abs(predictCase(phCase).ph - phCase.expectedPh));

    expect(Math.max(...errors)).toBeLessThan(0.03);
  });

  it('predicts alkalinity after an addition within 0.2 ppm', () => {
    const errors = phCases.map((phCase) => Math.abs(predictCase(phCase).ta - phCase.expectedTa));

    expect(Math.max(...errors)).toBeLessThan(0.2);
  });

  it('has a median pH dose error under 0.8%', () => {
    expect(calculateMedian(doseCases.map(calculateRelativeDoseError))).toBeLessThan(0.008);
  });

  it('has a maximum pH dose error under 3%', () => {
    expect(Math.max(...doseCases.map(calculateRelativeDoseError))).toBeLessThan(0.03);
  });

  it('predicts the pH at equilibrium with air within 0.03', () => {
    const errors = airCases.map(({ expectedPh, ...water }) => Math.abs(calculateAirPh(water) - expectedPh));

    expect(Math.max(...errors)).toBeLessThan(0.03);
  });
});

describe('published examples', () => {
  it.each(listPublishedCases('dose'))('doses $productId for $changePpm ppm', (example) => {
    const { productId, volumeGallons, changePpm, expected, tolerance } = example;

    const { amount } = calculateDose({
      productId,
      volumeGallons,
      currentPpm: 100,
      targetPpm: 100 + changePpm,
    });

    expect(Math.abs(amount - expected)).toBeLessThanOrEqual(tolerance);
  });

  it.each(listPublishedCases('sideEffect'))('gives the $parameter change of $productId', (example) => {
    const change = calculateChanges(example.productId, example.changePpm)[example.parameter];

    expect(Math.abs(change - example.expected)).toBeLessThanOrEqual(example.tolerance);
  });

  it.each(listPublishedCases('lsi'))('gives the LSI at pH $ph and TA $ta', (example) => {
    const { value } = calculateLsi(example);

    expect(value).toBeCloseTo(example.formulaLsi, 2);
    expect(Math.abs(value - example.expected)).toBeLessThanOrEqual(example.tolerance);
  });
});
