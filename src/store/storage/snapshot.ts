import { isStructureRecord } from '../../utils/records/recordTypes';
import { readAccountState } from './accountState';
import { readLists } from './pagedList';
import { getPoolIndexSlot, getPoolSummary } from './poolIndex';
import { getPropertyStateSlot } from './propertyState';
import { readRejectedChanges } from './rejectedChanges';
import { getShardList, getVisibleRecord, STRUCTURE_SHARD } from './shards';
import { createEmptyUpdate, type StateUpdate } from './stateUpdate';
import { StorageError } from './StorageError';
import type { Transaction } from './Transaction';

async function readPropertyStates(
  transaction: Transaction,
  propertyIds: string[],
): Promise<StateUpdate['propertyStates']> {
  const states = await transaction.readMany(propertyIds.map(getPropertyStateSlot));
  return Object.fromEntries(
    propertyIds.flatMap((propertyId, index) => (states[index] ? [[propertyId, states[index]]] : [])),
  );
}

async function readSummaries(
  transaction: Transaction,
  propertyStates: StateUpdate['propertyStates'],
): Promise<StateUpdate['summaries']> {
  const poolKeys = Object.entries(propertyStates).flatMap(([propertyId, { indexedPoolIds }]) =>
    indexedPoolIds.map((poolId) => ({ propertyId, poolId })),
  );
  const indexes = await transaction.readMany(poolKeys.map(getPoolIndexSlot));
  return Object.fromEntries(
    poolKeys.map(({ poolId }, position) => {
      const index = indexes[position];
      if (!index) {
        throw new StorageError(`The index of pool ${poolId} is missing`);
      }
      return [poolId, getPoolSummary(index)];
    }),
  );
}

/** Reads what the first screen needs. It reads no month and no outbox page, so history does not slow it. */
export async function readSnapshot(transaction: Transaction): Promise<StateUpdate> {
  const account = await readAccountState(transaction);
  const propertyIds = Object.keys(account.accessByPropertyId);
  const propertyStates = await readPropertyStates(transaction, propertyIds);
  const structureLists = propertyIds.map((propertyId) => getShardList(propertyId, STRUCTURE_SHARD));
  const structureEntries = await readLists(transaction, structureLists);
  return {
    ...createEmptyUpdate(),
    account,
    propertyStates,
    savedStructure: structureEntries
      .flatMap((entry) => getVisibleRecord(entry) ?? [])
      .filter(isStructureRecord),
    summaries: await readSummaries(transaction, propertyStates),
    rejectedChanges: await readRejectedChanges(transaction),
  };
}
