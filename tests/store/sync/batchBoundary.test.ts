import { saveAddition } from '../../../src/store/records/eventThunks';
import { deleteReading } from '../../../src/store/records/readingThunks';
import { MAX_CHANGES_PER_PUSH } from '../../../src/store/sync/push';
import { MINUTE_MS } from '../../../src/utils/time/localTime';
import { buildAddition } from '../../support/builders';
import { addMemberDevice, createStoreWithPool } from '../../support/createSignedInStore';
import { changeReading, importSeries, syncDevices } from '../../support/storeActions';

it('keeps the additions of a reading whose deletion loses at the end of a batch', async () => {
  const owner = await createStoreWithPool({ readings: [{ ph: 7.9 }] });
  const { store, server, pool } = owner;
  const reading = owner.readings[0]!;
  await store.dispatch(
    saveAddition({ ...buildAddition(), id: undefined, poolId: pool.id, readingId: reading.id }),
  );
  await syncDevices(owner);
  const editor = await addMemberDevice(owner, 'editor');
  owner.platform.connectivity.setOnline(false);
  await importSeries(owner, pool.id, MAX_CHANGES_PER_PUSH - 1, MINUTE_MS);
  await store.dispatch(deleteReading(reading));
  owner.clock.advance(MINUTE_MS);
  await changeReading(editor, reading, { ph: 7.8 });
  await syncDevices(editor);

  owner.platform.connectivity.setOnline(true);
  await syncDevices(owner);

  expect(server.listRecords('addition')).toMatchObject([{ deletedAt: null }]);
});
