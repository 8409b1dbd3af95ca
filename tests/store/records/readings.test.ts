import { selectInitials } from '../../../src/store/preferences/selectors';
import { RecordUnavailableError } from '../../../src/store/records/ChangeSet';
import { deleteAddition, saveAddition, saveClosure } from '../../../src/store/records/eventThunks';
import { deleteReading, importReadings, restoreReading } from '../../../src/store/records/readingThunks';
import { readDeletedReadings, readPoolRecords } from '../../../src/store/records/readThunks';
import { selectPoolSummary } from '../../../src/store/records/selectors';
import type { Reading } from '../../../src/utils/records/types';
import { buildAddition, buildClosure, buildReadingContent, MONTH, NOW } from '../../support/builders';
import { createStoreWithPool, type PoolDevice, restartApp } from '../../support/createSignedInStore';
import { changeReading, logReading, readAllRecords } from '../../support/storeActions';

const LAST_YEAR = '2026-05-01T08:00:00.000Z';
const JANUARY = '2027-01-10T08:00:00.000Z';

function getSummary({ store, pool }: PoolDevice) {
  return selectPoolSummary(store.getState(), pool.id);
}

function logAddition({ store }: PoolDevice, { poolId, id: readingId }: Reading) {
  return store.dispatch(saveAddition({ ...buildAddition({ poolId, readingId }), id: undefined }));
}

it('computes the LSI and remembers the initials', async () => {
  const device = await createStoreWithPool();

  const reading = await logReading(device, device.pool.id, {
    ph: 7.5,
    tempF: 82,
    ch: 300,
    ta: 100,
    initials: 'KL',
  });

  expect(reading.lsi).toBeCloseTo(0.04);
  expect(selectInitials(device.store.getState())).toBe('KL');
});

it('files a reading under the month at the pool', async () => {
  const device = await createStoreWithPool();

  await logReading(device, device.pool.id, {
    ph: 7.5,
    takenAt: '2027-03-01T02:00:00.000Z',
    utcOffsetMinutes: -300,
  });

  expect(getSummary(device).months).toEqual(['2027-02']);
});

it('stamps an edit after its base, and keeps the base in the history', async () => {
  const device = await createStoreWithPool();

  const edited = await changeReading(device, await logReading(device, device.pool.id), { ph: 7.7 });

  expect(edited).toMatchObject({
    updatedAt: '2027-03-14T09:40:00.001Z',
    history: [{ ph: 7.5, updatedAt: NOW }],
  });
});

it('refuses an edit of a reading that was deleted meanwhile', async () => {
  const device = await createStoreWithPool();
  const reading = await logReading(device, device.pool.id);
  await device.store.dispatch(deleteReading(reading));

  await expect(changeReading(device, reading, { ph: 7.7 })).rejects.toThrow(RecordUnavailableError);
});

it('deletes a reading with its additions, and restores only those', async () => {
  const device = await createStoreWithPool();
  const { store, pool, clock } = device;
  const reading = await logReading(device, pool.id);
  const addition = await logAddition(device, reading);
  await store.dispatch(deleteAddition(await logAddition(device, reading)));
  clock.advance(100);
  await store.dispatch(deleteReading(reading));
  expect(await readAllRecords(device, pool.id)).toMatchObject({ readings: [], additions: [] });
  expect(await store.dispatch(readDeletedReadings(pool.id))).toHaveLength(1);

  await store.dispatch(restoreReading(reading));

  expect(await readAllRecords(device, pool.id)).toMatchObject({
    readings: [{ id: reading.id }],
    additions: [{ id: addition.id }],
  });
});

it('adds nothing when an import is repeated, even after a deletion', async () => {
  const device = await createStoreWithPool();
  const { store, pool } = device;
  const readings = [7.1, 7.2].map((ph) => ({
    id: crypto.randomUUID(),
    content: buildReadingContent({ ph }),
  }));
  const firstCount = await store.dispatch(importReadings({ poolId: pool.id, readings }));
  await store.dispatch(deleteReading(getSummary(device).latestReading!));

  const secondCount = await store.dispatch(importReadings({ poolId: pool.id, readings }));

  expect([firstCount, secondCount]).toEqual([2, 0]);
});

it('returns a closure for each month that it reaches into', async () => {
  const { store, pool } = await createStoreWithPool();
  const reopening = {
    reopenedAt: '2027-02-02T08:00:00.000Z',
    reopenedUtcOffsetMinutes: 0,
    reopenedInitials: 'JM',
  };
  await store.dispatch(
    saveClosure({ ...buildClosure({ poolId: pool.id, closedAt: JANUARY, ...reopening }), id: undefined }),
  );

  const months = await Promise.all(
    ['2026-12', '2027-02', MONTH].map((month) =>
      store.dispatch(readPoolRecords({ poolId: pool.id, fromMonth: month, toMonth: month })),
    ),
  );

  expect(months.map(({ closures }) => closures.length)).toEqual([0, 1, 0]);
});

describe('the pool summary', () => {
  const readings = [
    { takenAt: LAST_YEAR, ph: 7.1, cya: 30 },
    { takenAt: JANUARY, ph: 7.2 },
    { ph: 7.3, cya: 50 },
  ];

  it('holds the latest value of each parameter after a restart', async () => {
    const device = await createStoreWithPool({ readings: readings.slice(0, 2) });

    const { store } = await restartApp(device);

    expect(getSummary({ ...device, store }).latestValues).toMatchObject({
      ph: { value: 7.2 },
      cya: { value: 30 },
    });
  });

  it('falls back to earlier months after a deletion', async () => {
    const device = await createStoreWithPool({ readings });

    await device.store.dispatch(deleteReading(device.readings[2]!));

    expect(getSummary(device)).toMatchObject({
      latestValues: { ph: { value: 7.2 }, cya: { value: 30 } },
      months: ['2026-05', '2027-01'],
    });
  });

  it('falls back when an edit clears a value', async () => {
    const device = await createStoreWithPool({ readings });

    await changeReading(device, device.readings[2]!, { cya: null });

    expect(getSummary(device).latestValues).toMatchObject({ ph: { value: 7.3 }, cya: { value: 30 } });
  });

  it('falls back when an edit moves the latest reading into the past', async () => {
    const device = await createStoreWithPool({ readings });

    await changeReading(device, device.readings[2]!, { takenAt: '2025-01-01T08:00:00.000Z' });

    expect(getSummary(device).latestValues).toMatchObject({ ph: { value: 7.2 }, cya: { value: 30 } });
  });
});
