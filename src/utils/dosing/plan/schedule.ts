import { PRODUCTS } from '../../chemistry/products';
import type { ProductId } from '../../records/types';
import { DAY_MS, HOUR_MS } from '../../time/localTime';
import { findRunningWait, getWaitMs } from '../waits';
import { getStatus } from './draft';
import type { DraftStep, PlanDraft, PlanStep } from './types';

export const BREAKPOINT_RETEST_HOURS = 8;
const RETEST_HOURS_WITHOUT_PRODUCT = { aeration: 2, dilution: 4 };

/** Gives each step the earliest start that respects the waits after all logged and planned additions. */
export function scheduleSteps({ context, steps }: PlanDraft): PlanStep[] {
  const planned: { productId: ProductId; startMs: number }[] = [];
  let previousStartMs = context.nowMs;
  return steps.map((step, index) => {
    const isProvisional = steps.slice(0, index).some(({ requiresRetest }) => requiresRetest);
    if (step.kind !== 'dose') {
      return { ...step, isProvisional, waitMs: 0, runningWait: null };
    }
    const { productId } = step.dose;
    const runningWait = findRunningWait(context, productId);
    const startMs = Math.max(
      previousStartMs,
      runningWait?.endsAtMs ?? 0,
      ...planned.map(
        (earlier) => earlier.startMs + getWaitMs(earlier.productId, productId, context.pool.kind),
      ),
    );
    const waitMs = startMs - previousStartMs;
    planned.push({ productId, startMs });
    previousStartMs = startMs;
    return { ...step, isProvisional, waitMs, runningWait };
  });
}

export function getRetestHours(step: DraftStep): number {
  if (step.kind !== 'dose') {
    return RETEST_HOURS_WITHOUT_PRODUCT[step.kind];
  }
  return step.purpose === 'breakpoint' ? BREAKPOINT_RETEST_HOURS : PRODUCTS[step.dose.productId].retestHours;
}

/** Returns when the logged additions and the firm steps have mixed, or null if there are none. */
export function calculateRetestTime(draft: PlanDraft, steps: PlanStep[]): number | null {
  const { additions, nowMs } = draft.context;
  const isAtBreakpoint = getStatus(draft, 'cc') === 'high';
  const timesMs = additions.map(({ productId, addedAt }) => {
    const { family, retestHours } = PRODUCTS[productId];
    return (
      Date.parse(addedAt) +
      (family === 'chlorine' && isAtBreakpoint ? BREAKPOINT_RETEST_HOURS : retestHours) * HOUR_MS
    );
  });
  let startMs = nowMs;
  for (const step of steps.filter(({ isProvisional }) => !isProvisional)) {
    startMs += step.waitMs;
    timesMs.push(startMs + getRetestHours(step) * HOUR_MS);
  }
  const futureTimesMs = timesMs.filter((timeMs) => timeMs > nowMs);
  // A product that takes days to dissolve must not postpone the check of chlorine and pH.
  const sameDayTimesMs = futureTimesMs.filter((timeMs) => timeMs < nowMs + DAY_MS);
  if (sameDayTimesMs.length > 0) {
    return Math.max(...sameDayTimesMs);
  }
  return futureTimesMs.length > 0 ? Math.min(...futureTimesMs) : null;
}
