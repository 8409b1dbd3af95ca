import type { Addition, BaseUnit, UnitSystem } from '../records/types';
import { formatNumber, roundTo } from '../units/numbers';
import { LITERS_PER_GALLON } from '../units/volume';
import { formatProductName, PRODUCTS } from './products';

export interface AmountUnit {
  label: string;
  /** Size of one unit in the product's base unit. */
  baseAmount: number;
}

const GRAMS_PER_OUNCE = 28.349523125;
const FLUID_OUNCES_PER_LITER = 128 / LITERS_PER_GALLON;

/** The small and the large display unit of each base unit. */
export const AMOUNT_UNITS: Record<BaseUnit, Record<UnitSystem, [AmountUnit, AmountUnit]>> = {
  oz: {
    us: [
      { label: 'oz', baseAmount: 1 },
      { label: 'lb', baseAmount: 16 },
    ],
    metric: [
      { label: 'g', baseAmount: 1 / GRAMS_PER_OUNCE },
      { label: 'kg', baseAmount: 1000 / GRAMS_PER_OUNCE },
    ],
  },
  flOz: {
    us: [
      { label: 'fl oz', baseAmount: 1 },
      { label: 'gal', baseAmount: 128 },
    ],
    metric: [
      { label: 'mL', baseAmount: FLUID_OUNCES_PER_LITER / 1000 },
      { label: 'L', baseAmount: FLUID_OUNCES_PER_LITER },
    ],
  },
};

/** Absorbs floating-point error, so that 9.599999999 is not rounded down to 9.59. */
const ROUNDING_TOLERANCE = 1e-9;
const MAX_DECIMALS = 8;

/** Keeps three significant digits, two below 1, and every digit of the integer part. */
function countDecimals(value: number): number {
  if (value <= 0) {
    return 0;
  }
  const significantDigits = value < 1 ? 2 : 3;
  const decimals = significantDigits - 1 - Math.floor(Math.log10(value));
  return Math.min(Math.max(decimals, 0), MAX_DECIMALS);
}

/** Returns the rounded number and the unit in which `amountBase` is displayed. */
export function convertToDisplayAmount(
  amountBase: number,
  unit: BaseUnit,
  units: UnitSystem,
): { value: number; text: string; displayUnit: AmountUnit } {
  const [smallUnit, largeUnit] = AMOUNT_UNITS[unit][units];
  const smallValue = amountBase / smallUnit.baseAmount;
  const roundedAmount = roundTo(smallValue, countDecimals(smallValue)) * smallUnit.baseAmount;
  const displayUnit = roundedAmount < largeUnit.baseAmount - ROUNDING_TOLERANCE ? smallUnit : largeUnit;
  const exactValue = amountBase / displayUnit.baseAmount;
  const maxDecimals = countDecimals(exactValue);
  const text = formatNumber(exactValue, { maxDecimals, hasGrouping: true });
  return { value: roundTo(exactValue, maxDecimals), text, displayUnit };
}

/** Returns the base amount that is displayed for `amountBase`, without exceeding `maxAmountBase`. */
export function roundAmount(
  amountBase: number,
  unit: BaseUnit,
  units: UnitSystem,
  maxAmountBase = Infinity,
): number {
  const { value, displayUnit } = convertToDisplayAmount(Math.min(amountBase, maxAmountBase), unit, units);
  if (value * displayUnit.baseAmount <= maxAmountBase + ROUNDING_TOLERANCE) {
    return value * displayUnit.baseAmount;
  }
  const [smallUnit, largeUnit] = AMOUNT_UNITS[unit][units];
  const { baseAmount } = maxAmountBase < largeUnit.baseAmount ? smallUnit : largeUnit;
  const maxValue = maxAmountBase / baseAmount;
  const factor = 10 ** countDecimals(maxValue);
  return (Math.floor(maxValue * factor + ROUNDING_TOLERANCE) / factor) * baseAmount;
}

/** Returns the smallest displayable base amount that is at least `amountBase`. */
export function roundAmountUp(amountBase: number, unit: BaseUnit, units: UnitSystem): number {
  const { baseAmount } = convertToDisplayAmount(amountBase, unit, units).displayUnit;
  const value = amountBase / baseAmount;
  const factor = 10 ** countDecimals(value);
  return (Math.ceil(value * factor - ROUNDING_TOLERANCE) / factor) * baseAmount;
}

/** Returns "9.6 oz", "1.34 gal" or "272 g". */
export function formatAmount(amountBase: number, unit: BaseUnit, units: UnitSystem): string {
  const { text, displayUnit } = convertToDisplayAmount(amountBase, unit, units);
  return `${text} ${displayUnit.label}`;
}

/** Returns "26 fl oz muriatic acid". The strength is named where the name alone would be misread. */
export function describeAddition(
  addition: Pick<Addition, 'productId' | 'amountBase' | 'unit' | 'strengthPercent'>,
  units: UnitSystem,
): string {
  const { productId, amountBase, unit, strengthPercent } = addition;
  const product = PRODUCTS[productId];
  const hasCustomStrength = strengthPercent !== null && strengthPercent !== product.strengthPercent;
  const isNameAmbiguous = hasCustomStrength || product.family === 'calcium';
  const name = isNameAmbiguous ? formatProductName(productId, strengthPercent) : product.name;
  return `${formatAmount(amountBase, unit, units)} ${name.toLowerCase()}`;
}
