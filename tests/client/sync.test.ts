import { describe, expect } from 'vitest';
import { ROUTES } from '@/core/contracts/routes';

import { progressOf } from '@/stores/syncStore';
import { stubResponse, test } from '../support/clientSuite';
import { buildFitnessTest, buildUpload } from '../support/workouts';

const isUpload = (request) => request.url === '/workouts';
const getProgress = (device, workoutId) =>
  progressOf(device.syncState, (item) => item.subjectId === workoutId);

test('a workout saved offline goes from local through syncing to synced', async ({ device, memoryApi }) => {
  await device.setOnline(false);
  const id = await device.saveWorkout(buildUpload());
  const observedStates = new Set();
  device.accountData.sync.store.subscribe(() => observedStates.add(getProgress(device, id).state));
  memoryApi.modes.latencyMs = 1;
  await device.setOnline(true);
  expect([...observedStates]).toEqual(['local', 'syncing', 'synced']);
});

test('a connection error leaves an item local', async ({ device, memoryApi }) => {
  memoryApi.modes.isOffline = true;
  const id = await device.saveWorkout(buildUpload());
  expect(getProgress(device, id).state).toBe('local');
});

const TRIGGERS = {
  'at launch': (device) => device.launch(),
  'on return to the foreground': (device) => device.setVisible(true),
  'within 20 s without a connectivity event': (device) => device.advanceSeconds(20),
};

test.for(Object.keys(TRIGGERS))('a pending item uploads %s', async (trigger, { device, memoryApi }) => {
  memoryApi.modes.isOffline = true;
  const id = await device.saveWorkout(buildUpload());
  await device.advanceSeconds(600);
  memoryApi.modes.isOffline = false;
  await TRIGGERS[trigger](device);
  await device.waitForSync();
  expect([...memoryApi.state.workouts.keys()]).toEqual([id]);
});

test.for([
  ['429', 429, { message: 'Too many requests' }],
  ['503', 503, { message: 'Unavailable' }],
  ["a captive portal's 200", 200, '<html>Log in to the Wi-Fi</html>'],
])('%s fails the item, which then retries automatically', async ([, status, body], { device }) => {
  const removeStub = stubResponse(device, isUpload, status, body);
  const id = await device.saveWorkout(buildUpload());
  expect(getProgress(device, id).state).toBe('failed');
  removeStub();
  await device.advanceSeconds(2);
  expect(getProgress(device, id).state).toBe('synced');
});

test('retries back off exponentially', async ({ device }) => {
  stubResponse(device, isUpload, 500, {});
  await device.saveWorkout(buildUpload());
  await device.advanceSeconds(300);
  expect(device.requests.filter((request) => request === 'POST /workouts')).toHaveLength(8);
});

test("a 403 fails the item with the server's message until a manual retry", async ({ device, memoryApi }) => {
  memoryApi.modes.isForbidding = true;
  const id = await device.saveWorkout(buildUpload());
  memoryApi.modes.isForbidding = false;
  await device.advanceSeconds(300);
  expect(getProgress(device, id).failure.message).toBe('You are not allowed to do this');
  await device.accountData.sync.retryAll();
  expect(getProgress(device, id).state).toBe('synced');
});

test.for([400, 500])('an item that gets %i does not block later items', async (status, { device }) => {
  stubResponse(device, (request) => request.data?.includes('Rejected'), status, { message: 'Invalid' });
  await device.saveWorkout(buildUpload({ title: 'Rejected' }));
  const laterId = await device.saveWorkout(buildUpload());
  expect(getProgress(device, laterId).state).toBe('synced');
});

test('an offline title edit merges with a notes edit from another device', async ({ device, user }) => {
  const id = await device.saveWorkout(buildUpload());
  await device.setOnline(false);
  await device.accountData.journal.edit(id, { title: 'Local title' });
  await user.fetchBody('PATCH', `/workouts/${id}`, { notes: 'Remote notes' });
  await device.setOnline(true);
  expect(await device.listWorkouts()).toMatchObject([{ title: 'Local title', notes: 'Remote notes' }]);
});

test('a sync without changes is one request', async ({ device }) => {
  await device.accountData.sync.run();
  expect(device.requests).toEqual(['GET /workouts/changes']);
});

test('a history longer than one page of the feed arrives completely', async ({ device, user }) => {
  for (let count = 0; count < 450; count++)
    await user.fetchBody('POST', '/workouts', buildUpload({ durationS: 1 }));
  await device.accountData.sync.run();
  expect(await device.listWorkouts()).toHaveLength(450);
});

test('a fitness test saved offline syncs through the outbox', async ({ device, user }) => {
  await device.setOnline(false);
  await device.accountData.tests.add(buildFitnessTest());
  await device.setOnline(true);
  expect((await user.fetchBody('GET', '/tests')).tests).toHaveLength(1);
});

test('five concurrent 401 responses cause one refresh', async ({ device, memoryApi }) => {
  memoryApi.state.accessTokens.clear();
  await Promise.all(Array.from({ length: 5 }, () => device.accountData.api.call(ROUTES.readProfile, {})));
  expect(device.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
});

describe('a clip of a running workout', () => {
  async function startRecordingWithClip(device) {
    await device.startRecording();
    await device.recordClip();
    await device.advanceSeconds(60);
  }

  test('uploads after its workout', async ({ device }) => {
    await startRecordingWithClip(device);
    await device.recorder.stop();
    await expect.poll(() => device.syncState.waiting).toEqual([]);
    expect(device.requests.filter((request) => request.startsWith('POST'))).toEqual([
      'POST /workouts',
      'POST /clips',
    ]);
  });

  test('does not delay a later workout while it uploads', async ({ device }) => {
    const { transport } = device.network;
    device.network.transport = (request) =>
      request.url === '/clips' ? new Promise(() => {}) : transport(request);
    await startRecordingWithClip(device);
    await device.recorder.stop();
    await expect.poll(() => device.requests).toContain('POST /clips');
    const laterId = await device.saveWorkout(buildUpload());
    expect(getProgress(device, laterId).state).toBe('synced');
  });

  test('is removed when the workout is discarded', async ({ device }) => {
    await startRecordingWithClip(device);
    await device.recorder.discard();
    expect({ outbox: device.syncState.waiting, fileCount: device.clipFiles.size }).toEqual({
      outbox: [],
      fileCount: 0,
    });
  });
});

test('an item whose connection is always reset does not block later items', async ({ device }) => {
  const { transport } = device.network;
  device.network.transport = (request) =>
    request.data?.includes('Oversized') ? Promise.reject(new Error('ECONNRESET')) : transport(request);
  await device.saveWorkout(buildUpload({ title: 'Oversized' }));
  const laterId = await device.saveWorkout(buildUpload());
  expect(getProgress(device, laterId).state).toBe('synced');
});

test('time offline does not lengthen the backoff of the first server error', async ({ device }) => {
  await device.setOnline(false);
  const id = await device.saveWorkout(buildUpload());
  await device.advanceSeconds(300);
  const removeStub = stubResponse(device, isUpload, 503, {});
  await device.setOnline(true);
  removeStub();
  await device.advanceSeconds(2);
  expect(getProgress(device, id).state).toBe('synced');
});
