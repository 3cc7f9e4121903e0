import type { OutboxItem } from '@/core/contracts/outbox';
import { Refusal } from '@/core/refusal';
import type { SyncFailure, SyncStore } from '@/stores/syncStore';
import { describeFailure, Offline } from '../api/client';
import { pullChanges } from './changeFeed';
import { deliver } from './deliver';
import type { Outbox } from './outbox';

type Parts = Parameters<typeof deliver>[0] & { outbox: Outbox; store: SyncStore };

/** Whether nothing that has to arrive before the item is still waiting. */
async function isDue({ outbox, replica, store }: Parts, item: OutboxItem): Promise<boolean> {
  const queue = (await outbox.items()).filter(({ subjectId }) => subjectId === item.subjectId);
  if (!queue.some(({ id }) => id === item.id) || store.getState().failures[item.id]?.isRefusal) return false;
  if (queue.some(({ kind }) => kind === 'delete')) return item.kind === 'delete';
  if (item.kind === 'clip') return replica.has(item.subjectId);
  return queue.find(({ kind }) => kind !== 'clip')?.id === item.id;
}

/** False when an item failed in a way that may pass. Rejects when there is no connection. */
async function push(parts: Parts, which: (item: OutboxItem) => boolean): Promise<boolean> {
  const { outbox, store } = parts;
  let isClear = true;
  for (const item of (await outbox.items()).filter(which)) {
    if (!(await isDue(parts, item))) continue;
    let failure: SyncFailure | undefined;
    store.setState({ sendingId: item.id });
    try {
      await deliver(parts, item);
      await outbox.remove(({ id }) => id === item.id);
    } catch (error) {
      if (error instanceof Offline) throw error;
      failure = { message: describeFailure(error), isRefusal: error instanceof Refusal };
      isClear &&= failure.isRefusal;
    } finally {
      store.setState(({ failures }) => ({ sendingId: null, failures: { ...failures, [item.id]: failure } }));
    }
  }
  return isClear;
}

/** Sends, fetches, and sends clips last since they are slow. False when something is worth another try. */
export async function syncRound(parts: Parts): Promise<boolean> {
  const sentChanges = await push(parts, (item) => item.kind !== 'clip');
  await pullChanges(parts.call, parts.replica);
  const sentClips = await push(parts, (item) => item.kind === 'clip');
  return sentChanges && sentClips;
}
