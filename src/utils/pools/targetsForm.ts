import { type AnyObjectSchema, mixed, object } from 'yup';
import { PARAMETER_IDS } from '../records/parameters';
import type { TargetChanges } from '../records/targetRecords';
import type { ParameterId, Pool, UnitSystem } from '../records/types';
import type { TargetRange, TargetRanges } from '../targets/targetStatus';
import { roundTo } from '../units/numbers';
import { formatValue } from '../units/parameterUnits';
import { type ParsedInput, parseParameterInput } from '../units/parseInput';

export type RangeKey = keyof TargetRange;

/** Text as typed, in the display unit. */
export type RangeTexts = Record<RangeKey, string>;
export type TargetsFormValues = Record<ParameterId, RangeTexts>;

interface TargetsFormContext {
  units: UnitSystem;
  /** The stored ranges when the form opened. */
  ranges: TargetRanges;
}

interface ParsedRange {
  range: TargetRange | null;
  error: { key: RangeKey; message: string } | null;
}

export const RANGE_KEYS: RangeKey[] = ['min', 'ideal', 'max'];

/** Returns the parameters of the pool's reading form that can have a target. */
export function getTargetParameters(pool: Pick<Pool, 'fields'>): ParameterId[] {
  return PARAMETER_IDS.filter((id) => pool.fields.includes(id) && id !== 'batherCount');
}

function formatRange(parameterId: ParameterId, { ranges, units }: TargetsFormContext): RangeTexts {
  const range = ranges[parameterId];
  const format = (key: RangeKey) => (range ? formatValue(parameterId, range[key], units) : '');
  return { min: format('min'), ideal: format('ideal'), max: format('max') };
}

export function getTargetsFormValues(context: TargetsFormContext): TargetsFormValues {
  return Object.fromEntries(PARAMETER_IDS.map((id) => [id, formatRange(id, context)])) as TargetsFormValues;
}

function rejectRange(key: RangeKey, message: string): ParsedRange {
  return { range: null, error: { key, message } };
}

function buildRange(min: number | null, ideal: number | null, max: number | null): ParsedRange {
  if (min === null && ideal === null && max === null) {
    return { range: null, error: null };
  }
  if (min === null || max === null) {
    return rejectRange(min === null ? 'min' : 'max', 'Enter a minimum and a maximum, or clear all three');
  }
  if (min > max) {
    return rejectRange('max', 'The maximum can’t be below the minimum');
  }
  if (ideal !== null && (ideal < min || ideal > max)) {
    return rejectRange('ideal', 'The ideal must be between the minimum and the maximum');
  }
  return { range: { min, ideal: ideal ?? roundTo((min + max) / 2, 6), max }, error: null };
}

/** A blank ideal is the midpoint. Untouched text gives the stored value, with no rounding. */
function parseRange(
  parameterId: ParameterId,
  texts: Partial<RangeTexts>,
  context: TargetsFormContext,
): ParsedRange {
  const storedTexts = formatRange(parameterId, context);
  const parse = (key: RangeKey): ParsedInput =>
    texts[key] === storedTexts[key]
      ? { value: context.ranges[parameterId]?.[key] ?? null, error: null }
      : parseParameterInput(parameterId, texts[key] ?? '', context.units);
  for (const key of RANGE_KEYS) {
    const { error } = parse(key);
    if (error !== null) {
      return rejectRange(key, error);
    }
  }
  return buildRange(parse('min').value, parse('ideal').value, parse('max').value);
}

/** Reports at most one error for each parameter, at the path `<parameter>.<min|ideal|max>`. */
export function createTargetsSchema(context: TargetsFormContext): AnyObjectSchema {
  const createRangeSchema = (parameterId: ParameterId) =>
    mixed<RangeTexts>().test('range', (texts, { createError }) => {
      const { error } = parseRange(parameterId, texts ?? {}, context);
      return error === null || createError({ path: `${parameterId}.${error.key}`, message: error.message });
    });
  return object(Object.fromEntries(PARAMETER_IDS.map((id) => [id, createRangeSchema(id)])));
}

/** Returns the ranges that differ from the stored ones, with null for a cleared one. `values` must be valid. */
export function getTargetChanges(values: TargetsFormValues, context: TargetsFormContext): TargetChanges {
  const changes: TargetChanges = {};
  for (const parameterId of PARAMETER_IDS) {
    const { range } = parseRange(parameterId, values[parameterId], context);
    if (RANGE_KEYS.some((key) => range?.[key] !== context.ranges[parameterId]?.[key])) {
      changes[parameterId] = range;
    }
  }
  return changes;
}
