import { z } from 'zod';
import { toInstant } from '@/core/time';
import type { SyncStore } from '@/stores/syncStore';
import { describeFailure, Offline } from '../api/client';
import type { Devices } from '../devices';
import { ignore } from '../ignore';
import type { Pulse } from '../pulse';
import type { Records } from '../storage/records';
import type { Outbox } from './outbox';
import { createRetryLoop } from './retryLoop';

export const SYNC_LOCK = 'sync';
const CLIP_LOCK = 'clips';
const LAST_SYNC_KEY = 'last-sync';

interface Dependencies {
  devices: Pick<Devices, 'clock' | 'locks' | 'network' | 'system'>;
  pulse: Pulse;
  records: Records;
  store: SyncStore;
  outbox: Outbox;
  syncChanges(): Promise<boolean>;
  uploadClips(): Promise<boolean>;
}

/** Decides when to sync: at launch, after a change, on return, on regained connectivity, and with backoff. */
export function createSyncer({
  devices,
  pulse,
  records,
  store,
  outbox,
  syncChanges,
  uploadClips,
}: Dependencies) {
  const { clock, locks, network, system } = devices;
  /** Null while the syncer is stopped. */
  let unsubscribers: (() => void)[] | null = null;

  function runExclusively(lockName: string, task: () => Promise<boolean>): Promise<boolean> {
    return locks.run(lockName, async () => {
      if (!unsubscribers) return true;
      if (!network.isOnline()) throw new Offline();
      return task();
    });
  }

  async function syncAndRecordTime(): Promise<boolean> {
    const isComplete = await syncChanges();
    const lastSyncAt = toInstant(clock.now());
    store.setState({ lastSyncAt, fault: null });
    await records.writeIfRoom(LAST_SYNC_KEY, lastSyncAt).catch(ignore);
    void clipLoop.run();
    return isComplete;
  }

  function reportFault(error: unknown): never {
    store.setState({ fault: describeFailure(error) });
    throw error;
  }

  // Clips have their own loop, so that a slow upload does not delay workouts and edits.
  const clipLoop = createRetryLoop(clock, () => runExclusively(CLIP_LOCK, uploadClips));
  const changeLoop = createRetryLoop(
    clock,
    () => runExclusively(SYNC_LOCK, syncAndRecordTime).catch(reportFault),
    (isSyncing) => store.setState({ isSyncing }),
  );

  /** Also resends the items that the server rejected. */
  function retryAll(): Promise<void> {
    store.setState({ failures: {} });
    return changeLoop.run();
  }

  function runDueLoops(nowMs: number): void {
    const hasPendingItems = store.getState().waiting.length > 0;
    if (hasPendingItems || system.isVisible()) changeLoop.runIfDue(nowMs);
    if (hasPendingItems) clipLoop.runIfDue(nowMs);
  }

  async function restoreLastSyncTime(): Promise<void> {
    const storedTime = await records.read(LAST_SYNC_KEY, z.string()).catch(ignore);
    store.setState(({ lastSyncAt }) => ({ lastSyncAt: lastSyncAt ?? storedTime ?? null }));
  }

  return {
    run: changeLoop.run,
    retryAll,
    start(): void {
      unsubscribers = [
        pulse.onBeat(runDueLoops),
        outbox.onAdd(changeLoop.run),
        network.onChange(() => network.isOnline() && retryAll()),
        system.onVisibilityChange(() => system.isVisible() && changeLoop.run()),
      ];
      outbox.items().catch(ignore);
      void restoreLastSyncTime();
      void changeLoop.run();
    },
    stop(): void {
      unsubscribers?.forEach((unsubscribe) => unsubscribe());
      unsubscribers = null;
    },
  };
}
