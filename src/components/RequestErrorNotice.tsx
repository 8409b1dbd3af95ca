import type { ReactElement } from 'react';
import { describeApiError } from '../utils/api/errors';
import { Notice } from './Notice';

/** Renders nothing while `error` is null. */
export function RequestErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error === null ? null : <Notice tone="danger" message={describeApiError(error)} />;
}
