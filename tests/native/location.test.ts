import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createLocator } from '@/lib/devices/adapters/locator';
import { flushPromises, TestDevice } from '../support/TestDevice';
import { buildFix, buildStraightTrack } from '../support/workouts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

let device;
let startMs;
/** The options of the running location updates, or null. */
let updateOptions;

/** Runs the background task with a batch. Timestamps are fractional, as on iOS. */
function deliverBatch(fixes) {
  const [, runTask] = defineTask.mock.lastCall;
  const locations = fixes.map((fix) => ({
    timestamp: startMs + fix.t_ms + 0.25,
    coords: { latitude: fix.lat, longitude: fix.lon, accuracy: fix.acc_m },
  }));
  return runTask({ data: { locations }, error: null });
}

/** Starts a GPS workout and moves the clock 60 s without firing any timer. */
async function startGpsWorkout() {
  await device.startRecording({ kind: 'gps' });
  await flushPromises();
  device.clock.jump(60_000);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  updateOptions = null;
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => updateOptions !== null);
  Location.startLocationUpdatesAsync.mockImplementation(async (_task, options) => (updateOptions = options));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (updateOptions = null));
  device = await new TestDevice({ overrides: { locator: createLocator() } }).launch();
  startMs = device.clock.now();
});

test('a GPS workout starts precise updates with a foreground service', async () => {
  await startGpsWorkout();
  expect(updateOptions).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Thrum is recording' },
  });
});

test('finishing the workout stops the updates', async () => {
  await startGpsWorkout();
  await device.recorder.finish();
  await flushPromises();
  expect(updateOptions).toBeNull();
});

test('a launch without a recording stops leftover updates', async () => {
  updateOptions = {};
  await device.launch();
  expect(updateOptions).toBeNull();
});

test('batches that arrive out of order give the same distance', async () => {
  await startGpsWorkout();
  const track = buildStraightTrack(50);
  await deliverBatch(track.slice(25));
  await deliverBatch(track.slice(0, 25).reverse());
  expect(device.recorderState.totals.distance_m).toBe(300);
});

test('a fix with null accuracy is ignored', async () => {
  await startGpsWorkout();
  await deliverBatch([buildFix(0, 0), buildFix(10, 100, null)]);
  expect(device.recorderState.totals.distance_m).toBe(0);
});

test('on a headless launch, the task persists its batch before it resolves', async () => {
  await startGpsWorkout();
  device.isVisible = false;
  void device.launch();
  await deliverBatch(buildStraightTrack(50));
  await device.launch();
  expect(device.recorderState.totals.distance_m).toBe(300);
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('the permission %j is reported as %s', async (permission, expectedFault) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  await startGpsWorkout();
  expect(device.recorderState.locationFault).toBe(expectedFault);
});

test('an expired permission is requested once after a relaunch, and its denial is reported', async () => {
  await startGpsWorkout();
  Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not authorized to use location services'));
  Location.requestForegroundPermissionsAsync.mockClear().mockResolvedValue({ granted: false });
  await device.launch();
  await device.advanceSeconds(10);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(device.recorderState.locationFault).toBe('stopped');
});
