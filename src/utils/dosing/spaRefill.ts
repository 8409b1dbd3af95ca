import type { Pool } from '../records/types';
import { formatCount } from '../text';

const GALLONS_PER_BATHER_VISIT = 3;

/** Returns how often a spa needs fresh water, or null for a pool or without a bather count. */
export function describeSpaRefill(
  pool: Pick<Pool, 'kind' | 'volumeGallons'>,
  batherCount: number | null,
): string | null {
  if (pool.kind !== 'spa' || !batherCount) {
    return null;
  }
  const dayCount = Math.floor(pool.volumeGallons / GALLONS_PER_BATHER_VISIT / batherCount);
  const interval = dayCount <= 1 ? 'day' : formatCount(dayCount, 'day');
  return `At ${formatCount(batherCount, 'bather')} a day, replace the spa’s water every ${interval}.`;
}
