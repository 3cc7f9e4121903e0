import type { OutboxItem } from '@/core/contracts/outbox';
import { ROUTES } from '@/core/contracts/routes';
import { Refusal } from '@/core/refusal';
import type { SyncFailure, SyncStore } from '@/stores/syncStore';
import { describeFailure, Offline } from '../api/client';
import { pullChanges } from './changeFeed';
import { deliver } from './deliver';
import type { Outbox } from './outbox';

type SyncContext = Parameters<typeof deliver>[0] & { outbox: Outbox; store: SyncStore };

/** Whether nothing that has to arrive before the item is still waiting. */
async function isDue({ outbox, replica, store }: SyncContext, item: OutboxItem): Promise<boolean> {
  const queue = (await outbox.items()).filter(({ subjectId }) => subjectId === item.subjectId);
  if (!queue.some(({ id }) => id === item.id) || store.getState().failures[item.id]?.isRefusal) return false;
  if (queue.some(({ kind }) => kind === 'delete')) return item.kind === 'delete';
  if (item.kind === 'clip') return replica.has(item.subjectId);
  return queue.find(({ kind }) => kind !== 'clip')?.id === item.id;
}

/** Returns the failure, if any. Throws `Offline` when the server is unreachable for every request. */
async function sendItem(context: SyncContext, item: OutboxItem): Promise<SyncFailure | undefined> {
  try {
    await deliver(context, item);
    await context.outbox.remove(({ id }) => id === item.id);
  } catch (error) {
    // A proxy can reset one large request while smaller ones succeed.
    if (error instanceof Offline) await context.call(ROUTES.health, {});
    return { message: describeFailure(error), isRefusal: error instanceof Refusal };
  }
}

/** Sends the due items that match `filter`. Returns false if one of them should be retried. */
async function pushItems(context: SyncContext, filter: (item: OutboxItem) => boolean): Promise<boolean> {
  const { outbox, store } = context;
  let isComplete = true;
  for (const item of (await outbox.items()).filter(filter)) {
    if (!(await isDue(context, item))) continue;
    let failure: SyncFailure | undefined;
    store.setState(({ sendingIds }) => ({ sendingIds: [...sendingIds, item.id] }));
    try {
      failure = await sendItem(context, item);
      if (failure && !failure.isRefusal) isComplete = false;
    } finally {
      store.setState(({ sendingIds, failures }) => ({
        sendingIds: sendingIds.filter((id) => id !== item.id),
        failures: { ...failures, [item.id]: failure },
      }));
    }
  }
  return isComplete;
}

/** Without its upload item, a workout's edits, clips and samples could never be sent or removed. */
async function removeCorruptItems({ outbox, replica }: SyncContext): Promise<void> {
  for (const id of outbox.getCorruptIds()) {
    if (!(await replica.has(id))) await replica.erase([id]);
    await outbox.removeCorruptItem(id);
  }
}

/** Sends every item except clips, then pulls the change feed. Returns false if an item should be retried. */
export async function syncChanges(context: SyncContext): Promise<boolean> {
  const isComplete = await pushItems(context, (item) => item.kind !== 'clip');
  await pullChanges(context.call, context.replica);
  await removeCorruptItems(context);
  return isComplete;
}

/** Returns false if a clip should be retried. */
export function uploadClips(context: SyncContext): Promise<boolean> {
  return pushItems(context, (item) => item.kind === 'clip');
}
