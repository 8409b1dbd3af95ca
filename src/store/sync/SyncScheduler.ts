import { getBackoffMs } from '../../utils/api/backoff';
import type { Clock } from '../../utils/platform/ports';
import { MINUTE_MS } from '../../utils/time/localTime';

const IDLE_INTERVAL_MS = 5 * MINUTE_MS;
/** Lets the screen change first, and joins a burst of saves into one push. */
const SAVE_DELAY_MS = 250;

export interface SyncOutcome {
  isSuccessful: boolean;
  /** What the server asked for in a 429, or 0. */
  minRetryDelayMs: number;
}

/** Decides when to sync, and runs one sync at a time. */
export class SyncScheduler {
  private isStarted = false;
  private failureCount = 0;
  private lastRun = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private cancelIdleTimer: (() => void) | null = null;
  private cancelSaveTimer: (() => void) | null = null;

  /** `sync` must not reject. */
  constructor(
    private readonly clock: Clock,
    private readonly sync: () => Promise<SyncOutcome>,
  ) {}

  start(): void {
    this.isStarted = true;
    this.failureCount = 0;
    void this.runNow();
  }

  stop(): void {
    this.isStarted = false;
    this.cancelTimers();
  }

  /** All calls during a sync share one further sync, which sees what they changed. */
  runNow(): Promise<void> {
    this.queuedRun ??= this.lastRun.then(() => {
      this.queuedRun = null;
      return this.run();
    });
    this.lastRun = this.queuedRun;
    return this.queuedRun;
  }

  runSoon(): void {
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = this.clock.startTimer(() => void this.runNow(), SAVE_DELAY_MS);
  }

  private async run(): Promise<void> {
    this.cancelTimers();
    if (this.isStarted) {
      this.scheduleNextRun(await this.sync());
    }
  }

  private scheduleNextRun({ isSuccessful, minRetryDelayMs }: SyncOutcome): void {
    if (!this.isStarted) {
      return;
    }
    this.failureCount = isSuccessful ? 0 : this.failureCount + 1;
    const delayMs = isSuccessful
      ? IDLE_INTERVAL_MS
      : Math.max(getBackoffMs(this.failureCount), minRetryDelayMs);
    this.cancelIdleTimer = this.clock.startTimer(() => void this.runNow(), delayMs);
  }

  private cancelTimers(): void {
    this.cancelIdleTimer?.();
    this.cancelSaveTimer?.();
  }
}
