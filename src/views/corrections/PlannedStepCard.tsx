import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DoseRow } from '../../components/dosing/DoseRow';
import { FillWaterFields } from '../../components/dosing/FillWaterFields';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { describeChanges, formatDrainPercent } from '../../utils/dosing/describeDose';
import { describeStepNotes, describeStepTitle } from '../../utils/dosing/plan/describeStep';
import type { PlanStep } from '../../utils/dosing/plan/types';
import { formatVolume } from '../../utils/units/volume';
import { DoseStepContent } from './DoseStepContent';
import { StepFrame } from './StepFrame';
import type { EditablePlan } from './usePlan';

interface PlannedStepCardProps {
  step: PlanStep;
  stepNumber: number;
  editablePlan: EditablePlan;
  /** A sentence about this step that the plan itself cannot know. */
  extraNote: string | null;
  logButton: ReactNode;
  onOpenMenu: () => void;
}

function StepContent({ step, stepNumber, editablePlan, logButton }: PlannedStepCardProps): ReactElement {
  const { context } = editablePlan;
  const { volumeGallons } = context.pool;
  if (step.kind === 'dose') {
    return (
      <DoseStepContent
        step={step}
        stepNumber={stepNumber}
        editablePlan={editablePlan}
        logButton={logButton}
      />
    );
  }
  if (step.kind === 'aeration') {
    return <Text variant="screenTitle">Aerate</Text>;
  }
  return (
    <DoseRow
      amount={formatVolume(volumeGallons * step.dilution.fraction, context.units)}
      volume={`${formatDrainPercent(step.dilution)} of ${formatVolume(volumeGallons, context.units)}`}
      product="Drain and refill"
    />
  );
}

function StepFooter({ step, editablePlan }: PlannedStepCardProps): ReactNode {
  const { context, edit, fillWater, setFillWater } = editablePlan;
  if (step.kind === 'dilution') {
    const parameterIds = (['ch', 'tds'] as const).filter(
      (id) => (step.waterBefore[id] ?? 0) > (context.ranges[id]?.max ?? Infinity),
    );
    return <FillWaterFields parameterIds={parameterIds} value={fillWater} onChange={setFillWater} />;
  }
  return (
    step.kind === 'aeration' &&
    step.allowsSodaAsh && (
      <Button
        label="Use soda ash instead"
        variant="tonal"
        size="small"
        onPress={() => edit({ type: 'productRequested', purpose: 'raisePh' })}
      />
    )
  );
}

export function PlannedStepCard(props: PlannedStepCardProps): ReactElement {
  const { step, stepNumber, editablePlan, extraNote, onOpenMenu } = props;
  const { context } = editablePlan;
  return (
    <StepFrame
      stepNumber={stepNumber}
      title={describeStepTitle(step, context)}
      isProvisional={step.isProvisional}
      menu={
        <IconButton
          icon={Ellipsis}
          label={`Options for step ${stepNumber}`}
          color="textMuted"
          onPress={onOpenMenu}
        />
      }
      badges={
        step.kind === 'dose'
          ? describeChanges(step.dose.changes, step.purpose ? step.parameterId : undefined)
          : []
      }
      notes={[...describeStepNotes(step, context), ...(extraNote === null ? [] : [extraNote])]}
      footer={<StepFooter {...props} />}
    >
      <StepContent {...props} />
    </StepFrame>
  );
}
