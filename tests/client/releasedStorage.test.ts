import { beforeEach, expect, test } from 'vitest';
import storedRows from '../fixtures/1.0.0/device.json';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = new TestDevice();
  device.storageRows = new Map(Object.entries(storedRows));
  await device.launch();
});

test('the member is still signed in', () => {
  expect(device.services.session.store.getState().account.profile.name).toBe('Mia Member');
});

test('the preferences open', () => {
  expect(device.services.preferences.store.getState().weekStart).toBe('sunday');
});

test('the sensor is still paired', () => {
  expect(device.services.sensor.store.getState().paired.name).toBe('Test sensor');
});

test('the journal opens with its pending changes applied', async () => {
  expect(await device.listWorkouts()).toMatchObject([
    { title: 'Unsynced run', duration_s: 540, distance_m: 600 },
    { title: 'Synced run', notes: 'Windy, 風が強い', zone_s: [0, 0, 0, 540, 0] },
    { title: 'Morning spin', notes: 'Edited offline', club_name: 'Harbour Gym' },
  ]);
});

test.each(['Unsynced run', 'Synced run'])('the streams of "%s" open', async (title) => {
  const { id } = (await device.listWorkouts()).find((workout) => workout.title === title);
  expect(await device.accountData.journal.streams(id)).toMatchObject({
    pauses: [{ from_ms: 200_000, to_ms: 260_000 }],
    hr_samples: { length: 540 },
    gps_points: { length: 101 },
  });
});

test('the outbox keeps one item of each kind, in order', async () => {
  const items = await device.accountData.outbox.items();
  expect(items.map((item) => item.kind)).toEqual(['upload', 'edit', 'delete', 'test', 'clip']);
});

test('synced and unsynced fitness tests open', async () => {
  expect(await device.accountData.tests.list()).toMatchObject([{ score: 20 }, { score: 30 }]);
});

test('the interrupted recording is restored', () => {
  expect(device.recorderState).toMatchObject({ phase: 'recording', totals: { duration_s: 90, avg_hr: 160 } });
});
