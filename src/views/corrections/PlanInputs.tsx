import type { ReactElement } from 'react';
import { Footnote } from '../../components/Footnote';
import { useTimeContext } from '../../hooks/useTimeContext';
import { affectsPh } from '../../utils/chemistry/equilibrium';
import { describeAssumptions, describeCarriedValues } from '../../utils/dosing/describeInputs';
import { PARAMETER_IDS } from '../../utils/records/parameters';
import type { Reading } from '../../utils/records/types';
import type { EditablePlan } from './usePlan';

/** Names the inputs that did not come from `reading`. */
export function PlanInputs({
  editablePlan: { plan, context },
  reading,
}: {
  editablePlan: EditablePlan;
  reading: Reading;
}): ReactElement | null {
  const timeContext = useTimeContext();
  const measuredIds = PARAMETER_IDS.filter((parameterId) => reading[parameterId] !== null);
  const hasPhEstimate = plan.steps.some(
    (step) => step.kind === 'dose' && affectsPh(step.dose.productId) && step.waterAfter.ph != null,
  );
  const sentences = [
    ...describeCarriedValues(plan.measurements, measuredIds, context.units, timeContext),
    hasPhEstimate && describeAssumptions(plan.start, context.units),
  ].filter(Boolean);
  return sentences.length > 0 ? <Footnote>{sentences.join(' ')}</Footnote> : null;
}
