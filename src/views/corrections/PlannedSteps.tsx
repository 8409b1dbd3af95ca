import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import type { LogRequest } from '../../components/dosing/LogAdditionSheet';
import { useSheetState } from '../../hooks/useSheetState';
import { useTimeContext } from '../../hooks/useTimeContext';
import {
  describeRetest,
  describeWaitAfterMinimumDose,
  describeWaitBefore,
} from '../../utils/dosing/plan/describeWaits';
import type { PlanStep } from '../../utils/dosing/plan/types';
import type { ProductId } from '../../utils/records/types';
import { PlannedStepCard } from './PlannedStepCard';
import { StepMenu } from './StepMenu';
import type { EditablePlan } from './usePlan';
import { WaitRow } from './WaitRow';

const VISIBLE_STEP_COUNT = 2;
const MINIMUM_DOSE_NOTE =
  'This includes the chlorine dose at the top. If you add that one first, log it, and this step is recalculated.';

interface PlannedStepsProps {
  editablePlan: EditablePlan;
  poolId: string;
  firstStepNumber: number;
  /** Set if the screen also offers the dose that reaches the chlorine minimum. */
  minimumDoseProductId: ProductId | undefined;
  /** Null for a user who cannot log. */
  onLog: ((request: LogRequest) => void) | null;
}

export function PlannedSteps({
  editablePlan,
  poolId,
  firstStepNumber,
  minimumDoseProductId,
  onLog,
}: PlannedStepsProps): ReactElement {
  const timeContext = useTimeContext();
  const menu = useSheetState<PlanStep>();
  const { steps } = editablePlan.plan;
  const lastStep = steps[steps.length - 1];
  const minimumDoseWaitText =
    minimumDoseProductId &&
    describeWaitAfterMinimumDose(minimumDoseProductId, steps, editablePlan.context.pool.kind);

  function renderLogButton(step: PlanStep, index: number): ReactNode {
    if (!onLog || step.kind !== 'dose') {
      return null;
    }
    const onLogged = (): void => editablePlan.edit({ type: 'stepLogged', stepId: step.id });
    return (
      <Button
        label="Log as added"
        accessibilityLabel={`Log as added: step ${firstStepNumber + index}`}
        size="small"
        variant={index === 0 && !step.runningWait ? 'primary' : 'tonal'}
        onPress={() => onLog({ dose: step.dose, wait: step.runningWait, onLogged })}
      />
    );
  }

  return (
    <>
      {minimumDoseWaitText ? <WaitRow text={minimumDoseWaitText} isUrgent /> : null}
      {steps.map((step, index) => {
        const stepNumber = firstStepNumber + index;
        const waitText = describeWaitBefore(step, steps[index - 1], stepNumber, timeContext);
        const isChlorine = step.id === 'raiseFc' || step.id === 'breakpoint';
        return (
          <Deferred key={step.id} isImmediate={index < VISIBLE_STEP_COUNT}>
            {waitText !== null && <WaitRow text={waitText} isUrgent={index === 0} />}
            <PlannedStepCard
              step={step}
              stepNumber={stepNumber}
              editablePlan={editablePlan}
              extraNote={minimumDoseProductId && isChlorine ? MINIMUM_DOSE_NOTE : null}
              logButton={renderLogButton(step, index)}
              onOpenMenu={() => menu.open(step)}
            />
          </Deferred>
        );
      })}
      {lastStep?.requiresRetest && <WaitRow text={describeRetest(lastStep)} />}
      <StepMenu menu={menu} editablePlan={editablePlan} poolId={poolId} />
    </>
  );
}
