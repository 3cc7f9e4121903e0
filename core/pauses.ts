import type { Pause } from './contracts/workout';
import { countLeading } from './sorted';

/** How many of the sorted pauses are over by `t_ms`, which is also the index of the next one. */
export function pausesEndedBy(pauses: readonly Pause[], t_ms: number): number {
  return countLeading(pauses, (pause) => pause.to_ms <= t_ms);
}

/** The start of the pause that holds or follows `t_ms`. */
export function nextPauseStart(pauses: readonly Pause[], t_ms: number): number {
  return pauses[pausesEndedBy(pauses, t_ms)]?.from_ms ?? Infinity;
}

/** A pause includes its first millisecond and not its last. */
export const isPausedAt = (pauses: readonly Pause[], t_ms: number) => nextPauseStart(pauses, t_ms) <= t_ms;

/** Sorted, inside the workout, and with touching pauses joined. */
export function tidyPauses(pauses: readonly Pause[], elapsedMs: number): Pause[] {
  const tidy: Pause[] = [];
  for (const pause of [...pauses].sort((a, b) => a.from_ms - b.from_ms)) {
    const from_ms = Math.max(0, Math.round(pause.from_ms));
    const to_ms = Math.min(elapsedMs, Math.round(pause.to_ms));
    if (to_ms <= from_ms) continue;
    const previous = tidy.at(-1);
    if (previous && from_ms <= previous.to_ms) previous.to_ms = Math.max(previous.to_ms, to_ms);
    else tidy.push({ from_ms, to_ms });
  }
  return tidy;
}

/** Converts an elapsed time to the time that the stopwatch showed. */
export function getActiveMs(pauses: readonly Pause[], elapsedMs: number): number {
  let activeMs = elapsedMs;
  for (const pause of pauses) activeMs -= Math.max(0, Math.min(pause.to_ms, elapsedMs) - pause.from_ms);
  return activeMs;
}

/** The inverse of `getActiveMs`. `pauses` is sorted. */
export function getElapsedMs(pauses: readonly Pause[], activeMs: number): number {
  let elapsedMs = activeMs;
  for (const pause of pauses) if (pause.from_ms < elapsedMs) elapsedMs += pause.to_ms - pause.from_ms;
  return elapsedMs;
}
