import { NOW_MS } from '../support/builders';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Stands still until a test advances it, so no timer of the app fires by itself. */
export class FakeClock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs = NOW_MS) {}

  readonly now = (): number => this.nowMs;

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Moves the time forward, and then fires the timers that are due. */
  advance(durationMs: number): void {
    this.nowMs += durationMs;
    for (const timer of [...this.timers].sort((first, second) => first.dueAtMs - second.dueAtMs)) {
      if (timer.dueAtMs <= this.nowMs && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  /** Returns the time until each timer fires, shortest first. */
  listTimerDelays(): number[] {
    return [...this.timers]
      .map(({ dueAtMs }) => dueAtMs - this.nowMs)
      .sort((first, second) => first - second);
  }
}
