import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';

export type QueryStatus = 'loading' | 'ready' | 'error';

interface StoredQuery<Result> {
  status: QueryStatus;
  result: Result;
  retry: () => void;
}

interface QueryOutcome<Result> {
  query: AppThunk<Promise<Result>>;
  status: QueryStatus;
  result: Result;
}

/**
 * Runs the memoized `query`, and again when `revision` changes. The previous result stays meanwhile, so a
 * save or a pull does not flash a skeleton. A new `query` starts from `emptyResult`; a null one stays there.
 */
export function useStoredQuery<Result>(
  query: AppThunk<Promise<Result>> | null,
  revision: number,
  emptyResult: Result,
): StoredQuery<Result> {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<QueryOutcome<Result> | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!query) {
      return undefined;
    }
    let isCurrent = true;
    void dispatch(query)
      .then(
        (result): QueryOutcome<Result> => ({ query, status: 'ready', result }),
        (): QueryOutcome<Result> => ({ query, status: 'error', result: emptyResult }),
      )
      .then((nextOutcome) => isCurrent && setOutcome(nextOutcome));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, revision, retryCount, emptyResult]);

  const retry = useCallback(() => {
    setOutcome(null);
    setRetryCount((count) => count + 1);
  }, []);

  if (outcome?.query === query) {
    return { status: outcome.status, result: outcome.result, retry };
  }
  return { status: query ? 'loading' : 'ready', result: emptyResult, retry };
}
