import { PRODUCTS } from '../../chemistry/products';
import type { ProductId } from '../../records/types';
import { addsStabilizer, getChosenProduct } from '../purposes';
import { type DoseRequest, isTooAcidicForChlorine } from '../safeDose';
import {
  appendAdvice,
  appendDose,
  findAppendedDose,
  getGapToIdeal,
  getStatus,
  getValueStatus,
  hasDoseStep,
  hasLoggedAddition,
  hasStep,
  isRemoved,
  isStabilizerAllowed,
} from './draft';
import type { PlanDraft, SubstitutionReason } from './types';

const BREAKPOINT_FACTOR = 10;
export const MAX_BREAKPOINT_PPM = 20;
/** Covers the rounding of a logged breakpoint dose. */
const BREAKPOINT_TOLERANCE_PPM = 0.15;

function findSubstitutionReason(
  draft: PlanDraft,
  next: PlanDraft,
  productId: ProductId,
): SubstitutionReason | null {
  if (addsStabilizer(productId) && !isStabilizerAllowed(draft)) {
    return 'noStabilizer';
  }
  if (addsStabilizer(productId) && (getValueStatus(next, 'cya') === 'high' || draft.bounds.cya === 'above')) {
    return 'cyaAboveMax';
  }
  if (productId === 'calHypo' && getValueStatus(next, 'ch') === 'high') {
    return 'chAboveMax';
  }
  if (getValueStatus(draft, 'ta') === 'onTarget' && getValueStatus(next, 'ta') === 'low') {
    return 'taBelowMin';
  }
  const step = findAppendedDose(draft, next);
  return addsStabilizer(productId) && (!step || step.dose.limit === 'safePh') ? 'phOutOfRange' : null;
}

/** Appends the chosen chlorine product, or liquid chlorine if the side effects of the chosen one do harm. */
function appendChlorine(
  draft: PlanDraft,
  purpose: 'raiseFc' | 'breakpoint',
  request: Omit<DoseRequest, 'productId'>,
): PlanDraft {
  if (isTooAcidicForChlorine(draft.water.ph ?? draft.context.measurements.ph?.value, draft.bounds.ph)) {
    return appendAdvice(draft, { parameterId: 'fc', reason: 'tooAcidicForChlorine' });
  }
  const productId = getChosenProduct(draft.context.productChoices, purpose);
  const details = purpose === 'breakpoint' ? { requiresRetest: true } : {};
  const next = appendDose(draft, purpose, { ...request, productId }, details);
  const reason = findSubstitutionReason(draft, next, productId);
  return reason
    ? appendDose(
        draft,
        purpose,
        { ...request, productId: 'liquidChlorine' },
        { ...details, substitution: { productId, reason } },
      )
    : next;
}

function planBreakpoint(draft: PlanDraft): PlanDraft {
  const { water, bounds, context } = draft;
  if (getStatus(draft, 'cc') !== 'high' || water.cc == null || isRemoved(draft, 'breakpoint')) {
    return draft;
  }
  const targetPpm = Math.max(BREAKPOINT_FACTOR * water.cc, context.ranges.fc?.min ?? 0);
  if (targetPpm > MAX_BREAKPOINT_PPM) {
    return appendAdvice(draft, { parameterId: 'cc', reason: 'breakpointTooHigh' });
  }
  if (water.fc == null || bounds.cc || bounds.fc === 'above') {
    return appendAdvice(draft, { parameterId: 'cc', reason: 'inexactValue' });
  }
  if (targetPpm - water.fc < BREAKPOINT_TOLERANCE_PPM) {
    return appendAdvice(draft, { parameterId: 'cc', reason: 'holdBreakpoint' });
  }
  if (['low', 'high'].includes(getStatus(draft, 'ph'))) {
    return appendAdvice(draft, { parameterId: 'cc', reason: 'breakpointNeedsPh' });
  }
  const requiredPpm = targetPpm - water.fc;
  const { ceilingPpm } = PRODUCTS.liquidChlorine;
  // A dose within the ceiling is not confirmed, so an amount that the user chooses must stay within it too.
  const maxPpm = requiredPpm > ceilingPpm ? MAX_BREAKPOINT_PPM : ceilingPpm;
  return appendChlorine(draft, 'breakpoint', { requiredPpm, maxPpm });
}

/** True if chlorine is high on purpose: for an incident, or after an addition that no test has checked. */
function isRaisedDeliberately(draft: PlanDraft): boolean {
  return (
    draft.context.hasActiveIncident ||
    hasLoggedAddition(draft, 'chlorine', 'fc') ||
    hasDoseStep(draft, 'chlorine')
  );
}

function planHighChlorine(draft: PlanDraft): PlanDraft {
  const { edits, productChoices } = draft.context;
  if (isRaisedDeliberately(draft)) {
    return appendAdvice(draft, { parameterId: 'fc', reason: 'chlorineWasRaised' });
  }
  if (!edits.requestedPurposes.includes('lowerFc')) {
    return appendAdvice(draft, { parameterId: 'fc', reason: 'chlorineWillFall' });
  }
  const request = {
    productId: getChosenProduct(productChoices, 'lowerFc'),
    requiredPpm: -getGapToIdeal(draft, 'fc'),
  };
  return appendDose(draft, 'lowerFc', request, { requiresRetest: true });
}

export function planChlorine(draft: PlanDraft): PlanDraft {
  if (draft.context.pool.sanitizer !== 'chlorine') {
    return draft;
  }
  const next = planBreakpoint(draft);
  const status = getStatus(next, 'fc');
  if (hasStep(next, 'breakpoint')) {
    return next;
  }
  if (status === 'low') {
    return appendChlorine(next, 'raiseFc', { requiredPpm: getGapToIdeal(next, 'fc') });
  }
  return status === 'high' ? planHighChlorine(next) : next;
}
