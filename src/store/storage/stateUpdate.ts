import type { StructureRecord } from '../../utils/records/recordTypes';
import type { PoolSummary } from '../../utils/records/types';
import type { AccountState } from './accountState';
import type { PropertyState } from './propertyState';
import type { RejectedChanges } from './rejectedChanges';

/** The part of the stored data that Redux mirrors: all of it at start-up, and the difference after a commit. */
export interface StateUpdate {
  account: AccountState | null;
  propertyStates: Record<string, PropertyState>;
  savedStructure: StructureRecord[];
  removedStructure: StructureRecord[];
  summaries: Record<string, PoolSummary>;
  /** `partition` is a month or `EVENTS_PARTITION`. */
  changedShards: { poolId: string; partition: string }[];
  rejectedChanges: RejectedChanges | null;
}

export function createEmptyUpdate(): StateUpdate {
  return {
    account: null,
    propertyStates: {},
    savedStructure: [],
    removedStructure: [],
    summaries: {},
    changedShards: [],
    rejectedChanges: null,
  };
}
