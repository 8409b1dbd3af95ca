import { affectsPh } from '../chemistry/equilibrium';
import { PRODUCTS } from '../chemistry/products';
import { getInlineLabel } from '../records/parameters';
import type { ParameterId, ProductId } from '../records/types';
import { formatList } from '../text';
import { formatEpochTime, type TimeContext } from '../time/formatTime';
import { DAY_MS } from '../time/localTime';
import { TOO_ACIDIC_MESSAGE } from './describeDose';
import { addsStabilizer, isSuitableProduct } from './purposes';
import { isTooAcidicForChlorine } from './safeDose';
import type { Dose, DosingContext } from './types';
import { findPendingRetest, findRunningWait, type Wait } from './waits';
import { roundPrediction } from './waterEstimate';

const MAX_FC_FOR_SWIMMING = 10;

interface DoseWarning {
  /** For display beside the amount. */
  summary: string;
  message: string;
}

/** What the user should know before adding a calculated dose. */
export interface DoseCautions {
  runningWait: Wait | null;
  pendingRetest: Wait | null;
  /** The most urgent first. */
  warnings: DoseWarning[];
}

function checkMeasurementAge(
  { measurements, nowMs }: DosingContext,
  productId: ProductId,
  parameterId: ParameterId,
): DoseWarning | null {
  const volatileIds = (['fc', 'ph'] as const).filter(
    (id) => id === parameterId || (id === 'ph' && affectsPh(productId)),
  );
  const oldIds = volatileIds.filter((id) => {
    const measurement = measurements[id];
    return measurement && nowMs - Date.parse(measurement.takenAt) > DAY_MS;
  });
  if (oldIds.length === 0) {
    return null;
  }
  return {
    summary: 'Retest first: this uses an old test.',
    message: `The last test of ${formatList(oldIds.map(getInlineLabel))} is over a day old. Test again, and type the result here.`,
  };
}

function checkProduct({ pool, hasActiveIncident }: DosingContext, productId: ProductId): DoseWarning | null {
  if (hasActiveIncident && (addsStabilizer(productId) || PRODUCTS[productId].family === 'dechlorinator')) {
    return {
      summary: 'Not during a contamination response.',
      message: 'This weakens the chlorine that the contamination response needs. Finish the response first.',
    };
  }
  if (isSuitableProduct(pool, productId)) {
    return null;
  }
  return {
    summary: 'Not advised in a spa or indoors.',
    message:
      'This adds stabilizer, which slows chlorine and doesn’t help in a spa or indoors. Some codes forbid it there.',
  };
}

function checkChlorineDose(
  { measurements }: DosingContext,
  { productId, waterAfter }: Dose,
): DoseWarning | null {
  if (PRODUCTS[productId].family !== 'chlorine') {
    return null;
  }
  if (isTooAcidicForChlorine(waterAfter.ph ?? measurements.ph?.value, measurements.ph?.bound)) {
    return { summary: 'Raise pH first.', message: TOO_ACIDIC_MESSAGE };
  }
  if (roundPrediction(measurements, 'fc', waterAfter.fc ?? 0) <= MAX_FC_FOR_SWIMMING) {
    return null;
  }
  return {
    summary: 'Too much chlorine for swimming.',
    message: `Keep swimmers out until a test shows ${MAX_FC_FOR_SWIMMING} ppm or less.`,
  };
}

export function findDoseCautions(context: DosingContext, dose: Dose, parameterId: ParameterId): DoseCautions {
  const { productId } = dose;
  const warnings = [
    checkMeasurementAge(context, productId, parameterId),
    checkProduct(context, productId),
    checkChlorineDose(context, dose),
  ];
  return {
    runningWait: findRunningWait(context, productId),
    pendingRetest: findPendingRetest(context, productId, parameterId),
    warnings: warnings.filter((warning) => warning !== null),
  };
}

/** Returns the short form of each caution, for display beside the amount. */
export function summarizeCautions(
  { runningWait, pendingRetest, warnings }: DoseCautions,
  timeContext: TimeContext,
): string[] {
  const summaries = [
    runningWait && `Not before ${formatEpochTime(runningWait.endsAtMs, timeContext)}.`,
    pendingRetest && 'Retest first: some was already added.',
    ...warnings.map(({ summary }) => summary),
  ];
  return summaries.filter((summary) => summary !== null);
}
