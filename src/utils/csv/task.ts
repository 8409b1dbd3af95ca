/** A long computation that pauses between batches. Each pause yields the completed fraction of the current pass. */
export type Task<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 1000;

export function* visitInBatches<Item>(items: Item[], visit: (item: Item) => void): Task<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      yield start / items.length;
    }
    items.slice(start, start + BATCH_SIZE).forEach((item) => visit(item));
  }
}

/** Runs `task` to its end without pausing. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task`, and awaits `pause` between batches. A rejection of `pause` cancels the task. */
export async function runTaskAsync<Result>(
  task: Task<Result>,
  pause: (fraction: number) => Promise<void>,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await pause(step.value);
    step = task.next();
  }
  return step.value;
}
