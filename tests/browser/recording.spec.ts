import { expect } from '@playwright/test';
import { test } from '../support/browser';

/** Waits for the open summary to sync, then returns the user's newest workout from the server. */
async function fetchSyncedWorkout(app, user) {
  await expect(app.getByText('Synced')).toBeVisible();
  const { workouts } = await user.fetchBody('GET', '/workouts');
  return workouts[0];
}

/** Unloads the app, moves the persisted dev clock by `absenceS` seconds and loads the app again. */
async function reloadAfterAbsence(app, absenceS) {
  await app.loadPath('/api/health');
  await app.page.evaluate((absenceMs) => {
    const panel = JSON.parse(localStorage['thrum-dev-panel']);
    localStorage['thrum-dev-panel'] = JSON.stringify({ ...panel, nowMs: panel.nowMs + absenceMs });
  }, absenceS * 1000);
  await app.loadPath('/');
}

test.describe('with a sensor at 160 BPM', () => {
  test.beforeEach(async ({ app }) => {
    await app.pairSensor(160);
    await app.startWorkout();
  });

  test('acceptance check 4: zone display', async ({ app }) => {
    const panel = app.getGroup('Heart rate: 160, Z4 · Hard');
    await expect(panel).toHaveText('Z4 · Hard84 %160BPM');
    await expect(panel).toHaveCSS('background-color', 'rgb(250, 204, 21)');
  });

  test('acceptance check 5: sensor loss', async ({ app }) => {
    await app.advanceClock(10);
    await app.setControls({ isStrapGone: true });
    await app.advanceClock(6);
    await expect(app.getGroup(/^Heart rate:/)).toContainText('– –');
    await expect(app.getByText('Sensor lost. Reconnecting…')).toBeVisible();
    await expect(app.getByRole('timer')).toHaveText('0:16');
  });

  test('a lost sensor reconnects within 5 s of its return', async ({ app }) => {
    await app.setControls({ isStrapGone: true });
    await app.advanceClock(20);
    await app.setControls({ isStrapGone: false });
    await app.advanceClock(5);
    await expect(app.getGroup(/^Heart rate: 160/)).toBeVisible();
    await expect(app.getByRole('alert')).toBeHidden();
  });

  test('a pause is excluded from the synced totals', async ({ app, user }) => {
    await app.advanceClock(301);
    await app.clickButton('Pause');
    await app.advanceClock(120);
    await app.clickButton('Resume');
    await app.advanceClock(301);
    await app.stopWorkout();

    await expect(app.getByText('Paused 2:00')).toBeVisible();
    expect(await fetchSyncedWorkout(app, user)).toMatchObject({ duration_s: 602, effort_points: 40 });
  });

  test('recording continues in the minimised bar', async ({ app }) => {
    await app.clickButton('Minimise');
    await app.advanceClock(601);
    await app.clickButton('160 BPM Z4 · Hard 10:01 Open the workout');
    await expect(app.getGroup('40 effort points')).toBeVisible();
  });

  test('a reload continues the workout with a gap', async ({ app, user }) => {
    await app.advanceClock(120);
    await reloadAfterAbsence(app, 60);
    await app.clickButton(/3:00 Open the workout/);
    await app.advanceClock(60);
    await app.stopWorkout();

    const workout = await fetchSyncedWorkout(app, user);
    expect(workout.duration_s).toBe(240);
    expect(Math.abs(workout.zone_s[3] - 180)).toBeLessThanOrEqual(5);
  });

  test('resuming after a long absence records the absence as a pause', async ({ app }) => {
    await app.advanceClock(120);
    await reloadAfterAbsence(app, 3600);
    await expect(app.getByRole('heading', 'Your workout was interrupted')).toBeVisible();
    await app.clickButton('Resume');
    await app.advanceClock(60);
    await app.stopWorkout();

    await expect(app.getGroup('3:00 duration')).toBeVisible();
    await expect(app.getByText('Paused 1:00:00')).toBeVisible();
  });
});

