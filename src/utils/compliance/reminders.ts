import type { ScheduledNotification } from '../platform/ports';
import { getLastTestedMs } from '../pools/latestValues';
import type { Pool, PoolSummary } from '../records/types';
import { MINUTE_MS } from '../time/localTime';
import { getHoldEndMs } from './contamination';
import { getOpenTestTimes, type ScheduleClock } from './testSchedule';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_NOTIFICATION_COUNT = 60;
const SCHEDULED_DAY_COUNT = 7;

/** A reading this long before a retest reminder counts as the retest. */
const EARLY_RETEST_TOLERANCE_MS = 10 * MINUTE_MS;

interface RemindedPool {
  pool: Pool;
  summary: PoolSummary;
  propertyName: string;
}

interface ReminderInput extends ScheduleClock {
  pools: RemindedPool[];
  areTestRemindersEnabled: boolean;
  /** Fire times by pool id. */
  retestReminders: Partial<Record<string, number>>;
}

function createNotification(
  kind: string,
  { pool, propertyName }: RemindedPool,
  title: string,
  fireAtMs: number,
): ScheduledNotification {
  return {
    id: `${kind}-${pool.id}-${fireAtMs}`,
    title,
    body: `${propertyName} · Tap to log a reading.`,
    fireAtMs,
    poolId: pool.id,
  };
}

export function isRetestPending(fireAtMs: number, summary: PoolSummary, nowMs: number): boolean {
  const testedAtMs = getLastTestedMs(summary);
  return fireAtMs > nowMs && testedAtMs < fireAtMs - EARLY_RETEST_TOLERANCE_MS;
}

function buildSingleReminders(
  entry: RemindedPool,
  { retestReminders, nowMs }: ReminderInput,
): ScheduledNotification[] {
  const { pool, summary } = entry;
  const notifications: ScheduledNotification[] = [];
  const retestMs = retestReminders[pool.id];
  if (retestMs !== undefined && isRetestPending(retestMs, summary, nowMs)) {
    notifications.push(createNotification('retest', entry, `Time to retest ${pool.name}`, retestMs));
  }
  const holdEndMs = summary.activeIncident && getHoldEndMs(summary.activeIncident);
  if (holdEndMs && holdEndMs > nowMs) {
    notifications.push(
      createNotification('hold', entry, `Time to check the hold at ${pool.name}`, holdEndMs),
    );
  }
  return notifications;
}

function buildTestReminders(entry: RemindedPool, clock: ScheduleClock): ScheduledNotification[] {
  return getOpenTestTimes(entry.pool, entry.summary, clock, SCHEDULED_DAY_COUNT)
    .filter((timeMs) => timeMs > clock.nowMs)
    .map((timeMs) => createNotification('test', entry, `Time to test ${entry.pool.name}`, timeMs));
}

/** Returns the notifications that should be scheduled now. Retests and holds take precedence over the schedule. */
export function buildReminders(input: ReminderInput): ScheduledNotification[] {
  const singleReminders = input.pools.flatMap((entry) => buildSingleReminders(entry, input));
  const testReminders = input.areTestRemindersEnabled
    ? input.pools.flatMap((entry) => buildTestReminders(entry, input))
    : [];
  testReminders.sort((first, second) => first.fireAtMs - second.fireAtMs);
  return [...singleReminders, ...testReminders].slice(0, MAX_NOTIFICATION_COUNT);
}
