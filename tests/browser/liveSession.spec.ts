import { mock } from 'node:test';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { startBackdatedSession } from '../support/liveSocket';

/** Moves `Date.now` in this worker process, which is the process that runs the server. */
function advanceServerClock(seconds) {
  const getRealTime = Date.now;
  mock.method(Date, 'now', () => getRealTime() + seconds * 1000);
}

async function joinSession(openApp, user, bpm) {
  const app = await openApp(user, { clockSpeed: 1 });
  await app.pairSensor(bpm);
  await app.startWorkout(/Morning spin/);
  return app;
}

test.afterEach(() => mock.restoreAll());

test('acceptance check 10: live leaderboard', async ({ openApp, server }) => {
  const { trainer, member, addMember } = await server.createClub();
  const trainerApp = await openApp(trainer, { path: '/club', clockSpeed: 1 });
  await trainerApp.clickButton('Start a live session');
  await trainerApp.fillFields({ Title: 'Morning spin' });
  await trainerApp.clickButton('Start');
  await expect(trainerApp.getByText('Waiting for the class')).toBeVisible();

  const slowerApp = await joinSession(openApp, member, 120);
  const fasterApp = await joinSession(openApp, await addMember('Noah Fast'), 180);
  advanceServerClock(180);
  await slowerApp.advanceClock(120);
  await fasterApp.advanceClock(120);
  await expect(trainerApp.getByRole('listitem')).toHaveText([
    /^1\. Noah Fast180Z5.*1\d pts/,
    /^2\. Mia Member120Z2.*[45] pts/,
  ]);
  await expect(slowerApp.getByRole('listitem')).toHaveText([/^1Noah Fast/, /^2You/]);

  await fasterApp.page.close();
  advanceServerClock(20);
  await expect(trainerApp.getByRole('listitem')).toHaveText([/^1\. Mia Member/]);
  await expect(slowerApp.getByRole('listitem')).toHaveText([/^1You/]);
});

test('the Club tab banner opens Start workout with the session selected', async ({ openApp, server }) => {
  const { trainer, member } = await server.createClub();
  await startBackdatedSession(server, trainer);
  const app = await openApp(member, { path: '/club' });
  await app.clickButton('Join');
  await expect(app.getByRole('radio', /Morning spin/)).toBeChecked();
});

test('a dropped socket shows "reconnecting" until the network returns', async ({ openApp, server }) => {
  const { trainer, member } = await server.createClub();
  await startBackdatedSession(server, trainer);
  const app = await joinSession(openApp, member, 150);
  await expect(app.getByRole('listitem')).toBeVisible();
  const banner = app.getByText('Reconnecting to the session… Your workout keeps recording.');

  await app.setControls({ isOffline: true });
  await expect(banner).toBeVisible();
  await app.setControls({ isOffline: false });
  await expect(banner).toBeHidden();
});

test('members keep recording after the trainer ends the session', async ({ openApp, server }) => {
  const { trainer, member } = await server.createClub();
  const session = await startBackdatedSession(server, trainer);
  const memberApp = await joinSession(openApp, member, 150);
  const trainerApp = await openApp(trainer, { path: `/sessions/${session.id}` });
  await trainerApp.clickButton('End session');
  await trainerApp.clickButton('End it');

  await expect(memberApp.getByText('The session has ended. Your workout keeps recording.')).toBeVisible();
  await memberApp.advanceClock(600);
  await expect(memberApp.getByRole('timer')).toHaveText(/^10:/);
});

test('a demoted trainer loses the class board', async ({ openApp, server }) => {
  const { club, admin, trainer } = await server.createClub();
  const session = await startBackdatedSession(server, admin);
  const app = await openApp(trainer, { path: `/sessions/${session.id}` });
  await expect(app.getByText('Waiting for the class')).toBeVisible();
  await admin.fetchBody('PATCH', `/clubs/${club.id}/members/${trainer.id}`, { role: 'member' });
  await expect(app.getByText('This session is not open to you.')).toBeVisible();
});
