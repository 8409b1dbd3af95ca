import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { type ProductStrength, StrengthSheet } from '../../components/dosing/StrengthSheet';
import { Sheet } from '../../components/Sheet';
import { type SheetState, useSheetState } from '../../hooks/useSheetState';
import { describeStepTitle } from '../../utils/dosing/plan/describeStep';
import type { DoseStep, PlanStep } from '../../utils/dosing/plan/types';
import { StepAmountForm } from './StepAmountForm';
import type { EditablePlan } from './usePlan';

interface StepMenuProps {
  menu: SheetState<PlanStep>;
  editablePlan: EditablePlan;
  poolId: string;
}

/** The options of one step, and the sheets that they open. */
export function StepMenu({ menu, editablePlan, poolId }: StepMenuProps): ReactElement {
  const { context, edit } = editablePlan;
  const amountSheet = useSheetState<DoseStep>();
  const strengthSheet = useSheetState<ProductStrength>();
  const amountStep = amountSheet.value;

  function listActions(step: PlanStep): SheetAction[] {
    const actions = [
      step.kind === 'dose' && { title: 'Change amount', icon: Pencil, onPress: () => amountSheet.open(step) },
      step.kind === 'dose' &&
        step.dose.strengthPercent !== null && {
          title: 'Change strength',
          icon: Percent,
          onPress: () => strengthSheet.open(step.dose),
        },
      {
        title: 'Remove step',
        icon: Trash,
        isDestructive: true,
        onPress: () => edit({ type: 'stepRemoved', stepId: step.id }),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <>
      <ActionSheet
        title={menu.value ? describeStepTitle(menu.value, context) : ''}
        actions={menu.value ? listActions(menu.value) : []}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
      <Sheet title="Change amount" isVisible={amountSheet.isVisible} onClose={amountSheet.close}>
        {amountStep && (
          <StepAmountForm
            key={amountSheet.openCount}
            productId={amountStep.dose.productId}
            initialAmount={amountStep.dose.amount}
            context={context}
            previewDose={() => amountStep.dose}
            submitLabel="Use this amount"
            onSubmit={(chosenAmount) => {
              edit({ type: 'amountChosen', stepId: amountStep.id, chosenAmount });
              amountSheet.close();
            }}
          />
        )}
      </Sheet>
      <StrengthSheet sheet={strengthSheet} poolId={poolId} />
    </>
  );
}
