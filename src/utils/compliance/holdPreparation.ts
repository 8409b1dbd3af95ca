import { countDrainCycles } from '../chemistry/dilution';
import { TOO_ACIDIC_MESSAGE } from '../dosing/describeDose';
import { isTooAcidicForChlorine, MAX_FC_FOR_PH_TEST } from '../dosing/safeDose';
import type { LatestValue, PoolSummary } from '../records/types';
import { type HoldCondition, MAX_CYA_FOR_DIARRHEA, MAX_HOLD_PH } from './contamination';

interface HoldPreparation {
  title: string;
  message: string;
  /** False while a chlorine dose would be drained away, or would be unsafe. */
  allowsChlorine: boolean;
}

function describeDilution(cya: LatestValue | undefined): string {
  const testText = `Test it with a kit that reads down to ${MAX_CYA_FOR_DIARRHEA} ppm.`;
  if (!cya || cya.bound === 'below' || cya.value <= MAX_CYA_FOR_DIARRHEA) {
    return testText;
  }
  const fraction = 1 - MAX_CYA_FOR_DIARRHEA / cya.value;
  const cycleCount = countDrainCycles(fraction);
  const drainText =
    cycleCount === 1
      ? `Replace ${Math.ceil(fraction * 100)}% of the water.`
      : `Drain and refill a third of the water, in ${cycleCount} rounds. More at once can lift a pool shell or liner.`;
  return `${drainText} ${testText}`;
}

/** Returns the next action toward the start of the hold: stabilizer, then pH, temperature and chlorine. */
export function getHoldPreparation(
  conditions: HoldCondition[],
  { latestValues: { cya, ph } }: PoolSummary,
): HoldPreparation {
  const getStatus = (parameterId: HoldCondition['parameterId']): HoldCondition['status'] =>
    conditions.find((condition) => condition.parameterId === parameterId)?.status ?? 'met';
  if (getStatus('cya') !== 'met') {
    const title = `First, get stabilizer to ${MAX_CYA_FOR_DIARRHEA} ppm or less`;
    return { title, message: describeDilution(cya), allowsChlorine: false };
  }
  if (isTooAcidicForChlorine(ph?.value, ph?.bound)) {
    return { title: 'First, raise the pH', message: TOO_ACIDIC_MESSAGE, allowsChlorine: false };
  }
  if (getStatus('ph') !== 'met') {
    return {
      title: getStatus('ph') === 'unmet' ? `First, lower pH to ${MAX_HOLD_PH}` : 'First, test the pH',
      message: `It must be ${MAX_HOLD_PH} or lower. Never add acid and chlorine together. Above ${MAX_FC_FOR_PH_TEST} ppm chlorine a color test reads pH too high, so use a meter then.`,
      allowsChlorine: true,
    };
  }
  return {
    title:
      getStatus('tempF') === 'unmet'
        ? 'Heat the water, then retest'
        : 'Reach the chlorine level, then retest',
    message: 'The timer can start once a reading meets the conditions below.',
    allowsChlorine: true,
  };
}
