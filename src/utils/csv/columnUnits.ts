import type { Quantity } from '../records/parameters';
import type { ParameterId, UnitSystem } from '../records/types';
import { convertToStoredValue } from '../units/parameterUnits';

interface ColumnUnit {
  label: string;
  quantity: Quantity;
  /** A value × `factor` is in the display unit of `system`. */
  system: UnitSystem;
  factor: number;
  /** Source of a regular expression for normalized text. */
  pattern: string;
}

const DEGREES = '(?:° ?|deg(?:rees?)?\\.? ?)?';

// prettier-ignore
export const COLUMN_UNITS = {
  ppm: { label: 'ppm', quantity: 'concentration', system: 'us', factor: 1, pattern: 'ppm|mg[/ ]?l' },
  ppt: { label: 'ppt', quantity: 'concentration', system: 'us', factor: 1000, pattern: 'ppt|g[/ ]l' },
  fahrenheit: { label: '°F', quantity: 'temperature', system: 'us', factor: 1, pattern: `${DEGREES}(?:fahrenheit|f)` },
  celsius: { label: '°C', quantity: 'temperature', system: 'metric', factor: 1, pattern: `${DEGREES}(?:celsius|celcius|centigrade|c)` },
  gpm: { label: 'gpm', quantity: 'flow', system: 'us', factor: 1, pattern: 'gpm|gal[/ ]min|gallons per minute' },
  gph: { label: 'gph', quantity: 'flow', system: 'us', factor: 1 / 60, pattern: 'gph|gal[/ ]hr?|gallons per hour' },
  lpm: { label: 'L/min', quantity: 'flow', system: 'metric', factor: 1, pattern: 'lpm|l[/ ]?min|lit(?:er|re)s per minute' },
  lps: { label: 'L/s', quantity: 'flow', system: 'metric', factor: 60, pattern: 'lps|l[/ ]s(?:ec)?' },
  cubicMetersPerHour: { label: 'm³/h', quantity: 'flow', system: 'metric', factor: 1000 / 60, pattern: 'm3[/ ]?hr?' },
  psi: { label: 'psi', quantity: 'pressure', system: 'us', factor: 1, pattern: 'psig?' },
  kpa: { label: 'kPa', quantity: 'pressure', system: 'metric', factor: 1, pattern: 'kpa' },
  bar: { label: 'bar', quantity: 'pressure', system: 'metric', factor: 100, pattern: 'bars?' },
  millivolts: { label: 'mV', quantity: 'potential', system: 'us', factor: 1, pattern: 'mv' },
} satisfies Record<string, ColumnUnit>;

export type UnitId = keyof typeof COLUMN_UNITS;

const UNIT_IDS = Object.keys(COLUMN_UNITS) as UnitId[];
const UNIT_EXPRESSIONS = UNIT_IDS.map((unitId) => ({
  unitId,
  expression: new RegExp(`(^|[^a-z])(?:${COLUMN_UNITS[unitId].pattern})(?![a-z0-9])`),
}));

/** Returns the first unit in normalized `text`, and the text without it. */
export function extractUnit(text: string): { unit: UnitId | null; remainder: string } {
  const match = UNIT_EXPRESSIONS.find(({ expression }) => expression.test(text));
  return match
    ? { unit: match.unitId, remainder: text.replace(match.expression, '$1 ').trim() }
    : { unit: null, remainder: text };
}

export function listUnits(quantity: Quantity): UnitId[] {
  return UNIT_IDS.filter((unitId) => COLUMN_UNITS[unitId].quantity === quantity);
}

/** Returns the unit in which the app displays `quantity`, or null if it has none. */
export function getDefaultUnit(quantity: Quantity, units: UnitSystem): UnitId | null {
  const unitIds = listUnits(quantity);
  return unitIds.find((unitId) => COLUMN_UNITS[unitId].system === units) ?? unitIds[0] ?? null;
}

export function getUnitSystem(unit: UnitId | null): UnitSystem {
  return unit ? COLUMN_UNITS[unit].system : 'us';
}

export function convertFromUnit(parameterId: ParameterId, value: number, unit: UnitId | null): number {
  return convertToStoredValue(
    parameterId,
    value * (unit ? COLUMN_UNITS[unit].factor : 1),
    getUnitSystem(unit),
  );
}
