import type { ReactElement } from 'react';
import { FieldError } from './FieldError';

export function SaveFailedNotice(): ReactElement {
  return <FieldError message="Couldn’t save on this phone. Your entries are still here, so try again." />;
}
