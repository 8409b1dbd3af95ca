import { getChlorineMinimum, getReadingClosureWarnings } from '../compliance/closureWarnings';
import type { Pool, PoolSummary, Reading, UnitSystem } from '../records/types';
import { roundTo } from '../units/numbers';

/** In more acidic water, hypochlorite can release chlorine gas, so pH is corrected first. */
const MIN_PH_FOR_CHLORINE = 6.5;

/** Returns the free chlorine that lifts the low-chlorine closure of `reading`, or null if no such dose applies. */
export function findMinimumChlorineLevel(
  reading: Reading,
  { pool, summary, units }: { pool: Pool; summary: PoolSummary; units: UnitSystem },
): number | null {
  const { ph, cya } = summary.latestValues;
  const isChlorineLow = getReadingClosureWarnings(reading, pool, summary, units).some(
    ({ cause }) => cause === 'fcLow',
  );
  const minimumPpm = getChlorineMinimum(pool, cya);
  const isTooAcidic =
    ph !== undefined &&
    (ph.bound === 'below' ? ph.value <= MIN_PH_FOR_CHLORINE : ph.value < MIN_PH_FOR_CHLORINE);
  if (!isChlorineLow || minimumPpm === null || isTooAcidic) {
    return null;
  }
  const { cyaToFcRatioMax, fcMax } = pool.closureLimits;
  const ratioMinimumPpm =
    cya && cyaToFcRatioMax ? Math.ceil(roundTo((cya.value / cyaToFcRatioMax) * 10, 6)) / 10 : 0;
  return Math.max(minimumPpm, Math.min(ratioMinimumPpm, fcMax ?? Infinity));
}
