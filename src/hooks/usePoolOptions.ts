import { useMemo } from 'react';
import { selectAllPools, selectProperties } from '../store/records/selectors';
import { useAppSelector } from './useAppStore';

/** Returns every pool as a picker option. With several properties, each label names its property. */
export function usePoolOptions(): { value: string; label: string; shortLabel: string }[] {
  const properties = useAppSelector(selectProperties);
  const pools = useAppSelector(selectAllPools);
  return useMemo(() => {
    const propertyNames = new Map(properties.map(({ id, name }) => [id, name]));
    return pools.map(({ id, name, propertyId }) => ({
      value: id,
      label: properties.length > 1 ? `${name} · ${propertyNames.get(propertyId)}` : name,
      shortLabel: name,
    }));
  }, [pools, properties]);
}
