import { localDateAt } from '@/core/time';

export interface Clock {
  /** Wall time in milliseconds. A monotonic clock may stop while a phone sleeps. */
  now(): number;
  utcOffsetMin(atMs: number): number;
  every(intervalMs: number, run: () => void): () => void;
}

export const dateOn = (clock: Clock, atMs = clock.now()) => localDateAt(atMs, clock.utcOffsetMin(atMs));

/** Also true when the clock was set back by that much, so that no wait outlasts its length. */
export const hasPassed = (spanMs: number, sinceMs: number, nowMs: number) =>
  Math.abs(nowMs - sinceMs) >= spanMs;
