import { shallowEqual } from 'react-redux';
import { selectAllPools, selectEffectiveRole } from '../store/records/selectors';
import type { Pool } from '../utils/records/types';
import { useAppSelector } from './useAppStore';

/** Returns the pools that the user may import into: those of the properties that they own. */
export function useImportablePools(): Pool[] {
  return useAppSelector(
    (state) =>
      selectAllPools(state).filter((pool) => selectEffectiveRole(state, pool.propertyId) === 'owner'),
    shallowEqual,
  );
}
