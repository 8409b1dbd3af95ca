import { useMemo } from 'react';
import { NO_READINGS, readDeletedReadings } from '../store/records/readThunks';
import { selectPoolRevision } from '../store/records/selectors';
import type { Reading } from '../utils/records/types';
import { DAY_MS } from '../utils/time/localTime';
import { useAppSelector } from './useAppStore';
import { type QueryStatus, useStoredQuery } from './useStoredQuery';
import { useTimeContext } from './useTimeContext';

/** The server purges a deleted record after this long. */
const RESTORE_PERIOD_MS = 90 * DAY_MS;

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
    () =>
      result.filter(
        ({ deletedAt }) => deletedAt !== null && nowMs < Date.parse(deletedAt) + RESTORE_PERIOD_MS,
      ),
    [result, nowMs],
  );
  return { status, readings, retry };
}
