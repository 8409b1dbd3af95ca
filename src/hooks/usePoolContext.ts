import { shallowEqual } from 'react-redux';
import {
  selectEffectiveRole,
  selectPool,
  selectPoolSummary,
  selectProperty,
  selectTargetRanges,
} from '../store/records/selectors';
import type { RootState } from '../store/types';
import type { Pool, PoolSummary, Property, Role, UnitSystem } from '../utils/records/types';
import type { TargetRanges } from '../utils/targets/targetStatus';
import { useAppSelector } from './useAppStore';

export interface PoolContext {
  pool: Pool;
  property: Property;
  units: UnitSystem;
  /** An owner in Member view is an editor. */
  role: Role;
  ranges: TargetRanges;
  summary: PoolSummary;
}

function selectPoolContext(state: RootState, poolId: string | undefined): PoolContext | null {
  const pool = poolId === undefined ? undefined : selectPool(state, poolId);
  const property = pool && selectProperty(state, pool.propertyId);
  if (!pool || !property) {
    return null;
  }
  return {
    pool,
    property,
    units: property.units,
    role: selectEffectiveRole(state, property.id),
    ranges: selectTargetRanges(state, pool.id),
    summary: selectPoolSummary(state, pool.id),
  };
}

/** Returns null for a pool that is deleted or not on the device. */
export function usePoolContext(poolId: string | undefined): PoolContext | null {
  return useAppSelector((state) => selectPoolContext(state, poolId), shallowEqual);
}
