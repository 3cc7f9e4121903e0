import type { Workout } from '@/core/contracts/workout';
import type { Clock } from '../devices/clock';
import { createSignal } from '../signal';
import type { Records } from '../storage/records';
import type { Outbox } from '../sync/outbox';
import { createSampleShelf } from './sampleShelf';
import { createSummaryShelf } from './summaryShelf';

export type Replica = ReturnType<typeof createReplica>;

/** The device's copy of what the server has of one account's workouts. */
export function createReplica(account: Records, outbox: Outbox, clock: Clock) {
  const summaries = createSummaryShelf(account);
  const samples = createSampleShelf(account, clock);
  const changed = createSignal();

  /** Removes all that belongs to deleted workouts, except a deletion that still has to be sent. */
  async function erase(ids: readonly string[]): Promise<void> {
    await outbox.remove((item) => item.kind !== 'delete' && ids.includes(item.subjectId));
    await samples.remove(ids);
    for (const id of ids) await summaries.remove(id);
  }

  return {
    summaries,
    samples,
    erase,
    onChange: changed.listen,
    has: async (id: string) => (await summaries.datesById()).has(id),

    /** Takes the server's word on some workouts. */
    async accept(workouts: readonly Workout[]): Promise<void> {
      for (const workout of workouts) if (!workout.deleted) await summaries.put(workout);
      await erase(workouts.filter((workout) => workout.deleted).map((workout) => workout.id));
      if (workouts.length > 0) changed.emit();
    },

    /** Frees storage, and only of what the server can send again. False when there is no more. */
    makeRoom: async () => (await samples.evictOne()) || summaries.spill(),
  };
}
