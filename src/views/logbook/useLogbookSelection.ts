import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSelectedPool } from '../../hooks/useSelectedPool';
import { selectAllPools, selectProperties } from '../../store/records/selectors';
import type { Pool, Property } from '../../utils/records/types';
import type { TabParamList } from '../navigation/routes';

interface LogbookSelection {
  properties: Property[];
  propertyId: string | undefined;
  /** The pools of the selected property. */
  pools: Pool[];
  poolId: string | undefined;
  selectPool: (poolId: string) => void;
}

/** The property is that of the pool that the tabs share, unless `params` names a property without pools. */
export function useLogbookSelection(params: TabParamList['Logbook']): LogbookSelection {
  const properties = useAppSelector(selectProperties);
  const allPools = useAppSelector(selectAllPools);
  const firstPoolId = allPools.find((pool) => pool.propertyId === params?.propertyId)?.id;
  const poolRequest = useMemo(() => ({ poolId: params?.poolId ?? firstPoolId }), [params, firstPoolId]);
  const [sharedPool, selectPool] = useSelectedPool(poolRequest);
  const emptyProperty = firstPoolId ? undefined : properties.find(({ id }) => id === params?.propertyId);
  const propertyId = emptyProperty?.id ?? sharedPool?.propertyId ?? properties[0]?.id;
  return {
    properties,
    propertyId,
    pools: allPools.filter((pool) => pool.propertyId === propertyId),
    poolId: emptyProperty ? undefined : sharedPool?.id,
    selectPool,
  };
}
