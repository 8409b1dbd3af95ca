import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const EXPLANATIONS = {
  owner: {
    title: 'Only the owner can change this',
    message: 'Ask the owner of this property. If that is you, turn off “View as member”.',
  },
  editor: {
    title: 'You have read-only access',
    message: 'Ask the owner of this property to make you an editor.',
  },
};

export interface RoleRequiredScreenProps {
  title: string;
  requiredRole: keyof typeof EXPLANATIONS;
}

export function RoleRequiredScreen({ title, requiredRole }: RoleRequiredScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState icon={Lock} {...EXPLANATIONS[requiredRole]} />
    </Screen>
  );
}
