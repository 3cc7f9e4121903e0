import { expect } from '@playwright/test';
import { test } from '../support/browser';

test('acceptance check 3: pairing', async ({ app }) => {
  await app.setControls({ bpm: 72 });
  await app.clickButton('No sensor connected');
  await app.clickButton('Simulated strap Strong signal · -48 dBm');
  await expect(app.getGroup('72 BPM')).toBeVisible();
  await expect(app.getByText('Connected · battery 70%')).toBeVisible();
});

test('the paired sensor reconnects after a reload', async ({ app }) => {
  await app.pairSensor(72);
  await app.loadPath('/workout');
  await expect(app.getGroup('72 BPM')).toBeVisible();
});

test('a forgotten sensor stays unpaired after a reload', async ({ app }) => {
  await app.pairSensor(72);
  await app.clickButton('Sensor connected');
  await app.clickButton('Forget');
  await app.loadPath('/workout');
  await expect(app.getByText('No sensor paired')).toBeVisible();
});

test('pairing prompts to enable Bluetooth when it is off', async ({ app }) => {
  await app.setControls({ isBluetoothOff: true });
  await app.clickButton('No sensor connected');
  await expect(app.getByText('Turn Bluetooth on to find your sensor.')).toBeVisible();
});

test('pairing links to the settings when the permission is denied', async ({ app }) => {
  await app.setControls({ refusesBluetooth: true });
  await app.clickButton('No sensor connected');
  await expect(app.getByText('Bluetooth is not allowed')).toBeVisible();
  await app.clickButton('Open settings');
  expect(await app.getDeviceLog()).toContain('Opened the app settings');
});

test('pairing explains a scan that finds nothing', async ({ app }) => {
  await app.setControls({ isStrapGone: true });
  await app.clickButton('No sensor connected');
  await expect(app.getByText('Looking for sensors…')).toBeVisible();
  await app.advanceClock(15);
  await expect(app.getByText('No sensor found')).toBeVisible();
  await expect(app.getByText(/only while you wear it/)).toBeVisible();
});
