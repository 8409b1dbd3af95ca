import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { PreferencesState } from './preferences/slice';
import { recordsReducer } from './records/slice';
import { sessionReducer } from './session/slice';
import { syncReducer } from './sync/slice';

const REDUCERS = {
  session: sessionReducer,
  records: recordsReducer,
  sync: syncReducer,
};

export type RootState = StateFromReducersMapObject<typeof REDUCERS> & { preferences: PreferencesState };

/** The preferences reducer is a parameter because its persistence depends on the platform. */
export function createRootReducer(preferences: Reducer<PreferencesState>): Reducer<RootState> {
  return combineReducers({ ...REDUCERS, preferences });
}
