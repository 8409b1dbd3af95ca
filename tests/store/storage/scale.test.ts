/** Costs are counted in characters read and written, which do not depend on the machine. */
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/localTime';
import { addMemberDevice, createStoreWithPool, restartApp } from '../../support/createSignedInStore';
import { FakeDisk } from '../../fakes/FakeDisk';
import { importSeries, logReading, readAllReadings, syncDevices } from '../../support/storeActions';

const SMALL_COUNT = 500;
const LARGE_COUNT = 5_000;

async function measureTraffic({ totals }: FakeDisk, action: () => Promise<unknown>): Promise<number> {
  const before = totals.readLength + totals.writtenLength;
  await action();
  return totals.readLength + totals.writtenLength - before;
}

async function measureCosts(readingCount: number, intervalMs: number) {
  const importer = await createStoreWithPool();
  const { disk } = importer.platform;
  const poolId = importer.pool.id;
  const importCost = await measureTraffic(disk, () =>
    importSeries(importer, poolId, readingCount, intervalMs),
  );
  const startAndSaveCost = await measureTraffic(disk, async () =>
    logReading(await restartApp(importer, { isOnline: false }), poolId),
  );
  await restartApp(importer);
  const viewerDisk = new FakeDisk();
  const pullCost = await measureTraffic(viewerDisk, () =>
    addMemberDevice(importer, 'viewer', { disk: viewerDisk }),
  );
  return { importCost, startAndSaveCost, pullCost };
}

describe.each([
  ['over years', 8 * HOUR_MS],
  ['in one month', MINUTE_MS],
])('with ten times the readings %s', (_name, intervalMs) => {
  let small: Awaited<ReturnType<typeof measureCosts>>;
  let large: typeof small;

  beforeAll(async () => {
    small = await measureCosts(SMALL_COUNT, intervalMs);
    large = await measureCosts(LARGE_COUNT, intervalMs);
  }, 120_000);

  it('a start-up and a save cost about the same', () => {
    expect(large.startAndSaveCost / small.startAndSaveCost).toBeLessThan(1.5);
  });

  it('an import and a first pull grow linearly', () => {
    expect(large.importCost / small.importCost).toBeLessThan(12);
    expect(large.pullCost / small.pullCost).toBeLessThan(12);
  });
});

it('stays under the device’s key limit when every reading is in another month', async () => {
  const device = await createStoreWithPool();

  await importSeries(device, device.pool.id, 600, 32 * 24 * HOUR_MS);
  await syncDevices(device);

  expect(await readAllReadings(await addMemberDevice(device, 'viewer'), device.pool.id)).toHaveLength(600);
});
