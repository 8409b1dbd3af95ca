import { getHoldEndMs, getHoldPhase, type HoldPhase } from '../utils/compliance/contamination';
import type { Incident } from '../utils/records/types';
import { getCoveringMonths } from '../utils/time/localTime';
import { usePoolRecords } from './usePoolRecords';

/** Checks the hold against every reading during it. It is never `complete` before those readings are loaded. */
export function useHoldPhase(incident: Incident, nowMs: number): HoldPhase {
  const startMs = Date.parse(incident.holdStartedAt ?? incident.occurredAt);
  const endMs = getHoldEndMs(incident) ?? startMs;
  const { fromMonth, toMonth } = getCoveringMonths(startMs, endMs);
  const { status, records } = usePoolRecords(incident.poolId, fromMonth, toMonth);
  const phase = getHoldPhase(incident, records.readings, nowMs);
  return phase === 'complete' && status !== 'ready' ? 'running' : phase;
}
