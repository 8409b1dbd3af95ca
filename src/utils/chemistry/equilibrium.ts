import type { ParameterId, ProductId } from '../records/types';
import {
  calculateAlkalinity,
  calculateCarbonateCharge,
  calculateCyanurateFraction,
  type CarbonateSystem,
  createCarbonateSystem,
  MG_PER_ALKALINITY_EQUIVALENT,
  MG_PER_MOLE_CYANURIC_ACID,
  type ModelFailure,
  solveAirPh,
  solveClosedPh,
} from './carbonateSystem';
import {
  calculateAmountPerPpm,
  calculateChanges,
  type ConcentrationChanges,
  type ProductInWater,
} from './dose';
import { PRODUCTS } from './products';
import { hasMeasuredTds, type Water } from './water';

type SystemTotals = Pick<CarbonateSystem, 'alkalinity' | 'totalInorganicCarbon' | 'cyanurate'>;

/** Returns what 1 ppm of the product's main change adds to the system, in mol/L. */
function getTotalsPerPpm(productId: ProductId): SystemTotals {
  const { ta = 0, cya = 0 } = calculateChanges(productId, 1);
  return {
    alkalinity: ta / MG_PER_ALKALINITY_EQUIVALENT,
    totalInorganicCarbon: (PRODUCTS[productId].carbonPerPpm ?? 0) / MG_PER_ALKALINITY_EQUIVALENT,
    cyanurate: cya / MG_PER_MOLE_CYANURIC_ACID,
  };
}

/** False for hypochlorites, calcium chloride and salt, which the model treats as pH-neutral. */
export function affectsPh(productId: ProductId): boolean {
  const { parameterId, sideEffects } = PRODUCTS[productId];
  return parameterId === 'ta' || parameterId === 'cya' || sideEffects.ta !== undefined;
}

/** Returns the base that 1 ppm of the product releases at `ph`. It is negative if the product lowers pH. */
export function calculateNetBase(system: CarbonateSystem, productId: ProductId, ph: number): number {
  const totals = getTotalsPerPpm(productId);
  return (
    totals.alkalinity -
    totals.totalInorganicCarbon * calculateCarbonateCharge(system, ph) -
    totals.cyanurate * calculateCyanurateFraction(system, ph)
  );
}

/** Returns the main change in ppm that gives `targetPh`, or null if the product cannot reach it. */
export function calculatePpmForPh(
  system: CarbonateSystem,
  productId: ProductId,
  targetPh: number,
): number | null {
  if (targetPh === system.ph) {
    return 0;
  }
  const missingBase = calculateAlkalinity(system, targetPh) - system.alkalinity;
  const changePpm = missingBase / calculateNetBase(system, productId, targetPh);
  return Number.isFinite(changePpm) && changePpm >= 0 ? changePpm : null;
}

/** Returns the pH after a main change of `changePpm`, or null if the model lacks usable inputs. */
export function predictPh(water: Water, productId: ProductId, changePpm: number): number | null {
  if (changePpm === 0 || !affectsPh(productId)) {
    return water.ph ?? null;
  }
  const system = createCarbonateSystem(water);
  if (typeof system === 'string') {
    return null;
  }
  const totals = getTotalsPerPpm(productId);
  return solveClosedPh({
    ...system,
    alkalinity: system.alkalinity + totals.alkalinity * changePpm,
    totalInorganicCarbon: system.totalInorganicCarbon + totals.totalInorganicCarbon * changePpm,
    cyanurate: system.cyanurate + totals.cyanurate * changePpm,
  });
}

/** Returns the value of `parameterId` after `change`. A value that was not measured stays as it is. */
export function getChangedValue(
  water: Water,
  parameterId: ParameterId,
  change: number,
): number | null | undefined {
  const value = water[parameterId];
  return value == null || (parameterId === 'tds' && !hasMeasuredTds(water))
    ? value
    : Math.max(0, value + change);
}

export function applyChanges(water: Water, changes: ConcentrationChanges): Water {
  const result = { ...water };
  for (const [parameterId, change] of Object.entries(changes) as [ParameterId, number][]) {
    result[parameterId] = getChangedValue(water, parameterId, change);
  }
  return result;
}

/** Returns the water after `amount` (oz or fl oz) has mixed. `ph` is null if it cannot be predicted. */
export function predictAddition(input: ProductInWater & { water: Water; amount: number }): Water {
  const { water, productId, amount } = input;
  const changePpm = amount / calculateAmountPerPpm(input);
  return {
    ...applyChanges(water, calculateChanges(productId, changePpm)),
    ph: predictPh(water, productId, changePpm),
  };
}

type PhDoseResult =
  { amount: number; failure?: undefined } | { amount?: undefined; failure: ModelFailure | 'unreachable' };

/** Returns the amount (oz or fl oz) that gives `targetPh`, before any ceiling or pH limit. */
export function calculatePhDose(input: ProductInWater & { water: Water; targetPh: number }): PhDoseResult {
  const system = createCarbonateSystem(input.water);
  if (typeof system === 'string') {
    return { failure: system };
  }
  const changePpm = calculatePpmForPh(system, input.productId, input.targetPh);
  return changePpm === null
    ? { failure: 'unreachable' }
    : { amount: changePpm * calculateAmountPerPpm(input) };
}

/** Returns the highest pH that aeration can reach, or null if the model lacks usable inputs. */
export function calculateAirPh(water: Water): number | null {
  const system = createCarbonateSystem(water);
  return typeof system === 'string' ? null : solveAirPh(system);
}

/** Returns the inorganic carbon between two waters in ppm of bicarbonate alkalinity, or null without a model. */
export function calculateCarbonGap(water: Water, targetWater: Water): number | null {
  const system = createCarbonateSystem(water);
  const targetSystem = createCarbonateSystem(targetWater);
  if (typeof system === 'string' || typeof targetSystem === 'string') {
    return null;
  }
  return (targetSystem.totalInorganicCarbon - system.totalInorganicCarbon) * MG_PER_ALKALINITY_EQUIVALENT;
}
