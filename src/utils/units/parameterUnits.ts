import { PARAMETERS, type Quantity } from '../records/parameters';
import type { Bound, ParameterId, UnitSystem } from '../records/types';
import { formatNumber, roundTo } from './numbers';
import { LITERS_PER_GALLON } from './volume';

/** A displayed value is (stored value + `offset`) × `factor`. */
interface DisplayUnit {
  label: string;
  maxDecimals: number;
  factor: number;
  offset: number;
}

const KILOPASCALS_PER_PSI = 6.894757;

function defineUnit(label: string, maxDecimals: number, factor = 1, offset = 0): DisplayUnit {
  return { label, maxDecimals, factor, offset };
}

const DISPLAY_UNITS: Record<Quantity, Record<UnitSystem, DisplayUnit>> = {
  concentration: { us: defineUnit('ppm', 2), metric: defineUnit('ppm', 2) },
  temperature: { us: defineUnit('°F', 1), metric: defineUnit('°C', 1, 1 / 1.8, -32) },
  flow: { us: defineUnit('gpm', 1), metric: defineUnit('L/min', 1, LITERS_PER_GALLON) },
  pressure: { us: defineUnit('psi', 1), metric: defineUnit('kPa', 1, KILOPASCALS_PER_PSI) },
  potential: { us: defineUnit('mV', 0), metric: defineUnit('mV', 0) },
  unitless: { us: defineUnit('', 2), metric: defineUnit('', 2) },
};

export const BOUND_SYMBOLS: Record<Bound, string> = { below: '<', above: '>' };

function getDisplayUnit(parameterId: ParameterId, units: UnitSystem): DisplayUnit {
  return DISPLAY_UNITS[PARAMETERS[parameterId].quantity][units];
}

/** Returns an empty string for pH and counts. */
export function getUnitLabel(parameterId: ParameterId, units: UnitSystem): string {
  return getDisplayUnit(parameterId, units).label;
}

export function convertToExactDisplayValue(
  parameterId: ParameterId,
  value: number,
  units: UnitSystem,
): number {
  const { factor, offset } = getDisplayUnit(parameterId, units);
  return (value + offset) * factor;
}

/** Converts a stored value to the display unit, rounded as it is displayed. */
export function convertToDisplayValue(parameterId: ParameterId, value: number, units: UnitSystem): number {
  const { maxDecimals } = getDisplayUnit(parameterId, units);
  return roundTo(convertToExactDisplayValue(parameterId, value, units), maxDecimals);
}

export function convertToStoredValue(parameterId: ParameterId, value: number, units: UnitSystem): number {
  const { factor, offset } = getDisplayUnit(parameterId, units);
  // Six decimals remove floating-point noise, so 50 °C is exactly the 122 °F limit.
  return roundTo(value / factor - offset, 6);
}

/** Formats a stored value without its unit: "7.5", "3.0", "<30". */
export function formatValue(
  parameterId: ParameterId,
  value: number,
  units: UnitSystem,
  bound?: Bound | null,
): string {
  const text = formatNumber(convertToDisplayValue(parameterId, value, units), {
    minDecimals: PARAMETERS[parameterId].precision,
    maxDecimals: getDisplayUnit(parameterId, units).maxDecimals,
  });
  return bound ? BOUND_SYMBOLS[bound] + text : text;
}

/** Formats a stored value with its unit: "3.0 ppm", "28 °C", "7.5". */
export function formatValueWithUnit(
  parameterId: ParameterId,
  value: number,
  units: UnitSystem,
  bound?: Bound | null,
): string {
  return `${formatValue(parameterId, value, units, bound)} ${getUnitLabel(parameterId, units)}`.trim();
}

/** Formats a stored limit without trailing zeros: "2", "7.2", "2,500". */
export function formatLimit(parameterId: ParameterId, value: number, units: UnitSystem): string {
  return formatNumber(convertToDisplayValue(parameterId, value, units), {
    maxDecimals: 2,
    hasGrouping: true,
  });
}
