import { useCallback, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { useIsFirstSync } from '../../hooks/useIsFirstSync';
import { useTaskResult } from '../../hooks/useTaskResult';
import { buildLogbookDocument } from '../../store/logbook/thunks';

interface LogbookHtml {
  /** Null while loading, and after a failure. */
  html: string | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Builds the month's HTML once, and again when the first sync ends. Later syncs would reset the user's zoom. */
export function useLogbookHtml(propertyId: string, month: string): LogbookHtml {
  const dispatch = useAppDispatch();
  const isFirstSync = useIsFirstSync(propertyId);
  const getNow = useCorrectedClock();
  const [now] = useState(getNow);
  const buildDocument = useCallback(
    () => dispatch(buildLogbookDocument({ propertyId, month, now })),
    [dispatch, propertyId, month, now],
  );
  const { status, result, retry } = useTaskResult(buildDocument, String(isFirstSync));
  return { html: status === 'ready' && result ? result.html : null, hasFailed: status === 'error', retry };
}
