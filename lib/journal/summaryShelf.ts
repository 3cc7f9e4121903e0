import { z } from 'zod';
import { workoutSchema, type Workout } from '@/core/contracts/workout';
import { workoutDate, type LocalDate } from '@/core/time';
import { loadOnce } from '../storage/loadOnce';
import type { Records } from '../storage/records';

/** A summary is stored as its values in this order, which halves its size. The order is part of format 1. */
const FIELDS = [
  ...['id', 'user_id', 'club_id', 'club_name', 'trainer_name', 'source', 'kind', 'live_session_id'],
  ...['started_at', 'ended_at', 'utc_offset_min', 'title', 'notes', 'biometrics', 'deleted'],
  ...['duration_s', 'avg_hr', 'max_hr', 'calories', 'effort_points', 'zone_s', 'distance_m'],
  'route_duration_s',
] as const satisfies (keyof Workout)[];

const storedSchema = z
  .array(z.unknown())
  .transform((values): unknown => Object.fromEntries(FIELDS.map((field, index) => [field, values[index]])))
  .pipe(workoutSchema);

const serialiseSummary = (workout: Workout) => FIELDS.map((field) => workout[field]);

const CURSOR_KEY = 'cursor';
const SPILL_COUNT = 50;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/**
 * The summaries as the server last gave them, and the feed cursor that they are complete up to.
 * Keys carry the date, so the keys alone are the index and a screen reads only its own days.
 */
export function createSummaryShelf(account: Records) {
  const records = account.within('workouts');
  const inMemory = new Map<string, Workout>();
  const index = loadOnce(async () => {
    const dates = new Map<string, LocalDate>();
    for (const key of await records.keys()) dates.set(key.slice(DATE_LENGTH + 1), key.slice(0, DATE_LENGTH));
    for (const workout of inMemory.values()) dates.set(workout.id, workoutDate(workout));
    return dates;
  });
  /** Set once some summaries are in memory only: the stored cursor would then skip them next launch. */
  let memoryCursor: { value?: string } | null = null;
  /** The summaries whose current version is in memory only. */
  const unpersistedIds = new Set<string>();
  let isDamaged = false;

  const keyOf = (workout: Workout) => `${workoutDate(workout)}/${workout.id}`;

  async function stopStoringCursor(): Promise<void> {
    memoryCursor ??= { value: await account.read(CURSOR_KEY, z.string()) };
    await account.remove([CURSOR_KEY]);
  }

  async function read(ids: readonly string[]): Promise<Workout[]> {
    const dates = await index.get();
    const unread = ids.filter((id) => dates.has(id) && !inMemory.has(id));
    const stored = await records.readMany(
      unread.map((id) => `${dates.get(id)}/${id}`),
      storedSchema,
    );
    unread.forEach((id, position) => {
      // Sync may have changed or removed it during the read.
      if (!dates.has(id) || inMemory.has(id)) return;
      const workout = stored[position];
      if (workout) inMemory.set(id, workout);
      else isDamaged = true;
    });
    return ids.flatMap((id) => inMemory.get(id) ?? []);
  }

  return {
    read,
    datesById: (): Promise<ReadonlyMap<string, LocalDate>> => index.get(),

    async put(workout: Workout): Promise<void> {
      await records.write(keyOf(workout), serialiseSummary(workout)).catch(() => {
        unpersistedIds.add(workout.id);
        return stopStoringCursor();
      });
      inMemory.set(workout.id, workout);
      (await index.get()).set(workout.id, workoutDate(workout));
    },

    async remove(id: string): Promise<void> {
      const dates = await index.get();
      if (dates.has(id)) await records.remove([`${dates.get(id)}/${id}`]);
      dates.delete(id);
      inMemory.delete(id);
    },

    /** Where the change feed goes on. After an unreadable summary it starts over, which repairs it. */
    async takeCursor(): Promise<string | undefined> {
      if (isDamaged) return void (isDamaged = false);
      return memoryCursor ? memoryCursor.value : account.read(CURSOR_KEY, z.string());
    },

    async keepCursor(value: string): Promise<void> {
      if (!memoryCursor) await account.writeIfRoom(CURSOR_KEY, value).catch(stopStoringCursor);
      if (memoryCursor) memoryCursor = { value };
    },

    /** Writes the memory-only summaries and then the cursor. Rejects while the storage is still full. */
    async persistPending(): Promise<void> {
      if (memoryCursor?.value === undefined) return;
      for (const id of unpersistedIds) {
        const workout = inMemory.get(id);
        if (workout) await records.writeIfRoom(keyOf(workout), serialiseSummary(workout));
        unpersistedIds.delete(id);
      }
      await account.writeIfRoom(CURSOR_KEY, memoryCursor.value);
      // A concurrent `spill` may have added ids during that write.
      if (unpersistedIds.size === 0) memoryCursor = null;
    },

    /** The last way to make room: moves the oldest summaries to memory. The server still has them. */
    async spill(): Promise<boolean> {
      const oldest = (await records.keys()).sort().slice(0, SPILL_COUNT);
      if (oldest.length === 0) return false;
      for (const workout of await read(oldest.map((key) => key.slice(DATE_LENGTH + 1))))
        unpersistedIds.add(workout.id);
      await stopStoringCursor();
      await records.remove(oldest);
      return true;
    },

    onChangeElsewhere: (listener: () => void) =>
      records.onChangeElsewhere((key) => {
        inMemory.delete(key.slice(DATE_LENGTH + 1));
        index.forget();
        listener();
      }),
  };
}
