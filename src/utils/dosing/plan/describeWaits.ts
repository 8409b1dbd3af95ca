import { PRODUCTS } from '../../chemistry/products';
import type { PoolKind, ProductId } from '../../records/types';
import { formatDuration, formatEpochTime, type TimeContext } from '../../time/formatTime';
import { MINUTE_MS } from '../../time/localTime';
import { getWaitMs } from '../waits';
import { getRetestHours } from './schedule';
import type { PlanStep } from './types';

export function describeRetest(step: PlanStep): string {
  if (step.kind === 'aeration') {
    return 'Retest pH every few hours';
  }
  return `Circulate for ${formatDuration(getRetestHours(step) * 60)}, then retest`;
}

/** Returns what must happen between `previousStep` and `step`, or null if `step` can start at once. */
export function describeWaitBefore(
  step: PlanStep,
  previousStep: PlanStep | undefined,
  stepNumber: number,
  timeContext: TimeContext,
): string | null {
  if (!previousStep) {
    return (
      step.runningWait &&
      `Circulate until ${formatEpochTime(step.runningWait.endsAtMs, timeContext)} before step ${stepNumber}`
    );
  }
  const wait = `${formatDuration(step.waitMs / MINUTE_MS)} before step ${stepNumber}`;
  if (!previousStep.requiresRetest) {
    return step.waitMs > 0 ? `Circulate for ${wait}` : null;
  }
  const isWaitLonger = step.waitMs > getRetestHours(previousStep) * 60 * MINUTE_MS;
  return `${describeRetest(previousStep)}. ${isWaitLonger ? `Wait ${wait}. ` : ''}What follows may change.`;
}

/** The dose to the chlorine minimum is outside the plan, so the schedule has no wait between it and the first product. */
export function describeWaitAfterMinimumDose(
  productId: ProductId,
  steps: PlanStep[],
  kind: PoolKind,
): string | null {
  const firstProductId = steps.find((step) => step.kind === 'dose')?.dose.productId;
  if (!firstProductId || PRODUCTS[firstProductId].family === 'chlorine') {
    return null;
  }
  const duration = formatDuration(getWaitMs(productId, firstProductId, kind) / MINUTE_MS);
  return `Leave ${duration} between the chlorine above and any product below`;
}
