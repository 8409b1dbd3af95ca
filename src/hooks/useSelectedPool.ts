import { useEffect } from 'react';
import { selectSelectedPoolId } from '../store/preferences/selectors';
import { poolSelected } from '../store/preferences/slice';
import { selectAllPools } from '../store/records/selectors';
import type { Pool } from '../utils/records/types';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Returns the pool that the tabs share, or the first pool if that one is gone, and a function that selects
 * another. Each new `routeParams` object with a `poolId` selects that pool.
 */
export function useSelectedPool(
  routeParams: { poolId?: string } | undefined,
): [Pool | undefined, (poolId: string) => void] {
  const dispatch = useAppDispatch();
  const pools = useAppSelector(selectAllPools);
  const selectedPoolId = useAppSelector(selectSelectedPoolId);

  useEffect(() => {
    if (routeParams?.poolId) {
      dispatch(poolSelected(routeParams.poolId));
    }
  }, [dispatch, routeParams]);

  const pool = pools.find(({ id }) => id === selectedPoolId) ?? pools[0];
  return [pool, (poolId) => dispatch(poolSelected(poolId))];
}
