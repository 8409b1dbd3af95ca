import { PARAMETER_IDS } from '../../utils/records/parameters';
import {
  getDefaultTargetChanges,
  getTargetId,
  getTargetRange,
  isSameRange,
  moveDefaultClosureLimits,
  type TargetChanges,
} from '../../utils/records/targetRecords';
import type { Pool, Target } from '../../utils/records/types';
import { getDefaultClosureLimits, getDefaultFields } from '../../utils/targets/poolDefaults';
import type { AppThunk } from '../types';
import type { ChangeSet, Stamps } from './ChangeSet';
import { saveChanges, savePoolChanges } from './saveChanges';
import { selectTargetRanges } from './selectors';

/** A field that is left out keeps its value, or takes its default in a new pool. */
export type PoolInput = Pick<Pool, 'propertyId' | 'name' | 'kind' | 'volumeGallons' | 'surface'> &
  Partial<Pick<Pool, 'id' | 'isIndoor' | 'sanitizer' | 'fields' | 'closureLimits' | 'testTimes'>>;

function buildPool(input: PoolInput, stored: Pool | undefined, stamps: Stamps): Pool {
  const { propertyId, name, kind, volumeGallons, surface } = input;
  const sanitizer = input.sanitizer ?? stored?.sanitizer ?? 'chlorine';
  const closureLimits = input.closureLimits ?? stored?.closureLimits ?? getDefaultClosureLimits(kind);
  return {
    ...stamps,
    propertyId,
    name,
    kind,
    volumeGallons,
    surface,
    sanitizer,
    isIndoor: input.isIndoor ?? stored?.isIndoor ?? false,
    fields: input.fields ?? stored?.fields ?? getDefaultFields(sanitizer),
    closureLimits: moveDefaultClosureLimits(closureLimits, stored?.kind ?? kind, kind),
    testTimes: input.testTimes ?? stored?.testTimes ?? [],
  };
}

/** Adds a version of each target that `targetChanges` really changes. */
async function addTargets(
  changeSet: ChangeSet,
  poolId: string,
  targetChanges: TargetChanges,
): Promise<Target[]> {
  const targets: Target[] = [];
  for (const parameter of PARAMETER_IDS.filter((parameterId) => targetChanges[parameterId] !== undefined)) {
    const id = getTargetId(poolId, parameter);
    const stored = await changeSet.find('target', id);
    const range = targetChanges[parameter];
    if (!isSameRange(range, stored && getTargetRange(stored))) {
      const { min = null, ideal = null, max = null } = range ?? {};
      const target = { ...changeSet.createStamps(stored, id), poolId, parameter, min, ideal, max };
      targets.push(changeSet.add('target', target, stored));
    }
  }
  return targets;
}

/** Creates a pool, or changes the one with `input.id`. Targets and limits at their defaults follow the pool. */
export function savePool(input: PoolInput): AppThunk<Promise<Pool>> {
  return (dispatch, getState) =>
    dispatch(
      saveChanges(input.propertyId, async (changeSet) => {
        const stored = input.id === undefined ? undefined : await changeSet.getLive('pool', input.id);
        const pool = changeSet.add('pool', buildPool(input, stored, changeSet.createStamps(stored)), stored);
        const ranges = selectTargetRanges(getState(), pool.id);
        await addTargets(changeSet, pool.id, getDefaultTargetChanges(stored, pool, ranges));
        return pool;
      }),
    );
}

export function deletePool(poolId: string): AppThunk<Promise<Pool>> {
  return savePoolChanges(poolId, async (changeSet) =>
    changeSet.addDeletion('pool', await changeSet.getLive('pool', poolId)),
  );
}

/** Resolves to the targets that changed. */
export function saveTargets(poolId: string, targetChanges: TargetChanges): AppThunk<Promise<Target[]>> {
  return savePoolChanges(poolId, (changeSet) => addTargets(changeSet, poolId, targetChanges));
}
