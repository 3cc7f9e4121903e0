import { beforeEach, expect, test, vi } from 'vitest';
import { flushPromises, TestDevice } from '../support/TestDevice';

let device;
let connectSpy;

const getSensorState = () => device.services.sensor.store.getState();

beforeEach(async () => {
  device = await new TestDevice().launch();
  await device.pairSensor();
  device.sendHeartRate(150);
  connectSpy = vi.spyOn(device.services.devices.bluetooth, 'connect');
});

test.each([
  [4, 150],
  [5, null],
])('after %i s without a packet, bpm is %s', async (silenceS, expectedBpm) => {
  await device.advanceSeconds(silenceS);
  expect(getSensorState().bpm).toBe(expectedBpm);
});

test('6 s of zero readings clear bpm without reconnecting', async () => {
  await device.advanceSeconds(6, 0);
  expect(getSensorState()).toMatchObject({ bpm: null, isConnected: true });
  expect(connectSpy).not.toHaveBeenCalled();
});

test('a connection without packets for 5 s is reconnected', async () => {
  await device.advanceSeconds(5);
  expect(connectSpy).toHaveBeenCalledOnce();
});

test('after a disconnect, the paired id is retried immediately and then every 5 s', async () => {
  connectSpy.mockRejectedValue(new Error('Out of range'));
  device.hardware.strap().onDrop();
  await flushPromises();
  await device.advanceSeconds(15);
  expect(connectSpy.mock.calls.map(([deviceId]) => deviceId)).toEqual(Array(4).fill('sensor-id'));
});

test('a failed pairing keeps the previous sensor', async () => {
  connectSpy.mockRejectedValue(new Error('Out of range'));
  const pairing = device.services.sensor.pair({ device_id: 'other-id', name: 'Other sensor' });
  await device.advanceSeconds(20);
  expect(await pairing).toBe(false);
  expect(getSensorState().paired.device_id).toBe('sensor-id');
});

test('an idle app disconnects in the background', async () => {
  await device.setVisible(false);
  expect(getSensorState().isConnected).toBe(false);
});

test('a recording app stays connected in the background', async () => {
  await device.startRecording();
  await device.setVisible(false);
  expect(getSensorState().isConnected).toBe(true);
});
