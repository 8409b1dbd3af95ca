import { type ProductFamily, PRODUCTS } from '../chemistry/products';
import type { Addition, ParameterId, PoolKind, ProductId } from '../records/types';
import { getCoveringMonths, HOUR_MS, MINUTE_MS } from '../time/localTime';
import type { DosingContext, Measurements } from './types';
import { isAddedAfter } from './waterEstimate';

const SEPARATION_MS: Record<PoolKind, number> = { pool: HOUR_MS, spa: 30 * MINUTE_MS };
/** Calcium chloride and a carbonate that meet before they have dispersed precipitate. */
const CALCIUM_CARBONATE_SEPARATION_MS = 12 * HOUR_MS;
const CARBONATE_FAMILIES: ProductFamily[] = ['bicarbonate', 'carbonate'];

/** No wait is longer than this. */
const MAX_WAIT_MS = Math.max(...Object.values(PRODUCTS).map(({ retestHours }) => retestHours)) * HOUR_MS;

/** Returns the time that must pass between an addition of `earlierId` and one of `laterId`. */
export function getWaitMs(earlierId: ProductId, laterId: ProductId, kind: PoolKind): number {
  const earlier = PRODUCTS[earlierId];
  const later = PRODUCTS[laterId];
  // Slow trichlor must not delay a fast chlorine product, which may be needed to reopen the pool.
  if (earlierId === laterId || (earlier.family === later.family && earlier.family !== 'chlorine')) {
    return (earlier.repeatHours ?? earlier.retestHours) * HOUR_MS;
  }
  const families = [earlier.family, later.family];
  const canPrecipitate =
    families.includes('calcium') && families.some((family) => CARBONATE_FAMILIES.includes(family));
  return canPrecipitate ? CALCIUM_CARBONATE_SEPARATION_MS : SEPARATION_MS[kind];
}

export interface Wait {
  addition: Addition;
  endsAtMs: number;
}

function findLatestWait(waits: Wait[]): Wait | null {
  return waits.reduce<Wait | null>(
    (latest, wait) => (latest && latest.endsAtMs >= wait.endsAtMs ? latest : wait),
    null,
  );
}

function listAdditionsSince(additions: Addition[], sinceMs: number): Addition[] {
  const since = new Date(sinceMs).toISOString();
  return additions.filter(({ addedAt }) => addedAt >= since);
}

/** Returns the longest wait that must end before `productId` is added, or null if it can be added now. */
export function findRunningWait(
  { additions, pool, nowMs }: Pick<DosingContext, 'additions' | 'pool' | 'nowMs'>,
  productId: ProductId,
): Wait | null {
  const waits = listAdditionsSince(additions, nowMs - MAX_WAIT_MS).map((addition) => ({
    addition,
    endsAtMs: Date.parse(addition.addedAt) + getWaitMs(addition.productId, productId, pool.kind),
  }));
  return findLatestWait(waits.filter(({ endsAtMs }) => endsAtMs > nowMs));
}

/**
 * Returns the addition of `productId`'s family that must be checked with a test of `parameterId` before
 * more is added, and when that test is due. Such an addition had not mixed when the value was measured.
 * Chlorine that the estimate already counts is exempt, so that a dose to the minimum can be topped up.
 */
export function findPendingRetest(
  { additions, measurements }: DosingContext,
  productId: ProductId,
  parameterId: ParameterId,
): Wait | null {
  const measurement = measurements[parameterId];
  if (!measurement) {
    return null;
  }
  const { family } = PRODUCTS[productId];
  const measuredAtMs = Date.parse(measurement.takenAt);
  const waits = listAdditionsSince(additions, measuredAtMs - MAX_WAIT_MS)
    .filter((addition) => PRODUCTS[addition.productId].family === family)
    .filter((addition) => family !== 'chlorine' || !isAddedAfter(addition, measurement))
    .filter((addition) => addition.productId !== 'trichlor' || productId === 'trichlor')
    .map((addition) => ({
      addition,
      endsAtMs: Date.parse(addition.addedAt) + PRODUCTS[addition.productId].retestHours * HOUR_MS,
    }));
  return findLatestWait(waits.filter(({ endsAtMs }) => endsAtMs > measuredAtMs));
}

/** Returns the months that hold every addition that a dose from `measurements` must count, in any time zone. */
export function getAdditionMonths(
  measurements: Measurements,
  nowMs: number,
): { fromMonth: string; toMonth: string } {
  const oldestMs = Math.min(nowMs, ...Object.values(measurements).map(({ takenAt }) => Date.parse(takenAt)));
  return getCoveringMonths(oldestMs - MAX_WAIT_MS, nowMs);
}
