import { splitIntoBatches } from './collections';

/** A long computation that pauses between batches. Each pause yields the completed fraction. */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskControls {
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

const BATCH_SIZE = 1000;

export function* visitInBatches<Item>(items: Item[], visit: (item: Item) => void): Task<void> {
  const batches = splitIntoBatches(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) {
      yield index / batches.length;
    }
    batch.forEach((item) => visit(item));
  }
}

/** Runs `task` as the part of a larger task from fraction `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to its end without pausing. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task`, and lets the screen draw between batches. Rejects once `controls.signal` is aborted. */
export async function runTaskAsync<Result>(task: Task<Result>, controls: TaskControls): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    controls.onProgress(step.value);
    await pauseTask(controls.signal);
    step = task.next();
  }
  return step.value;
}

/** Lets the screen draw. Rejects if `signal` is aborted by then. */
export async function pauseTask(signal?: AbortSignal): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new Error('The task was aborted');
  }
}
