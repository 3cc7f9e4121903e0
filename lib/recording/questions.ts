import { IDLE_THRESHOLD_MS } from '@/core/idleTime';
import { LIMITS } from '@/core/limits';
import { MINUTE_MS } from '@/core/time';
import type { RecorderQuestion } from '@/stores/recorderStore';
import type { Recording } from './recording';

const SHORTEST_WORKOUT_S = 60;

const SHORT_ABSENCE_MS = 10 * MINUTE_MS;

/** Returns the question to ask before saving, or null if there is none. */
export function getStopQuestion(recording: Recording): RecorderQuestion | null {
  const { totals, position, lastSignalMs } = recording;
  if (totals.duration_s < SHORTEST_WORKOUT_S) return { topic: 'tooShort' };
  if (position.t_ms - (lastSignalMs ?? 0) > IDLE_THRESHOLD_MS) {
    return lastSignalMs === null
      ? { topic: 'endUnknown', latestMs: position.t_ms }
      : { topic: 'forgotten', lastSignalMs };
  }
  const idleMs = recording.findIdleGaps().reduce((sum, gap) => sum + gap.to_ms - gap.from_ms, 0);
  return idleMs > 0 ? { topic: 'idleGap', idleMs } : null;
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
