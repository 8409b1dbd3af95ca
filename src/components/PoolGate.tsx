import type { ReactElement } from 'react';
import { type PoolContext, usePoolContext } from '../hooks/usePoolContext';
import { RoleRequiredScreen, type RoleRequiredScreenProps } from './RoleRequiredScreen';
import { UnavailableScreen } from './UnavailableScreen';

interface PoolGateProps extends RoleRequiredScreenProps {
  poolId: string;
  children: (context: PoolContext) => ReactElement;
}

/** Renders `children` if the pool exists and the effective role suffices, and otherwise a screen that says why not. */
export function PoolGate({ poolId, title, requiredRole, children }: PoolGateProps): ReactElement {
  const context = usePoolContext(poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  const isAllowed = context.role === 'owner' || context.role === requiredRole;
  return isAllowed ? children(context) : <RoleRequiredScreen title={title} requiredRole={requiredRole} />;
}
