import { calculateCarbonGap } from '../../chemistry/equilibrium';
import { PRODUCTS } from '../../chemistry/products';
import { getChosenProduct } from '../purposes';
import { calculateRequiredPpmForPh } from '../safeDose';
import { getPhModelWater } from '../waterEstimate';
import { appendAeration } from './aeration';
import {
  appendAdvice,
  appendDose,
  findAppendedDose,
  getGapToIdeal,
  getStatus,
  hasDoseStep,
  hasLoggedAddition,
  hasStep,
  isRemoved,
} from './draft';
import { planHighAlkalinity } from './highAlkalinity';
import type { PlanDraft } from './types';

const BICARBONATE = 'sodiumBicarbonate';
/** Keeps a dose that is rounded up from taking alkalinity past its maximum. */
const TA_ROUNDING_MARGIN_PPM = 0.1;

function getIdealPh(draft: PlanDraft): number {
  return (draft.water.ph ?? 0) + getGapToIdeal(draft, 'ph');
}

/** Soda ash would restore the alkalinity that an acid removed. */
function isSodaAshAllowed(draft: PlanDraft): boolean {
  return (
    !hasDoseStep(draft, 'acid') && !hasLoggedAddition(draft, 'acid', 'ph') && !isRemoved(draft, 'raisePh')
  );
}

/** Returns the carbon, in ppm of bicarbonate, that separates the water from the ideal pH at `taRise` more alkalinity. */
function getCarbonGap(draft: PlanDraft, taRise: number): number | null {
  const water = getPhModelWater(draft);
  return calculateCarbonGap(water, { ...water, ph: getIdealPh(draft), ta: (water.ta ?? 0) + taRise });
}

/** Appends the dose that takes pH to its ideal, raising alkalinity by at most `maxPpm`. */
function appendPhDose(draft: PlanDraft, purpose: 'raisePh' | 'lowerPh', maxPpm = Infinity): PlanDraft {
  const productId = getChosenProduct(draft.context.productChoices, purpose);
  const requiredPpm = calculateRequiredPpmForPh(draft, productId, getIdealPh(draft));
  if (typeof requiredPpm === 'string') {
    return appendAdvice(draft, { parameterId: 'ph', reason: requiredPpm });
  }
  return appendDose(draft, purpose, { productId, requiredPpm: Math.min(requiredPpm, maxPpm) });
}

/** Bicarbonate raises pH, so the acid before it is sized for the pH after both. */
function appendAcidBeforeBicarbonate(draft: PlanDraft): PlanDraft {
  const taRise = Math.min(getGapToIdeal(draft, 'ta'), PRODUCTS[BICARBONATE].ceilingPpm);
  const carbonGap = getCarbonGap(draft, taRise);
  if (carbonGap === null) {
    return draft;
  }
  const productId = getChosenProduct(draft.context.productChoices, 'lowerPh');
  return appendDose(
    draft,
    'lowerPh',
    { productId, requiredPpm: carbonGap - taRise },
    { isBeforeBicarbonate: true },
  );
}

/** Returns the bicarbonate that leaves room for the alkalinity of the soda ash that pH still needs. */
function getBicarbonateBeforeSodaAsh(draft: PlanDraft): number {
  const taRise = getGapToIdeal(draft, 'ta');
  const carbonGap = getCarbonGap(draft, taRise);
  // Bicarbonate + soda ash = taRise, and bicarbonate + soda ash / 2 = carbonGap.
  return carbonGap === null ? taRise : Math.min(taRise, 2 * carbonGap - taRise);
}

/** Uses the chosen carbonate only if pH stays on target with it. Otherwise bicarbonate replaces it. */
function appendAlkalinityDose(draft: PlanDraft, bicarbonatePpm = getGapToIdeal(draft, 'ta')): PlanDraft {
  const productId = getChosenProduct(draft.context.productChoices, 'raiseTa');
  const request = { productId: BICARBONATE, requiredPpm: bicarbonatePpm } as const;
  if (productId === BICARBONATE) {
    return appendDose(draft, 'raiseTa', request);
  }
  const next = appendDose(draft, 'raiseTa', { productId, requiredPpm: getGapToIdeal(draft, 'ta') });
  const step = findAppendedDose(draft, next);
  const isPhKept =
    step && step.dose.limit !== 'safePh' && getStatus(next, 'ph') !== 'high' && !hasDoseStep(draft, 'acid');
  return isPhKept || next.advice.some(({ parameterId, wait }) => parameterId === 'ta' && wait)
    ? next
    : appendDose(draft, 'raiseTa', request, { substitution: { productId, reason: 'phOutOfRange' } });
}

