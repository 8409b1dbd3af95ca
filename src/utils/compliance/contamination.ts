import { isOutdoorPool } from '../targets/poolDefaults';
import { isStabilized } from './closureWarnings';
import type {
  Incident,
  IncidentKind,
  ParameterId,
  Pool,
  PoolSummary,
  Reading,
  UnitSystem,
} from '../records/types';
import { getTargetStatus } from '../targets/targetStatus';
import { MINUTE_MS } from '../time/localTime';
import { formatValueWithUnit } from '../units/parameterUnits';

export const INCIDENT_LABELS: Record<IncidentKind, string> = {
  formedStool: 'Formed stool',
  vomit: 'Vomit',
  diarrhea: 'Diarrhea',
};

export const MAX_HOLD_PH = 7.5;
const MIN_TEMP_F = 77;
export const MAX_CYA_FOR_DIARRHEA = 15;

export type Hold = Pick<Incident, 'holdPpm' | 'holdMinutes'>;

/** Returns the free chlorine level and contact time that the CDC recommends. */
export function getHold(kind: IncidentKind, hasStabilizer: boolean): Hold {
  if (kind === 'diarrhea') {
    return { holdPpm: 20, holdMinutes: (hasStabilizer ? 28 : 12.75) * 60 };
  }
  return { holdPpm: 2, holdMinutes: hasStabilizer ? 50 : 25 };
}

/** An outdoor pool that was never tested for stabilizer is assumed to have some, which gives the longer hold. */
export function mayContainStabilizer(pool: Pool, { latestValues: { cya } }: PoolSummary): boolean {
  return cya ? isStabilized(pool, cya) : isOutdoorPool(pool);
}

/** Returns null until the hold has started. */
export function getHoldEndMs({ holdStartedAt, holdMinutes }: Incident): number | null {
  return holdStartedAt === null ? null : Date.parse(holdStartedAt) + holdMinutes * MINUTE_MS;
}

export function isHoldComplete(incident: Incident, nowMs: number): boolean {
  const endMs = getHoldEndMs(incident);
  return endMs !== null && nowMs >= endMs;
}

export interface HoldCondition {
  parameterId: Requirement['parameterId'];
  label: string;
  /** `untested`: no reading since the incident shows this value. */
  status: 'met' | 'unmet' | 'untested';
  measuredText: string | null;
}

interface Requirement {
  parameterId: 'fc' | 'ph' | 'tempF' | 'cya';
  label: string;
  kind: 'min' | 'max';
  limit: number;
}

function getRequirements(incident: Incident, units: UnitSystem): Requirement[] {
  const requirements: Requirement[] = [
    { parameterId: 'ph', label: `pH ${MAX_HOLD_PH} or lower`, kind: 'max', limit: MAX_HOLD_PH },
    {
      parameterId: 'tempF',
      label: `Water ${formatValueWithUnit('tempF', MIN_TEMP_F, units)} or warmer`,
      kind: 'min',
      limit: MIN_TEMP_F,
    },
    {
      parameterId: 'fc',
      label: `Free chlorine ${incident.holdPpm} ppm or more`,
      kind: 'min',
      limit: incident.holdPpm,
    },
  ];
  if (incident.kind === 'diarrhea' && incident.hasStabilizer) {
    const label = `Stabilizer diluted to ${MAX_CYA_FOR_DIARRHEA} ppm or less`;
    requirements.unshift({ parameterId: 'cya', label, kind: 'max', limit: MAX_CYA_FOR_DIARRHEA });
  }
  return requirements;
}

/** Returns the values that the reading form must offer during `incident`, even if the pool hides them. */
export function listHoldParameters(incident: Incident | null, units: UnitSystem): ParameterId[] {
  return incident ? getRequirements(incident, units).map(({ parameterId }) => parameterId) : [];
}

/** Compares what the hold requires with the values measured since the incident. */
export function getHoldConditions(
  incident: Incident,
  summary: PoolSummary,
  units: UnitSystem,
): HoldCondition[] {
  return getRequirements(incident, units).map(({ parameterId, label, kind, limit }) => {
    const latest = summary.latestValues[parameterId];
    if (!latest || latest.takenAt < incident.occurredAt) {
      return { parameterId, label, status: 'untested', measuredText: null };
    }
    const isMet =
      kind === 'min'
        ? latest.value >= limit && latest.bound !== 'below'
        : latest.value <= limit && latest.bound !== 'above';
    return {
      parameterId,
      label,
      status: isMet ? 'met' : 'unmet',
      measuredText: formatValueWithUnit(parameterId, latest.value, units, latest.bound),
    };
  });
}

/** Chlorine, pH and stabilizer decide whether the hold disinfects, so they must be measured. */
export function canStartHold(conditions: HoldCondition[]): boolean {
  return conditions.every(({ parameterId, status }) =>
    parameterId === 'tempF' ? status !== 'unmet' : status === 'met',
  );
}

/** `interrupted`: a reading during the hold showed too little chlorine, so it must start again. */
export type HoldPhase = 'notStarted' | 'running' | 'interrupted' | 'complete';

/** `readings` must include those that were taken during the hold. */
export function getHoldPhase(incident: Incident, readings: Reading[], nowMs: number): HoldPhase {
  const { holdStartedAt, holdPpm } = incident;
  const endMs = getHoldEndMs(incident);
  if (holdStartedAt === null || endMs === null) {
    return 'notStarted';
  }
  const isInterrupted = readings
    .filter(({ takenAt }) => takenAt > holdStartedAt && Date.parse(takenAt) < endMs)
    .some(({ fc, bounds }) => {
      const range = { min: holdPpm, max: Infinity };
      return (
        fc !== null &&
        getTargetStatus({ parameterId: 'fc', value: fc, bound: bounds.fc, range, units: 'us' }) === 'low'
      );
    });
  if (isInterrupted) {
    return 'interrupted';
  }
  return isHoldComplete(incident, nowMs) ? 'complete' : 'running';
}

/** Returns "12:45:00", or "24:59" below one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = new Date(totalSeconds * 1000).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
