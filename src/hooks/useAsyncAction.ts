import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
  /** What the last run threw, until the next run starts. */
  error: unknown;
}

/** Tracks an action that a control starts. A second tap is ignored while the first is running. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [state, setState] = useState<{ isRunning: boolean; error: unknown }>({
    isRunning: false,
    error: null,
  });
  const isRunningRef = useRef(false);

  async function runOnce(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run: (...args) => void runOnce(...args) };
}
