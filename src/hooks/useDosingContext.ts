import { useMemo } from 'react';
import { selectProductChoices, selectProductStrengths } from '../store/preferences/selectors';
import type { DosingContext } from '../utils/dosing/types';
import { getAdditionMonths } from '../utils/dosing/waits';
import { collectMeasurements } from '../utils/dosing/waterEstimate';
import type { Reading } from '../utils/records/types';
import { useAppSelector } from './useAppStore';
import type { PoolContext } from './usePoolContext';
import { usePoolRecords } from './usePoolRecords';
import { useTimeContext } from './useTimeContext';

export interface LoadedDosingContext {
  /** Null until the pool's additions are loaded: a dose without them could repeat one. */
  context: DosingContext | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Gathers the inputs of a dose. The values are those of `reading`, completed by the pool's latest ones. */
export function useDosingContext(
  poolContext: PoolContext | null,
  reading: Reading | null = null,
): LoadedDosingContext {
  const poolId = poolContext?.pool.id;
  const latestValues = poolContext?.summary.latestValues;
  const nowMs = useTimeContext().now.at;
  const productChoices = useAppSelector((state) => selectProductChoices(state, poolId ?? ''));
  const strengths = useAppSelector((state) => selectProductStrengths(state, poolId ?? ''));
  const measurements = useMemo(
    () => collectMeasurements(latestValues ?? {}, reading, nowMs),
    [latestValues, reading, nowMs],
  );
  const { fromMonth, toMonth } = getAdditionMonths(measurements, nowMs);
  const { status, records, retry } = usePoolRecords(poolId, fromMonth, toMonth);

  const context = useMemo(() => {
    if (!poolContext || status !== 'ready') {
      return null;
    }
    const { pool, ranges, units, summary } = poolContext;
    return {
      pool,
      ranges,
      units,
      measurements,
      additions: records.additions,
      productChoices,
      strengths,
      hasActiveIncident: summary.activeIncident !== null,
      nowMs,
    };
  }, [poolContext, status, measurements, records.additions, productChoices, strengths, nowMs]);

  return { context, hasFailed: status === 'error', retry };
}
