import { useCallback, useEffect, useState } from 'react';

interface RequestState<Data> {
  /** The last successful result. It stays while a reload runs or fails. */
  data: Data | null;
  error: unknown;
  reload: () => void;
}

/** Runs `load` on mount, and again when `load` or `revision` changes. `load` must be memoized. */
export function useRequest<Data>(load: () => Promise<Data>, revision?: unknown): RequestState<Data> {
  const [state, setState] = useState<{ data: Data | null; error: unknown }>({ data: null, error: null });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setState({ data, error: null }),
      (error: unknown) => isCurrent && setState(({ data }) => ({ data, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, retryCount]);

  const reload = useCallback(() => {
    setState(({ data }) => ({ data, error: null }));
    setRetryCount((count) => count + 1);
  }, []);

  return { ...state, reload };
}
