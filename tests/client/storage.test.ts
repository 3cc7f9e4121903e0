import { getAdapter } from 'axios';
import { expect } from 'vitest';
import { DAY_MS } from '@/core/time';
import { generateUpload, RUN } from '@/dev/demo/workouts';
import { seededRandom } from '@/dev/random';
import { stubResponse, test } from '../support/clientSuite';
import { test as testWithServer } from '../support/serverSuite';
import { flushPromises, TestDevice } from '../support/TestDevice';
import { buildUpload, DEFAULT_BIOMETRICS } from '../support/workouts';

/** The quota of localStorage, which is below the 6 MB default of AsyncStorage on Android. */
const BROWSER_QUOTA_CHARS = 5_000_000;
const ANDROID_ROW_LIMIT_CHARS = 2_000_000;

function generateRun(minutes, dayIndex) {
  const startMs = Date.parse('2026-01-01') + dayIndex * DAY_MS;
  return generateUpload(
    { ...RUN, minutes },
    { startMs, utc_offset_min: 0, biometrics: DEFAULT_BIOMETRICS, random: seededRandom(dayIndex) },
  );
}

testWithServer.for([
  [60, 60],
  [1, 1440],
])(
  '%i offline GPS workouts of %i minutes fit the storage limits and sync',
  async ([workoutCount, minutes], { server, user }) => {
    const device = await new TestDevice({
      network: { origin: server.origin, transport: getAdapter('http') },
    }).launch();
    device.storageLimitChars = BROWSER_QUOTA_CHARS;
    await device.signIn(server, user);
    await device.setOnline(false);
    for (let index = 0; index < workoutCount; index++) await device.saveWorkout(generateRun(minutes, index));
    const savedWorkouts = await device.listWorkouts();

    expect(device.syncState.waiting).toHaveLength(workoutCount);
    expect(Math.max(...[...device.storageRows.values()].map((value) => value.length))).toBeLessThan(
      ANDROID_ROW_LIMIT_CHARS,
    );
    await device.launch();
    await device.setOnline(true);
    expect((await user.fetchBody('GET', '/workouts')).workouts).toEqual(savedWorkouts);
  },
);

test('samples are fetched once and then read from the cache', async ({ device, user }) => {
  const { id } = await user.fetchBody('POST', '/workouts', buildUpload());
  await device.accountData.journal.streams(id);
  await flushPromises();
  expect((await device.accountData.journal.streams(id)).hr_samples).toHaveLength(600);
  expect(device.requests).toEqual([`GET /workouts/${id}`]);
});

test('a full storage evicts synced samples and keeps unsynced ones', async ({ device }) => {
  const syncedId = await device.saveWorkout(generateRun(60, 0));
  await device.setOnline(false);
  const unsyncedId = await device.saveWorkout(generateRun(60, 1));
  device.storageLimitChars = device.countStoredChars();
  const newestId = await device.saveWorkout(generateRun(30, 2));

  const chunkCounts = [syncedId, unsyncedId, newestId].map(
    (id) => device.findStorageKeys(`samples/${id}`).length,
  );
  expect(chunkCounts).toEqual([0, 1, 1]);
});

test('a history that exceeds the storage is still listed completely', async ({ device, user }) => {
  device.storageLimitChars = 10_000;
  for (let count = 0; count < 100; count++)
    await user.fetchBody('POST', '/workouts', buildUpload({ durationS: 1 }));
  await device.accountData.sync.run();
  await device.launch();
  await device.waitForSync();
  expect(await device.listWorkouts()).toHaveLength(100);
});

test('a corrupt outbox entry loses only its own workout', async ({ device, memoryApi }) => {
  await device.setOnline(false);
  const corruptId = await device.saveWorkout(buildUpload());
  const intactId = await device.saveWorkout(buildUpload());
  device.storageRows.set(device.findStorageKeys(`outbox/${corruptId}`)[0], '1:{"kind":');
  await device.launch();
  await device.setOnline(true);
  expect([...memoryApi.state.workouts.keys()]).toEqual([intactId]);
});

test('a corrupt summary is fetched again by the next sync', async ({ device }) => {
  await device.saveWorkout(buildUpload());
  await device.saveWorkout(buildUpload());
  device.storageRows.set(device.findStorageKeys('/workouts/')[0], 'corrupt');
  await device.launch();
  expect(await device.listWorkouts()).toHaveLength(1);
  await device.accountData.sync.run();
  expect(await device.listWorkouts()).toHaveLength(2);
});

test('summaries evicted by a temporary write failure are stored again by the next sync', async ({
  device,
}) => {
  for (let count = 0; count < 3; count++) await device.saveWorkout(buildUpload());
  device.storageLimitChars = 0;
  await device.startRecording();
  device.storageLimitChars = Infinity;
  await device.accountData.sync.run();
  await device.setOnline(false);
  await device.launch();
  expect(await device.listWorkouts()).toHaveLength(3);
});

test('a workout with corrupt samples uploads with its correct duration', async ({ device }) => {
  await device.setOnline(false);
  const id = await device.saveWorkout(buildUpload({ pauses: [{ from_ms: 0, to_ms: 300_000 }] }));
  device.storageRows.set(device.findStorageKeys(`samples/${id}`)[0], 'corrupt');
  await device.setOnline(true);
  expect(await device.listWorkouts()).toMatchObject([{ duration_s: 300 }]);
});

test('the edits of a corrupt upload item do not stay in the outbox', async ({ device }) => {
  await device.setOnline(false);
  const id = await device.saveWorkout(buildUpload());
  await device.accountData.journal.edit(id, { title: 'Edited' });
  device.storageRows.set(device.findStorageKeys(`outbox/${id}`)[0], 'corrupt');
  await device.launch();
  await device.setOnline(true);
  expect(device.findStorageKeys('outbox')).toEqual([]);
});

test('streams that span several chunks are read back unchanged', async ({ device }) => {
  const upload = buildUpload({ durationS: 9000, pauses: [{ from_ms: 100, to_ms: 900 }] });
  await device.saveWorkout(upload);
  expect(upload).toMatchObject(await device.accountData.journal.streams(upload.id));
});

test('a workout saved again over its corrupt outbox item is kept until it uploads', async ({ device }) => {
  const upload = buildUpload();
  await device.setOnline(false);
  await device.saveWorkout(upload);
  device.storageRows.set(device.findStorageKeys(`outbox/${upload.id}`)[0], 'corrupt');
  await device.launch();
  await device.saveWorkout(upload);
  stubResponse(device, (request) => request.url === '/workouts', 503, {});
  await device.setOnline(true);
  expect(await device.listWorkouts()).toMatchObject([{ id: upload.id }]);
});
