import type { RootState } from '../types';

/** True from the first page of a property's first pull to its last, also while that pull is interrupted. */
export function selectIsPartlyDownloaded({ sync }: RootState, propertyId: string): boolean {
  const state = sync.propertyStates[propertyId];
  return (
    state !== undefined &&
    state.cursor > 0 &&
    state.fullPullStartedAt !== null &&
    state.reconciliation === null
  );
}
