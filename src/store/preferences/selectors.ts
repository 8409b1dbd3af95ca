import type { UnitSystem } from '../../utils/records/types';
import type { RootState } from '../types';
import {
  type AccountPreferences,
  DEFAULT_ACCOUNT_PREFERENCES,
  type ProductChoices,
  type ProductStrengths,
} from './slice';

const EMPTY_MAP = {};

function selectAccount({ preferences }: RootState): AccountPreferences {
  return preferences.byUserId[preferences.userId ?? ''] ?? DEFAULT_ACCOUNT_PREFERENCES;
}

export const selectPendingUnitSystem = (state: RootState): UnitSystem | null =>
  selectAccount(state).pendingUnitSystem;
export const selectUnitSystem = (state: RootState): UnitSystem =>
  selectPendingUnitSystem(state) ?? state.session.user?.defaultUnits ?? state.preferences.unitSystem;
export const selectHasSeenSafetyNotes = (state: RootState): boolean => state.preferences.hasSeenSafetyNotes;
export const selectInitials = (state: RootState): string => selectAccount(state).initials;
export const selectAreRemindersEnabled = (state: RootState): boolean =>
  selectAccount(state).areRemindersEnabled;
export const selectSelectedPoolId = (state: RootState): string | null => selectAccount(state).selectedPoolId;

/** Returns epoch milliseconds by pool id. */
export const selectRetestReminders = (state: RootState): Record<string, number> =>
  selectAccount(state).retestReminders;

export function selectIsMemberView(state: RootState, propertyId: string): boolean {
  return selectAccount(state).memberViewPropertyIds.includes(propertyId);
}

export function selectProductChoices(state: RootState, poolId: string): ProductChoices {
  return selectAccount(state).productChoicesByPoolId[poolId] ?? EMPTY_MAP;
}

export function selectProductStrengths(state: RootState, poolId: string): ProductStrengths {
  return selectAccount(state).productStrengthsByPoolId[poolId] ?? EMPTY_MAP;
}
