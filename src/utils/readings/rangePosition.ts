import type { TargetRange } from '../targets/targetStatus';

/** The part of a range bar, as fractions of its width, that stands for the target range. */
export const TARGET_BAND = { start: 0.3, end: 0.7 };

/** Keeps a value that is barely out of range visibly outside the band. */
const OUTSIDE_GAP = 0.08;

/** Returns the position of `value` on a range bar, from 0 to 1. */
export function getRangePosition(value: number, { min, max }: TargetRange): number {
  const bandWidth = TARGET_BAND.end - TARGET_BAND.start;
  const fraction = max > min ? (value - min) / (max - min) : 0.5 + Math.sign(value - min);
  const position = TARGET_BAND.start + fraction * bandWidth;
  if (fraction < 0) {
    return Math.max(0, Math.min(position, TARGET_BAND.start - OUTSIDE_GAP));
  }
  return fraction > 1 ? Math.min(1, Math.max(position, TARGET_BAND.end + OUTSIDE_GAP)) : position;
}
