import { v5 as createNameBasedId } from 'uuid';
import { isSameJson } from '../collections';
import { getDefaultClosureLimits, getDefaultTargets } from '../targets/poolDefaults';
import type { TargetRange, TargetRanges } from '../targets/targetStatus';
import { PARAMETER_IDS } from './parameters';
import type { ClosureLimits, ParameterId, Pool, Target } from './types';

/** A null range clears the target. */
export type TargetChanges = Partial<Record<ParameterId, TargetRange | null>>;

/** Two devices that set the same target offline must change one record, not create two. */
export function getTargetId(poolId: string, parameterId: ParameterId): string {
  return createNameBasedId(parameterId, poolId);
}

/** Returns null for a cleared or deleted target. */
export function getTargetRange({ min, ideal, max, deletedAt }: Target): TargetRange | null {
  return min === null || ideal === null || max === null || deletedAt !== null ? null : { min, ideal, max };
}

export function isSameRange(first?: TargetRange | null, second?: TargetRange | null): boolean {
  return isSameJson([first?.min, first?.ideal, first?.max], [second?.min, second?.ideal, second?.max]);
}

/** Returns the new default of each target that the owner left at its old default. All of them for a new pool. */
export function getDefaultTargetChanges(
  previous: Pool | undefined,
  pool: Pool,
  ranges: TargetRanges,
): TargetChanges {
  const oldDefaults = previous ? getDefaultTargets(previous) : {};
  const newDefaults = getDefaultTargets(pool);
  return Object.fromEntries(
    PARAMETER_IDS.filter((parameterId) => isSameRange(ranges[parameterId], oldDefaults[parameterId])).map(
      (parameterId) => [parameterId, newDefaults[parameterId] ?? null],
    ),
  );
}

/** Returns `limits` with each value that equals the default of `oldKind` replaced by that of `newKind`. */
export function moveDefaultClosureLimits(
  limits: ClosureLimits,
  oldKind: Pool['kind'],
  newKind: Pool['kind'],
): ClosureLimits {
  const oldDefaults = getDefaultClosureLimits(oldKind);
  const movedLimits = getDefaultClosureLimits(newKind);
  for (const name of Object.keys(movedLimits) as (keyof ClosureLimits)[]) {
    if (limits[name] !== oldDefaults[name]) {
      movedLimits[name] = limits[name];
    }
  }
  return movedLimits;
}
