import { PARAMETERS } from '../../records/parameters';
import type { ParameterId } from '../../records/types';
import type { TimeContext } from '../../time/formatTime';
import { formatValueWithUnit } from '../../units/parameterUnits';
import { describePendingRetest, REFUSAL_MESSAGES, TOO_ACIDIC_MESSAGE } from '../describeDose';
import { MAX_BREAKPOINT_PPM } from './chlorine';
import { BREAKPOINT_RETEST_HOURS } from './schedule';
import type { Advice, AdviceReason, PlanContext } from './types';

const MESSAGES: Record<AdviceReason, string> = {
  ...REFUSAL_MESSAGES,
  awaitsRetest: 'Retest before adding more.',
  notMeasuredToday: 'Out of target, going by an earlier test. Test it again before you correct it.',
  inexactValue: 'There is no exact test result to work from. Retest with a kit that covers this range.',
  changedByAddition: 'What was added since has moved it. Retest it, and alkalinity too.',
  tooAcidicForChlorine: TOO_ACIDIC_MESSAGE,
  fillWaterTooHigh:
    'Your fill water is above the target too, so replacing water can’t reach it. Use softer water, or raise the target.',
  wouldScale: 'Adding calcium now would form scale. Lower pH or alkalinity first.',
  noStabilizer: 'Stabilizer slows chlorine, so none is suggested indoors, in a spa or during an incident.',
  afterDilution: 'Replace the water first, then retest.',
  chlorineWillFall: 'Sunlight and use bring it down. Turn the feeder down, and wait if you can.',
  chlorineWasRaised: 'It was raised on purpose. Let it work, and retest before you lower it.',
  holdBreakpoint: `Free chlorine is high enough to clear it. Keep the pump running, and retest after ${BREAKPOINT_RETEST_HOURS} hours.`,
  breakpointTooHigh: `Clearing it would take more than ${MAX_BREAKPOINT_PPM} ppm of chlorine. Replace up to a third of the water, then retest.`,
  breakpointNeedsPh: 'Shocking only works with pH on target. Correct pH first, then retest.',
  remainsLow: 'This plan leaves it below your range. Retest, and correct it next.',
  remainsHigh: 'This plan leaves it above your range. Retest, and correct it next.',
};

/** These replace the general message. Most are for values that no product of the table corrects. */
const PARAMETER_MESSAGES: Partial<Record<ParameterId, Partial<Record<AdviceReason, string>>>> = {
  cya: { unsafePh: 'Stabilizer would take pH too low right now. Aerate until pH is near 7.6, then retest.' },
  fc: { unsafePh: 'A neutralizer would take pH too low right now. Let the chlorine fall by itself.' },
  tempF: {
    remainsLow: 'Check the heater and its thermostat.',
    remainsHigh: 'Turn the heater down, and take the cover off.',
  },
  flowGpm: {
    remainsLow: 'Empty the skimmer and pump baskets, check the water level, and clean the filter.',
    remainsHigh: 'Check the pump speed and the valves. Too much flow filters poorly.',
  },
  filterPsi: {
    remainsLow: 'Look for a blocked basket, a low water level or an air leak before the pump.',
    remainsHigh: 'Backwash or clean the filter.',
  },
  bromine: {
    remainsLow: 'Turn the feeder up, or add bromine as its label says.',
    remainsHigh: 'Turn the feeder down, and wait for it to fall.',
  },
  orp: {
    remainsLow: 'Correct sanitizer and pH first. If it stays low, clean and check the sensor.',
    remainsHigh: 'Check the sanitizer level and the controller’s set point.',
  },
  borate: { remainsLow: 'Add a borate product as its label says, then retest pH.' },
  tds: { remainsLow: 'Low TDS needs no product. It rises with use.' },
  batherCount: { remainsHigh: 'Limit entry, and test more often while it is busy.' },
};

/** Returns "Temperature, tested at 90 °F". */
export function describeAdviceTitle({ parameterId }: Advice, { measurements, units }: PlanContext): string {
  const { label } = PARAMETERS[parameterId];
  const measurement = measurements[parameterId];
  return measurement
    ? `${label}, tested at ${formatValueWithUnit(parameterId, measurement.value, units, measurement.bound)}`
    : label;
}

export function describeAdvice(
  { parameterId, reason, wait }: Advice,
  { units }: PlanContext,
  timeContext: TimeContext,
): string {
  return wait
    ? describePendingRetest(wait, units, timeContext)
    : (PARAMETER_MESSAGES[parameterId]?.[reason] ?? MESSAGES[reason]);
}
