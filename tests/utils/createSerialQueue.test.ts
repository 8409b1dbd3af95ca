import { createSerialQueue } from '../../src/utils/createSerialQueue';

it('starts a task only after the previous one has ended', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];

  await Promise.all([
    enqueue(() => new Promise(setImmediate).then(() => events.push('first ends'))),
    enqueue(async () => events.push('second starts')),
  ]);

  expect(events).toEqual(['first ends', 'second starts']);
});

it('runs the next task after a rejection', async () => {
  const enqueue = createSerialQueue();

  const failed = enqueue(() => Promise.reject(new Error('first failed')));
  const next = enqueue(async () => 'second result');

  await expect(failed).rejects.toThrow('first failed');
  await expect(next).resolves.toBe('second result');
});
