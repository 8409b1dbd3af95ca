import { createCarbonateSystem } from '../chemistry/carbonateSystem';
import { calculateAmountPerPpm, calculateChanges } from '../chemistry/dose';
import {
  affectsPh,
  applyChanges,
  calculateNetBase,
  calculatePpmForPh,
  predictPh,
} from '../chemistry/equilibrium';
import { roundAmount } from '../chemistry/formatAmount';
import { PRODUCTS } from '../chemistry/products';
import type { Bound, ProductId } from '../records/types';
import type { TargetRanges } from '../targets/targetStatus';
import { DAY_MS } from '../time/localTime';
import { getStrength } from './purposes';
import type { BoundedWater, Dose, DoseLimit, DoseRefusal, DosingContext } from './types';
import { estimateWater, getPhModelWater, isAddedAfter } from './waterEstimate';

const SAFE_PH_RANGE = { min: 7.2, max: 7.8 };
/** The starting pH for which the model was checked against the reference. */
const TESTED_PH_RANGE = { min: 6.8, max: 8.4 };
/** Above this free chlorine level, phenol red reads too high. */
export const MAX_FC_FOR_PH_TEST = 10;
/** In more acidic water, hypochlorite can release chlorine gas, so pH is corrected first. */
const MIN_PH_FOR_CHLORINE = 6.5;
/** A dose that the pH limit cuts below this fraction of the ceiling is not worth a retest. */
const MIN_LIMITED_CEILING_FRACTION = 0.04;
const CAUTIOUS_DOSE_FRACTION = 0.5;
const PPM_TOLERANCE = 1e-9;

/** Returns 7.2 to 7.8, widened to include the pool's own pH range. */
export function getSafePhRange(ranges: TargetRanges): { min: number; max: number } {
  const ph = ranges.ph ?? SAFE_PH_RANGE;
  return { min: Math.min(SAFE_PH_RANGE.min, ph.min), max: Math.max(SAFE_PH_RANGE.max, ph.max) };
}

/** True for the products that change pH so strongly that they are never dosed without pH and TA. */
export function requiresPhModel(productId: ProductId): boolean {
  const { family } = PRODUCTS[productId];
  return family === 'acid' || family === 'carbonate';
}

export function isTooAcidicForChlorine(ph: number | null | undefined, bound?: Bound | null): boolean {
  return ph != null && (bound === 'below' ? ph <= MIN_PH_FOR_CHLORINE : ph < MIN_PH_FOR_CHLORINE);
}

/** Uses the free chlorine at the time of the pH test, which includes additions since the chlorine test. */
function isPhTestUnreliable({ measurements: { fc, ph }, additions, pool }: DosingContext): boolean {
  if (!fc || !ph || Math.abs(Date.parse(fc.takenAt) - Date.parse(ph.takenAt)) > DAY_MS) {
    return false;
  }
  const earlierAdditions = additions.filter((addition) => !isAddedAfter(addition, ph));
  const fcPpm = estimateWater({ measurements: { fc }, additions: earlierAdditions, pool }).water.fc ?? 0;
  return fc.bound === 'above' ? fcPpm >= MAX_FC_FOR_PH_TEST : fcPpm > MAX_FC_FOR_PH_TEST;
}

/** Returns the largest main change that keeps pH in the safe range, or at least no further from it. */
function calculateSafePpm(
  context: DosingContext,
  state: BoundedWater,
  productId: ProductId,
): number | DoseRefusal {
  if (!affectsPh(productId)) {
    return Infinity;
  }
  const { family } = PRODUCTS[productId];
  if (family === 'acid' && isPhTestUnreliable(context)) {
    return 'unreliablePh';
  }
  const system = createCarbonateSystem(getPhModelWater(state));
  if (typeof system === 'string') {
    // Contradictory readings mean almost no buffer, and only bicarbonate is harmless then.
    const isUnbuffered = system === 'contradictoryReadings' && family !== 'bicarbonate';
    return requiresPhModel(productId) || isUnbuffered ? system : Infinity;
  }
  const isRaisingPh = calculateNetBase(system, productId, system.ph) > 0;
  if (state.bounds.ph === (isRaisingPh ? 'above' : 'below')) {
    return 'inexactPh';
  }
  const { min, max } = getSafePhRange(context.ranges);
  const limitPh = isRaisingPh ? Math.max(max, system.ph) : Math.min(min, system.ph);
  return calculatePpmForPh(system, productId, limitPh) ?? Infinity;
}

