import { PARAMETERS } from '../records/parameters';
import type { Bound, ParameterId, UnitSystem } from '../records/types';
import { roundTo } from '../units/numbers';
import { BOUND_SYMBOLS, formatValue } from '../units/parameterUnits';
import { type ParsedInput, parseParameterInput } from '../units/parseInput';

export interface ParsedReadingInput extends ParsedInput {
  bound: Bound | null;
}

const OPPOSITE_BOUNDS: Record<Bound, Bound> = { below: 'above', above: 'below' };

function rejectInput(error: string): ParsedReadingInput {
  return { value: null, bound: null, error };
}

/** Splits "<30" into its test-kit bound and "30". */
export function splitBound(text: string): { bound: Bound | null; numberText: string } {
  const trimmed = text.trim();
  const bound = (['below', 'above'] as const).find((key) => trimmed.startsWith(BOUND_SYMBOLS[key])) ?? null;
  return { bound, numberText: bound ? trimmed.slice(1) : trimmed };
}

/** Puts the symbol of `bound` before the number, or removes it if it is there. */
export function toggleBound(text: string, bound: Bound): string {
  const current = splitBound(text);
  return current.bound === bound ? current.numberText : BOUND_SYMBOLS[bound] + current.numberText;
}

/** Parses a typed value that may start with "<" or ">". */
export function parseReadingInput(
  parameterId: ParameterId,
  text: string,
  units: UnitSystem,
): ParsedReadingInput {
  const { bound, numberText } = splitBound(text);
  const parsed = parseParameterInput(parameterId, numberText, units);
  if (parsed.error !== null) {
    return rejectInput(parsed.error);
  }
  if (bound && parsed.value === null) {
    return rejectInput('Enter your kit’s limit');
  }
  if (bound === 'below' && parsed.value === PARAMETERS[parameterId].min) {
    return rejectInput('Nothing is below that');
  }
  return { ...parsed, bound };
}

/** Returns combined chlorine as `total` − `free`. */
export function deriveCombinedChlorine(
  total: ParsedReadingInput,
  free: ParsedReadingInput,
): ParsedReadingInput {
  if (total.value === null) {
    return total;
  }
  if (free.value === null) {
    return rejectInput('Enter free chlorine too');
  }
  if (total.value < free.value) {
    return rejectInput('Total can’t be below free chlorine');
  }
  const value = roundTo(total.value - free.value, 6);
  const bound = total.bound ?? (free.bound && OPPOSITE_BOUNDS[free.bound]);
  if ((total.bound && total.bound === free.bound) || (bound === 'below' && value === 0)) {
    return rejectInput('Beyond the kit’s range, so leave total blank');
  }
  return { value, bound, error: null };
}

/** Returns the text that `parseReadingInput` parses back to the displayed value. */
export function formatReadingInput(
  parameterId: ParameterId,
  { value, bound }: Pick<ParsedReadingInput, 'value' | 'bound'>,
  units: UnitSystem,
): string {
  return value === null ? '' : formatValue(parameterId, value, units, bound);
}
