import { execFileSync } from 'node:child_process';
import { beforeAll, describe, expect, test } from 'vitest';

let modResults;

beforeAll(() => {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  modResults = JSON.parse(output)._internal.modResults;
});

describe('AndroidManifest.xml', () => {
  const getManifest = () => modResults.android.manifest.manifest;

  function findPermissions(name, element = 'uses-permission') {
    const attributes = getManifest()[element].map((entry) => entry.$);
    return attributes.filter((entry) => entry['android:name'] === `android.permission.${name}`);
  }

  test.each([
    'BLUETOOTH_CONNECT',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'WAKE_LOCK',
    'CAMERA',
    'RECORD_AUDIO',
  ])('declares %s once, without a cap', (name) => {
    expect(findPermissions(name)).toEqual([{ 'android:name': `android.permission.${name}` }]);
  });

  test('declares BLUETOOTH_SCAN with neverForLocation', () => {
    expect(findPermissions('BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  test("removes the Bluetooth library's second location declaration", () => {
    expect(findPermissions('ACCESS_FINE_LOCATION', 'uses-permission-sdk-23')).toMatchObject([
      { 'tools:node': 'remove' },
    ]);
  });

  test('does not declare ACCESS_BACKGROUND_LOCATION', () => {
    expect(findPermissions('ACCESS_BACKGROUND_LOCATION')).toEqual([]);
  });

  test('removes SYSTEM_ALERT_WINDOW', () => {
    expect(findPermissions('SYSTEM_ALERT_WINDOW')).toMatchObject([{ 'tools:node': 'remove' }]);
  });

  test('declares the foreground service type', () => {
    expect(getManifest().application[0].service.map((entry) => entry.$)).toContainEqual({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'connectedDevice',
    });
  });

  test('disables backup', () => {
    expect(getManifest().application[0].$['android:allowBackup']).toBe('false');
  });
});

test('gradle.properties raises the AsyncStorage size', () => {
  expect(modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

describe('Info.plist', () => {
  test('enables the Bluetooth and location background modes', () => {
    expect(modResults.ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['bluetooth-central', 'location']),
    );
  });

  test.each(['BluetoothAlways', 'LocationWhenInUse', 'Camera', 'Microphone', 'PhotoLibrary'])(
    'has its own %s usage description',
    (name) => {
      expect(modResults.ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Thrum /);
    },
  );

  test.each(['FaceID', 'Motion', 'LocationAlways'])('has no %s usage description', (name) => {
    expect(modResults.ios.infoPlist).not.toHaveProperty(`NS${name}UsageDescription`);
  });
});
