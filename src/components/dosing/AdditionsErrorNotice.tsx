import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function AdditionsErrorNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      tone="danger"
      title="Couldn’t load what was already added"
      message="Without that, a dose could be given twice. Nothing was changed."
    >
      <Button label="Try again" variant="outline" size="small" onPress={onRetry} />
    </Notice>
  );
}
