import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { LogAdditionSheet, type LogRequest } from '../../components/dosing/LogAdditionSheet';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { useSheetState } from '../../hooks/useSheetState';
import { calculateChlorineToLevel } from '../../utils/dosing/chlorineToLevel';
import { findMinimumChlorine } from '../../utils/dosing/minimumChlorine';
import { describeSpaRefill } from '../../utils/dosing/spaRefill';
import type { DosingContext } from '../../utils/dosing/types';
import { isAddedAfter } from '../../utils/dosing/waterEstimate';
import { AddStepButton } from './AddStepButton';
import { AdviceList } from './AdviceList';
import { CorrectionsFrame, type CorrectionsSubject } from './CorrectionsFrame';
import { LoggedStepCard } from './LoggedStepCard';
import { PlanHero } from './PlanHero';
import { PlanInputs } from './PlanInputs';
import { PlannedSteps } from './PlannedSteps';
import { RetestButton } from './RetestButton';
import { usePlan } from './usePlan';

/** Of an old reading's many later additions, only the last ones are shown. The plan counts all. */
const MAX_LOGGED_STEP_COUNT = 8;

export function PlanView({
  poolContext,
  reading,
  dosingContext,
}: CorrectionsSubject & { dosingContext: DosingContext }): ReactElement {
  const { pool, units, role } = poolContext;
  const editablePlan = usePlan(dosingContext, poolContext, reading);
  const logSheet = useSheetState<LogRequest>();
  const { plan, context, isEdited, edit } = editablePlan;
  const canLog = role !== 'viewer';
  const loggedAdditions = context.additions.filter((addition) =>
    isAddedAfter(addition, { readingId: reading.id, takenAt: reading.takenAt }),
  );
  const shownAdditions = loggedAdditions.slice(-MAX_LOGGED_STEP_COUNT);
  const firstShownNumber = loggedAdditions.length - shownAdditions.length + 1;
  const minimum = findMinimumChlorine(poolContext);
  const minimumDose = minimum && calculateChlorineToLevel(context, minimum.levelPpm).dose;
  const refillAdvice = describeSpaRefill(pool, reading.batherCount);
  return (
    <CorrectionsFrame
      poolContext={poolContext}
      reading={reading}
      footer={canLog && <RetestButton poolId={pool.id} retestAtMs={plan.retestAtMs} />}
    >
      <PlanHero editablePlan={editablePlan} loggedCount={loggedAdditions.length} />
      {shownAdditions.map((addition, index) => (
        <LoggedStepCard
          key={addition.id}
          stepNumber={firstShownNumber + index}
          addition={addition}
          context={context}
        />
      ))}
      <PlannedSteps
        editablePlan={editablePlan}
        poolId={pool.id}
        firstStepNumber={loggedAdditions.length + 1}
        minimumDoseProductId={minimumDose?.productId}
        onLog={canLog ? logSheet.open : null}
      />
      {plan.steps.length + plan.advice.length === 0 && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={loggedAdditions.length > 0 ? 'Nothing more to add' : 'Nothing to correct'}
          message={
            loggedAdditions.length > 0
              ? 'Let it circulate, then retest to confirm.'
              : 'Every tested value is within its range.'
          }
        />
      )}
      <AdviceList editablePlan={editablePlan} />
      {refillAdvice !== null && <Notice message={refillAdvice} />}
      <AddStepButton editablePlan={editablePlan} />
      {isEdited && (
        <Button
          label="Restore the suggested plan"
          variant="text"
          size="small"
          onPress={() => edit({ type: 'reset' })}
        />
      )}
      <Notice
        tone="warning"
        icon={ShieldAlert}
        title="Never mix acid and chlorine"
        message="Follow the label, keep the pump running, brush, then retest."
      />
      <Deferred>
        <PlanInputs editablePlan={editablePlan} reading={reading} />
      </Deferred>
      {!canLog && <Footnote>You have read-only access, so you can’t log additions.</Footnote>}
      <LogAdditionSheet sheet={logSheet} pool={pool} readingId={reading.id} units={units} />
    </CorrectionsFrame>
  );
}
