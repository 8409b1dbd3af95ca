import { useMemo } from 'react';
import { NO_RECORDS, readPoolRecords } from '../store/records/readThunks';
import { selectPoolRevision } from '../store/records/selectors';
import type { PoolRecords } from '../utils/records/types';
import { useAppSelector } from './useAppStore';
import { type QueryStatus, useStoredQuery } from './useStoredQuery';

export interface PoolRecordsQuery {
  status: QueryStatus;
  records: PoolRecords;
  retry: () => void;
}

/** Loads the pool's records from `fromMonth` to `toMonth` (`YYYY-MM`, included), and follows saves and pulls. */
export function usePoolRecords(
  poolId: string | undefined,
  fromMonth: string,
  toMonth: string,
): PoolRecordsQuery {
  const revision = useAppSelector((state) => selectPoolRevision(state, poolId ?? '', { fromMonth, toMonth }));
  const query = useMemo(
    () => (poolId === undefined ? null : readPoolRecords({ poolId, fromMonth, toMonth })),
    [poolId, fromMonth, toMonth],
  );
  const { status, result: records, retry } = useStoredQuery(query, revision, NO_RECORDS);
  return { status, records, retry };
}
