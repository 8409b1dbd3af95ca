import { useMemo } from 'react';
import { NO_READING, type ReadingWithAdditions, readReading } from '../store/records/readThunks';
import { selectPoolRevision } from '../store/records/selectors';
import type { ReadingLocator } from '../utils/readings/readingLocator';
import { useAppSelector } from './useAppStore';
import { type QueryStatus, useStoredQuery } from './useStoredQuery';

export interface ReadingQuery extends ReadingWithAdditions {
  status: QueryStatus;
  retry: () => void;
}

/** Loads a reading, deleted or not, and follows it through edits, also into another month. */
export function useReading({ poolId, readingId }: ReadingLocator): ReadingQuery {
  const revision = useAppSelector((state) => selectPoolRevision(state, poolId));
  const query = useMemo(() => readReading(poolId, readingId), [poolId, readingId]);
  const { status, result, retry } = useStoredQuery(query, revision, NO_READING);
  return { status, ...result, retry };
}