/** True if the safe pH limit, and not the ceiling, keeps bicarbonate from reaching the alkalinity range. */
function isBicarbonateBlockedByPh(draft: PlanDraft, next: PlanDraft): boolean {
  const step = findAppendedDose(draft, next);
  return step
    ? step.dose.limit === 'safePh' && getStatus(next, 'ta') === 'low'
    : next.advice.some(({ parameterId, reason }) => parameterId === 'ta' && reason === 'unsafePh');
}

/** Bicarbonate goes first, sized to include what the acid removes. Acid goes first if pH has no room for that. */
function planBicarbonateAndAcid(draft: PlanDraft): PlanDraft {
  const taRise = getGapToIdeal(draft, 'ta');
  const buffered = appendAlkalinityDose(draft, getCarbonGap(draft, taRise) ?? taRise);
  const step = findAppendedDose(draft, buffered);
  const bicarbonateFirst = appendPhDose(buffered, 'lowerPh');
  if (step && step.dose.limit !== 'safePh' && hasStep(bicarbonateFirst, 'lowerPh')) {
    return bicarbonateFirst;
  }
  const acidFirst = appendAlkalinityDose(appendAcidBeforeBicarbonate(draft));
  // Acid that is sized for a bicarbonate step overshoots without that step.
  return hasStep(acidFirst, 'raiseTa') ? acidFirst : appendAlkalinityDose(appendPhDose(draft, 'lowerPh'));
}

function planLowAlkalinity(draft: PlanDraft): PlanDraft {
  const next = appendAlkalinityDose(draft);
  if (getStatus(draft, 'ph') === 'high' || isBicarbonateBlockedByPh(draft, next)) {
    return planBicarbonateAndAcid(draft);
  }
  return getStatus(next, 'ph') === 'low' && isSodaAshAllowed(draft)
    ? appendAlkalinityDose(draft, getBicarbonateBeforeSodaAsh(draft))
    : next;
}

function planHighPh(draft: PlanDraft): PlanDraft {
  const next = appendPhDose(draft, 'lowerPh');
  const needsBicarbonate = getStatus(draft, 'ta') === 'onTarget' && getStatus(next, 'ta') === 'low';
  return needsBicarbonate && !isRemoved(draft, 'raiseTa') && !hasStep(draft, 'raiseTa')
    ? planBicarbonateAndAcid(draft)
    : next;
}

/** Soda ash also raises alkalinity, so it is the default only while alkalinity is below its ideal. */
function planLowPh(draft: PlanDraft): PlanDraft {
  const { ranges, edits } = draft.context;
  const taHeadroom = (ranges.ta?.max ?? Infinity) - (draft.water.ta ?? 0) - TA_ROUNDING_MARGIN_PPM;
  const allowsSodaAsh = taHeadroom >= 1 && isSodaAshAllowed(draft);
  const isAlkalinityAtIdeal = ranges.ta !== undefined && getGapToIdeal(draft, 'ta') <= 0;
  // Stabilizer takes days to dissolve, so the pH drop that it causes is not certain enough for a dose.
  const prefersAeration =
    (isAlkalinityAtIdeal || hasLoggedAddition(draft, 'stabilizer', 'ph')) &&
    !edits.requestedPurposes.includes('raisePh');
  const aerated = appendAeration(draft, getIdealPh(draft), allowsSodaAsh);
  if (!allowsSodaAsh || (prefersAeration && (aerated !== draft || isRemoved(draft, 'aeration')))) {
    return aerated;
  }
  const next = appendPhDose(draft, 'raisePh', taHeadroom);
  const step = findAppendedDose(draft, next);
  // If alkalinity has no room for all of the soda ash, aeration does the rest.
  const isIncomplete =
    step && !step.requiresRetest && !step.isAmountChosen && getStatus(next, 'ph') === 'low';
  return isIncomplete ? appendAeration(next, getIdealPh(next)) : next;
}

function planAlkalinity(draft: PlanDraft): PlanDraft {
  const status = getStatus(draft, 'ta');
  if (status === 'high' && !isRemoved(draft, 'lowerTa')) {
    return planHighAlkalinity(draft);
  }
  return status === 'low' && !isRemoved(draft, 'raiseTa') ? planLowAlkalinity(draft) : draft;
}

/** Plans alkalinity, then pH on the result, so that a product that moves both is counted once. */
export function planPhAndAlkalinity(draft: PlanDraft): PlanDraft {
  const next = planAlkalinity(draft);
  const status = getStatus(next, 'ph');
  if (status === 'high' && !hasDoseStep(next, 'acid')) {
    return planHighPh(next);
  }
  return status === 'low' ? planLowPh(next) : next;
}

/** Stabilizer and stabilized chlorine lower pH after it was planned. */
export function planFinalPh(draft: PlanDraft): PlanDraft {
  const isHandled = hasStep(draft, 'raisePh') || isRemoved(draft, 'raisePh') || draft.steps.length === 0;
  return getStatus(draft, 'ph') === 'low' && !isHandled ? appendAeration(draft, getIdealPh(draft)) : draft;
}
