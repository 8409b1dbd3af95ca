import assert from 'node:assert/strict';
import { readDeletedReadings } from '../../src/store/records/readThunks';
import { selectPools, selectPoolSummary, selectTargetRanges } from '../../src/store/records/selectors';
import { selectUser } from '../../src/store/session/selectors';
import { selectPendingCount, selectRejectedChanges, selectSyncStatus } from '../../src/store/sync/selectors';
import { type ApiClient, getResponseData } from '../../src/utils/api/client';
import type { PullPage } from '../../src/utils/api/types';
import { summarizeReadings } from '../../src/utils/records/latestReadings';
import {
  compareByCreation,
  compareByEventTime,
  getRecordMonth,
  type LogRecord,
} from '../../src/utils/records/recordTime';
import { isLive } from '../../src/utils/records/recordTypes';
import { getTargetRange } from '../../src/utils/records/targetRecords';
import type { PoolRecords, PoolSummary } from '../../src/utils/records/types';
import { readAllRecords } from '../support/storeActions';
import type { ConfirmedSave, Ledger } from './Ledger';
import type { SimulatedDevice } from './SimulatedDevice';

type ServerRecords = PullPage['records'];

interface FinalState {
  /** Signed in as the owner. */
  api: ApiClient;
  propertyId: string;
  ledger: Ledger;
  activeDevices: SimulatedDevice[];
  revokedDevices: SimulatedDevice[];
}

/** Copies `actual` and `expected` first, because Jest and `fetch` create objects with different prototypes. */
function assertSameJson(actual: unknown, expected: unknown): void {
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));
}

function listPoolRecords(records: ServerRecords, poolId: string): PoolRecords {
  const listLive = <Item extends LogRecord>(items: Item[]): Item[] =>
    items.filter((item) => item.poolId === poolId && isLive(item)).sort(compareByEventTime);
  const { readings, additions, closures, incidents } = records;
  return {
    readings: listLive(readings),
    additions: listLive(additions),
    closures: listLive(closures),
    incidents: listLive(incidents),
  };
}

function computeSummary({ readings, additions, closures }: PoolRecords): PoolSummary {
  return {
    ...summarizeReadings([...readings].reverse()),
    activeClosure: closures.filter(({ reopenedAt }) => reopenedAt === null).pop() ?? null,
    activeIncident: null,
    months: [...new Set([...readings, ...additions, ...closures].map(getRecordMonth))].sort(),
  };
}

async function checkPool(device: SimulatedDevice, records: ServerRecords, poolId: string): Promise<void> {
  const state = device.store.getState();
  const poolRecords = listPoolRecords(records, poolId);
  const targets = records.targets.filter((target) => target.poolId === poolId);
  assertSameJson(await readAllRecords(device, poolId), poolRecords);
  assertSameJson(selectPoolSummary(state, poolId), computeSummary(poolRecords));
  assertSameJson(
    selectTargetRanges(state, poolId),
    Object.fromEntries(targets.map((target) => [target.parameter, getTargetRange(target)])),
  );
  // A device may still hold a deleted reading that the server has purged. No screen shows it.
  const deletedReadings = await device.store.dispatch(readDeletedReadings(poolId));
  for (const reading of records.readings.filter((item) => item.poolId === poolId && !isLive(item))) {
    assertSameJson(deletedReadings.find(({ id }) => id === reading.id) ?? null, reading);
  }
}

async function checkDeviceEqualsServer(
  device: SimulatedDevice,
  propertyId: string,
  records: ServerRecords,
): Promise<void> {
  const pools = records.pools.filter(isLive).sort(compareByCreation);
  assertSameJson(selectPools(device.store.getState(), propertyId), pools);
  for (const pool of pools) {
    await checkPool(device, records, pool.id);
  }
}

function checkDeviceIsErased({ store, disk }: SimulatedDevice, propertyId: string): void {
  const keys = [...disk.getValues(`account-${selectUser(store.getState())?.id}`).keys()];
  assertSameJson(
    keys.filter((key) => key.startsWith(propertyId)),
    [],
  );
}

function checkSaveIsKept(save: ConfirmedSave, records: ServerRecords, ledger: Ledger): void {
  const { device, type, id, lineageIds, note } = save;
  const record = Object.values(records)
    .flat()
    .find((item) => item.id === id);
  const versions = record && 'history' in record ? [record, ...record.history] : [];
  const copyCount = versions.filter((version) => version.note === note && isLive(version)).length;
  // Each restore makes one more live version with the same values.
  const restoreCount = ledger.restoredIds.filter((restoredId) => restoredId === id).length;
  assert.ok(copyCount <= 1 + restoreCount, `"${note}" is stored ${copyCount} times`);

  const isOnServer = note === null ? record !== undefined : copyCount > 0;
  const isPurged = record === undefined && lineageIds.some((lineageId) => ledger.deletedIds.has(lineageId));
  const isListedAsRejected = selectRejectedChanges(device.store.getState()).some(
    (change) => change.record.id === id && (change.type !== 'reading' || change.record.note === note),
  );
  assert.ok(isOnServer || isPurged || isListedAsRejected, `The ${type} ${id} ("${note}") is lost`);
}

export async function checkInvariants({
  api,
  propertyId,
  ledger,
  activeDevices,
  revokedDevices,
}: FinalState): Promise<void> {
  const query = { propertyId, since: 0 };
  const { records, hasMore } = await getResponseData(api.GET('/sync/pull', { params: { query } }));
  assert.equal(hasMore, false, 'A schedule must fit in one page');
  for (const { store } of [...activeDevices, ...revokedDevices]) {
    assert.equal(selectSyncStatus(store.getState()).failure, null);
    assert.equal(selectPendingCount(store.getState()), 0);
  }
  for (const device of activeDevices) {
    await checkDeviceEqualsServer(device, propertyId, records);
  }
  revokedDevices.forEach((device) => checkDeviceIsErased(device, propertyId));
  ledger.saves.forEach((save) => checkSaveIsKept(save, records, ledger));
}
