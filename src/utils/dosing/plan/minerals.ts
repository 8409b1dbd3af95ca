import { calculateLsi } from '../../chemistry/lsi';
import { ASSUMED_VALUES } from '../../chemistry/carbonateSystem';
import type { ParameterId } from '../../records/types';
import { calculateDilution, type Dilution, diluteWater, getFillPpm } from '../drainAndRefill';
import { getChosenProduct, PURPOSES } from '../purposes';
import { planChlorine } from './chlorine';
import {
  appendAdvice,
  appendDose,
  appendStep,
  findAppendedDose,
  getGapToIdeal,
  getStatus,
  hasStep,
  isRemoved,
  isStabilizerAllowed,
} from './draft';
import type { PlanDraft } from './types';

/** No product lowers these. */
const DILUTION_PARAMETER_IDS: ParameterId[] = ['cya', 'ch', 'tds', 'salt', 'borate'];

function findDilution({ context, water }: PlanDraft, parameterId: ParameterId): Dilution | null {
  const { fillWater } = context;
  const { ideal = 0, max = 0 } = context.ranges[parameterId] ?? {};
  const fillPpm = getFillPpm(fillWater, parameterId);
  // Dilution never reaches an ideal at or below the fill water's level, such as a spa's CYA of 0.
  const targetPpm = ideal > fillPpm ? ideal : (fillPpm + max) / 2;
  return calculateDilution(parameterId, { currentPpm: water[parameterId] ?? 0, targetPpm }, fillWater);
}

/** One drain serves every high value, so the largest fraction decides. */
export function planDilution(draft: PlanDraft): PlanDraft {
  let next = draft;
  let largest: Dilution | null = null;
  for (const parameterId of DILUTION_PARAMETER_IDS.filter((id) => getStatus(draft, id) === 'high')) {
    const dilution = findDilution(draft, parameterId);
    if (!dilution) {
      next = appendAdvice(next, { parameterId, reason: 'fillWaterTooHigh' });
    } else if (dilution.totalFraction > (largest?.totalFraction ?? 0)) {
      largest = dilution;
    }
  }
  if (!largest || isRemoved(draft, 'dilution')) {
    return next;
  }
  return appendStep(next, {
    kind: 'dilution',
    id: 'dilution',
    dilution: largest,
    waterBefore: draft.water,
    waterAfter: diluteWater(draft.water, largest.fraction, draft.context.fillWater),
    requiresRetest: true,
  });
}

/** Appends the dose for a low value, less what the plan's chlorine product will add to it. */
function appendMineral(draft: PlanDraft, purpose: 'raiseCh' | 'raiseCya' | 'raiseSalt'): PlanDraft {
  const { parameterId } = PURPOSES[purpose];
  if (getStatus(draft, parameterId) !== 'low') {
    return draft;
  }
  if (hasStep(draft, 'dilution')) {
    return appendAdvice(draft, { parameterId, reason: 'afterDilution' });
  }
  const chlorinated = planChlorine(draft);
  const requiredPpm =
    getStatus(chlorinated, parameterId) === 'low' ? getGapToIdeal(chlorinated, parameterId) : 0;
  return appendDose(draft, purpose, {
    productId: getChosenProduct(draft.context.productChoices, purpose),
    requiredPpm,
  });
}

export function planCalcium(draft: PlanDraft): PlanDraft {
  const next = appendMineral(draft, 'raiseCh');
  const { band } = calculateLsi({ ...next.water, tempF: next.water.tempF ?? ASSUMED_VALUES.tempF });
  const step = findAppendedDose(draft, next);
  return step && !step.isAmountChosen && band === 'scaleForming'
    ? appendAdvice(draft, { parameterId: 'ch', reason: 'wouldScale' })
    : next;
}

export function planStabilizer(draft: PlanDraft): PlanDraft {
  if (isStabilizerAllowed(draft)) {
    return appendMineral(draft, 'raiseCya');
  }
  return getStatus(draft, 'cya') === 'low'
    ? appendAdvice(draft, { parameterId: 'cya', reason: 'noStabilizer' })
    : draft;
}

export function planSalt(draft: PlanDraft): PlanDraft {
  return appendMineral(draft, 'raiseSalt');
}
