import { MINUTE_MS } from '@/core/time';
import { Offline } from '../api/client';
import { backoffMs } from '../backoff';
import { hasPassed, type Clock } from '../devices/clock';

const POLL_INTERVAL_MS = MINUTE_MS;
const BACKOFF_BY_OUTCOME = {
  failed: { firstMs: 2000, longestMs: 5 * MINUTE_MS },
  // Connectivity can return without a system event, and these retries put no load on the server.
  offline: { firstMs: 2000, longestMs: 20_000 },
};

type Outcome = 'succeeded' | keyof typeof BACKOFF_BY_OUTCOME;

/** Runs `task` one call at a time, and schedules the next call from its outcome. `task` returns false on failure. */
export function createRetryLoop(
  clock: Clock,
  task: () => Promise<boolean>,
  onRunningChange?: (isRunning: boolean) => void,
) {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let lastOutcome: Outcome = 'succeeded';
  let repeatCount = 0;
  let lastRunAtMs = 0;
  let delayMs = 0;

  async function runTask(): Promise<Outcome> {
    try {
      return (await task()) ? 'succeeded' : 'failed';
    } catch (error) {
      return error instanceof Offline ? 'offline' : 'failed';
    }
  }

  async function runWhileRequested(): Promise<void> {
    onRunningChange?.(true);
    while (isRunRequested) {
      isRunRequested = false;
      const outcome = await runTask();
      repeatCount = outcome === lastOutcome ? repeatCount + 1 : 0;
      lastOutcome = outcome;
      lastRunAtMs = clock.now();
      delayMs =
        outcome === 'succeeded' ? POLL_INTERVAL_MS : backoffMs(repeatCount, BACKOFF_BY_OUTCOME[outcome]);
    }
    activeRun = null;
    onRunningChange?.(false);
  }

  /** Never rejects. A call during a run causes one more run after it. */
  function run(): Promise<void> {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  function runIfDue(nowMs: number): void {
    if (!activeRun && hasPassed(delayMs, lastRunAtMs, nowMs)) void run();
  }

  return { run, runIfDue };
}
