import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { buildStartFields } from '../support/time';
import { buildUpload } from '../support/workouts';

let club;
let admin;
let trainer;
let member;
let workout;

test.beforeEach(async ({ server }) => {
  ({ club, admin, trainer, member } = await server.createClub());
  workout = await member.fetchBody('POST', '/workouts', buildUpload(buildStartFields(2)));
});

test('acceptance check 9: trainer access', async ({ openApp, server }) => {
  const trainerApp = await openApp(trainer, { path: '/club' });
  await trainerApp.clickButton('Mia Member Today · Intervals 10 min this week');
  await trainerApp.clickButton(/^Intervals/);
  await expect(trainerApp.getGroup('40 effort points')).toBeVisible();

  const otherClub = await server.createClub('Other Gym');
  const otherApp = await openApp(otherClub.trainer, {
    path: `/workouts/${workout.id}?memberId=${member.id}`,
  });
  await expect(otherApp.getByText('Only its owner and their trainers can see this')).toBeVisible();
  expect(await otherClub.trainer.fetchStatus('GET', `/workouts/${workout.id}`)).toBe(403);
});

test("a trainer cannot edit or delete a member's workout", async ({ openApp }) => {
  const app = await openApp(trainer, { path: `/workouts/${workout.id}?memberId=${member.id}` });
  await expect(app.getGroup('40 effort points')).toBeVisible();
  await expect(app.getButton('Edit or delete')).toBeHidden();
});

test("a trainer's comment appears in the member's workout", async ({ openApp }) => {
  const trainerApp = await openApp(trainer, { path: `/workouts/${workout.id}?memberId=${member.id}` });
  await trainerApp.fillFields({ 'Your comment': 'Good pacing' });
  await trainerApp.clickButton('Send comment');
  await expect(trainerApp.getField('Your comment')).toHaveValue('');

  const memberApp = await openApp(member, { path: `/workouts/${workout.id}` });
  await expect(memberApp.getGroup('Trainer comments')).toContainText(/Tess Trainer.*Good pacing/);
});

test("a former member's workouts disappear from the trainer's open list", async ({ openApp }) => {
  const app = await openApp(trainer, { path: `/members/${member.id}` });
  await app.selectTab('List');
  await app.clickButton(/^Intervals/);
  await member.fetchBody('POST', '/clubs/leave', {});
  await app.clickButton('Back');
  await expect(app.getByText('Only its owner and their trainers can see this')).toBeVisible();
  await expect(app.getButton(/^Intervals/)).toBeHidden();
});

test('the member list can be searched', async ({ openApp }) => {
  const app = await openApp(trainer, { path: '/club' });
  await app.fillFields({ 'Search members': 'mia' });
  await expect(app.getButton(/this week$/)).toHaveText([/Mia Member/]);
});

test('joining by code confirms what trainers will see', async ({ app }) => {
  await app.selectTab('Club');
  await app.fillFields({
    'Join code': ` ${club.join_code.slice(0, 3)}-${club.join_code.slice(3)} `.toLowerCase(),
  });
  await app.clickButton('Find the club');
  await expect(app.getByRole('dialog')).toContainText('see all your workouts, earlier ones too');
  await app.clickButton('Agree and join');
  await expect(app.getByRole('heading', 'Harbour Gym')).toBeVisible();
});

test('the creator of a club becomes its admin', async ({ app }) => {
  await app.selectTab('Club');
  await app.clickButton('Create a club');
  await app.fillFields({ 'Club name': 'Northside Rowing' });
  await app.clickButton('Create');
  await expect(app.getByText('Your role: Admin')).toBeVisible();
});

test('a member can leave the club', async ({ openApp }) => {
  const app = await openApp(member, { path: '/club' });
  await app.clickButton('Leave the club');
  await app.clickButton('Leave');
  await expect(app.getField('Join code')).toBeVisible();
});

test('the last admin is told to promote someone before leaving', async ({ openApp }) => {
  const app = await openApp(admin, { path: '/club' });
  await app.clickButton('Leave the club');
  await app.clickButton('Leave');
  await expect(app.getByRole('alert')).toContainText('Promote someone else to admin first');
});

test.describe('club settings', () => {
  let app;

  test.beforeEach(async ({ openApp }) => {
    app = await openApp(admin, { path: '/club' });
    await app.clickButton('Club settings');
  });

  test('an uploaded logo appears in the menu button', async () => {
    await app.chooseFile('Choose a logo', 'assets/icon.png');
    await expect(app.getGroup('Name and logo').locator('img')).toBeVisible();
    await app.clickButton('Back');
    await expect(app.getButton('Open menu').locator('img')).toHaveJSProperty('naturalWidth', 512);
  });

  test('a file that is not an image is rejected', async () => {
    await app.chooseFile('Choose a logo', {
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: Buffer.from('text'),
    });
    await expect(app.getByRole('alert')).toContainText('not an image');
  });

  test('the club can be renamed', async () => {
    await app.fillFields({ 'Club name': 'Harbour Athletic' });
    await app.clickButton('Save name');
    await expect(app.getButton('Save name')).toBeHidden();
    await app.clickButton('Back');
    await expect(app.getByRole('heading', 'Harbour Athletic')).toBeVisible();
  });

  test('the join code can be shared', async () => {
    await app.clickButton('Share the code');
    await expect.poll(() => app.getDeviceLog()).toContainEqual(expect.stringContaining(club.join_code));
  });

  test('the join code can be regenerated', async () => {
    await app.clickButton('Make a new code');
    await app.clickButton('Replace it');
    await expect(app.getGroup('Join code')).not.toContainText(club.join_code);
  });

  test('a member can be promoted', async () => {
    await app.clickButton('Mia Member Member');
    await app.selectOption('Trainer');
    await app.clickButton('Save role');
    await expect(app.getButton('Mia Member Trainer')).toBeVisible();
  });

  test('a member can be removed', async () => {
    await app.clickButton('Mia Member Member');
    await app.clickButton('Remove from the club');
    await app.clickButton('Remove');
    await expect(app.getByRole('heading', 'Members (2)')).toBeVisible();
  });
});
