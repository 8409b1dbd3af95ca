import { PARAMETERS } from '../records/parameters';
import type { ParameterId, UnitSystem } from '../records/types';
import { parseNumber } from './numbers';
import { convertToStoredValue, formatLimit, getUnitLabel } from './parameterUnits';
import { convertToGallons, formatVolume, MAX_VOLUME_GALLONS } from './volume';

/** `value` is in the stored unit, and null for a blank or invalid input. `error` is text for the user. */
export interface ParsedInput {
  value: number | null;
  error: string | null;
}

const PARSE_ERRORS = {
  blank: null,
  invalid: 'Enter a number',
  ambiguous: 'Leave out the point in thousands',
};

/** True for a parameter whose values are whole numbers, so that "1,000" means one thousand. */
export function allowsThousands(parameterId: ParameterId): boolean {
  const { precision, quantity } = PARAMETERS[parameterId];
  return precision === 0 && quantity !== 'temperature';
}

/** `value` is in the stored unit. */
export function isWithinPhysicalLimits(parameterId: ParameterId, value: number): boolean {
  const { min, max } = PARAMETERS[parameterId];
  return value >= min && value <= max;
}

/** Returns "0 to 50 °C". */
export function formatPhysicalLimits(parameterId: ParameterId, units: UnitSystem): string {
  const { min, max } = PARAMETERS[parameterId];
  const range = `${formatLimit(parameterId, min, units)} to ${formatLimit(parameterId, max, units)}`;
  return `${range} ${getUnitLabel(parameterId, units)}`.trim();
}

/** Parses a value typed in the display unit, and checks the parameter's physical limits. */
export function parseParameterInput(parameterId: ParameterId, text: string, units: UnitSystem): ParsedInput {
  const parsed = parseNumber(text, { hasThousands: allowsThousands(parameterId) });
  if (parsed.kind !== 'number') {
    return { value: null, error: PARSE_ERRORS[parsed.kind] };
  }
  const value = convertToStoredValue(parameterId, parsed.value, units);
  if (!isWithinPhysicalLimits(parameterId, value)) {
    return { value: null, error: `Enter ${formatPhysicalLimits(parameterId, units)}` };
  }
  if (parameterId === 'batherCount' && !Number.isInteger(value)) {
    return { value: null, error: 'Enter a whole number' };
  }
  return { value, error: null };
}

/** Parses a volume typed in gallons or liters. `value` is in gallons. */
export function parseVolumeInput(text: string, units: UnitSystem): ParsedInput {
  const parsed = parseNumber(text, { hasThousands: true });
  if (parsed.kind !== 'number') {
    return { value: null, error: PARSE_ERRORS[parsed.kind] };
  }
  const value = convertToGallons(parsed.value, units);
  if (value <= 0) {
    return { value: null, error: 'Enter a volume above 0' };
  }
  // The displayed limit in liters is rounded up, and must itself be accepted.
  if (Math.round(value) > MAX_VOLUME_GALLONS) {
    return { value: null, error: `Enter at most ${formatVolume(MAX_VOLUME_GALLONS, units)}` };
  }
  return { value: Math.min(value, MAX_VOLUME_GALLONS), error: null };
}
