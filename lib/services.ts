import { createBoardStore } from '@/stores/boardStore';
import { createAccountData, type AccountData } from './account/accountData';
import { createSession } from './account/session';
import { createApiCall } from './api/client';
import type { Devices } from './devices';
import { ignore } from './ignore';
import { createPreferences } from './preferences';
import { createPulse } from './pulse';
import { broadcastClubWorkouts } from './recording/broadcast';
import { createRecorder } from './recording/recorder';
import { createSensorLink } from './recording/sensorLink';
import { buzzOnZoneChanges } from './recording/zoneBuzz';
import { createRecords } from './storage/records';

export type Services = ReturnType<typeof createServices>;

/** The whole app but its screens. It starts at once, since a phone can launch it without any. */
export function createServices(devices: Devices) {
  let signedIn: { data: AccountData; stops: (() => void)[] } | undefined;

  const records = createRecords(devices.storage, async () => (await signedIn?.data.makeRoom()) ?? false);
  const send = createApiCall(devices.network);
  const pulse = createPulse(devices);
  const preferences = createPreferences(records);
  const session = createSession(devices, records, send);
  const sensor = createSensorLink(devices, records, pulse);
  const board = createBoardStore();

  /** For anyone but the member who is signed in, it is closed: it takes work and sends nothing. */
  const dataOf = (accountId: string) =>
    signedIn?.data.accountId === accountId
      ? signedIn.data
      : createAccountData({ devices, pulse, records, send, session }, accountId);

  const sessionRestored = preferences.restore().then(session.restore);
  const recorder = createRecorder({
    devices,
    pulse,
    sensor,
    logs: records.within('recording'),
    async onFinish({ accountId, club }, upload) {
      await sessionRestored;
      const data = dataOf(accountId);
      await data.saveWorkout(upload, club);
      // Its owner may have signed in while it was being saved.
      if (signedIn?.data !== data) await signedIn?.data.outbox.reload();
    },
    onDiscard: ({ accountId, id }) => dataOf(accountId).outbox.remove((item) => item.subjectId === id),
  });
  buzzOnZoneChanges(recorder, sensor, preferences, devices.system);

  /** A recording outlasts its owner's sign-in, but ends when someone else signs in. */
  async function finishOthersRecording(): Promise<void> {
    const owner = recorder.store.getState().workout?.accountId;
    if (signedIn && owner && owner !== signedIn.data.accountId) await recorder.finishWithoutIdleTime();
  }

  session.store.subscribe(({ account }) => {
    if (account?.id === signedIn?.data.accountId) return;
    signedIn?.stops.forEach((stop) => stop());
    if (signedIn) devices.reminders.set(null).catch(ignore);
    signedIn = account ? { data: dataOf(account.id), stops: [] } : undefined;
    if (!signedIn) return;
    void finishOthersRecording();
    const socket = { network: devices.network, pulse, api: signedIn.data.api, board };
    signedIn.stops = [signedIn.data.open(), broadcastClubWorkouts(socket, recorder, sensor)];
  });

  const ready = Promise.all([sessionRestored, sensor.restore(), recorder.restored]).then(
    finishOthersRecording,
  );
  return { devices, send, pulse, preferences, session, sensor, recorder, board, dataOf, ready };
}
