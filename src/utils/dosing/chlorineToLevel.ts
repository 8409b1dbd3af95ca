import { calculateAmountPerPpm } from '../chemistry/dose';
import { roundAmountUp } from '../chemistry/formatAmount';
import { PRODUCTS } from '../chemistry/products';
import { DAY_MS } from '../time/localTime';
import { formatNumber } from '../units/numbers';
import { getChosenProduct, getStrength } from './purposes';
import type { DosingContext, Measurements, ProductAmount } from './types';
import { findRunningWait, type Wait } from './waits';
import { estimateWater } from './waterEstimate';

/** Half of the step in which chlorine is displayed. */
const LEVEL_TOLERANCE_PPM = 0.05;

interface ChlorineToLevel {
  /** The estimated free chlorine now. */
  currentPpm: number;
  /** True if the estimate starts from 0: no test in the last day, or a result below the kit's range. */
  isStartAssumed: boolean;
  /** Null if the level is already reached. */
  dose: ProductAmount | null;
  /** The dose divided by the ceiling per addition. Above 1, the user must confirm it: it is not split. */
  ceilingMultiple: number;
  wait: Wait | null;
}

/** The dose must reach the level, so free chlorine that is not known exactly counts as 0. */
function getStartMeasurement({
  measurements: { fc },
  nowMs,
}: DosingContext): NonNullable<Measurements['fc']> {
  const oldestUsableAt = new Date(nowMs - DAY_MS).toISOString();
  if (!fc || fc.takenAt < oldestUsableAt) {
    return { value: 0, bound: 'below', readingId: '', takenAt: oldestUsableAt, utcOffsetMinutes: 0 };
  }
  return fc.bound === 'below' ? { ...fc, value: 0 } : fc;
}

/** Returns the unsplit dose of unstabilized chlorine that reaches `levelPpm`, counting earlier additions. */
export function calculateChlorineToLevel(context: DosingContext, levelPpm: number): ChlorineToLevel {
  const start = getStartMeasurement(context);
  const currentPpm = estimateWater({ ...context, measurements: { fc: start } }).water.fc ?? 0;
  const estimate = { currentPpm, isStartAssumed: start.bound === 'below' };
  const requiredPpm = levelPpm - currentPpm;
  if (requiredPpm < LEVEL_TOLERANCE_PPM) {
    return { ...estimate, dose: null, ceilingMultiple: 0, wait: null };
  }
  const productId = getChosenProduct(context.productChoices, 'breakpoint');
  const strengthPercent = getStrength(context.strengths, productId);
  const { unit, ceilingPpm } = PRODUCTS[productId];
  const amountPerPpm = calculateAmountPerPpm({
    productId,
    strengthPercent,
    volumeGallons: context.pool.volumeGallons,
  });
  return {
    ...estimate,
    dose: {
      productId,
      strengthPercent,
      amount: roundAmountUp(requiredPpm * amountPerPpm, unit, context.units),
    },
    ceilingMultiple: requiredPpm / ceilingPpm,
    wait: findRunningWait(context, productId),
  };
}

export function describeChlorineToLevel({ currentPpm, isStartAssumed, dose }: ChlorineToLevel): string {
  const current = `${formatNumber(currentPpm, { minDecimals: 1, maxDecimals: 1 })} ppm`;
  if (!dose) {
    return `It should be about ${current}. Retest to confirm that.`;
  }
  const start = isStartAssumed
    ? `Without an exact test from the last day, this assumes ${current}.`
    : `This starts from ${current}.`;
  return `${start} Add it with the pump running and swimmers out, then retest.`;
}
