import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CloudAlert} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
