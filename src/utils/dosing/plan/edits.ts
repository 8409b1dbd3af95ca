import type { Purpose } from '../types';
import type { ChosenAmount, PlanEdits, StepId } from './types';

export const NO_EDITS: PlanEdits = {
  removedStepIds: [],
  amounts: {},
  customSteps: [],
  requestedPurposes: [],
};

export type PlanEditAction =
  | { type: 'amountChosen'; stepId: StepId; chosenAmount: ChosenAmount }
  | { type: 'stepAdded'; chosenAmount: ChosenAmount }
  | { type: 'stepRemoved' | 'stepLogged'; stepId: StepId }
  | { type: 'productRequested'; purpose: Purpose }
  | { type: 'reset' };

function removeStepEdits(edits: PlanEdits, stepId: StepId): PlanEdits {
  return {
    ...edits,
    amounts: Object.fromEntries(Object.entries(edits.amounts).filter(([id]) => id !== stepId)),
    customSteps: edits.customSteps.filter(({ id }) => id !== stepId),
    requestedPurposes: edits.requestedPurposes.filter((purpose) => purpose !== stepId),
  };
}

function createCustomStepId({ customSteps }: PlanEdits): StepId {
  let index = customSteps.length;
  while (customSteps.some(({ id }) => id === `custom-${index}`)) {
    index++;
  }
  return `custom-${index}`;
}

export function reducePlanEdits(edits: PlanEdits, action: PlanEditAction): PlanEdits {
  switch (action.type) {
    case 'amountChosen':
      return { ...edits, amounts: { ...edits.amounts, [action.stepId]: action.chosenAmount } };
    case 'stepAdded':
      return {
        ...edits,
        customSteps: [...edits.customSteps, { ...action.chosenAmount, id: createCustomStepId(edits) }],
      };
    case 'stepLogged':
      // The logged addition now stands for the edit, which would otherwise be applied a second time.
      return removeStepEdits(edits, action.stepId);
    case 'stepRemoved': {
      const { stepId } = action;
      const isUserAdded = [...edits.customSteps.map(({ id }) => id), ...edits.requestedPurposes].includes(
        stepId,
      );
      return {
        ...removeStepEdits(edits, stepId),
        removedStepIds: isUserAdded ? edits.removedStepIds : [...edits.removedStepIds, stepId],
      };
    }
    case 'productRequested':
      return { ...edits, requestedPurposes: [...edits.requestedPurposes, action.purpose] };
    case 'reset':
      return NO_EDITS;
  }
}
