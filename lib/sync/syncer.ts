import { z } from 'zod';
import { MINUTE_MS, toInstant } from '@/core/time';
import type { SyncStore } from '@/stores/syncStore';
import { describeFailure, Offline } from '../api/client';
import { backoffMs } from '../backoff';
import type { Devices } from '../devices';
import { hasPassed } from '../devices/clock';
import { ignore } from '../ignore';
import type { Pulse } from '../pulse';
import type { Records } from '../storage/records';
import type { Outbox } from './outbox';

export const SYNC_LOCK = 'sync';
const LAST_SYNC_KEY = 'last-sync';

/** How often an open app looks for changes made elsewhere. */
const IDLE_WAIT_MS = MINUTE_MS;
const SERVER_RETRY = { firstMs: 2000, longestMs: 5 * MINUTE_MS };
/** A network can come back without the system saying so, and asking costs the server nothing. */
const CONNECTION_RETRY = { firstMs: 2000, longestMs: 20_000 };

interface Parts {
  devices: Pick<Devices, 'clock' | 'locks' | 'network' | 'system'>;
  pulse: Pulse;
  records: Records;
  store: SyncStore;
  outbox: Outbox;
  round(): Promise<boolean>;
}

/** Decides when to sync: at launch, after a change, on return, on regained connectivity, and with backoff. */
export function createSyncer({
  devices: { clock, locks, network, system },
  pulse,
  records,
  store,
  outbox,
  round,
}: Parts) {
  let stops: (() => void)[] | null = null;
  let running: Promise<void> | null = null;
  let isWanted = false;
  let failures = 0;
  let wait = { sinceMs: 0, forMs: 0 };

  async function runRound(): Promise<void> {
    let retry: typeof SERVER_RETRY | null = SERVER_RETRY;
    try {
      if (!network.isOnline()) throw new Offline();
      if (await round()) retry = null;
      const lastSyncAt = toInstant(clock.now());
      store.setState({ lastSyncAt, fault: null });
      await records.writeIfRoom(LAST_SYNC_KEY, lastSyncAt).catch(ignore);
    } catch (error) {
      if (error instanceof Offline) retry = CONNECTION_RETRY;
      store.setState({ fault: describeFailure(error) });
    }
    wait = { sinceMs: clock.now(), forMs: retry ? backoffMs(failures, retry) : IDLE_WAIT_MS };
    failures = retry ? failures + 1 : 0;
  }

  async function runWhileWanted(): Promise<void> {
    store.setState({ isSyncing: true });
    while (isWanted && stops) {
      isWanted = false;
      await locks.run(SYNC_LOCK, runRound);
    }
    running = null;
    store.setState({ isSyncing: false });
  }

  /** Never rejects. A call during a round makes one more round follow. */
  function run(): Promise<void> {
    if (!stops) return Promise.resolve();
    isWanted = true;
    return (running ??= runWhileWanted());
  }

  /** Also sends again what the server refused. */
  function retryAll(): Promise<void> {
    store.setState({ failures: {} });
    return run();
  }

  function step(nowMs: number): void {
    const isWorthIt = system.isVisible() || store.getState().waiting.length > 0;
    if (!running && isWorthIt && hasPassed(wait.forMs, wait.sinceMs, nowMs)) void run();
  }

  return {
    run,
    retryAll,

    start(): void {
      stops = [
        pulse.onBeat(step),
        outbox.onAdd(run),
        network.onChange(() => network.isOnline() && retryAll()),
        system.onVisibilityChange(() => system.isVisible() && run()),
      ];
      outbox.items().catch(ignore);
      void records
        .read(LAST_SYNC_KEY, z.string())
        .catch(ignore)
        .then((stored) => store.setState(({ lastSyncAt }) => ({ lastSyncAt: lastSyncAt ?? stored ?? null })));
      void run();
    },

    stop(): void {
      stops?.forEach((stop) => stop());
      stops = null;
    },
  };
}
