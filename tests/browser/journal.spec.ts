import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { buildStartFields } from '../support/time';
import { buildSamples, buildUpload } from '../support/workouts';

async function uploadWorkouts(user, overridesList) {
  const workouts = [];
  for (const overrides of overridesList)
    workouts.push(await user.fetchBody('POST', '/workouts', buildUpload(overrides)));
  return workouts;
}

test('an outside workout and a club session appear side by side', async ({ openApp, server }) => {
  const { trainer, member } = await server.createClub();
  await trainer.fetchBody('POST', '/live-sessions', { title: 'Morning spin' });
  const app = await openApp(member);
  await app.pairSensor(160);
  await app.recordWorkout(600, /Indoor/);
  await app.clickButton('Back');
  await app.recordWorkout(1200, /Morning spin/);
  await expect(app.getByText('Synced')).toBeVisible();
  await app.clickButton('Back');

  await app.selectTab('Journal');
  const marks = app.getByRole('radio', /1 outside, 1 club$/).locator('div:empty');
  await expect(marks.first()).toHaveCSS('background-color', 'rgb(124, 58, 238)');
  await expect(marks.last()).toHaveCSS('background-color', 'rgb(194, 65, 12)');
  await expect(app.getButton(/^Morning spin Club .*Harbour Gym · with Tess Trainer 20:00/)).toBeVisible();
  await expect(app.getButton(/ workout Outside .*10:00/)).toBeVisible();

  await app.selectTab('Reports');
  await expect(app.getGroup('Totals')).toContainText('2 workouts · 30 min');
  await expect(app.getGroup('Outside and club')).toContainText(/Outside 33 %.*Club 67 %/);
});

test('the dashboard, the list and the reports show the same weekly totals', async ({ openApp, user }) => {
  await uploadWorkouts(user, [
    { ...buildStartFields(2), durationS: 1800, bpm: 150 },
    { ...buildStartFields(4), durationS: 1800, bpm: 150 },
  ]);
  const app = await openApp(user);
  await expect(app.getGroup('This week')).toContainText(
    /2 workouts · 1 h 0 min.*882 kcal · 180 effort points/,
  );
  await app.selectTab('Journal');
  await app.selectTab('List');
  await expect(app.getByText('2 workouts · 1 h 0 min · 882 kcal · 180 pts')).toBeVisible();
  await app.selectTab('Reports');
  await expect(app.getGroup('Totals')).toContainText(
    '2 workouts · 1 h 0 min60minutes882kcal180effort points',
  );
});

for (const timezoneId of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
  test(`a workout stays on the date where it started for a viewer in ${timezoneId}`, async ({
    openApp,
    user,
  }) => {
    await uploadWorkouts(user, [{ started_at: '2024-12-31T23:00:00Z', utc_offset_min: 60 }]);
    const app = await openApp(user, { timezoneId });
    await expect(app.getByText('Wed 1 Jan 2025, 00:00')).toBeVisible();
  });
}

test('the week start setting regroups the list', async ({ openApp, user }) => {
  const dates = ['2024-12-30', '2025-01-05', '2025-01-06'];
  await uploadWorkouts(
    user,
    dates.map((date) => ({ started_at: `${date}T12:00:00Z` })),
  );
  const app = await openApp(user, { path: '/journal' });
  await app.selectTab('List');
  const weekTotals = app.getByText(/^\d workouts? · /);
  await expect(weekTotals).toHaveText([/^1 /, /^2 /]);

  await app.selectTab('Me');
  await app.selectOption('Sunday');
  await app.selectTab('Journal');
  await expect(weekTotals).toHaveText([/^2 /, /^1 /]);
});

test('the calendar returns to today from another month', async ({ openApp, user }) => {
  await uploadWorkouts(user, [buildStartFields(2)]);
  const app = await openApp(user, { path: '/journal' });
  await app.clickButton('Previous month');
  await expect(app.getByText('Outside 0')).toBeVisible();
  await app.clickButton('Today');
  await expect(app.getButton(/^Intervals/)).toBeVisible();
});

test('search matches notes regardless of case and accents', async ({ openApp, user }) => {
  await uploadWorkouts(user, [{ title: 'Ride', notes: 'Stopped at the Café' }, { title: 'Rowing' }]);
  const app = await openApp(user, { path: '/journal' });
  await app.selectTab('List');
  await app.fillFields({ 'Search titles and notes': ' CAFE ' });
  await expect(app.getButton(/^(Ride|Rowing)/)).toHaveText([/^Ride/]);
});

test('the Club filter lists a session with its club name after leaving the club', async ({
  openApp,
  server,
}) => {
  const { trainer, member } = await server.createClub();
  const session = await trainer.fetchBody('POST', '/live-sessions', {});
  await uploadWorkouts(member, [{}, { ...buildStartFields(0), kind: 'live', live_session_id: session.id }]);
  await member.fetchBody('POST', '/clubs/leave', {});
  const app = await openApp(member, { path: '/journal' });
  await app.selectTab('List');
  await app.selectOption('Club');
  await expect(app.getButton(/^Intervals/)).toHaveText([/Harbour Gym · with Tess Trainer/]);
});

test('the chart shows the reading under the pointer', async ({ openApp, user }) => {
  const hr_samples = [...buildSamples(120, 200), ...buildSamples(175, 200, { startS: 400 })];
  const [workout] = await uploadWorkouts(user, [{ hr_samples }]);
  const app = await openApp(user, { path: `/workouts/${workout.id}` });
  const chart = app.getByRole('img', /^Heart-rate chart/);
  await chart.hover({ position: { x: 300, y: 80 } });
  await expect(chart).toContainText('175 BPM · Z5');
  await chart.hover({ position: { x: 175, y: 80 } });
  await expect(chart).toContainText('No signal');
});

test('Escape asks before discarding typed notes', async ({ openApp, user }) => {
  const [workout] = await uploadWorkouts(user, [{}]);
  const app = await openApp(user, { path: `/workouts/${workout.id}` });
  await app.clickButton('Edit or delete');
  await app.clickButton('Edit title and notes');
  await app.fillFields({ Notes: 'Heavy legs' });
  await app.page.keyboard.press('Escape');
  await app.clickButton('Keep editing');
  await expect(app.getField('Notes')).toHaveValue('Heavy legs');
});

test.describe('benchmark', () => {
  let app;

  test.beforeEach(async ({ openApp, user }) => {
    const [latest] = await uploadWorkouts(user, [
      { started_at: '2025-03-09T09:00:00Z', durationS: 730, bpm: 157 },
      { started_at: '2025-03-05T09:00:00Z', kind: 'gps', title: 'Easy run', bpm: 140 },
      { started_at: '2025-03-02T09:00:00Z' },
    ]);
    app = await openApp(user, { path: `/workouts/${latest.id}` });
  });

  test('defaults to the previous workout of the same kind', async () => {
    const card = app.getGroup('Against 2 Mar 2025');
    await expect(card).toContainText('+2:10duration−3average BPM');
    await expect(card.getByRole('img', { name: 'Both heart-rate curves' })).toBeVisible();
  });

  test('can be any workout that the member picks', async () => {
    await app.clickButton('Change');
    await app.clickButton(/^Easy run/);
    await expect(app.getGroup('Against 5 Mar 2025')).toContainText('+17average BPM');
  });
});
