import { isWithin } from '@/core/calendar';
import type { OutboxItem } from '@/core/contracts/outbox';
import type { Streams, Workout, WorkoutEdit } from '@/core/contracts/workout';
import { workoutDate } from '@/core/time';
import { newestFirst } from '@/core/workout';
import type { ApiCall } from '../api/client';
import type { System } from '../devices/system';
import { ignore } from '../ignore';
import type { Outbox } from '../sync/outbox';
import type { Replica } from './replica';
import { fetchDetail, type WorkoutSource } from './source';

interface Journal extends WorkoutSource {
  /** Adding a workout again changes nothing. */
  add(workout: Workout, streams: Streams): Promise<void>;
  edit(id: string, edit: WorkoutEdit): Promise<void>;
  remove(id: string): Promise<void>;
}

/** The member's own workouts as they see them: the server's copy, with all that waits laid over it. */
export function createJournal(replica: Replica, outbox: Outbox, call: ApiCall, system: System): Journal {
  async function read(ids: readonly string[], waiting: readonly OutboxItem[]): Promise<Workout[]> {
    const shown = new Map((await replica.summaries.read(ids)).map((workout) => [workout.id, workout]));
    for (const item of waiting) {
      const workout = shown.get(item.subjectId);
      if (item.kind === 'upload' && !workout && ids.includes(item.subjectId))
        shown.set(item.subjectId, item.workout);
      else if (item.kind === 'edit' && workout) shown.set(workout.id, { ...workout, ...item.edit });
      else if (item.kind === 'delete') shown.delete(item.subjectId);
    }
    return newestFirst([...shown.values()]);
  }

  return {
    async *batches(range) {
      // The outbox is read first: sync adds to the replica before it takes from the outbox.
      const waiting = await outbox.items();
      const idsByMonth = new Map<string, string[]>();
      const file = (date: string, id: string) => {
        if (!isWithin(date, range)) return;
        const month = date.slice(0, 7);
        if (!idsByMonth.get(month)?.push(id)) idsByMonth.set(month, [id]);
      };
      (await replica.summaries.datesById()).forEach(file);
      for (const item of waiting) if (item.kind === 'upload') file(workoutDate(item.workout), item.subjectId);
      for (const month of [...idsByMonth.keys()].sort().reverse())
        yield read(idsByMonth.get(month)!, waiting);
    },

    summary: async (id) => (await read([id], await outbox.items()))[0] ?? null,

    readStoredCurve: replica.samples.readCurve,

    async streams(id) {
      const isUnsynced = (await outbox.items()).some((item) => item.id === id);
      const kept = await replica.samples.read(id);
      if (kept.isWhole || isUnsynced) return kept.streams;
      const detail = await fetchDetail(call, id);
      replica.samples.cache(id, detail).catch(ignore);
      return detail;
    },

    async add(workout, streams) {
      const { id } = workout;
      const isWaiting = (await outbox.items()).some((item) => item.subjectId === id && item.kind !== 'clip');
      if (isWaiting || (await replica.has(id))) return;
      await replica.samples.keepUnsynced(id, streams);
      await outbox.add({ kind: 'upload', id, subjectId: id, workout, pauses: streams.pauses });
    },

    edit: (subjectId, edit) => outbox.add({ kind: 'edit', id: system.newId(), subjectId, edit }),

    async remove(subjectId) {
      // Sent even for a workout that seems unsynced: its upload may have arrived, or still may.
      await outbox.add({ kind: 'delete', id: system.newId(), subjectId });
      await replica.erase([subjectId]);
    },
  };
}
