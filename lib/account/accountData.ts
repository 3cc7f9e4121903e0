import type { WorkoutUpload } from '@/core/contracts/workout';
import { summarise, type ClubSetting } from '@/core/workout';
import { createSyncStore } from '@/stores/syncStore';
import type { ApiCall } from '../api/client';
import { createSignedInApi } from '../api/signedInApi';
import type { Devices } from '../devices';
import { createTestHistory } from '../fitness/testHistory';
import { ignore } from '../ignore';
import { createJournal } from '../journal/journal';
import { createReplica } from '../journal/replica';
import { createMemberSources } from '../journal/source';
import type { Pulse } from '../pulse';
import { createSignal } from '../signal';
import type { Records } from '../storage/records';
import { uploadWorkout } from '../sync/deliver';
import { createOutbox } from '../sync/outbox';
import { syncChanges, uploadClips } from '../sync/round';
import { createSyncer } from '../sync/syncer';
import { SAVE_LOCK } from './clearCaches';
import type { Session } from './session';

interface Parts {
  devices: Devices;
  pulse: Pulse;
  records: Records;
  send: ApiCall;
  session: Session;
}

export type AccountData = ReturnType<typeof createAccountData>;

/** All that the device keeps for one account. It can take work while closed, and syncs while open. */
export function createAccountData(
  { devices, pulse, records: allRecords, send, session }: Parts,
  accountId: string,
) {
  const records = allRecords.within('accounts').within(accountId);
  const api = createSignedInApi(devices, send, accountId, () => void session.signOut({ wasRefused: true }));
  const { call } = api;
  const store = createSyncStore();
  const outbox = createOutbox(records.within('outbox'), store, devices.clipFiles);
  const replica = createReplica(records, outbox, devices.clock);
  const journal = createJournal(replica, outbox, call, devices.system);
  const tests = createTestHistory(records.within('tests'), outbox, accountId);
  const syncContext = { call, replica, tests, outbox, store, clipFiles: devices.clipFiles };
  const syncer = createSyncer({
    devices,
    pulse,
    records,
    store,
    outbox,
    syncChanges: () => syncChanges(syncContext),
    uploadClips: () => uploadClips(syncContext),
  });

  const changed = createSignal();
  replica.onChange(changed.emit);
  store.subscribe((now, before) => now.waiting !== before.waiting && changed.emit());

  return {
    accountId,
    api,
    records,
    outbox,
    journal,
    /** A member's workouts, for their trainers. */
    journalOf: createMemberSources(call),
    tests,
    sync: { store, run: syncer.run, retryAll: syncer.retryAll },
    /** Workouts, tests or waiting items have changed. */
    onChange: changed.listen,
    makeRoom: replica.makeRoom,

    /** Rejects only when neither the device nor the server can take the workout. */
    async saveWorkout(upload: WorkoutUpload, club: ClubSetting | null): Promise<void> {
      const { workout, streams } = summarise(upload, accountId, club);
      await devices.locks
        .run(SAVE_LOCK, () => journal.add(workout, streams))
        .catch(async () => {
          await replica.accept([await uploadWorkout(call, workout, streams)]);
          await replica.samples.markSynced(workout.id).catch(ignore);
        });
    },

    /** Starts syncing. The returned function ends that, and every request under way. */
    open(): () => void {
      const stops = [
        syncer.stop,
        api.close,
        replica.summaries.onChangeElsewhere(changed.emit),
        records.within('outbox').onChangeElsewhere(() => void outbox.reload().catch(ignore)),
      ];
      syncer.start();
      return () => stops.forEach((stop) => stop());
    },
  };
}
