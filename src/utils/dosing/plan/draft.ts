/** Queries and pure updates of a plan under construction, shared by the planning stages. */
import { type ProductFamily, PRODUCTS } from '../../chemistry/products';
import type { ParameterId, ProductId } from '../../records/types';
import { getTargetStatus, type TargetStatus } from '../../targets/targetStatus';
import { DAY_MS } from '../../time/localTime';
import { allowsStabilizer, PURPOSES } from '../purposes';
import { calculateSafeDose, type DoseRequest } from '../safeDose';
import type { Purpose } from '../types';
import { findPendingRetest, findRunningWait, type Wait } from '../waits';
import { isAddedAfter } from '../waterEstimate';
import type { Advice, DoseStep, DraftStep, PlanContext, PlanDraft, StepId } from './types';

/** True if the value was measured with the plan's reading, or within a day of it. Only such values are corrected. */
export function isMeasuredWithReading(
  { measurements, takenAt }: PlanContext,
  parameterId: ParameterId,
): boolean {
  const measurement = measurements[parameterId];
  return (
    measurement !== undefined && Math.abs(Date.parse(measurement.takenAt) - Date.parse(takenAt)) <= DAY_MS
  );
}

/** Returns the status of the draft's value, however old its measurement is. */
export function getValueStatus(
  { context, water, bounds }: PlanDraft,
  parameterId: ParameterId,
): TargetStatus {
  const value = water[parameterId];
  if (value == null) {
    return 'unknown';
  }
  return getTargetStatus({
    parameterId,
    value,
    bound: bounds[parameterId],
    range: context.ranges[parameterId],
    units: context.units,
  });
}

/** Returns `unknown` for a value that the plan does not correct. */
export function getStatus(draft: PlanDraft, parameterId: ParameterId): TargetStatus {
  return isMeasuredWithReading(draft.context, parameterId) ? getValueStatus(draft, parameterId) : 'unknown';
}

/** Returns ideal − current, or 0 without a value or a target. */
export function getGapToIdeal({ context, water }: PlanDraft, parameterId: ParameterId): number {
  const value = water[parameterId];
  const range = context.ranges[parameterId];
  return value == null || !range ? 0 : range.ideal - value;
}

export function isRemoved({ context }: PlanDraft, stepId: StepId): boolean {
  return context.edits.removedStepIds.includes(stepId);
}

/** A contamination response needs chlorine that stabilizer does not slow. */
export function isStabilizerAllowed({ context }: PlanDraft): boolean {
  return allowsStabilizer(context.pool) && !context.hasActiveIncident;
}

export function hasStep({ steps }: PlanDraft, stepId: StepId): boolean {
  return steps.some(({ id }) => id === stepId);
}

export function hasDoseStep({ steps }: PlanDraft, family: ProductFamily): boolean {
  return steps.some((step) => step.kind === 'dose' && PRODUCTS[step.dose.productId].family === family);
}

/** True if a product of `family` was logged since `parameterId` was measured. */
export function hasLoggedAddition(
  { context: { additions, measurements } }: PlanDraft,
  family: ProductFamily,
  parameterId: ParameterId,
): boolean {
  const measurement = measurements[parameterId];
  return additions.some(
    (addition) =>
      PRODUCTS[addition.productId].family === family && measurement && isAddedAfter(addition, measurement),
  );
}

/** Returns the step that `draft` has in addition to `previousDraft`, if it is a dose. */
export function findAppendedDose(previousDraft: PlanDraft, draft: PlanDraft): DoseStep | undefined {
  const step = draft.steps[previousDraft.steps.length];
  return step?.kind === 'dose' ? step : undefined;
}

export function appendStep(draft: PlanDraft, step: DraftStep): PlanDraft {
  return { ...draft, water: step.waterAfter, steps: [...draft.steps, step] };
}

/** Keeps the first advice for each parameter. */
export function appendAdvice(draft: PlanDraft, advice: Advice): PlanDraft {
  const hasAdvice = draft.advice.some(({ parameterId }) => parameterId === advice.parameterId);
  return hasAdvice ? draft : { ...draft, advice: [...draft.advice, advice] };
}

/** Returns the logged addition of the same kind that must be retested, or waited for, before this one. */
function findBlockingWait(context: PlanContext, productId: ProductId, parameterId: ParameterId): Wait | null {
  const runningWait = findRunningWait(context, productId);
  const { family } = PRODUCTS[productId];
  // The 12 hours between acid doses must not delay the other steps, so they give advice in place of a step.
  const isRepeatedAcid =
    family === 'acid' && runningWait && PRODUCTS[runningWait.addition.productId].family === family;
  return isRepeatedAcid ? runningWait : findPendingRetest(context, productId, parameterId);
}

type DoseStepDetails = Partial<
  Pick<DoseStep, 'substitution' | 'cycleCount' | 'isBeforeBicarbonate' | 'requiresRetest'>
>;

/** Appends the step for `purpose`, or the advice that explains why there is none. */
export function appendDose(
  draft: PlanDraft,
  purpose: Purpose,
  request: DoseRequest,
  details: DoseStepDetails = {},
): PlanDraft {
  const { context, water, bounds } = draft;
  const { parameterId } = PURPOSES[purpose];
  if (isRemoved(draft, purpose) || request.requiredPpm <= 0) {
    return draft;
  }
  const wait = findBlockingWait(context, request.productId, parameterId);
  if (wait) {
    return appendAdvice(draft, { parameterId, reason: 'awaitsRetest', wait });
  }
  const chosen = context.edits.amounts[purpose];
  const chosenAmount = chosen?.productId === request.productId ? chosen.amount : undefined;
  // A breakpoint dose that falls short makes more combined chlorine.
  const roundsDown = purpose !== 'breakpoint';
  const dose = calculateSafeDose(context, draft, { ...request, chosenAmount, roundsDown });
  if (typeof dose === 'string') {
    return appendAdvice(draft, { parameterId, reason: dose });
  }
  const isUncertain = bounds[parameterId] !== undefined || (water.ph != null && dose.waterAfter.ph == null);
  return appendStep(draft, {
    kind: 'dose',
    id: purpose,
    purpose,
    parameterId,
    dose,
    isAmountChosen: chosenAmount !== undefined,
    waterBefore: water,
    waterAfter: dose.waterAfter,
    requiresRetest: dose.limit !== null || isUncertain,
    ...details,
  });
}
