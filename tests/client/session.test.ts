import { expect, vi } from 'vitest';
import { stubResponse, test } from '../support/clientSuite';
import { buildUpload } from '../support/workouts';

async function revokeTokensAndSync(device, memoryApi) {
  memoryApi.state.accessTokens.clear();
  memoryApi.state.refreshTokens.clear();
  await device.accountData.sync.run();
}

async function signOutWithUnsyncedWorkout(device) {
  await device.setOnline(false);
  const id = await device.saveWorkout(buildUpload());
  await device.services.session.signOut();
  await device.setOnline(true);
  return id;
}

test('a refused refresh signs the member out', async ({ device, memoryApi }) => {
  await revokeTokensAndSync(device, memoryApi);
  expect(device.services.session.store.getState()).toMatchObject({ account: null, wasRefused: true });
});

test.for([
  [503, { message: 'Unavailable' }],
  [401, '<html>Proxy login</html>'],
])(
  'a refresh that gets %i with %j keeps the member signed in',
  async ([status, body], { device, memoryApi, user }) => {
    stubResponse(device, (request) => request.url === '/auth/refresh', status, body);
    await revokeTokensAndSync(device, memoryApi);
    expect(device.accountId).toBe(user.id);
  },
);

test('a keychain read error at launch keeps the member signed in', async ({ device, user }) => {
  device.overrides.secrets = { read: vi.fn().mockRejectedValue(new Error('Keychain is locked')) };
  await device.launch();
  expect(device.accountId).toBe(user.id);
});

test('a recording survives a forced sign-out and uploads after the next sign-in', async ({
  device,
  memoryApi,
  api,
  user,
}) => {
  const id = await device.startRecording();
  await revokeTokensAndSync(device, memoryApi);
  await device.advanceSeconds(90);
  await device.recorder.stop();
  await device.signIn(api, user);
  expect(memoryApi.state.workouts.get(id).workout).toMatchObject({ user_id: user.id, duration_s: 90 });
});

test("sign-out removes the account's cached data", async ({ device }) => {
  await device.saveWorkout(buildUpload());
  await device.services.session.signOut();
  expect([...device.storageRows.keys()]).toEqual([]);
});

test('unsynced work survives sign-out with its samples', async ({ device, api, user }) => {
  const id = await signOutWithUnsyncedWorkout(device);
  await device.launch();
  await device.signIn(api, user);
  expect((await user.fetchBody('GET', `/workouts/${id}`)).hr_samples).toHaveLength(600);
});

test("a second account does not see the first account's unsynced work", async ({ device, api }) => {
  await signOutWithUnsyncedWorkout(device);
  await device.signIn(api, await api.createUser());
  expect(await device.listWorkouts()).toEqual([]);
});

test("a second account does not upload the first account's unsynced work", async ({
  device,
  api,
  memoryApi,
}) => {
  await signOutWithUnsyncedWorkout(device);
  await device.signIn(api, await api.createUser());
  expect(memoryApi.state.workouts.size).toBe(0);
});

test('a corrupt account record is fetched again', async ({ device, user }) => {
  device.storageRows.set('thrum/account', 'corrupt');
  await device.launch();
  expect(device.accountId).toBe(user.id);
});

test('sign-out clears the media cache', async ({ device }) => {
  const clearMediaCache = vi.fn();
  Object.assign(device.services.devices.system, { clearMediaCache });
  await device.services.session.signOut();
  expect(clearMediaCache).toHaveBeenCalledOnce();
});

test("another account's sign-in ends a forgotten recording at its last sample", async ({
  device,
  api,
  user,
}) => {
  await device.pairSensor();
  const id = await device.startRecording();
  await device.advanceSeconds(90, 150);
  await device.services.session.signOut();
  device.clock.jump(20 * 3_600_000);
  await device.signIn(api, await api.createUser());
  await expect
    .poll(() => device.services.dataOf(user.id).journal.summary(id))
    .toMatchObject({ duration_s: 90 });
});
