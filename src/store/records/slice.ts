import { createReducer } from '@reduxjs/toolkit';
import type { StructureRecord } from '../../utils/records/recordTypes';
import { getTargetRange } from '../../utils/records/targetRecords';
import type { Pool, PoolSummary, Property } from '../../utils/records/types';
import type { TargetRanges } from '../../utils/targets/targetStatus';
import { isSameJson } from '../../utils/collections';
import { accountClosed, storageUpdated } from '../actions';

/** Readings and other log records are not here: screens read the months that they show from storage. */
export interface RecordsState {
  /** Includes deleted ones. */
  properties: Record<string, Property>;
  /** Includes deleted ones. */
  pools: Record<string, Pool>;
  rangesByPoolId: Record<string, TargetRanges>;
  summariesByPoolId: Record<string, PoolSummary>;
  /** How often each shard changed since start-up, by pool id and partition. It tells a screen to read again. */
  revisionsByPoolId: Record<string, Record<string, number>>;
}

const initialState: RecordsState = {
  properties: {},
  pools: {},
  rangesByPoolId: {},
  summariesByPoolId: {},
  revisionsByPoolId: {},
};

function removeRecord(state: RecordsState, { type, record }: StructureRecord): void {
  if (type === 'property') {
    delete state.properties[record.id];
  } else if (type === 'pool') {
    delete state.pools[record.id];
    delete state.rangesByPoolId[record.id];
    delete state.summariesByPoolId[record.id];
  } else {
    delete state.rangesByPoolId[record.poolId]?.[record.parameter];
  }
}

function storeRecord(state: RecordsState, typedRecord: StructureRecord): void {
  const { type, record } = typedRecord;
  if (type === 'property') {
    state.properties[record.id] = record;
  } else if (type === 'pool') {
    state.pools[record.id] = record;
  } else {
    const range = getTargetRange(record);
    const ranges = (state.rangesByPoolId[record.poolId] ??= {});
    if (!range) {
      removeRecord(state, typedRecord);
    } else if (!isSameJson(ranges[record.parameter], range)) {
      ranges[record.parameter] = range;
    }
  }
}

export const recordsReducer = createReducer(initialState, (builder) =>
  builder
    .addCase(storageUpdated, (state, { payload: update }) => {
      update.savedStructure.forEach((record) => storeRecord(state, record));
      update.removedStructure.forEach((record) => removeRecord(state, record));
      Object.assign(state.summariesByPoolId, update.summaries);
      for (const { poolId, partition } of update.changedShards) {
        const revisions = (state.revisionsByPoolId[poolId] ??= {});
        revisions[partition] = (revisions[partition] ?? 0) + 1;
      }
    })
    .addCase(accountClosed, () => initialState),
);
