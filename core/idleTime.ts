import type { Pause } from './contracts/workout';
import { SAMPLE_HOLD_MS } from './heartRate';
import { isPausedAt } from './pauses';
import { MINUTE_MS } from './time';

/** A recording without heart rate or movement for longer than this was probably left running by mistake. */
export const IDLE_THRESHOLD_MS = 30 * MINUTE_MS;

/** Returns the unpaused gaps longer than IDLE_THRESHOLD_MS between the first and last of the sorted `signalTimes`. */
export function findIdleGaps(signalTimes: readonly number[], pauses: readonly Pause[]): Pause[] {
  const firstMs = signalTimes[0] ?? 0;
  const lastMs = signalTimes.at(-1) ?? 0;
  const pauseTimes = pauses
    .flatMap((pause) => [pause.from_ms, pause.to_ms])
    .filter((t_ms) => t_ms > firstMs && t_ms < lastMs);

  const gaps: Pause[] = [];
  let previousMs = firstMs;
  for (const t_ms of [...signalTimes, ...pauseTimes].sort((a, b) => a - b)) {
    if (t_ms - previousMs > IDLE_THRESHOLD_MS && !isPausedAt(pauses, previousMs)) {
      gaps.push({ from_ms: previousMs + SAMPLE_HOLD_MS, to_ms: t_ms });
    }
    previousMs = t_ms;
  }
  return gaps;
}
