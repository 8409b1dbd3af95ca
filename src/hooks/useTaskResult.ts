import { useEffect, useState } from 'react';
import type { TaskControls } from '../utils/task';

type StartTask<Result> = (controls: TaskControls) => Promise<Result>;

interface TaskResult<Result> {
  status: 'running' | 'ready' | 'error';
  /** The result of the last run that finished. It is outdated unless `status` is `ready`. */
  result: Result | null;
  progress: number;
  retry: () => void;
}

interface TaskState<Result> extends Omit<TaskResult<Result>, 'retry'> {
  startTask: StartTask<Result> | null;
}

/**
 * Runs the memoized `startTask` whenever it changes, and aborts the previous run.
 * A new `revision` runs it again in the background, while the last result stays `ready`.
 */
export function useTaskResult<Result>(startTask: StartTask<Result>, revision = ''): TaskResult<Result> {
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<TaskState<Result>>({
    startTask: null,
    status: 'running',
    result: null,
    progress: 0,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function update(changes: Pick<TaskState<Result>, 'status'> & Partial<TaskState<Result>>): void {
      if (!signal.aborted) {
        setState((current) => ({ ...current, ...changes, startTask }));
      }
    }
    startTask({ signal, onProgress: (progress) => update({ status: 'running', progress }) }).then(
      (result) => update({ status: 'ready', result }),
      () => update({ status: 'error' }),
    );
    return () => controller.abort();
  }, [startTask, revision, retryCount]);

  function retry(): void {
    setState((current) => ({ ...current, startTask: null }));
    setRetryCount((count) => count + 1);
  }

  const isCurrent = state.startTask === startTask;
  return {
    status: isCurrent ? state.status : 'running',
    result: state.result,
    progress: isCurrent ? state.progress : 0,
    retry,
  };
}
