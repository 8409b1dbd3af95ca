import { getLastTestedMs } from '../pools/latestValues';
import { formatAge, formatClockTime, formatInlineDateTime, type TimeContext } from '../time/formatTime';
import { getLocalDay } from '../time/localTime';
import { getPoolCondition, type PoolState } from './poolCondition';
import { getTestStatus, type ScheduleClock, type TestStatus } from './testSchedule';

const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 5;

export interface QueuedTest<State extends PoolState> {
  state: State;
  status: TestStatus;
}

/** Due tests come first, then pools that need a retest, then the pools that have waited longest. */
function getPriority({ state, status }: QueuedTest<PoolState>): number {
  if (status.kind === 'due') {
    return 0;
  }
  return getPoolCondition(state) === 'unsafe' ? 1 : 2;
}

/** Returns the pools to test next, and the number of due tests that did not fit. */
export function buildTestQueue<State extends PoolState>(
  states: State[],
  clock: ScheduleClock,
  maxRowCount = MAX_ROW_COUNT,
): { tests: QueuedTest<State>[]; hiddenDueCount: number } {
  const queue = states
    .map((state) => ({ state, status: getTestStatus(state.pool, state.summary, clock) }))
    .map((test) => ({ ...test, priority: getPriority(test) }))
    .sort(
      (first, second) =>
        first.priority - second.priority ||
        getLastTestedMs(first.state.summary) - getLastTestedMs(second.state.summary),
    );
  const dueCount = queue.filter((test) => test.status.kind === 'due').length;
  const rowCount = Math.min(maxRowCount, Math.max(MIN_ROW_COUNT, dueCount));
  return { tests: queue.slice(0, rowCount), hiddenDueCount: Math.max(0, dueCount - rowCount) };
}

/** Returns "due since 8:00 AM", "due at 4:00 PM", "tested 5 h ago" or "not tested yet". */
export function describeQueuedTest({ state, status }: QueuedTest<PoolState>, context: TimeContext): string {
  if (status.kind === 'unscheduled') {
    return state.summary.latestReading
      ? `tested ${formatAge(context.now.at - getLastTestedMs(state.summary))}`
      : 'not tested yet';
  }
  const instant = { at: status.scheduledMs, utcOffsetMinutes: context.now.utcOffsetMinutes };
  if (getLocalDay(instant) === getLocalDay(context.now)) {
    return `${status.kind === 'due' ? 'due since' : 'due at'} ${formatClockTime(instant, context.uses24HourClock)}`;
  }
  return `${status.kind === 'due' ? 'due since' : 'due'} ${formatInlineDateTime(instant, context)}`;
}
