import { expect } from '@playwright/test';
import { startProcess } from '@/dev/scratch';
import { WEB_BLUETOOTH_STUB } from '@/dev/webBluetoothStub';
import { test } from '../support/browser';
import { buildStartFields } from '../support/time';
import { buildUpload } from '../support/workouts';

let productionServer;
let origin;

// The production process shares its database with the worker's server, which creates the test users.
test.beforeAll(async ({ server }) => {
  productionServer = await startProcess(server.scratch.settings);
  origin = productionServer.origin;
});

test.afterAll(() => productionServer.stop());

async function saveShortWorkout(app) {
  await app.stopWorkout();
  await app.clickButton('Save anyway');
  await expect(app.getByText('Synced')).toBeVisible();
}

test('records a workout through the Web Bluetooth adapter', async ({ openApp, user }) => {
  const app = await openApp(user, { origin, initScript: WEB_BLUETOOTH_STUB });
  await app.page.evaluate(() => setInterval(() => window.sendHeartRate(160), 250));
  await app.clickButton('No sensor connected');
  await app.clickButton('Choose a sensor');
  await app.clickButton('Done');
  await app.startWorkout();
  await expect(app.getGroup('Heart rate: 160, Z4 · Hard')).toBeVisible();
  await saveShortWorkout(app);
  expect((await user.fetchBody('GET', '/workouts')).workouts).toMatchObject([{ avg_hr: 160 }]);
});

test('records a route through the Geolocation API', async ({ openApp, user }) => {
  const geolocation = { latitude: 50, longitude: 8, accuracy: 5 };
  const app = await openApp(user, { origin, geolocation, permissions: ['geolocation'] });
  await app.startWorkout(/GPS outdoor/);
  await expect(async () => {
    geolocation.latitude += 0.00005;
    await app.page.context().setGeolocation(geolocation);
    await expect(app.getGroup(/^0\.0[1-9] km$/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('records and uploads a clip through MediaRecorder', async ({ openApp, user }) => {
  const app = await openApp(user, { origin });
  await app.startWorkout();
  await app.clickButton('Clip');
  await app.clickButton('Record');
  await expect(app.getByText(/^0:0[2-9] \/ 0:30$/)).toBeVisible();
  await app.clickButton('Stop clip');
  await saveShortWorkout(app);
  await expect(app.getButton(/^Clip at .* Uploaded$/)).toBeVisible();
});

test('opens the dashboard without a network', async ({ openApp, user }) => {
  await user.fetchBody('POST', '/workouts', buildUpload(buildStartFields(2)));
  const app = await openApp(user, { origin });
  await expect(app.getGroup('This week')).toBeVisible();
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  await app.page.context().setOffline(true);
  await app.page.reload();
  await expect(app.getGroup('This week')).toContainText('1 workout · 10 min');
});

test('signs in and edits the profile', async ({ openApp, user }) => {
  const app = await openApp(null, { origin });
  await app.signIn(user);
  await app.loadPath('/profile');
  await app.fillFields({ Name: 'Alex Web' });
  await app.clickButton('Save profile');
  await expect.poll(() => user.fetchBody('GET', '/profile')).toMatchObject({ name: 'Alex Web' });
});

test('sets the page title of each screen', async ({ openApp, user }) => {
  const app = await openApp(user, { origin });
  await expect(app.page).toHaveTitle('Dashboard · Thrum');
  await app.selectTab('Journal');
  await expect(app.page).toHaveTitle('Journal · Thrum');
});

test('serves pages with security headers and without caching', async ({ request }) => {
  const response = await request.get(`${origin}/journal`);
  expect(response.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'x-content-type-options': 'nosniff',
  });
});

test('serves the bundle compressed and immutable', async ({ request }) => {
  const [bundlePath] = (await (await request.get(origin)).text()).match(/\/_expo\/static\/js\/[^"]+/);
  const response = await request.get(origin + bundlePath, { headers: { 'accept-encoding': 'gzip' } });
  expect(response.headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
});
