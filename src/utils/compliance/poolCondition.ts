import type { Pool, PoolSummary, UnitSystem } from '../records/types';
import { getTargetStatus, isOutOfTarget, type TargetRanges } from '../targets/targetStatus';
import { isParameterId } from '../records/parameters';
import { getClosureWarnings } from './closureWarnings';

export type PoolCondition = 'unsafe' | 'closed' | 'outOfTarget' | 'onTarget' | 'untested';

/** A pool with everything that its status depends on. */
export interface PoolState {
  pool: Pool;
  summary: PoolSummary;
  ranges: TargetRanges;
  units: UnitSystem;
}

export function getPoolCondition({ pool, summary, ranges, units }: PoolState): PoolCondition {
  if (summary.activeClosure) {
    return 'closed';
  }
  if (summary.activeIncident || getClosureWarnings(pool, summary, units).length > 0) {
    return 'unsafe';
  }
  if (!summary.latestReading) {
    return 'untested';
  }
  const hasExcursion = pool.fields.filter(isParameterId).some((parameterId) => {
    const latest = summary.latestValues[parameterId];
    return (
      latest && isOutOfTarget(getTargetStatus({ parameterId, ...latest, range: ranges[parameterId], units }))
    );
  });
  return hasExcursion ? 'outOfTarget' : 'onTarget';
}
