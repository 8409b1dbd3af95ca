import { isWrongDirection } from '../chemistry/dose';
import { type Direction, PRODUCTS } from '../chemistry/products';
import type { ParameterId, ProductId } from '../records/types';
import { calculateDilution, type Dilution, type FillWater } from './drainAndRefill';
import { calculateRequiredPpmForPh, calculateSafeDose, getSafePhRange } from './safeDose';
import type { BoundedWater, Dose, DoseRefusal, DosingContext } from './types';
import { roundPrediction } from './waterEstimate';

export const CALCULATOR_PARAMETER_IDS = [
  'fc',
  'ph',
  'ta',
  'ch',
  'cya',
  'salt',
] as const satisfies ParameterId[];
export type CalculatorParameterId = (typeof CALCULATOR_PARAMETER_IDS)[number];

/** The one product that needs no subscription. */
export const FREE_PRODUCT_ID: ProductId = 'liquidChlorine';

interface AdjustmentRequest {
  parameterId: CalculatorParameterId;
  target: number;
  /** Null to lower the value by replacing water. */
  productId: ProductId | null;
  fillWater: FillWater;
}

export type Adjustment =
  | { kind: 'dose'; dose: Dose; startsFromBound: boolean }
  | { kind: 'dilution'; dilution: Dilution; startsFromBound: boolean }
  | { kind: 'wrongDirection'; requiredDirection: Direction }
  | { kind: 'refused'; reason: DoseRefusal }
  | { kind: 'missingCurrent' | 'atTarget' | 'inexactValue' | 'unsafeTarget' | 'fillWaterTooHigh' };

function calculatePhAdjustment(
  context: DosingContext,
  state: BoundedWater,
  productId: ProductId,
  target: number,
): Adjustment {
  const { min, max } = getSafePhRange(context.ranges);
  const safeTarget =
    PRODUCTS[productId].direction === 'raise' ? Math.min(target, max) : Math.max(target, min);
  const requiredPpm = calculateRequiredPpmForPh(state, productId, safeTarget);
  if (typeof requiredPpm === 'string' && requiredPpm !== 'unsafePh') {
    return { kind: 'refused', reason: requiredPpm };
  }
  return safeTarget !== target || requiredPpm === 'unsafePh'
    ? { kind: 'unsafeTarget' }
    : createDoseAdjustment(
        calculateSafeDose(context, state, { productId, requiredPpm }),
        state.bounds.ph !== undefined,
      );
}

function createDoseAdjustment(dose: Dose | DoseRefusal, startsFromBound: boolean): Adjustment {
  return typeof dose === 'string'
    ? { kind: 'refused', reason: dose }
    : { kind: 'dose', dose, startsFromBound };
}

/** Returns what takes one value from its estimate to `request.target`, or the guard that prevents it. */
export function calculateAdjustment(
  context: DosingContext,
  estimate: BoundedWater,
  request: AdjustmentRequest,
): Adjustment {
  const { parameterId, target, productId, fillWater } = request;
  const value = estimate.water[parameterId];
  if (value == null) {
    return { kind: 'missingCurrent' };
  }
  // The dose starts from the number that the user sees.
  const current = roundPrediction(context.measurements, parameterId, value);
  const bound = estimate.bounds[parameterId];
  const requiredDirection = target > current ? 'raise' : 'lower';
  // Beyond a kit's range, only a move back toward that range is certain not to overshoot.
  if (bound && (target === current || (bound === 'below') !== (requiredDirection === 'raise'))) {
    return { kind: 'inexactValue' };
  }
  if (target === current) {
    return { kind: 'atTarget' };
  }
  if (isWrongDirection(productId ? PRODUCTS[productId].direction : 'lower', current, target)) {
    return { kind: 'wrongDirection', requiredDirection };
  }
  const startsFromBound = bound !== undefined;
  if (!productId) {
    const dilution = calculateDilution(parameterId, { currentPpm: current, targetPpm: target }, fillWater);
    return dilution ? { kind: 'dilution', dilution, startsFromBound } : { kind: 'fillWaterTooHigh' };
  }
  const state = { bounds: estimate.bounds, water: { ...estimate.water, [parameterId]: current } };
  if (parameterId === 'ph') {
    return calculatePhAdjustment(context, state, productId, target);
  }
  return createDoseAdjustment(
    calculateSafeDose(context, state, { productId, requiredPpm: Math.abs(target - current) }),
    startsFromBound,
  );
}
