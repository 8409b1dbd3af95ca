import type { ComponentProps, ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { describeApiError } from '../utils/api/errors';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface PendingRequestStateProps extends ComponentProps<typeof Skeleton> {
  /** Null while the request runs. */
  error: unknown;
  errorTitle: string;
  onRetry: () => void;
}

/** Replaces content that the server has not sent. Offline it renders nothing, because `OfflineNotice` explains that. */
export function PendingRequestState(props: PendingRequestStateProps): ReactElement | null {
  const { error, errorTitle, onRetry, ...skeletonProps } = props;
  const isOnline = useIsOnline();
  if (!isOnline) {
    return null;
  }
  return error === null ? (
    <Skeleton {...skeletonProps} />
  ) : (
    <ErrorState title={errorTitle} message={describeApiError(error)} onRetry={onRetry} />
  );
}
