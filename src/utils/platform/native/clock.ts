import type { Clock } from '../ports';

export const clock: Clock = {
  now: () => Date.now(),
  // Subtracting from 0 avoids the negative zero that negation gives in UTC.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
