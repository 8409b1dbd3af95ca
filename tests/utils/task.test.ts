import { runTaskAsync, scaleProgress, visitInBatches } from '../../src/utils/task';

const ITEMS = Array.from({ length: 4000 }, (_, index) => index);

it('reports progress between batches, within its part of a larger task', async () => {
  const onProgress = jest.fn();

  await runTaskAsync(scaleProgress(visitInBatches(ITEMS, jest.fn()), 0.5, 1), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875]);
});

it('visits no further batch after an abort', async () => {
  const controller = new AbortController();
  const visit = jest.fn();
  const controls = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(runTaskAsync(visitInBatches(ITEMS, visit), controls)).rejects.toThrow('aborted');

  expect(visit).toHaveBeenCalledTimes(1000);
});
