import { calculateAmountPerPpm, calculateChanges } from '../chemistry/dose';
import { PRODUCTS } from '../chemistry/products';
import { areInitialsValid, normalizeInitials } from '../readings/initials';
import type { Addition, ProductId, Reading, UnitSystem } from '../records/types';
import { MINUTE_MS } from '../time/localTime';
import { formatVolume } from '../units/volume';
import { FUTURE_TOLERANCE_MS } from '../readings/readingTime';
import {
  type AmountInput,
  calculateCeilingAmount,
  createAmountInput,
  formatStrengthInput,
  parseAmountInput,
  parseStrengthInput,
} from './amountInput';
import { describeChanges, formatProductAmount } from './describeDose';
import type { ProductAmount } from './types';

export interface AdditionFormValues {
  productId: ProductId;
  amount: AmountInput;
  strength: string;
  /** Null for the moment of saving. */
  addedAtMs: number | null;
  initials: string;
}

type AdditionFormErrors = Record<'amount' | 'strength' | 'addedAt', string | null>;

export function getAdditionFormValues(addition: Addition, units: UnitSystem): AdditionFormValues {
  const { productId, amountBase, strengthPercent, addedAt, initials } = addition;
  const { strengthRange, strengthPercent: standardStrength = null } = PRODUCTS[productId];
  return {
    productId,
    amount: createAmountInput(productId, amountBase, units),
    strength: formatStrengthInput(strengthRange ? (strengthPercent ?? standardStrength) : null),
    addedAtMs: Date.parse(addedAt),
    initials,
  };
}

/** An addition follows its reading: doses count it as a change since that test. The picker has no seconds. */
function validateTime(addedAtMs: number | null, reading: Reading, nowMs: number): string | null {
  if (addedAtMs === null) {
    return null;
  }
  if (addedAtMs > nowMs + FUTURE_TOLERANCE_MS) {
    return 'This time is in the future';
  }
  return addedAtMs <= Date.parse(reading.takenAt) - MINUTE_MS
    ? 'This is before the test. Log it on the reading that came before it.'
    : null;
}

export interface ParsedAdditionForm {
  errors: AdditionFormErrors;
  /** Null while the amount or the strength is invalid. */
  dose: ProductAmount | null;
  isValid: boolean;
}

/** The form shows a rounded amount, which must not replace the stored one unless it was edited. */
function isAmountUnchanged(
  { productId, amount }: AdditionFormValues,
  addition: Addition,
  units: UnitSystem,
): boolean {
  const { text, unitSize } = createAmountInput(addition.productId, addition.amountBase, units);
  return productId === addition.productId && amount.text === text && amount.unitSize === unitSize;
}

export function parseAdditionForm(
  values: AdditionFormValues,
  {
    reading,
    addition,
    units,
    nowMs,
  }: { reading: Reading; addition?: Addition; units: UnitSystem; nowMs: number },
): ParsedAdditionForm {
  const { productId } = values;
  const amount =
    addition && isAmountUnchanged(values, addition, units)
      ? { value: addition.amountBase, error: null }
      : parseAmountInput(values.amount, productId, units);
  const changedAtMs = addition && values.addedAtMs === Date.parse(addition.addedAt) ? null : values.addedAtMs;
  const strength = parseStrengthInput(values.strength, productId);
  const errors = {
    amount: amount.error,
    strength: strength.error,
    addedAt: validateTime(changedAtMs, reading, nowMs),
  };
  const isValid = Object.values(errors).every((error) => error === null) && areInitialsValid(values.initials);
  return {
    errors,
    dose:
      amount.value === null || strength.error
        ? null
        : { productId, amount: amount.value, strengthPercent: strength.value },
    isValid,
  };
}

/** Returns "In 20,000 gal: +2 ppm chlorine, +1.4 ppm calcium". */
export function describeEffect(dose: ProductAmount | null, volumeGallons: number, units: UnitSystem): string {
  const volume = `In ${formatVolume(volumeGallons, units)}`;
  const changePpm = dose ? dose.amount / calculateAmountPerPpm({ ...dose, volumeGallons }) : 0;
  const changes = dose ? describeChanges(calculateChanges(dose.productId, changePpm)) : [];
  return changes.length > 0 ? `${volume}: ${changes.join(', ')}` : volume;
}

/** Returns a question for an amount above the product's ceiling, which may be a typing error. Otherwise null. */
export function describeOversizedAddition(
  dose: ProductAmount,
  volumeGallons: number,
  units: UnitSystem,
): string | null {
  const ceiling = calculateCeilingAmount({ ...dose, volumeGallons });
  const [amountText, ceilingText] = [dose.amount, ceiling].map((amount) =>
    formatProductAmount({ ...dose, amount }, units),
  );
  return dose.amount > ceiling && amountText !== ceilingText
    ? `${amountText} is more than the usual limit of ${ceilingText} for one addition to ${formatVolume(volumeGallons, units)}.`
    : null;
}

/** Returns the fields of an addition record other than its ids and stamps. */
export function getAdditionFields(
  { productId, amount, strengthPercent }: ProductAmount,
  { at, utcOffsetMinutes }: { at: number; utcOffsetMinutes: number },
  typedInitials: string,
): Pick<
  Addition,
  'productId' | 'amountBase' | 'unit' | 'strengthPercent' | 'addedAt' | 'utcOffsetMinutes' | 'initials'
> {
  return {
    productId,
    amountBase: amount,
    unit: PRODUCTS[productId].unit,
    strengthPercent,
    addedAt: new Date(at).toISOString(),
    utcOffsetMinutes,
    initials: normalizeInitials(typedInitials),
  };
}
