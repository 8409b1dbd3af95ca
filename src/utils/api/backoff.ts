import { MINUTE_MS } from '../time/localTime';

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/** The jitter keeps devices from returning all at once after an outage. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
