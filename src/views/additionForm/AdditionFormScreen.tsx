import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ReadingGate } from '../../components/readings/ReadingGate';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { RootScreenProps } from '../navigation/routes';
import { AdditionForm } from './AdditionForm';

export function AdditionFormScreen({ route }: RootScreenProps<'AdditionForm'>): ReactElement {
  const { additionId } = route.params;
  const title = additionId === undefined ? 'Log an addition' : 'Edit addition';
  return (
    <ReadingGate locator={route.params} title={title}>
      {({ context, reading, additions }) => {
        const addition = additions.find(({ id }) => id === additionId);
        if (reading.deletedAt !== null) {
          return <UnavailableScreen recordName="reading" />;
        }
        if (additionId !== undefined && !addition) {
          return <UnavailableScreen recordName="addition" />;
        }
        if (context.role === 'viewer') {
          return (
            <Screen kind="form" title={title} subtitle={context.pool.name}>
              <EmptyState
                icon={Eye}
                title="You have view-only access"
                message="Ask the owner for editing rights to log chemicals."
              />
            </Screen>
          );
        }
        return <AdditionForm title={title} poolContext={context} reading={reading} addition={addition} />;
      }}
    </ReadingGate>
  );
}
