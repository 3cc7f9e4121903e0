import { LIMITS } from '@/core/limits';
import { MINUTE_MS } from '@/core/time';
import type { RecorderQuestion } from '@/stores/recorderStore';
import type { Recording } from './recording';

const SHORTEST_WORKOUT_S = 60;
const FORGOTTEN_AFTER_MS = 30 * MINUTE_MS;
const SHORT_ABSENCE_MS = 10 * MINUTE_MS;

/** What to ask when the member stops, if anything. */
export function questionAtStop({ totals, position, lastSignalMs }: Recording): RecorderQuestion | null {
  if (totals.duration_s < SHORTEST_WORKOUT_S) return { topic: 'tooShort' };
  if (position.t_ms - (lastSignalMs ?? 0) <= FORGOTTEN_AFTER_MS) return null;
  return lastSignalMs === null
    ? { topic: 'endUnknown', latestMs: position.t_ms }
    : { topic: 'forgotten', lastSignalMs };
}

/** What to ask about a recording that the app was not running for. Null when it simply carries on. */
export function questionAfterAbsence(recording: Recording, nowMs: number): RecorderQuestion | null {
  const savedMs = recording.position.t_ms;
  const t_ms = recording.timeAt(nowMs);
  if (t_ms - savedMs < SHORT_ABSENCE_MS) return null;
  return {
    topic: 'interrupted',
    savedMs,
    canResume: t_ms < LIMITS.workoutMs,
    canCountAway: recording.lastSignalMs === null,
  };
}
