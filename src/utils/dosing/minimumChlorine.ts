import { getChlorineMinimum, getClosureWarnings } from '../compliance/closureWarnings';
import type { Pool, PoolSummary, UnitSystem } from '../records/types';
import { roundTo } from '../units/numbers';
import { isTooAcidicForChlorine } from './safeDose';

interface MinimumChlorine {
  levelPpm: number;
  /** Explains a level above the pool's chlorine minimum. */
  reason?: string;
}

/** Returns the free chlorine that lifts the pool's low-chlorine closure, or null if no such dose applies. */
export function findMinimumChlorine({
  pool,
  summary,
  units,
}: {
  pool: Pool;
  summary: PoolSummary;
  units: UnitSystem;
}): MinimumChlorine | null {
  const { ph, cya } = summary.latestValues;
  const isChlorineLow = getClosureWarnings(pool, summary, units).some(({ cause }) => cause === 'fcLow');
  const minimumPpm = getChlorineMinimum(pool, cya);
  // An incident's own response gives the dose for its hold.
  if (
    !isChlorineLow ||
    minimumPpm === null ||
    summary.activeIncident ||
    isTooAcidicForChlorine(ph?.value, ph?.bound)
  ) {
    return null;
  }
  const { cyaToFcRatioMax, fcMax } = pool.closureLimits;
  if (!cya || cya.bound === 'below' || cyaToFcRatioMax === null) {
    return { levelPpm: minimumPpm };
  }
  const ratioPpm = Math.min(
    Math.ceil(roundTo((cya.value / cyaToFcRatioMax) * 10, 6)) / 10,
    fcMax ?? Infinity,
  );
  const reason = `That is above the minimum, because stabilizer may be at most ${cyaToFcRatioMax} times the chlorine.`;
  return ratioPpm > minimumPpm ? { levelPpm: ratioPpm, reason } : { levelPpm: minimumPpm };
}
