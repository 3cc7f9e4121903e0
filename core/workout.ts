import { classifyActivity } from './activity';
import type { LiveSession } from './contracts/live';
import type { Streams, Workout, WorkoutUpload } from './contracts/workout';
import { LIMITS } from './limits';
import { Refusal } from './refusal';
import { tidyStreams } from './streams';
import { Tally } from './tally';
import { elapsedMsOf, MINUTE_MS, toInstant, workoutDate } from './time';

/** The live session that makes a workout a club session. */
export type ClubSetting = Pick<LiveSession, 'id' | 'club_id' | 'club_name' | 'trainer_name' | 'title'>;

export const NO_STREAMS: Streams = { pauses: [], hr_samples: [], gps_points: [] };

function partOfDay({ started_at, utc_offset_min }: WorkoutUpload): string {
  const hour = new Date(Date.parse(started_at) + utc_offset_min * MINUTE_MS).getUTCHours();
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  if (hour < 14) return 'Lunchtime';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

/** What is kept of an upload and what it adds up to, on the phone and on the server alike. */
export function summarise(
  upload: WorkoutUpload,
  userId: string,
  club: ClubSetting | null,
): { workout: Workout; streams: Streams } {
  const elapsedMs = elapsedMsOf(upload);
  const streams = tidyStreams(upload, elapsedMs);
  const totals = Tally.of(upload.biometrics, streams).totalsAt(elapsedMs);
  const workout: Workout = {
    id: upload.id,
    user_id: userId,
    club_id: club?.club_id ?? null,
    club_name: club?.club_name ?? null,
    trainer_name: club?.trainer_name ?? null,
    source: club ? 'club' : 'app',
    kind: upload.kind,
    live_session_id: club?.id ?? null,
    started_at: upload.started_at,
    ended_at: upload.ended_at,
    utc_offset_min: upload.utc_offset_min,
    title: upload.title || club?.title || `${partOfDay(upload)} ${classifyActivity(totals)}`,
    notes: upload.notes,
    biometrics: upload.biometrics,
    ...totals,
    deleted: false,
  };
  return { workout, streams };
}

/** Stands for a workout that was deleted before its upload arrived, so that the upload loses. */
export function deletionMarker(id: string, userId: string, nowMs: number): Workout {
  const nothing: WorkoutUpload = {
    id,
    kind: 'indoor',
    started_at: toInstant(nowMs),
    ended_at: toInstant(nowMs),
    utc_offset_min: 0,
    title: '',
    notes: '',
    biometrics: { sex: 'x', age: 0, weight_kg: 0, max_hr: 0 },
    ...NO_STREAMS,
  };
  return { ...summarise(nothing, userId, null).workout, ...ERASED };
}

/** What deleting does to a summary. */
export const ERASED = { deleted: true, title: '', notes: '' } as const;

const journalPosition = (workout: Workout) => `${workoutDate(workout)} ${workout.started_at} ${workout.id}`;

/** By local date first, so that a day's workouts stay together when their owner travels. */
export function newestFirst<Item extends Workout>(workouts: readonly Item[]): Item[] {
  return workouts
    .map((workout) => ({ workout, position: journalPosition(workout) }))
    .sort((a, b) => (a.position < b.position ? 1 : -1))
    .map(({ workout }) => workout);
}

export function requireClipCount(count: number): void {
  if (count > LIMITS.clipsPerWorkout)
    throw new Refusal(409, `A workout can have at most ${LIMITS.clipsPerWorkout} clips`);
}
