import { calculateAirPh } from '../../chemistry/equilibrium';
import { getPhModelWater } from '../waterEstimate';
import { appendStep, hasStep, isRemoved } from './draft';
import type { PlanDraft } from './types';

/** A smaller rise is below the resolution of a pH test. */
const MIN_PH_RISE = 0.05;

/** Appends a step that drives CO2 out of the water, which raises pH and leaves alkalinity unchanged. */
export function appendAeration(draft: PlanDraft, targetPh: number, allowsSodaAsh = false): PlanDraft {
  const { water } = draft;
  const ph = Math.min(targetPh, calculateAirPh(getPhModelWater(draft)) ?? -Infinity);
  if (
    isRemoved(draft, 'aeration') ||
    hasStep(draft, 'aeration') ||
    water.ph == null ||
    ph < water.ph + MIN_PH_RISE
  ) {
    return draft;
  }
  return appendStep(draft, {
    kind: 'aeration',
    id: 'aeration',
    allowsSodaAsh,
    waterBefore: water,
    waterAfter: { ...water, ph },
    // The model does not predict how long aeration takes.
    requiresRetest: true,
  });
}
