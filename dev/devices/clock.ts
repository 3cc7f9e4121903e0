import type { Clock } from '@/lib/devices/clock';

export interface ManualClock extends Clock {
  /** Moves on, running each timer at its own moment. */
  advance(ms: number): void;
  /** Changes the time and runs nothing, as when a phone sleeps or its clock is set. */
  jump(ms: number): void;
}

export function createManualClock(
  startMs: number,
  utcOffsetMin: Clock['utcOffsetMin'] = () => 0,
): ManualClock {
  const timers = new Set<{ dueMs: number; intervalMs: number; run(): void }>();
  let nowMs = startMs;

  return {
    now: () => nowMs,
    utcOffsetMin,
    every(intervalMs, run) {
      const timer = { dueMs: nowMs + intervalMs, intervalMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      const endMs = nowMs + ms;
      for (;;) {
        const [next] = [...timers].sort((a, b) => a.dueMs - b.dueMs);
        if (!next || next.dueMs > endMs) break;
        nowMs = next.dueMs;
        next.dueMs += next.intervalMs;
        next.run();
      }
      nowMs = endMs;
    },
    jump(ms) {
      nowMs += ms;
      for (const timer of timers) timer.dueMs += ms;
    },
  };
}