test.describe('without a sensor', () => {
  test.beforeEach(({ app }) => app.startWorkout());

  test('the workout records its duration only', async ({ app, user }) => {
    await app.advanceClock(90);
    await app.stopWorkout();
    await expect(app.getByText('Recorded without heart rate')).toBeVisible();
    expect(await fetchSyncedWorkout(app, user)).toMatchObject({ duration_s: 90, avg_hr: null, calories: 0 });
  });

  test('a sensor can be paired mid-workout', async ({ app, user }) => {
    await app.advanceClock(60);
    await app.pairSensor(150);
    await app.advanceClock(120);
    await app.stopWorkout();
    expect(await fetchSyncedWorkout(app, user)).toMatchObject({ duration_s: 180, zone_s: [0, 0, 120, 0, 0] });
  });

  test('a short tap on stop explains the long press', async ({ app }) => {
    await app.clickButton('Hold to stop');
    await expect(app.getByText('Hold for a second to stop')).toBeVisible();
    await expect(app.getByRole('timer')).toBeVisible();
  });

  test('the keyboard can stop the workout', async ({ app }) => {
    await app.advanceClock(90);
    await app.getButton('Hold to stop').press('Enter');
    await app.clickButton('Stop');
    await expect(app.getGroup('1:30 duration')).toBeVisible();
  });

  test('a workout under 60 s can be discarded', async ({ app }) => {
    await app.advanceClock(59);
    await app.stopWorkout();
    await expect(app.getByRole('heading', 'Discard?')).toBeVisible();
    await app.clickButton('Discard');
    await expect(app.getByRole('heading', 'Start a workout')).toBeVisible();

    await app.loadPath('/');
    await expect(app.getByText('No workouts yet – start one.')).toBeVisible();
    await expect(app.getButton(/Open the workout/)).toBeHidden();
  });

  test('a forgotten recording asks when it ended', async ({ app, user }) => {
    await app.advanceClock(2 * 3600);
    await app.stopWorkout();
    await app.fillFields({ 'Minutes after the start': '45' });
    await app.clickButton('Save workout');
    expect(await fetchSyncedWorkout(app, user)).toMatchObject({ duration_s: 2700 });
  });

  test('a second tab cannot start a recording', async ({ app }) => {
    const secondTab = await app.openBrowserTab('/workout');
    await secondTab.clickButton('Continue without HR');
    await expect(secondTab.getByText(/being recorded in another tab/)).toBeVisible();
  });

  test('a second tab takes over the recording of a closed tab', async ({ app }) => {
    await app.advanceClock(90);
    const secondTab = await app.openBrowserTab('/workout');
    await expect(secondTab.getButton('Continue without HR')).toBeVisible();
    await app.page.close();
    await secondTab.clickButton('Continue without HR');
    await expect(secondTab.getByRole('timer')).toHaveText('1:30');
  });
});

test.describe('GPS outdoor', () => {
  test('the live screen shows distance, pace and route', async ({ app }) => {
    await app.startWorkout(/GPS outdoor/);
    await app.advanceClock(400);
    await expect(app.getGroup(/^1\.2\d km$/)).toBeVisible();
    await expect(app.getGroup(/^5:\d\d pace/)).toBeVisible();
    await expect(app.getByRole('img', 'Route')).toBeVisible();
  });

  test('the route is saved with the workout', async ({ app, user }) => {
    await app.recordWorkout(400, /GPS outdoor/);
    await expect(app.getGroup('Route').getByRole('img', { name: 'Route' })).toBeVisible();
    const { id } = await fetchSyncedWorkout(app, user);
    expect((await user.fetchBody('GET', `/workouts/${id}`)).gps_points).toHaveLength(400);
  });

  test('the battery warning appears only once', async ({ app }) => {
    await app.startWorkout(/GPS outdoor/);
    await expect(app.getByText(/GPS drains the battery/)).toBeVisible();
    await app.stopWorkout();
    await app.clickButton('Discard');
    await app.startWorkout(/GPS outdoor/);
    await expect(app.getByText(/GPS drains the battery/)).toBeHidden();
  });

  test('a denied location permission falls back to indoor', async ({ app }) => {
    await app.setControls({ refusesLocation: true });
    await app.startWorkout(/GPS outdoor/);
    await expect(app.getByRole('heading', 'Indoor workout')).toBeVisible();
    await expect(app.getByText(/recorded as an indoor workout/)).toBeVisible();
  });
});
