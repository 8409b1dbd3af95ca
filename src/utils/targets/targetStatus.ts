import { PARAMETER_IDS } from '../records/parameters';
import type { Bound, ParameterId, ReadingContent, UnitSystem } from '../records/types';
import { convertToDisplayValue, formatLimit } from '../units/parameterUnits';

export interface TargetRange {
  min: number;
  ideal: number;
  max: number;
}

export type TargetRanges = Partial<Record<ParameterId, TargetRange>>;

/** `unknown`: there is no target, or a test-kit bound leaves the answer open. */
export type TargetStatus = 'low' | 'high' | 'onTarget' | 'unknown';

interface TargetStatusInput {
  parameterId: ParameterId;
  value: number;
  bound?: Bound | null;
  range: Pick<TargetRange, 'min' | 'max'> | undefined;
  units: UnitSystem;
}

/** Compares displayed values, so a value that reads the same as a boundary is on target in both unit systems. */
export function getTargetStatus({
  parameterId,
  value,
  bound,
  range,
  units,
}: TargetStatusInput): TargetStatus {
  if (!range) {
    return 'unknown';
  }
  const displayValue = convertToDisplayValue(parameterId, value, units);
  const min = convertToDisplayValue(parameterId, range.min, units);
  const max = convertToDisplayValue(parameterId, range.max, units);
  if (bound === 'below') {
    if (min === 0) {
      return displayValue <= max ? 'onTarget' : 'unknown';
    }
    return displayValue <= min ? 'low' : 'unknown';
  }
  if (bound === 'above') {
    return displayValue >= max ? 'high' : 'unknown';
  }
  if (displayValue < min) {
    return 'low';
  }
  return displayValue > max ? 'high' : 'onTarget';
}

export function isOutOfTarget(status: TargetStatus): status is 'low' | 'high' {
  return status === 'low' || status === 'high';
}

export interface EvaluatedValue {
  parameterId: ParameterId;
  value: number;
  bound: Bound | null;
  status: TargetStatus;
}

/** Returns each measured value of `reading` with its status, in display order. */
export function evaluateReading(
  reading: ReadingContent,
  ranges: TargetRanges,
  units: UnitSystem,
): EvaluatedValue[] {
  return PARAMETER_IDS.flatMap((parameterId) => {
    const value = reading[parameterId];
    if (value === null) {
      return [];
    }
    const bound = reading.bounds[parameterId] ?? null;
    const status = getTargetStatus({ parameterId, value, bound, range: ranges[parameterId], units });
    return [{ parameterId, value, bound, status }];
  });
}

/** Returns "2–4", or "up to 2,500" when `range.min` is 0. */
export function formatTargetRange(
  parameterId: ParameterId,
  range: Pick<TargetRange, 'min' | 'max'>,
  units: UnitSystem,
): string {
  const max = formatLimit(parameterId, range.max, units);
  return range.min === 0 ? `up to ${max}` : `${formatLimit(parameterId, range.min, units)}–${max}`;
}
