import { shiftDays, weekOf, type DateRange, type WeekStart } from '@/core/calendar';
import { ROUTES } from '@/core/contracts/routes';
import type { Streams, Workout } from '@/core/contracts/workout';
import type { HeartCurve } from '@/core/curve';
import { Refusal } from '@/core/refusal';
import { MINUTE_MS, workoutDate, type LocalDate } from '@/core/time';
import type { ApiCall } from '../api/client';

/** One person's workouts: one's own from the device, a member's from the server. */
export interface WorkoutSource {
  /** Newest first, a batch at a time, so that a reader can stop early. */
  batches(range: Partial<DateRange>): AsyncIterable<Workout[]>;
  /** Null when it does not exist, or no longer does. */
  summary(id: string): Promise<Workout | null>;
  streams(id: string): Promise<Streams>;
  /** Reads the heart rate alone, if the device has it. */
  readStoredCurve?(id: string): Promise<HeartCurve | null>;
}

export const fetchDetail = (call: ApiCall, id: string) =>
  call(ROUTES.readWorkout, { params: { id }, timeoutMs: MINUTE_MS });

export function createMemberSources(call: ApiCall): (memberId: string) => WorkoutSource {
  // A screen asks for summary and streams together, and one request has both.
  const underWay = new Map<string, ReturnType<typeof fetchDetail>>();
  function detail(id: string) {
    const request = underWay.get(id) ?? fetchDetail(call, id).finally(() => underWay.delete(id));
    underWay.set(id, request);
    return request;
  }

  return (user_id) => ({
    summary: (id) =>
      detail(id).catch((error: unknown) => {
        if (error instanceof Refusal && error.status === 404) return null;
        throw error;
      }),
    streams: detail,
    async *batches(range) {
      let cursor: string | undefined;
      do {
        const page = await call(ROUTES.listWorkouts, { query: { ...range, user_id, cursor } });
        yield page.workouts;
        cursor = page.next_cursor ?? undefined;
      } while (cursor);
    },
  });
}

/** The newest workouts that match, up to a number of them. */
export async function findWorkouts(
  source: WorkoutSource,
  range: Partial<DateRange>,
  { limit = Infinity, matches }: { limit?: number; matches?: (workout: Workout) => boolean } = {},
): Promise<Workout[]> {
  const found: Workout[] = [];
  for await (const batch of source.batches(range)) {
    found.push(...(matches ? batch.filter(matches) : batch));
    if (found.length >= limit) break;
  }
  return found.slice(0, limit);
}

export interface JournalWeek extends DateRange {
  workouts: Workout[];
}

const WORKOUTS_PER_READ = 25;

/** A screenful or two of matching workouts, in whole weeks so that each week's totals are complete. */
export async function readWeeks(
  source: WorkoutSource,
  to: LocalDate | undefined,
  weekStart: WeekStart,
  matches: (workout: Workout) => boolean,
): Promise<{ weeks: JournalWeek[]; nextTo?: LocalDate }> {
  const weeks: JournalWeek[] = [];
  let count = 0;
  for await (const batch of source.batches({ to })) {
    for (const workout of batch.filter(matches)) {
      const date = workoutDate(workout);
      const week = weeks.at(-1);
      if (week && date >= week.from) week.workouts.push(workout);
      else if (week && count >= WORKOUTS_PER_READ) return { weeks, nextTo: shiftDays(week.from, -1) };
      else weeks.push({ ...weekOf(date, weekStart), workouts: [workout] });
      count += 1;
    }
  }
  return { weeks };
}
