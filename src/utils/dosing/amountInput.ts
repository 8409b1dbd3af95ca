import { calculateAmountPerPpm, type ProductInWater } from '../chemistry/dose';
import { AMOUNT_UNITS, type AmountUnit, convertToDisplayAmount } from '../chemistry/formatAmount';
import { PRODUCTS } from '../chemistry/products';
import type { ProductId, UnitSystem } from '../records/types';
import { formatNumber, parseNumber } from '../units/numbers';
import type { ParsedInput } from '../units/parseInput';

/** More than the salt that the largest pool needs. */
const MAX_AMOUNT_BASE = 10_000_000;

/** An amount as it is typed. `unitSize` selects between the two display units, such as oz and lb. */
export interface AmountInput {
  text: string;
  unitSize: 'small' | 'large';
}

export const EMPTY_AMOUNT_INPUT: AmountInput = { text: '', unitSize: 'small' };

export function getAmountUnit(
  productId: ProductId,
  units: UnitSystem,
  unitSize: AmountInput['unitSize'],
): AmountUnit {
  return AMOUNT_UNITS[PRODUCTS[productId].unit][units][unitSize === 'small' ? 0 : 1];
}

export function createAmountInput(productId: ProductId, amount: number, units: UnitSystem): AmountInput {
  const { value, displayUnit } = convertToDisplayAmount(amount, PRODUCTS[productId].unit, units);
  const unitSize = displayUnit === getAmountUnit(productId, units, 'small') ? 'small' : 'large';
  return { text: formatNumber(value, { maxDecimals: 8 }), unitSize };
}

/** `value` is in the product's base unit. */
export function parseAmountInput(
  { text, unitSize }: AmountInput,
  productId: ProductId,
  units: UnitSystem,
): ParsedInput {
  // "1,250" kg or L is a decimal number in most countries that use these units.
  const parsed = parseNumber(text, { hasThousands: units === 'us' || unitSize === 'small' });
  if (parsed.kind === 'ambiguous') {
    return { value: null, error: 'Use at most two decimals, and no point in thousands' };
  }
  if (parsed.kind !== 'number' || parsed.value <= 0) {
    return { value: null, error: 'Enter an amount above 0' };
  }
  const value = parsed.value * getAmountUnit(productId, units, unitSize).baseAmount;
  return value > MAX_AMOUNT_BASE
    ? { value: null, error: 'That amount is too large' }
    : { value, error: null };
}

export function formatStrengthInput(strengthPercent: number | null): string {
  return strengthPercent === null ? '' : formatNumber(strengthPercent, { maxDecimals: 2 });
}

/** `value` is null for a product with a fixed strength. */
export function parseStrengthInput(text: string, productId: ProductId): ParsedInput {
  const range = PRODUCTS[productId].strengthRange;
  if (!range) {
    return { value: null, error: null };
  }
  const parsed = parseNumber(text.replace('%', ''), { hasThousands: false });
  return parsed.kind === 'number' && parsed.value >= range.min && parsed.value <= range.max
    ? { value: parsed.value, error: null }
    : { value: null, error: `Enter ${range.min} to ${range.max}%` };
}

/** Returns the most that one addition should hold, in the product's base unit. */
export function calculateCeilingAmount(input: ProductInWater): number {
  return PRODUCTS[input.productId].ceilingPpm * calculateAmountPerPpm(input);
}
