import type { ParameterId } from '../records/types';

/** Values in stored units, named as in a reading. A missing or null field was not measured. */
export type Water = Partial<Record<ParameterId, number | null>>;

export const ASSUMED_TDS_PPM = 1000;

/** A TDS of 0 is physically impossible, so it counts as not measured. */
export function hasMeasuredTds(water: Water): boolean {
  return (water.tds ?? 0) > 0;
}

/** Returns the TDS including salt. A measured TDS below the salt level cannot include the salt. */
export function getTotalDissolvedSolids(water: Water): number {
  const salt = water.salt ?? 0;
  const tds = water.tds ?? 0;
  if (!hasMeasuredTds(water)) {
    return ASSUMED_TDS_PPM + salt;
  }
  return tds < salt ? tds + salt : tds;
}

export function convertToCelsius(tempF: number): number {
  return (tempF - 32) / 1.8;
}
