import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { type PoolContext, usePoolContext } from '../../hooks/usePoolContext';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { UnavailableScreen } from '../UnavailableScreen';

export function ReadOnlyScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon={Lock}
        title="You have read-only access"
        message="Ask the owner of this property to make you an editor."
      />
    </Screen>
  );
}

interface EditorPoolGateProps {
  poolId: string;
  title: string;
  children: (context: PoolContext) => ReactElement;
}

/** Renders `children` if the pool exists and the user may write to it, and otherwise a screen that says why not. */
export function EditorPoolGate({ poolId, title, children }: EditorPoolGateProps): ReactElement {
  const context = usePoolContext(poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  return context.role === 'viewer' ? <ReadOnlyScreen title={title} /> : children(context);
}
