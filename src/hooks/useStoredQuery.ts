import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';

export type QueryStatus = 'loading' | 'ready' | 'error';

interface StoredQuery<Result> {
  status: QueryStatus;
  result: Result;
  retry: () => void;
}

interface Answer<Result> {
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
  const [answer, setAnswer] = useState<Answer<Result> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!query) {
      return undefined;
    }
    let isCurrent = true;
    void dispatch(query)
      .then(
        (result): Answer<Result> => ({ query, status: 'ready', result }),
        (): Answer<Result> => ({ query, status: 'error', result: emptyResult }),
      )
      .then((nextAnswer) => isCurrent && setAnswer(nextAnswer));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, revision, attemptCount, emptyResult]);

  const retry = useCallback(() => {
    setAnswer(null);
    setAttemptCount((count) => count + 1);
  }, []);

  if (answer?.query === query) {
    return { status: answer.status, result: answer.result, retry };
  }
  return { status: query ? 'loading' : 'ready', result: emptyResult, retry };
}
