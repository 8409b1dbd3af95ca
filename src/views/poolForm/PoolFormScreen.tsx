import type { ReactElement } from 'react';
import { RoleRequiredScreen } from '../../components/RoleRequiredScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEffectiveRole, selectPool, selectProperty } from '../../store/records/selectors';
import type { RootScreenProps } from '../navigation/routes';
import { PoolForm } from './PoolForm';

export function PoolFormScreen({ route }: RootScreenProps<'PoolForm'>): ReactElement {
  const { propertyId, poolId } = route.params;
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const pool = useAppSelector((state) => (poolId ? selectPool(state, poolId) : undefined));
  const role = useAppSelector((state) => selectEffectiveRole(state, propertyId));
  if (!property || (poolId && !pool)) {
    return <UnavailableScreen recordName={poolId ? 'pool' : 'property'} />;
  }
  if (role !== 'owner') {
    return <RoleRequiredScreen requiredRole="owner" title="Pool details" />;
  }
  return <PoolForm property={property} pool={pool ?? undefined} />;
}
