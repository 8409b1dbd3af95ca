import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectAllPools,
  selectEffectiveRole,
  selectPoolSummary,
  selectProperties,
  selectTargetRanges,
} from '../store/records/selectors';
import type { PoolState } from '../utils/compliance/poolCondition';
import type { Property } from '../utils/records/types';
import { useAppSelector } from './useAppStore';

export interface PropertyPoolState extends PoolState {
  property: Property;
  canLog: boolean;
}

/** Returns the state of every pool that the user can see. */
export function usePoolStates(): PropertyPoolState[] {
  const properties = useAppSelector(selectProperties);
  const pools = useAppSelector(selectAllPools);
  const summaries = useAppSelector(
    (state) => pools.map((pool) => selectPoolSummary(state, pool.id)),
    shallowEqual,
  );
  const targetRanges = useAppSelector(
    (state) => pools.map((pool) => selectTargetRanges(state, pool.id)),
    shallowEqual,
  );
  const roles = useAppSelector(
    (state) => pools.map((pool) => selectEffectiveRole(state, pool.propertyId)),
    shallowEqual,
  );

  return useMemo(() => {
    const propertiesById = new Map(properties.map((property) => [property.id, property]));
    return pools.flatMap((pool, index) => {
      const property = propertiesById.get(pool.propertyId);
      const summary = summaries[index];
      const ranges = targetRanges[index];
      if (!property || !summary || !ranges) {
        return [];
      }
      return [{ pool, property, summary, ranges, units: property.units, canLog: roles[index] !== 'viewer' }];
    });
  }, [properties, pools, summaries, targetRanges, roles]);
}
