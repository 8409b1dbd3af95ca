import { selectSyncStatus } from '../store/sync/selectors';
import { useAppSelector } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppSelector((state) => selectSyncStatus(state).isOnline);
}
