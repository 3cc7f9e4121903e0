import { beforeEach, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { camera } from '@/lib/devices/adapters/camera';
import { createNetwork } from '@/lib/devices/adapters/network';
import { reminders } from '@/lib/devices/adapters/reminders';
import { secrets } from '@/lib/devices/adapters/secrets';
import { storage } from '@/lib/devices/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('storage reads values in key order, with null for a missing key', async () => {
  await storage.write('b', 'value');
  expect(await storage.read(['a', 'b'])).toEqual([null, 'value']);
});

test('tokens are stored so that a locked phone can read them', async () => {
  await secrets.write('tokens');
  const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('thrum.tokens', 'tokens', { keychainAccessible });
});

test.each(['https://thrum.example.com', ' https://thrum.example.com/api/ '])(
  'with the server URL %j, NetInfo polls the health route',
  (serverUrl) => {
    createNetwork(serverUrl);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://thrum.example.com/api/health');
  },
);

test('the network adapter follows NetInfo', () => {
  const network = createNetwork('https://thrum.example.com');
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });
  expect(network.isOnline()).toBe(false);
});

test('the reminder is a date trigger with a fixed identifier', async () => {
  await reminders.set(1_800_000_000_000);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'fitness-test',
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'fitness-test' },
  });
});

test('the notification channel is created only on Android', async () => {
  await reminders.set(1_800_000_000_000);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a denied microphone permission denies the camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  expect(await camera.request()).toBe('denied');
});

test('once ready, the camera records H.264 with a limit in seconds', async () => {
  const recordAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/clip.mov' });
  const onReady = jest.fn();
  render(<camera.Viewfinder facing="front" onReady={onReady} />, { createNodeMock: () => ({ recordAsync }) });
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'cameraReady');
  const [shutter] = onReady.mock.lastCall;
  await shutter.record(30_000);
  expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 30, codec: 'avc1' });
});
