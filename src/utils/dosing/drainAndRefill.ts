import { calculateDrainFraction, countDrainCycles, MAX_DRAIN_FRACTION } from '../chemistry/dilution';
import type { Water } from '../chemistry/water';
import type { ParameterId } from '../records/types';
import { parseParameterInput } from '../units/parseInput';

/** A null value was not entered, and `ASSUMED_FILL_WATER` applies. */
export type FillWater = Record<'ch' | 'tds', number | null>;

export const ASSUMED_FILL_WATER = { ch: 100, tds: 300 };

/** pH and TA are left as they are: they depend on the fill water, and are retested afterwards. */
const DILUTED_PARAMETER_IDS = ['fc', 'cc', 'bromine', 'ch', 'cya', 'tds', 'salt', 'borate'] as const;

export interface Dilution {
  parameterId: ParameterId;
  /** The fraction of the water to replace now. */
  fraction: number;
  cycleCount: number;
  /** The fraction that one drain would need for the whole change. */
  totalFraction: number;
}

export function getFillPpm(fillWater: FillWater, parameterId: ParameterId): number {
  return parameterId === 'ch' || parameterId === 'tds'
    ? (fillWater[parameterId] ?? ASSUMED_FILL_WATER[parameterId])
    : 0;
}

/** Returns the drain that lowers `currentPpm` toward `targetPpm`, or null if the fill water is too high for that. */
export function calculateDilution(
  parameterId: ParameterId,
  { currentPpm, targetPpm }: { currentPpm: number; targetPpm: number },
  fillWater: FillWater,
): Dilution | null {
  const totalFraction = calculateDrainFraction({
    currentPpm,
    targetPpm,
    fillPpm: getFillPpm(fillWater, parameterId),
  });
  if (totalFraction === null) {
    return null;
  }
  const fraction = Math.min(totalFraction, MAX_DRAIN_FRACTION);
  return { parameterId, fraction, totalFraction, cycleCount: countDrainCycles(totalFraction) };
}

/** Returns the water after `fraction` of it is replaced with `fillWater`. */
export function diluteWater(water: Water, fraction: number, fillWater: FillWater): Water {
  const result = { ...water };
  for (const parameterId of DILUTED_PARAMETER_IDS) {
    const value = water[parameterId];
    if (value != null) {
      result[parameterId] = value * (1 - fraction) + getFillPpm(fillWater, parameterId) * fraction;
    }
  }
  return result;
}

export type FillWaterInput = Record<keyof FillWater, string>;

export const EMPTY_FILL_WATER_INPUT: FillWaterInput = { ch: '', tds: '' };

export function parseFillWater({ ch, tds }: FillWaterInput): FillWater {
  // Concentrations are the same in both unit systems.
  return { ch: parseParameterInput('ch', ch, 'us').value, tds: parseParameterInput('tds', tds, 'us').value };
}
