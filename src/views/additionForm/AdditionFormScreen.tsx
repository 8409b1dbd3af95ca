import type { ReactElement } from 'react';
import { ReadingGate } from '../../components/readings/ReadingGate';
import { RoleRequiredScreen } from '../../components/RoleRequiredScreen';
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
          return <RoleRequiredScreen requiredRole="editor" title={title} />;
        }
        return <AdditionForm title={title} poolContext={context} reading={reading} addition={addition} />;
      }}
    </ReadingGate>
  );
}
