import { PRODUCTS } from '../../chemistry/products';
import { getInlineLabel } from '../../records/parameters';
import type { ParameterId } from '../../records/types';
import { formatDuration } from '../../time/formatTime';
import { formatValue } from '../../units/parameterUnits';
import {
  BOUNDED_START_NOTE,
  CONFIRMATION_CEILING_MULTIPLE,
  describeDilution,
  describeLimit,
  FAMILY_ACTIONS,
  getHandlingNote,
} from '../describeDose';
import { PURPOSES } from '../purposes';
import { roundPrediction } from '../waterEstimate';
import { getRetestHours } from './schedule';
import type { DoseStep, PlanContext, PlanStep, SubstitutionReason } from './types';

const SUBSTITUTION_REASONS: Record<SubstitutionReason, string> = {
  noStabilizer: 'it adds stabilizer, which has no use indoors, in a spa or during an incident',
  cyaAboveMax: 'it would leave stabilizer above your range',
  chAboveMax: 'it would leave calcium above your range',
  taBelowMin: 'it would take alkalinity below your range',
  phOutOfRange: 'it would move pH too far',
};

/** Formats a measured or predicted value. A value that started beyond the kit's range keeps its bound. */
export function formatPlanValue(
  { measurements, units }: PlanContext,
  parameterId: ParameterId,
  value: number,
): string {
  return formatValue(
    parameterId,
    roundPrediction(measurements, parameterId, value),
    units,
    measurements[parameterId]?.bound,
  );
}

function describeChange(step: PlanStep, parameterId: ParameterId, context: PlanContext): string {
  const before = step.waterBefore[parameterId];
  const after = step.waterAfter[parameterId];
  if (before == null || after == null) {
    return '';
  }
  const start = ` from ${formatPlanValue(context, parameterId, before)}`;
  return context.measurements[parameterId]?.bound
    ? start
    : `${start} to ${formatPlanValue(context, parameterId, after)}`;
}

function getStepLabel(parameterId: ParameterId): string {
  return parameterId === 'fc' ? 'chlorine' : getInlineLabel(parameterId);
}

/** Returns "Lower pH from 7.9 to 7.5". */
export function describeStepTitle(step: PlanStep, context: PlanContext): string {
  if (step.kind === 'aeration') {
    return `Raise pH${describeChange(step, 'ph', context)}`;
  }
  if (step.kind === 'dilution') {
    const { parameterId } = step.dilution;
    return `Lower ${getStepLabel(parameterId)}${describeChange(step, parameterId, context)}`;
  }
  if (step.purpose === null) {
    return FAMILY_ACTIONS[PRODUCTS[step.dose.productId].family];
  }
  const verb =
    step.purpose === 'breakpoint'
      ? 'Shock: raise'
      : { raise: 'Raise', lower: 'Lower' }[PURPOSES[step.purpose].direction];
  return `${verb} ${getStepLabel(step.parameterId)}${describeChange(step, step.parameterId, context)}`;
}

function describeDoseReasons(step: DoseStep, context: PlanContext): (string | false | undefined | null)[] {
  const { dose, substitution, cycleCount = 0, purpose } = step;
  const isCycle = cycleCount > 1 && !step.isAmountChosen;
  return [
    substitution &&
      `Used in place of ${PRODUCTS[substitution.productId].name.toLowerCase()}: ${SUBSTITUTION_REASONS[substitution.reason]}.`,
    step.isBeforeBicarbonate && 'Bicarbonate raises pH, so the acid goes in first.',
    purpose === 'breakpoint' &&
      `This clears combined chlorine. Close the pool, add it all at once, and retest after ${formatDuration(getRetestHours(step) * 60)}.`,
    isCycle &&
      `Round 1 of about ${cycleCount}: add acid, aerate, retest and repeat. All at once would make the water corrosive.`,
    !isCycle && !step.isAmountChosen && describeLimit(dose, context),
    step.isAmountChosen &&
      (dose.limit ? 'Your amount, reduced to the most that is safe at once.' : 'Your amount.'),
    getHandlingNote(dose.productId),
  ];
}

/** True if the step starts from a value that was beyond the kit's range. */
function startsFromBound(step: PlanStep, { measurements }: PlanContext): boolean {
  if (step.kind === 'aeration' || (step.kind === 'dose' && step.isAmountChosen)) {
    return false;
  }
  return Boolean(measurements[step.kind === 'dose' ? step.parameterId : step.dilution.parameterId]?.bound);
}

/** Returns the sentences that explain a step. */
export function describeStepNotes(step: PlanStep, context: PlanContext): string[] {
  if (step.kind === 'aeration') {
    return [
      'Point the returns up, or run jets and fountains. This leaves alkalinity as it is, and takes hours or days.',
    ];
  }
  const notes =
    step.kind === 'dose' ? describeDoseReasons(step, context) : [describeDilution(step.dilution, context)];
  const boundNote = startsFromBound(step, context) && BOUNDED_START_NOTE;
  return [boundNote, ...notes].filter((note) => typeof note === 'string');
}

/** True if the amount is shown only after the user has confirmed the inputs. */
export function requiresConfirmation({ dose, purpose, isAmountChosen }: DoseStep): boolean {
  return purpose === 'breakpoint'
    ? dose.ceilingMultiple > 1
    : !isAmountChosen && dose.ceilingMultiple > CONFIRMATION_CEILING_MULTIPLE;
}
