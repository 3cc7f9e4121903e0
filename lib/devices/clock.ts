import { localDateAt } from '@/core/time';

export interface Clock {
  /** Wall time in milliseconds. A monotonic clock may stop while a phone sleeps. */
  now(): number;
  utcOffsetMin(): number;
  every(intervalMs: number, run: () => void): () => void;
}

export const todayOn = (clock: Clock) => localDateAt(clock.now(), clock.utcOffsetMin());

/** Also true when the clock was set back by that much, so that no wait outlasts its length. */
export const hasPassed = (spanMs: number, sinceMs: number, nowMs: number) =>
  Math.abs(nowMs - sinceMs) >= spanMs;
