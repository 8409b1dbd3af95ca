import { selectSyncStatus } from '../store/sync/selectors';
import { useAppSelector } from './useAppStore';

/** True while records are still arriving for the first time, so that a month may be incomplete. */
export function useIsFirstSync(): boolean {
  return useAppSelector((state) => selectSyncStatus(state).firstSyncProgress !== null);
}
