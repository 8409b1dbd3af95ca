import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/dosing/AmountField';
import { describeEffect } from '../../utils/dosing/additionForm';
import { createAmountInput, EMPTY_AMOUNT_INPUT, parseAmountInput } from '../../utils/dosing/amountInput';
import { describeUnsafeAmount } from '../../utils/dosing/describeDose';
import type { ChosenAmount } from '../../utils/dosing/plan/types';
import { getStrength } from '../../utils/dosing/purposes';
import type { Dose, DoseRefusal, DosingContext } from '../../utils/dosing/types';
import type { ProductId } from '../../utils/records/types';

interface StepAmountFormProps {
  productId: ProductId;
  initialAmount?: number;
  context: DosingContext;
  /** Supplies the limits that apply to the amount. */
  previewDose: (chosenAmount: ChosenAmount) => Dose | DoseRefusal;
  submitLabel: string;
  onSubmit: (chosenAmount: ChosenAmount) => void;
}

/** Takes an amount, and refuses one above the ceiling or the safe pH limit. */
export function StepAmountForm({
  productId,
  initialAmount,
  context,
  previewDose,
  submitLabel,
  onSubmit,
}: StepAmountFormProps): ReactElement {
  const { units, pool, strengths } = context;
  const [input, setInput] = useState(
    initialAmount === undefined ? EMPTY_AMOUNT_INPUT : createAmountInput(productId, initialAmount, units),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value: amount, error: parseError } = parseAmountInput(input, productId, units);
  const dose =
    amount === null ? null : { productId, amount, strengthPercent: getStrength(strengths, productId) };
  const limitError = dose && describeUnsafeAmount(dose.amount, previewDose(dose), units);

  function submitAmount(): void {
    setIsSubmitted(true);
    if (amount !== null && limitError === null) {
      onSubmit({ productId, amount });
    }
  }

  return (
    <>
      <AmountField
        productId={productId}
        units={units}
        value={input}
        hint={describeEffect(dose, pool.volumeGallons, units)}
        error={limitError ?? (isSubmitted ? parseError : null)}
        onChange={setInput}
      />
      <Button label={submitLabel} onPress={submitAmount} />
    </>
  );
}
