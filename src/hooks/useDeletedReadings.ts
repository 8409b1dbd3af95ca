import { useMemo } from 'react';
import { NO_READINGS, readDeletedReadings } from '../store/records/readThunks';
import { selectPoolRevision } from '../store/records/selectors';
import { getRestoreDayCount } from '../utils/readings/readingTime';
import type { Reading } from '../utils/records/types';
import { useAppSelector } from './useAppStore';
import { type QueryStatus, useStoredQuery } from './useStoredQuery';
import { useTimeContext } from './useTimeContext';

export interface DeletedReadingsQuery {
  status: QueryStatus;
  /** Those that can still be restored, most recently deleted first. */
  readings: Reading[];
  retry: () => void;
}

export function useDeletedReadings(poolId: string): DeletedReadingsQuery {
  const nowMs = useTimeContext().now.at;
  const revision = useAppSelector((state) => selectPoolRevision(state, poolId));
  const query = useMemo(() => readDeletedReadings(poolId), [poolId]);
  const { status, result, retry } = useStoredQuery(query, revision, NO_READINGS);
  const readings = useMemo(
    () => result.filter(({ deletedAt }) => deletedAt !== null && getRestoreDayCount(deletedAt, nowMs) > 0),
    [result, nowMs],
  );
  return { status, readings, retry };
}
