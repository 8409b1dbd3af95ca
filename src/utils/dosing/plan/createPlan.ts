import { calculateAmountPerPpm } from '../../chemistry/dose';
import { PRODUCTS } from '../../chemistry/products';
import { PARAMETER_IDS } from '../../records/parameters';
import type { ParameterId } from '../../records/types';
import { isOutOfTarget } from '../../targets/targetStatus';
import { getStrength } from '../purposes';
import { calculateSafeDose } from '../safeDose';
import type { Dose, DoseRefusal } from '../types';
import { estimateWater } from '../waterEstimate';
import { planChlorine } from './chlorine';
import { appendAdvice, appendStep, getValueStatus, hasStep, isMeasuredWithReading } from './draft';
import { planCalcium, planDilution, planSalt, planStabilizer } from './minerals';
import { planFinalPh, planPhAndAlkalinity } from './phAndAlkalinity';
import { calculateRetestTime, scheduleSteps } from './schedule';
import type { AdviceReason, ChosenAmount, CustomStep, Plan, PlanContext, PlanDraft } from './types';

/** These change within hours, so a value from another day says nothing about the water now. */
const VOLATILE_PARAMETER_IDS: ParameterId[] = [
  'fc',
  'cc',
  'bromine',
  'ph',
  'orp',
  'flowGpm',
  'filterPsi',
  'batherCount',
];
const CHLORINE_PARAMETER_IDS: ParameterId[] = ['fc', 'cc'];

/** Removes the measurements that a plan must not use. */
function selectPlanMeasurements(context: PlanContext): PlanContext['measurements'] {
  const otherSanitizerIds = context.pool.sanitizer === 'chlorine' ? ['bromine'] : CHLORINE_PARAMETER_IDS;
  const entries = PARAMETER_IDS.filter(
    (parameterId) => context.measurements[parameterId] && !otherSanitizerIds.includes(parameterId),
  )
    .filter(
      (parameterId) =>
        !VOLATILE_PARAMETER_IDS.includes(parameterId) || isMeasuredWithReading(context, parameterId),
    )
    .map((parameterId) => [parameterId, context.measurements[parameterId]] as const);
  return Object.fromEntries(entries);
}

function calculateCustomDose(draft: PlanDraft, { productId, amount }: ChosenAmount): Dose | DoseRefusal {
  const { pool, strengths } = draft.context;
  const strengthPercent = getStrength(strengths, productId);
  const requiredPpm =
    amount / calculateAmountPerPpm({ productId, strengthPercent, volumeGallons: pool.volumeGallons });
  return calculateSafeDose(draft.context, draft, { productId, requiredPpm, chosenAmount: amount });
}

function appendCustomStep(draft: PlanDraft, customStep: CustomStep): PlanDraft {
  const { parameterId } = PRODUCTS[customStep.productId];
  const dose = calculateCustomDose(draft, draft.context.edits.amounts[customStep.id] ?? customStep);
  if (typeof dose === 'string') {
    return appendAdvice(draft, { parameterId, reason: dose });
  }
  return appendStep(draft, {
    kind: 'dose',
    id: customStep.id,
    purpose: null,
    parameterId,
    dose,
    isAmountChosen: true,
    waterBefore: draft.water,
    waterAfter: dose.waterAfter,
    requiresRetest: false,
  });
}

/** The user's own steps come first, so that every suggested step counts them. */
function planCustomSteps(draft: PlanDraft): PlanDraft {
  return draft.context.edits.customSteps.reduce(appendCustomStep, draft);
}

function findRemainingReason(draft: PlanDraft, parameterId: ParameterId): AdviceReason | null {
  const { context, water, bounds, steps } = draft;
  const status = getValueStatus(draft, parameterId);
  if (!context.measurements[parameterId] || !context.ranges[parameterId]) {
    return null;
  }
  if (!isMeasuredWithReading(context, parameterId)) {
    return isOutOfTarget(status) && parameterId !== 'tempF' ? 'notMeasuredToday' : null;
  }
  const isChangedByPlan = steps.length > 0 && steps[0]?.waterBefore[parameterId] !== water[parameterId];
  const isAwaitingRetest = isChangedByPlan && steps.some(({ requiresRetest }) => requiresRetest);
  if (status === 'onTarget' || isAwaitingRetest || (parameterId === 'cc' && hasStep(draft, 'breakpoint'))) {
    return null;
  }
  if (water[parameterId] == null) {
    return 'changedByAddition';
  }
  if (status === 'unknown' || bounds[parameterId] === 'below') {
    return 'inexactValue';
  }
  return status === 'low' ? 'remainsLow' : 'remainsHigh';
}

/** Gives a line of advice for each value that the steps leave out of target. */
function adviseOnRemainingValues(draft: PlanDraft): PlanDraft {
  return PARAMETER_IDS.reduce((next, parameterId) => {
    const reason = findRemainingReason(draft, parameterId);
    return reason ? appendAdvice(next, { parameterId, reason }) : next;
  }, draft);
}

/** Each stage sees the predicted water of the stages before it. */
const STAGES = [
  planCustomSteps,
  planDilution,
  planPhAndAlkalinity,
  planCalcium,
  planStabilizer,
  planSalt,
  planChlorine,
  planFinalPh,
  adviseOnRemainingValues,
];

function createDraft(input: PlanContext): PlanDraft {
  const context = { ...input, measurements: selectPlanMeasurements(input) };
  const { water, bounds } = estimateWater(context);
  return { context, water, bounds, steps: [], advice: [] };
}

/** Returns the ordered steps that bring the out-of-target values to their ideals. */
export function createPlan(context: PlanContext): Plan {
  const start = createDraft(context);
  const draft = STAGES.reduce((next, planStage) => planStage(next), start);
  const steps = scheduleSteps(draft);
  return {
    steps,
    advice: draft.advice,
    start: { water: start.water, bounds: start.bounds },
    measurements: start.context.measurements,
    waterAfter: draft.water,
    retestAtMs: calculateRetestTime(draft, steps),
  };
}

/** Returns what a further step of the user's own would add, with the limits applied. */
export function previewCustomStep(context: PlanContext, chosenAmount: ChosenAmount): Dose | DoseRefusal {
  return calculateCustomDose(planCustomSteps(createDraft(context)), chosenAmount);
}
