import { createStore } from 'zustand/vanilla';
import type { OutboxItem } from '@/core/contracts/outbox';

export interface SyncFailure {
  message: string;
  /** The server said no, so trying again unasked would only repeat it. */
  isRefusal: boolean;
}

export interface SyncState {
  /** Oldest first. */
  waiting: OutboxItem[];
  sendingIds: string[];
  /** By item id. They are not stored, since every launch tries all items again. */
  failures: Record<string, SyncFailure | undefined>;
  isSyncing: boolean;
  /** Why the last attempt to fetch changes failed. */
  fault: string | null;
  /** Undefined until read from the device; null when this device has never synced. */
  lastSyncAt: string | null | undefined;
}

export const createSyncStore = () =>
  createStore<SyncState>(() => ({
    waiting: [],
    sendingIds: [],
    failures: {},
    isSyncing: false,
    fault: null,
    lastSyncAt: undefined,
  }));
export type SyncStore = ReturnType<typeof createSyncStore>;

export interface SyncProgress {
  state: 'local' | 'syncing' | 'synced' | 'failed';
  failure?: SyncFailure;
}

/** How far some items have come, taken together. */
export function progressOf(
  { waiting, sendingIds, failures }: SyncState,
  matches: (item: OutboxItem) => boolean,
): SyncProgress {
  const items = waiting.filter(matches);
  if (items.length === 0) return { state: 'synced' };
  if (items.some(({ id }) => sendingIds.includes(id))) return { state: 'syncing' };
  const failure = items.map(({ id }) => failures[id]).find(Boolean);
  return failure ? { state: 'failed', failure } : { state: 'local' };
}
