import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '@/core/contracts/outbox';
import { progressOf, type SyncState } from '@/stores/syncStore';
import { useSignedIn } from './useServices';

export const useSyncState = <Part>(pick: (state: SyncState) => Part) =>
  useStore(useSignedIn().data.sync.store, useShallow(pick));

export const useProgress = (matches: (item: OutboxItem) => boolean) =>
  useSyncState((state) => progressOf(state, matches));

/** A workout's `sync_state`. Its clips have their own. */
export const useWorkoutProgress = (id: string) =>
  useProgress((item) => item.subjectId === id && item.kind !== 'clip');

/** While true, an empty journal may only mean that the history has not arrived yet. */
export const useIsFirstSync = () =>
  useSyncState(({ isSyncing, lastSyncAt, fault }) => isSyncing && !lastSyncAt && !fault);
