import { selectIsPartlyDownloaded } from '../store/logbook/selectors';
import { selectSyncStatus } from '../store/sync/selectors';
import { useAppSelector } from './useAppStore';

/** True while the records of `propertyId`, or without it of any property, have not all arrived once. */
export function useIsFirstSync(propertyId?: string): boolean {
  return useAppSelector((state) =>
    propertyId === undefined
      ? selectSyncStatus(state).firstSyncProgress !== null
      : selectIsPartlyDownloaded(state, propertyId),
  );
}
