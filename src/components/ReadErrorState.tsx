import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';

export function ReadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ErrorState
      title="Couldn’t open these readings"
      message="They couldn’t be read from this phone. Nothing was changed."
      onRetry={onRetry}
    />
  );
}
