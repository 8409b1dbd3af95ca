import { PRODUCTS } from '../../chemistry/products';
import type { ProductId } from '../../records/types';
import { getChosenProduct } from '../purposes';
import { calculateRequiredPpmForPh, getSafePhRange } from '../safeDose';
import { appendAeration } from './aeration';
import { appendDose, findAppendedDose, getGapToIdeal } from './draft';
import type { PlanDraft } from './types';

const CYCLE_AERATION_PH = 7.6;
/** Closer than this to the lowest safe pH, too little acid fits, and the cycle starts with aeration. */
const MIN_PH_HEADROOM = 0.08;
const MAX_CYCLE_COUNT = 30;

function getAerationPh({ context: { ranges } }: PlanDraft): number {
  const { min, max } = ranges.ph ?? getSafePhRange(ranges);
  return Math.min(Math.max(CYCLE_AERATION_PH, min), max);
}

/** Returns how many acid doses, with aeration between them, lower alkalinity to its ideal. */
function countCycles(draft: PlanDraft, productId: ProductId): number {
  const lowestPh = getSafePhRange(draft.context.ranges).min;
  let { water } = draft;
  let remainingPpm = -getGapToIdeal(draft, 'ta');
  let cycleCount = 0;
  while (remainingPpm > 0 && cycleCount < MAX_CYCLE_COUNT) {
    const safePpm = calculateRequiredPpmForPh({ ...draft, water }, productId, lowestPh);
    const changePpm = Math.min(typeof safePpm === 'string' ? 0 : safePpm, PRODUCTS[productId].ceilingPpm);
    remainingPpm -= changePpm;
    water = { ...water, ta: (water.ta ?? 0) - changePpm, ph: getAerationPh(draft) };
    cycleCount++;
  }
  return cycleCount;
}

/** Acid lowers alkalinity and pH together, and aeration then restores the pH alone. One dose serves both values. */
export function planHighAlkalinity(draft: PlanDraft): PlanDraft {
  const { ranges, productChoices } = draft.context;
  const aerationPh = getAerationPh(draft);
  const { ph } = draft.water;
  if (ph != null && ph < getSafePhRange(ranges).min + MIN_PH_HEADROOM) {
    return appendAeration(draft, aerationPh);
  }
  const productId = getChosenProduct(productChoices, 'lowerTa');
  const request = { productId, requiredPpm: -getGapToIdeal(draft, 'ta') };
  const next = appendDose(draft, 'lowerTa', request, { cycleCount: countCycles(draft, productId) });
  const hasAcid = findAppendedDose(draft, next) !== undefined;
  const isPhLeftLow = (next.water.ph ?? Infinity) < (ranges.ph?.ideal ?? aerationPh);
  return (hasAcid || next.advice.some(({ reason }) => reason === 'awaitsRetest')) && isPhLeftLow
    ? appendAeration(next, aerationPh)
    : next;
}
