import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { type PoolContext, usePoolContext } from '../../hooks/usePoolContext';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { UnavailableScreen } from '../UnavailableScreen';

export function OwnerOnlyScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon={Lock}
        title="Only the owner can change this"
        message="Ask the owner of this property. If that is you, turn off “View as member”."
      />
    </Screen>
  );
}

interface OwnerPoolGateProps {
  poolId: string;
  title: string;
  children: (context: PoolContext) => ReactElement;
}

/** Renders `children` if the pool exists and the effective role is owner, and otherwise a screen that says why not. */
export function OwnerPoolGate({ poolId, title, children }: OwnerPoolGateProps): ReactElement {
  const context = usePoolContext(poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  return context.role === 'owner' ? children(context) : <OwnerOnlyScreen title={title} />;
}
