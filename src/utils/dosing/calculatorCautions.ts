import { affectsPh } from '../chemistry/equilibrium';
import { getInlineLabel } from '../records/parameters';
import type { ParameterId, ProductId } from '../records/types';
import { formatList } from '../text';
import type { TimeContext } from '../time/formatTime';
import { DAY_MS } from '../time/localTime';
import { formatEpochTime } from './describeDose';
import { isSuitableProduct } from './purposes';
import type { DosingContext } from './types';
import { findPendingRetest, findRunningWait, type Wait } from './waits';

/** What the user should know before adding a calculated dose. */
export interface DoseCautions {
  runningWait: Wait | null;
  pendingRetest: Wait | null;
  warnings: string[];
}

function describeOldValues(
  { measurements, nowMs }: DosingContext,
  productId: ProductId,
  parameterId: ParameterId,
): string | null {
  const volatileIds = (['fc', 'ph'] as const).filter(
    (id) => id === parameterId || (id === 'ph' && affectsPh(productId)),
  );
  const oldIds = volatileIds.filter((id) => {
    const measurement = measurements[id];
    return measurement && nowMs - Date.parse(measurement.takenAt) > DAY_MS;
  });
  return oldIds.length > 0
    ? `The last test of ${formatList(oldIds.map(getInlineLabel))} is over a day old. Test again, and type the result here.`
    : null;
}

export function findDoseCautions(
  context: DosingContext,
  productId: ProductId,
  parameterId: ParameterId,
): DoseCautions {
  const warnings = [
    describeOldValues(context, productId, parameterId),
    isSuitableProduct(context.pool, productId)
      ? null
      : 'This adds stabilizer, which slows chlorine and doesn’t help in a spa or indoors. Some codes forbid it there.',
  ];
  return {
    runningWait: findRunningWait(context, productId),
    pendingRetest: findPendingRetest(context, productId, parameterId),
    warnings: warnings.filter((warning) => warning !== null),
  };
}

/** Returns the short form of the most urgent caution, for display beside the amount. */
export function describePrecondition(
  { runningWait, pendingRetest }: DoseCautions,
  timeContext: TimeContext,
): string | null {
  if (runningWait) {
    return `Not before ${formatEpochTime(runningWait.endsAtMs, timeContext)}.`;
  }
  return pendingRetest && 'Retest first: some was already added.';
}
