import type { LatestValue, ParameterId } from '../records/types';
import { formatTargetRange } from '../targets/targetStatus';
import { formatCount } from '../text';
import { formatInlineDateTime, type TimeContext } from '../time/formatTime';
import { getTakenInstant } from '../time/localTime';
import { formatNumber } from '../units/numbers';
import { BOUND_SYMBOLS } from '../units/parameterUnits';
import { parseParameterInput } from '../units/parseInput';
import type { DosingContext } from './types';
import { roundPrediction, type WaterEstimate } from './waterEstimate';

/** A typed value is a measurement made at the time of typing, so only later additions change it. */
export type TypedValues = Partial<Record<ParameterId, { text: string; typedAt: TimeContext['now'] }>>;

export interface CalculatorField {
  text: string;
  /** The "<" or ">" of a test-kit bound. */
  prefix?: string;
  hint?: string;
  error: string | null;
}

function formatInput(value: number | null | undefined): string {
  return value == null ? '' : formatNumber(value, { maxDecimals: 2 });
}

/** Returns `typedValues` without those that a newer reading has replaced. */
export function dropSupersededValues(typedValues: TypedValues, { measurements }: DosingContext): TypedValues {
  const entries = Object.entries(typedValues).filter(([parameterId, { typedAt }]) => {
    const measurement = measurements[parameterId as ParameterId];
    return !measurement || Date.parse(measurement.takenAt) <= typedAt.at;
  });
  return Object.fromEntries(entries);
}

/** Replaces the pool's measurements with the typed ones. A blank or invalid text makes its value unknown. */
export function applyTypedValues(context: DosingContext, typedValues: TypedValues): DosingContext {
  const measurements = { ...context.measurements };
  for (const [key, { text, typedAt }] of Object.entries(typedValues)) {
    const parameterId = key as ParameterId;
    const { value } = parseParameterInput(parameterId, text, context.units);
    const takenAt = new Date(typedAt.at).toISOString();
    if (value === null) {
      delete measurements[parameterId];
    } else {
      measurements[parameterId] = {
        value,
        bound: null,
        readingId: '',
        takenAt,
        utcOffsetMinutes: typedAt.utcOffsetMinutes,
      };
    }
  }
  return { ...context, measurements };
}

function describeSource(measurement: LatestValue, additionCount: number, timeContext: TimeContext): string {
  const time = formatInlineDateTime(getTakenInstant(measurement), timeContext);
  return additionCount === 0
    ? `From ${time}`
    : `Estimated from ${formatInput(measurement.value)} (${time}) and ${formatCount(additionCount, 'addition')}`;
}

interface FieldSources {
  context: DosingContext;
  estimate: WaterEstimate;
  typedValues: TypedValues;
  timeContext: TimeContext;
}

/** Returns the typed text, or the estimate with its origin if nothing was typed or something was added since. */
export function getValueField(
  parameterId: ParameterId,
  { context, estimate, typedValues, timeContext }: FieldSources,
): CalculatorField {
  const typed = typedValues[parameterId];
  const additionCount = estimate.countedAdditions[parameterId]?.length ?? 0;
  if (typed && additionCount === 0) {
    return { text: typed.text, error: parseParameterInput(parameterId, typed.text, context.units).error };
  }
  const measurement = context.measurements[parameterId];
  const value = estimate.water[parameterId];
  if (!measurement || value == null) {
    return { text: '', error: null };
  }
  return {
    text: formatInput(roundPrediction(context.measurements, parameterId, value)),
    prefix: measurement.bound ? BOUND_SYMBOLS[measurement.bound] : undefined,
    hint: describeSource(measurement, additionCount, timeContext),
    error: null,
  };
}

/** Returns the typed target, or else the ideal of the range. */
export function getTargetField(
  parameterId: ParameterId,
  typedText: string | undefined,
  { ranges, units }: DosingContext,
  rangeLabel: string,
): CalculatorField & { value: number | null } {
  const range = ranges[parameterId];
  const text = typedText ?? formatInput(range?.ideal);
  return {
    text,
    hint: range && `${rangeLabel} ${formatTargetRange(parameterId, range, units)}`,
    ...parseParameterInput(parameterId, text, units),
  };
}
