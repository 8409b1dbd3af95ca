import { findDoseCautions } from '../../../src/utils/dosing/calculatorCautions';
import { calculateSafeDose } from '../../../src/utils/dosing/safeDose';
import { estimateWater } from '../../../src/utils/dosing/waterEstimate';
import { buildPlanContext, formatMinutesFromNow } from '../../support/dosingBuilders';

function listWarningSummaries(productId, values, options?) {
  const context = buildPlanContext(values, options);
  const dose = calculateSafeDose(context, estimateWater(context), { productId, requiredPpm: 2 });
  return findDoseCautions(context, dose, 'fc').warnings.map(({ summary }) => summary);
}

it('has no warning for a dose that ends at 10 ppm', () => {
  expect(listWarningSummaries('liquidChlorine', { fc: 8 })).toEqual([]);
});

it.each([
  [{ fc: 9 }, 'Too much chlorine for swimming.'],
  [{ ph: 6.2 }, 'Raise pH first.'],
  [{ takenAt: formatMinutesFromNow(-25 * 60) }, 'Retest first: this uses an old test.'],
])('warns about liquid chlorine for %j', (values, expected) => {
  expect(listWarningSummaries('liquidChlorine', values)).toEqual([expected]);
});

it.each(['sodiumSulfite', 'dichlor'])('warns about %s during a contamination incident', (productId) => {
  expect(listWarningSummaries(productId, {}, { hasActiveIncident: true })).toEqual([
    'Not during a contamination response.',
  ]);
});
