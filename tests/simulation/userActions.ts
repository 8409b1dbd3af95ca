/** What a user can do on a device. Each action picks its record from what that device shows. */
import { saveAddition, saveClosure } from '../../src/store/records/eventThunks';
import { deletePool, savePool, saveTargets } from '../../src/store/records/poolThunks';
import { deleteReading, restoreReading } from '../../src/store/records/readingThunks';
import { readDeletedReadings } from '../../src/store/records/readThunks';
import { selectPoolSummary } from '../../src/store/records/selectors';
import type { Pool, Reading, ReadingContent } from '../../src/utils/records/types';
import { DAY_MS } from '../../src/utils/time/localTime';
import { buildAddition, buildClosure } from '../support/builders';
import { changeReading, logReading, readAllReadings, readAllRecords } from '../support/storeActions';
import type { Ledger } from './Ledger';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';

export interface ActionContext {
  device: SimulatedDevice;
  pool: Pool;
  random: Random;
  ledger: Ledger;
}

export type UserAction = (context: ActionContext) => Promise<void>;

/** Spreads records over three months, so that edits move them between shards. */
function pickTime({ device, random }: ActionContext): string {
  return new Date(device.platform.clock.now() - random.getInteger(70 * DAY_MS)).toISOString();
}

function buildContent(context: ActionContext): Partial<ReadingContent> {
  const { random, ledger } = context;
  return {
    takenAt: pickTime(context),
    note: ledger.createNote(),
    // A pH of 15 is invalid, so the server rejects that one change.
    ph: random.isHit(0.05) ? 15 : 7 + random.getInteger(10) / 10,
    fc: random.isHit(0.5) ? random.getInteger(6) : null,
    ta: random.isHit(0.2) ? 100 : null,
  };
}

function confirmReading({ device, ledger }: ActionContext, { id, poolId, note }: Reading): void {
  ledger.saves.push({ device, type: 'reading', id, lineageIds: [id, poolId], note });
}

async function pickReading({ device, pool, random }: ActionContext): Promise<Reading | undefined> {
  const readings = await readAllReadings(device, pool.id);
  // The oldest few by creation, so that devices often choose the same one.
  return random.pickItem(readings.sort((first, second) => first.id.localeCompare(second.id)).slice(0, 4));
}

const createReading: UserAction = async (context) => {
  confirmReading(context, await logReading(context.device, context.pool.id, buildContent(context)));
};

const updateReading: UserAction = async (context) => {
  const reading = await pickReading(context);
  if (reading) {
    confirmReading(context, await changeReading(context.device, reading, buildContent(context)));
  }
};

const createAddition: UserAction = async (context) => {
  const { device, pool, ledger } = context;
  const reading = await pickReading(context);
  if (reading) {
    const addition = buildAddition({ poolId: pool.id, readingId: reading.id, addedAt: pickTime(context) });
    const { id } = await device.store.dispatch(saveAddition({ ...addition, id: undefined }));
    ledger.saves.push({ device, type: 'addition', id, lineageIds: [id, reading.id, pool.id], note: null });
  }
};

const moveAddition: UserAction = async (context) => {
  const { device, pool, random } = context;
  const addition = random.pickItem((await readAllRecords(device, pool.id)).additions);
  if (addition) {
    await device.store.dispatch(saveAddition({ ...addition, addedAt: pickTime(context) }));
  }
};

const toggleClosure: UserAction = async (context) => {
  const { device, pool, ledger } = context;
  const { activeClosure } = selectPoolSummary(device.store.getState(), pool.id);
  const reopening = { reopenedUtcOffsetMinutes: 0, reopenedInitials: 'AB' };
  const { id } = await device.store.dispatch(
    activeClosure
      ? saveClosure({ ...activeClosure, ...reopening, reopenedAt: activeClosure.closedAt })
      : saveClosure({ ...buildClosure({ poolId: pool.id, closedAt: pickTime(context) }), id: undefined }),
  );
  ledger.saves.push({ device, type: 'closure', id, lineageIds: [pool.id], note: null });
};

const removeReading: UserAction = async (context) => {
  const reading = await pickReading(context);
  if (reading) {
    context.ledger.deletedIds.add(reading.id);
    await context.device.store.dispatch(deleteReading(reading));
  }
};

const undoRemoval: UserAction = async ({ device, pool, random, ledger }) => {
  const reading = random.pickItem(await device.store.dispatch(readDeletedReadings(pool.id)));
  if (reading) {
    ledger.restoredIds.push(reading.id);
    await device.store.dispatch(restoreReading(reading));
  }
};

const changeTarget: UserAction = async ({ device, pool, random }) => {
  await device.store.dispatch(
    saveTargets(pool.id, { orp: { min: 600, ideal: 700, max: 700 + random.getInteger(200) } }),
  );
};

const createOrRemoveSpa: UserAction = async ({ device, pool, ledger }) => {
  if (pool.kind === 'spa') {
    ledger.deletedIds.add(pool.id);
    await device.store.dispatch(deletePool(pool.id));
  } else {
    const { id } = await device.store.dispatch(
      savePool({ ...pool, id: undefined, name: 'Spa', kind: 'spa' }),
    );
    ledger.saves.push({ device, type: 'pool', id, lineageIds: [id], note: null });
  }
};

/** An action is listed as often as its weight. */
export const MEMBER_ACTIONS = [
  ...[createReading, createReading, createReading, updateReading, updateReading, updateReading],
  ...[createAddition, moveAddition, toggleClosure],
];
export const OWNER_ACTIONS = [
  ...MEMBER_ACTIONS,
  ...[removeReading, removeReading, removeReading, undoRemoval, undoRemoval, changeTarget, createOrRemoveSpa],
];
