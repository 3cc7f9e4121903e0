import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { buildStartFields } from '../support/time';
import { buildUpload } from '../support/workouts';

function uploadWorkoutOfToday(user, overrides) {
  return user.fetchBody('POST', '/workouts', buildUpload({ ...buildStartFields(2), ...overrides }));
}

async function syncManually(app) {
  await app.selectTab('Me');
  await app.clickButton('Sync now');
  await app.selectTab('Journal');
}

test('acceptance check 6: offline sync', async ({ app, user }) => {
  await app.pairSensor(150);
  await app.page.context().setOffline(true);
  await app.recordWorkout(300);
  await app.clickButton('Back');
  await app.selectTab('Journal');
  const journalCard = app.getButton(/ workout .*5:00/);
  await expect(journalCard.getByRole('img', { name: 'Not synced' })).toBeVisible();

  await app.page.context().setOffline(false);

  await expect(journalCard.getByRole('img', { name: /sync/i })).toBeHidden({ timeout: 30_000 });
  expect((await user.fetchBody('GET', '/workouts')).workouts).toMatchObject([{ duration_s: 300 }]);
});

test('acceptance check 12: deletion', async ({ openApp, user }) => {
  await uploadWorkoutOfToday(user);
  const app = await openApp(user, { path: '/journal' });
  await app.selectTab('Reports');
  await expect(app.getGroup('Totals')).toContainText('1 workout · 10 min');

  await app.selectTab('List');
  await app.clickButton(/^Intervals/);
  await app.deleteWorkout();

  await expect(app.getByText('No workouts yet – start one.')).toBeVisible();
  await app.selectTab('Reports');
  await expect(app.getGroup('Totals')).toContainText('0 workouts · 0 min');
  await expect.poll(async () => (await user.fetchBody('GET', '/workouts')).workouts).toEqual([]);
});

test('a workout recorded in one browser opens with its chart in a second', async ({ app, openApp, user }) => {
  await app.pairSensor(150);
  await app.recordWorkout(120);
  await expect(app.getByText('Synced')).toBeVisible();

  const secondApp = await openApp(user);
  await secondApp.clickButton(/ workout .*2:00/);
  await expect(secondApp.getByRole('img', 'Heart-rate chart: average 150, highest 150')).toBeVisible();
});

test.describe('two browsers that show the same workout', () => {
  let firstApp;
  let secondApp;

  test.beforeEach(async ({ openApp, user }) => {
    await uploadWorkoutOfToday(user);
    firstApp = await openApp(user, { path: '/journal' });
    await expect(firstApp.getButton(/^Intervals/)).toBeVisible();
    secondApp = await openApp(user);
    await secondApp.clickButton(/^Intervals/);
  });

  test('an edit in the second reaches the first', async () => {
    await secondApp.editWorkout({ Title: 'Hill repeats' });
    await expect(secondApp.getByRole('heading', 'Hill repeats')).toBeVisible();
    await expect(secondApp.getByText('Synced')).toBeVisible();
    await syncManually(firstApp);
    await expect(firstApp.getButton(/^Hill repeats/)).toBeVisible();
  });

  test('a deletion in the second reaches the first', async ({ user }) => {
    await secondApp.deleteWorkout();
    await expect.poll(async () => (await user.fetchBody('GET', '/workouts')).workouts).toEqual([]);
    await syncManually(firstApp);
    await expect(firstApp.getByText(/^No workouts on/)).toBeVisible();
  });
});

test('an edit made offline survives a reload', async ({ openApp, user }) => {
  await uploadWorkoutOfToday(user);
  const app = await openApp(user);
  await app.clickButton(/^Intervals/);
  await app.setControls({ isOffline: true });
  await app.editWorkout({ Notes: '<b>Heavy</b> legs' });
  await expect(app.getByText('Not synced')).toBeVisible();
  await app.page.reload();
  await expect(app.getGroup('Notes')).toContainText('<b>Heavy</b> legs');
});

test('a rejected upload shows the server message and can be retried', async ({ app }) => {
  await app.page.route('**/api/workouts', (route) =>
    route.fulfill({ status: 400, json: { message: 'Title is invalid' } }),
  );
  await app.recordWorkout(90);
  await expect(app.getByRole('alert')).toContainText('Title is invalid');

  await app.page.unroute('**/api/workouts');
  await app.clickButton('Retry');
  await expect(app.getByText('Synced')).toBeVisible();
});

test.describe('with an unsynced workout', () => {
  test.beforeEach(async ({ app }) => {
    await app.setControls({ isOffline: true });
    await app.recordWorkout(90);
    await app.clickButton('Back');
    await app.selectTab('Me');
  });

  test('the Me tab lists it', async ({ app }) => {
    await expect(app.getGroup('Sync')).toContainText('Waiting: 1 workout');
  });

  test('signing out warns about it', async ({ app }) => {
    await app.clickButton('Sign out');
    await expect(app.getByRole('dialog')).toContainText('Not synced yet: 1 workout.');
  });

  test('it uploads after signing out and in again', async ({ app, user }) => {
    await app.signOut();
    await app.setControls({ isOffline: false });
    await app.signIn(user);
    await expect.poll(async () => (await user.fetchBody('GET', '/workouts')).workouts).toHaveLength(1);
  });
});
