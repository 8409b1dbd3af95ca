import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsFirstSync } from '../../hooks/useIsFirstSync';
import { useCorrectedClock } from '../../hooks/useTimeContext';
import { buildLogbookDocument } from '../../store/logbook/thunks';

interface LogbookHtmlState {
  /** Null while loading, and after a failure. */
  html: string | null;
  hasFailed: boolean;
}

const LOADING_STATE: LogbookHtmlState = { html: null, hasFailed: false };

/** Builds the month's HTML once, and again when the first sync ends. Later syncs would reset the user's zoom. */
export function useLogbookHtml(propertyId: string, month: string): LogbookHtmlState & { retry: () => void } {
  const dispatch = useAppDispatch();
  const readClock = useCorrectedClock();
  const isFirstSync = useIsFirstSync(propertyId);
  const [now, setNow] = useState(readClock);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    dispatch(buildLogbookDocument({ propertyId, month, now })).then(
      ({ html }) => isCurrent && setState({ html, hasFailed: false }),
      () => isCurrent && setState({ html: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, propertyId, month, now, isFirstSync]);

  function retry(): void {
    setState(LOADING_STATE);
    setNow(readClock());
  }

  return { ...state, retry };
}