/** Returns the reason to add only half of the calculated dose before a retest, if there is one. */
function findCautionLimit({ water: { ph } }: BoundedWater, productId: ProductId): DoseLimit | null {
  if (productId === 'sodiumThiosulfate') {
    return 'variableReaction';
  }
  const isUntested = ph != null && (ph < TESTED_PH_RANGE.min || ph > TESTED_PH_RANGE.max);
  return isUntested && requiresPhModel(productId) ? 'untestedPh' : null;
}

export interface DoseRequest {
  productId: ProductId;
  /** The absolute main change that the target needs. Must be above 0. */
  requiredPpm: number;
  /** Replaces the product's ceiling, for a dose that must not be split. */
  maxPpm?: number;
  /** An amount that the user chose in place of the calculated one. The limits still apply. */
  chosenAmount?: number;
  /** Rounds the amount down to what is displayed. The default is to the nearest. */
  roundsDown?: boolean;
}

/** Returns the first addition toward `requiredPpm` within the ceiling and the safe pH limit, or why there is none. */
export function calculateSafeDose(
  context: DosingContext,
  state: BoundedWater,
  request: DoseRequest,
): Dose | DoseRefusal {
  const { productId, requiredPpm, chosenAmount } = request;
  const { unit, ceilingPpm } = PRODUCTS[productId];
  if (productId === 'trichlor' && context.pool.kind === 'spa') {
    return 'trichlorInSpa';
  }
  const safePpm = calculateSafePpm(context, state, productId);
  if (typeof safePpm === 'string') {
    return safePpm;
  }
  if (safePpm < Math.min(requiredPpm, ceilingPpm * MIN_LIMITED_CEILING_FRACTION)) {
    return 'unsafePh';
  }
  const strengthPercent = getStrength(context.strengths, productId);
  const amountPerPpm = calculateAmountPerPpm({
    productId,
    strengthPercent,
    volumeGallons: context.pool.volumeGallons,
  });
  const cautionLimit = chosenAmount === undefined ? findCautionLimit(state, productId) : null;
  const calculatedPpm = cautionLimit ? requiredPpm * CAUTIOUS_DOSE_FRACTION : requiredPpm;
  const requestedPpm = chosenAmount === undefined ? calculatedPpm : chosenAmount / amountPerPpm;
  const maxPpm = Math.min(safePpm, request.maxPpm ?? ceilingPpm);
  const hardLimit = maxPpm === safePpm ? 'safePh' : 'ceiling';
  const roundingLimitPpm = request.roundsDown ? Math.min(requestedPpm, maxPpm) : maxPpm;
  const amount = roundAmount(
    requestedPpm * amountPerPpm,
    unit,
    context.units,
    roundingLimitPpm * amountPerPpm,
  );
  const changePpm = amount / amountPerPpm;
  const changes = calculateChanges(productId, changePpm);
  return {
    productId,
    strengthPercent,
    amount,
    totalAmount: requiredPpm * amountPerPpm,
    maxAmount: roundAmount(Infinity, unit, context.units, maxPpm * amountPerPpm),
    limit: requestedPpm > maxPpm + PPM_TOLERANCE ? hardLimit : cautionLimit,
    ceilingMultiple: requiredPpm / ceilingPpm,
    changes,
    waterAfter: {
      ...applyChanges(state.water, changes),
      ph: predictPh(getPhModelWater(state), productId, changePpm),
    },
  };
}

/** Returns the main change in ppm that takes the water to `targetPh`, or why it cannot be calculated. */
export function calculateRequiredPpmForPh(
  state: BoundedWater,
  productId: ProductId,
  targetPh: number,
): number | DoseRefusal {
  const system = createCarbonateSystem(getPhModelWater(state));
  return typeof system === 'string' ? system : (calculatePpmForPh(system, productId, targetPh) ?? 'unsafePh');
}
