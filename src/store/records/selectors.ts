import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../utils/collections';
import { compareByCreation } from '../../utils/records/recordTime';
import { isLive } from '../../utils/records/recordTypes';
import type { Pool, PoolSummary, Property, Role } from '../../utils/records/types';
import type { TargetRanges } from '../../utils/targets/targetStatus';
import { selectIsMemberView } from '../preferences/selectors';
import { isMonthInRange, type MonthRange } from '../storage/queries';
import { EVENTS_PARTITION } from '../storage/shards';
import type { RootState } from '../types';

const NO_POOLS: Pool[] = [];
const NO_RANGES: TargetRanges = {};
const EMPTY_SUMMARY: PoolSummary = {
  latestReading: null,
  latestValues: {},
  latestDrainCheck: null,
  activeClosure: null,
  activeIncident: null,
  months: [],
};

/** Ordered by name. */
export const selectProperties: (state: RootState) => Property[] = createSelector(
  [(state: RootState) => state.records.properties],
  (properties) =>
    Object.values(properties)
      .filter(isLive)
      .sort((first, second) => first.name.localeCompare(second.name) || compareByCreation(first, second)),
);

const selectPoolsByPropertyId = createSelector([(state: RootState) => state.records.pools], (pools) =>
  groupBy(Object.values(pools).filter(isLive).sort(compareByCreation), (pool) => pool.propertyId),
);

/** Ordered by property, then by creation. */
export const selectAllPools: (state: RootState) => Pool[] = createSelector(
  [selectProperties, selectPoolsByPropertyId],
  (properties, poolsByPropertyId) => properties.flatMap(({ id }) => poolsByPropertyId.get(id) ?? []),
);

export function selectProperty(state: RootState, propertyId: string): Property | undefined {
  const property = state.records.properties[propertyId];
  return property && isLive(property) ? property : undefined;
}

/** Ordered by creation. */
export function selectPools(state: RootState, propertyId: string): Pool[] {
  return (selectProperty(state, propertyId) && selectPoolsByPropertyId(state).get(propertyId)) ?? NO_POOLS;
}

export function selectPool(state: RootState, poolId: string): Pool | undefined {
  const pool = state.records.pools[poolId];
  return pool && isLive(pool) && selectProperty(state, pool.propertyId) ? pool : undefined;
}

export function selectTargetRanges(state: RootState, poolId: string): TargetRanges {
  return state.records.rangesByPoolId[poolId] ?? NO_RANGES;
}

export function selectPoolSummary(state: RootState, poolId: string): PoolSummary {
  return state.records.summariesByPoolId[poolId] ?? EMPTY_SUMMARY;
}

/** A property that the device does not hold gives `viewer`, the role that can change nothing. */
export function selectRole(state: RootState, propertyId: string): Role {
  return state.sync.account.accessByPropertyId[propertyId]?.role ?? 'viewer';
}

/** An owner in Member view acts as an editor. */
export function selectEffectiveRole(state: RootState, propertyId: string): Role {
  const role = selectRole(state, propertyId);
  return role === 'owner' && selectIsMemberView(state, propertyId) ? 'editor' : role;
}

/** Returns a number that changes whenever the pool's records in `range` do, or any of them without `range`. */
export function selectPoolRevision(state: RootState, poolId: string, range?: MonthRange): number {
  return Object.entries(state.records.revisionsByPoolId[poolId] ?? {})
    .filter(([partition]) => !range || partition === EVENTS_PARTITION || isMonthInRange(partition, range))
    .reduce((sum, [, revision]) => sum + revision, 0);
}
