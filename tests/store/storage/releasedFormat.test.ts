/** The fixture is a phone's storage in format version 1. Never edit it: add a migration. */
import {
  selectInitials,
  selectProductStrengths,
  selectUnitSystem,
} from '../../../src/store/preferences/selectors';
import {
  selectAllPools,
  selectPoolSummary,
  selectRole,
  selectTargetRanges,
} from '../../../src/store/records/selectors';
import { selectUser } from '../../../src/store/session/selectors';
import { readOutbox } from '../../../src/store/storage/outbox';
import { selectPendingCount, selectRejectedChanges } from '../../../src/store/sync/selectors';
import { FakeDisk } from '../../fakes/FakeDisk';
import databases from '../../fixtures/storage/formatVersion1.json';
import { createStartedStore } from '../../support/createSignedInStore';
import { changeReading, readAllReadings, readAllRecords } from '../../support/storeActions';

async function openFixture() {
  const disk = new FakeDisk();
  for (const [databaseName, values] of Object.entries(databases)) {
    Object.entries<string>(values).forEach(([key, value]) => disk.getValues(databaseName).set(key, value));
  }
  const device = await createStartedStore({ disk, isOnline: false });
  const state = device.store.getState();
  return { ...device, state, pool: selectAllPools(state)[0]! };
}

describe('format version 1', () => {
  it('opens with its session and preferences', async () => {
    const { state, pool } = await openFixture();

    expect(selectUser(state)?.email).toBe('owner@example.com');
    expect(selectUnitSystem(state)).toBe('metric');
    expect(selectInitials(state)).toBe('CD');
    expect(selectProductStrengths(state, pool.id)).toEqual({ muriaticAcid: 31.45 });
  });

  it('opens with its pool, targets and summary', async () => {
    const { state, pool } = await openFixture();

    expect(pool).toMatchObject({ name: 'Main pool', volumeGallons: 20_000 });
    expect(selectRole(state, pool.propertyId)).toBe('owner');
    expect(selectTargetRanges(state, pool.id).ph).toEqual({ min: 7.2, ideal: 7.5, max: 7.8 });
    expect(selectPoolSummary(state, pool.id)).toMatchObject({
      latestReading: { ph: 7.5 },
      activeClosure: { reason: 'Pump repair' },
    });
  });

  it('opens with every record', async () => {
    const device = await openFixture();

    expect(await readAllRecords(device, device.pool.id)).toMatchObject({
      readings: [
        { fc: 2.5, ph: 7.8, history: [{ ph: 7.9 }] },
        { fc: 3, ph: 7.5 },
      ],
      additions: [{ productId: 'muriaticAcid', amountBase: 26 }],
      closures: [{ reason: 'Pump repair' }],
      incidents: [{ kind: 'vomit' }],
    });
  });

  it('opens with its pending and rejected changes', async () => {
    const { store, state, pool } = await openFixture();

    const outbox = await store.dispatch((_dispatch, _getState, { activeDatabase }) =>
      activeDatabase.get().transact((transaction) => readOutbox(transaction, pool.propertyId, Infinity)),
    );

    expect(outbox).toMatchObject([{ type: 'reading', baseUpdatedAt: null, record: { fc: 3, ph: 7.5 } }]);
    expect(selectPendingCount(state)).toBe(1);
    expect(selectRejectedChanges(state)).toMatchObject([{ reason: 'forbidden', record: { ph: 7.1 } }]);
  });

  it('accepts an edit of a stored reading', async () => {
    const device = await openFixture();
    const [reading] = await readAllReadings(device, device.pool.id);

    await changeReading(device, reading!, { ph: 7.6 });

    expect(await readAllReadings(device, device.pool.id)).toMatchObject([{ ph: 7.6 }, { ph: 7.5 }]);
  });
});
