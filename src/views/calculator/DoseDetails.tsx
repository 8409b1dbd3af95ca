import type { ReactElement } from 'react';
import { WaitNotice } from '../../components/dosing/WaitNotice';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { useTimeContext } from '../../hooks/useTimeContext';
import { affectsPh } from '../../utils/chemistry/equilibrium';
import { PRODUCTS } from '../../utils/chemistry/products';
import type { DoseCautions } from '../../utils/dosing/calculatorCautions';
import { describeLimit, describePendingRetest, getHandlingNote } from '../../utils/dosing/describeDose';
import { describeAssumptions, describeCarriedValues } from '../../utils/dosing/describeInputs';
import type { Dose } from '../../utils/dosing/types';
import { formatDuration } from '../../utils/time/formatTime';
import type { CalculatorForm } from './useCalculatorForm';

interface DoseDetailsProps {
  dose: Dose;
  cautions: DoseCautions;
  form: CalculatorForm;
}

/** Explains the limits, waits and inputs of the dose in the hero card. */
export function DoseDetails({ dose, cautions, form }: DoseDetailsProps): ReactElement {
  const { context, estimate, parameterId, balanceParameterIds } = form;
  const { units, measurements } = context;
  const { productId } = dose;
  const timeContext = useTimeContext();
  const limitText = describeLimit(dose, context);
  const hasPhEstimate = affectsPh(productId) && dose.waterAfter.ph != null;
  const isAcidCycle = parameterId === 'ta' && form.direction === 'lower' && dose.limit !== null;
  const notes = [
    `Follow the label. Run the pump, then retest after ${formatDuration(PRODUCTS[productId].retestHours * 60)}.`,
    getHandlingNote(productId),
    isAcidCycle && 'Aerate between parts: that raises pH again and leaves alkalinity lower.',
    ...(hasPhEstimate
      ? describeCarriedValues(measurements, [parameterId, ...balanceParameterIds], units, timeContext)
      : []),
    hasPhEstimate && describeAssumptions(estimate, units),
  ];
  return (
    <>
      <WaitNotice wait={cautions.runningWait} units={units} />
      {cautions.pendingRetest && !cautions.runningWait && (
        <Notice tone="warning" message={describePendingRetest(cautions.pendingRetest, units, timeContext)} />
      )}
      {limitText !== null && <Notice tone="warning" message={limitText} />}
      {cautions.warnings.map(({ message }) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <Footnote>{notes.filter(Boolean).join(' ')}</Footnote>
    </>
  );
}
