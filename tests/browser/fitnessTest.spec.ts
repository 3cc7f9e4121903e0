import { expect } from '@playwright/test';
import { DAY_MS } from '@/core/time';
import { test } from '../support/browser';
import { formatRelativeDate } from '../support/time';
import { buildFitnessTest } from '../support/workouts';

async function startFitnessTest(app, bpm) {
  await app.pairSensor(bpm);
  await app.clickButton(/^Fitness test/);
  await app.clickButton('Start the test');
  await expect(app.getByText('Target: 143 BPM or more (75 %)')).toBeVisible();
}

async function completeFitnessTest(app, peakBpm, recoveryBpm) {
  await startFitnessTest(app, peakBpm);
  await app.advanceClock(180);
  await expect(app.getByRole('heading', 'Stop and sit down')).toBeVisible();
  await app.setControls({ bpm: recoveryBpm });
  await app.advanceClock(60);
}

test('acceptance check 7: fitness test', async ({ app, user }) => {
  await completeFitnessTest(app, 170, 140);
  await expect(app.getGroup('Your score')).toContainText('30Excellent');
  await app.clickButton('Save result');

  const dueDate = formatRelativeDate(42, { day: 'numeric', month: 'long' });
  await expect(app.getButton(/^Fitness test/)).toContainText(`Next due ${dueDate}`);
  await expect
    .poll(() => user.fetchBody('GET', '/tests'))
    .toMatchObject({ tests: [{ score: 30, category: 'excellent' }] });
});

test('acceptance check 8: invalid test', async ({ app, user }) => {
  await startFitnessTest(app, 114);
  await app.advanceClock(180);
  await expect(app.getByText('This test is invalid')).toBeVisible();
  await expect(app.getByText(/averaged 60 %/)).toBeVisible();

  await app.clickButton('Retake the test');
  await expect(app.getByText('No test has been taken yet.')).toBeVisible();
  expect(await user.fetchBody('GET', '/tests')).toEqual({ tests: [] });
});

test('a sensor drop-out invalidates the test', async ({ app }) => {
  await startFitnessTest(app, 170);
  await app.setControls({ isStrapGone: true });
  await app.advanceClock(6);
  await expect(app.getByText(/no heart rate for 5 seconds/)).toBeVisible();
});

test('saving a test offline schedules the reminder six weeks ahead', async ({ app }) => {
  await app.setControls({ isOffline: true });
  await completeFitnessTest(app, 170, 150);
  await app.clickButton('Save result');

  await expect.poll(() => app.getDeviceLog()).toContainEqual(expect.stringMatching(/^Reminder set/));
  const reminderEntry = (await app.getDeviceLog()).findLast((entry) => entry.startsWith('Reminder set'));
  const reminderMs = Date.parse(reminderEntry.split(' ').at(-1));
  expect(Math.round((reminderMs - Date.now()) / DAY_MS)).toBe(42);
});

for (const [ageDays, badge] of [
  [42, 'Test due'],
  [57, 'Overdue'],
]) {
  test(`the dashboard shows "${badge}" ${ageDays} days after a test`, async ({ openApp, user }) => {
    const taken_at = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await user.fetchBody('POST', '/tests', buildFitnessTest({ taken_at }));
    const app = await openApp(user);
    await expect(app.getButton(/^Fitness test/)).toContainText(badge);
  });
}

test("a trainer sees a member's test history", async ({ openApp, server }) => {
  const { trainer, member } = await server.createClub();
  await member.fetchBody('POST', '/tests', buildFitnessTest());
  const app = await openApp(trainer, { path: `/members/${member.id}` });
  await expect(app.getGroup('Fitness tests')).toContainText(/Excellent.*170 to 140 BPM30/);
});
