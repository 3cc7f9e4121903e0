import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import { backgroundWork } from '@/lib/devices/adapters/backgroundWork';
import { createBluetooth } from '@/lib/devices/adapters/bluetooth';
import { BleManagerDouble } from '../support/BleManagerDouble';
import { flushPromises, TestDevice } from '../support/TestDevice';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-background-actions', () => {
  const service = {
    options: null,
    isRunning: () => service.options !== null,
    start: async (_task, options) => void (service.options = options),
    stop: async () => void (service.options = null),
  };
  return service;
});

const isAndroid = Platform.OS === 'android';

let manager;
let bluetooth;
let device;

const getSensorState = () => device.services.sensor.store.getState();

async function runScan() {
  const foundSensors = [];
  const abortController = new AbortController();
  const scan = bluetooth.scan((sensor) => foundSensors.push(sensor), abortController.signal);
  await flushPromises();
  abortController.abort();
  return { foundSensors, finalState: await scan };
}

/** Sends one packet per second. `clock.jump` fires no timer, as on a locked phone. */
async function sendPacketsWithFrozenTimers(durationS, bpm) {
  for (let second = 0; second < durationS; second++) {
    device.clock.jump(1000);
    manager.simulateHeartRate(bpm);
    await flushPromises();
  }
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  manager = new BleManagerDouble();
  BleManager.mockImplementation(() => manager);
  bluetooth = createBluetooth();
  device = await new TestDevice({ overrides: { bluetooth, backgroundWork } }).launch();
});

test('the manager is not created at launch', () => {
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
])('the adapter state %s maps to %s', async (adapterState, expectedState) => {
  manager.adapterState = adapterState;
  expect(await bluetooth.check(false)).toBe(expectedState);
});

test('a scan lists advertising sensors and sensors connected to the system', async () => {
  manager.advertisingDevices = [{ id: 'a', name: null, localName: 'Chest strap', rssi: -50 }];
  manager.systemConnectedDevices = [{ id: 'b', name: 'Watch', localName: null, rssi: null }];
  expect((await runScan()).foundSensors).toEqual([
    { device_id: 'a', name: 'Chest strap', rssi: -50 },
    { device_id: 'b', name: 'Watch', rssi: null },
  ]);
});

test('aborting a scan stops it', async () => {
  await runScan();
  expect(manager).toMatchObject({ scanCount: 1, isScanning: false });
});

test('scan error 601 means that Location is off', async () => {
  manager.scanErrorCode = 601;
  expect((await runScan()).finalState).toBe('locationOff');
});

test.each([70, null])('a sensor with battery level %s delivers readings', async (batteryPercent) => {
  manager.batteryPercent = batteryPercent;
  await device.pairSensor();
  await sendPacketsWithFrozenTimers(1, 150);
  expect(getSensorState()).toMatchObject({ bpm: 150, batteryPercent });
});

test('a connection that fails with GATT error 133 is retried', async () => {
  manager.connectErrorCodes = [201];
  void device.pairSensor();
  await device.advanceSeconds(5);
  expect(getSensorState().isConnected).toBe(true);
});

test('a device without the Heart Rate service is not paired', async () => {
  manager.hasHeartRateService = false;
  void device.pairSensor();
  await device.advanceSeconds(20);
  expect(getSensorState().paired).toBeNull();
});

test('a monitor that keeps failing causes at most 5 immediate reconnects', async () => {
  manager.isMonitorFailing = true;
  void device.pairSensor();
  await flushPromises();
  expect(manager.connectCalls).toHaveLength(6);
});

test('a workout without a sensor starts no foreground service', async () => {
  await device.startRecording();
  await flushPromises();
  expect(BackgroundService.isRunning()).toBe(false);
});

describe('with the screen locked and all timers frozen', () => {
  beforeEach(async () => {
    await device.pairSensor();
    await device.startRecording();
    await device.setVisible(false);
    await sendPacketsWithFrozenTimers(100, 160);
  });

  test('packets alone keep the log within 5 s of the recording', async () => {
    await device.launch();
    expect(device.recorder.current().curveSince(0).hr_samples.length).toBeGreaterThanOrEqual(95);
  });

  test('a lost link reconnects by id, without scanning, among 30 sensors', async () => {
    manager.advertisingDevices = Array.from({ length: 30 }, (_, index) => ({ id: `other-${index}` }));
    manager.simulateOutOfRange();
    await flushPromises();
    const expectedCall = { deviceId: 'sensor-id', options: isAndroid ? { timeout: 10_000 } : {} };
    expect(manager.connectCalls).toEqual([expectedCall, expectedCall]);
    expect(manager.scanCount).toBe(0);
  });

  test('recording continues when the sensor returns', async () => {
    manager.simulateOutOfRange();
    await sendPacketsWithFrozenTimers(60, 160);
    manager.simulateBackInRange();
    await flushPromises();
    await sendPacketsWithFrozenTimers(21, 180);
    expect(device.recorderState.totals).toMatchObject({ duration_s: 181, zone_s: [0, 0, 0, 104, 20] });
  });

  test('the sensor reconnects after Bluetooth is turned off and on', async () => {
    manager.simulateAdapterState('PoweredOff');
    await flushPromises();
    manager.simulateAdapterState('PoweredOn');
    await flushPromises();
    expect(manager.connectCalls).toHaveLength(2);
  });

  test('the foreground service keeps running while Bluetooth is off', async () => {
    manager.simulateAdapterState('PoweredOff');
    await device.advanceSeconds(10);
    expect(BackgroundService.isRunning()).toBe(isAndroid);
  });

  test('a connectedDevice foreground service runs only on Android', () => {
    expect(BackgroundService.options?.foregroundServiceType).toEqual(
      isAndroid ? ['connectedDevice'] : undefined,
    );
  });

  test('no foreground service runs after the workout', async () => {
    await device.recorder.stop();
    await flushPromises();
    expect(BackgroundService.isRunning()).toBe(false);
  });
});

if (isAndroid) {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %i requests %j', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await bluetooth.check(true);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test('a missing permission is reported although the adapter is powered on', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    expect(await bluetooth.check(true)).toBe('denied');
  });

  test('the foreground service does not start without the Bluetooth permission', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    await backgroundWork.start();
    expect(BackgroundService.isRunning()).toBe(false);
  });
}
