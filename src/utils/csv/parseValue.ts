import { PARAMETERS } from '../records/parameters';
import type { Bound, ParameterId } from '../records/types';
import { parseNumber } from '../units/numbers';
import { allowsThousands, formatPhysicalLimits, isWithinPhysicalLimits } from '../units/parseInput';
import { CellError, isBlankMarker, normalizeCell, quoteCell } from './cells';
import { COLUMN_UNITS, convertFromUnit, extractUnit, getUnitSystem, type UnitId } from './columnUnits';

export type DecimalMark = '.' | ',';

export interface ValueFormat {
  parameterId: ParameterId;
  label: string;
  /** For cells without a unit. Null for a temperature whose unit is not settled. */
  unit: UnitId | null;
  /** Null if the file's numbers do not settle it. */
  decimalMark: DecimalMark | null;
}

export interface CellValue {
  /** In the stored unit. */
  value: number;
  bound: Bound | null;
}

interface WrittenValue {
  digits: string;
  bound: Bound | null;
  unit: UnitId | null;
}

const WRITTEN_VALUE =
  /^(?:(<=?|≤|less than|below|under)|(>=?|≥|more than|greater than|above|over))? ?\+?(-?[.,]?\d(?:[\d.,'’ ]*\d)?\.?(?:e[+-]?\d+)?) ?(\+)? ?(.*)$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Normal values of these have four digits, so "1.200" is more likely a grouped number than 1.2. */
const THOUSANDS_PARAMETERS: ParameterId[] = ['tds', 'salt'];

/** Parses a test result such as "7,4", "<30", "100+" or "28 °C". Returns null for a blank cell. */
export function parseValueCell(cell: string, format: ValueFormat): CellValue | null {
  const text = normalizeCell(cell);
  if (isBlankMarker(text)) {
    return null;
  }
  const { parameterId } = format;
  const subject = `${format.label} ${quoteCell(cell)}`;
  const written = splitValue(text, parameterId);
  const number = written && parseDigits(written.digits, format, subject);
  if (!written || number === null) {
    throw new CellError(`${subject} is not a number.`);
  }
  const unit = written.unit ?? format.unit;
  if (!unit && parameterId === 'tempF') {
    throw createTemperatureError(number, subject);
  }
  const value = convertFromUnit(parameterId, number, unit);
  if (!isWithinPhysicalLimits(parameterId, value)) {
    throw new CellError(`${subject} is outside ${formatPhysicalLimits(parameterId, getUnitSystem(unit))}.`);
  }
  if (parameterId === 'batherCount' && !Number.isInteger(value)) {
    throw new CellError(`${subject} is not a whole number.`);
  }
  return { value, bound: written.bound };
}

/** Returns the number in a temperature cell that states no unit, or null for any other cell. */
export function readUnitlessTemperature(cell: string): number | null {
  const written = splitValue(normalizeCell(cell), 'tempF');
  return written && !written.unit ? parseDecimal(written.digits, false) : null;
}

export function isPossibleTemperature(degrees: number, unit: UnitId): boolean {
  return isWithinPhysicalLimits('tempF', convertFromUnit('tempF', degrees, unit));
}

function splitValue(text: string, parameterId: ParameterId): WrittenValue | null {
  const match = WRITTEN_VALUE.exec(text);
  if (!match) {
    return null;
  }
  const [, belowPrefix, abovePrefix, digits = '', aboveSuffix, suffix = ''] = match;
  const { quantity } = PARAMETERS[parameterId];
  const { unit, remainder } = extractUnit(suffix);
  const isBareDegree = quantity === 'temperature' && /^(°|deg(rees)?)$/.test(suffix);
  const isKnownSuffix = unit
    ? remainder === '' && COLUMN_UNITS[unit].quantity === quantity
    : suffix === '' || isBareDegree;
  if (!isKnownSuffix) {
    return null;
  }
  if (belowPrefix) {
    return { digits, bound: 'below', unit };
  }
  return { digits, bound: abovePrefix || aboveSuffix ? 'above' : null, unit };
}

function parseDigits(
  digits: string,
  { parameterId, decimalMark }: ValueFormat,
  subject: string,
): number | null {
  const hasThousands = allowsThousands(parameterId);
  const separator = hasThousands ? SINGLE_GROUP.exec(digits)?.[1] : undefined;
  if (!separator) {
    return parseDecimal(digits, hasThousands);
  }
  const ungrouped = digits.replace(separator, '');
  if (separator !== (decimalMark ?? '.')) {
    return Number(ungrouped);
  }
  const decimal = parseDecimal(digits, false);
  if (!decimalMark || THOUSANDS_PARAMETERS.includes(parameterId)) {
    throw new CellError(
      `${subject} can mean ${decimal} or ${ungrouped}. Write it without a thousands separator.`,
    );
  }
  return decimal;
}

function parseDecimal(digits: string, hasThousands: boolean): number | null {
  const [mantissa = '', exponent] = digits.split('e');
  const parsed = parseNumber(mantissa, { hasThousands: hasThousands && exponent === undefined });
  return parsed.kind === 'number' ? parsed.value * 10 ** Number(exponent ?? 0) : null;
}

function createTemperatureError(degrees: number, subject: string): CellError {
  if (isPossibleTemperature(degrees, 'fahrenheit') || isPossibleTemperature(degrees, 'celsius')) {
    return new CellError(`${subject} has no unit, and the file does not settle °F or °C.`, 'temperatureUnit');
  }
  const limits = `${formatPhysicalLimits('tempF', 'us')} and ${formatPhysicalLimits('tempF', 'metric')}`;
  return new CellError(`${subject} is outside both ${limits}.`);
}
