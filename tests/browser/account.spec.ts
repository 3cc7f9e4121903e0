import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { DAY_MS } from '@/core/time';
import { DEFAULT_PROFILE, generateEmail, PASSWORD } from '../support/api';
import { test } from '../support/browser';
import { buildUpload } from '../support/workouts';

function getBirthDateForAge(age) {
  return new Date(Date.now() - (age + 0.5) * 365.25 * DAY_MS).toISOString().slice(0, 10);
}

async function openProfileForm(app) {
  await app.selectTab('Me');
  await app.clickButton(/Alex Doe/);
}

async function saveProfileForm(app) {
  await app.clickButton('Save profile');
  await expect(app.getGroup('Settings')).toBeVisible();
}

test('acceptance check 1: first sign-in', async ({ openApp }) => {
  const app = await openApp();
  await app.clickButton('Create an account');
  await app.fillFields({ 'E-mail': generateEmail(), Password: PASSWORD });
  await app.clickButton('Sign up');
  await app.fillFields({
    Name: '李 Мария',
    'Birth date': getBirthDateForAge(30),
    'Height (cm)': '170',
    'Weight (kg)': '65',
    'Resting HR': '60',
  });
  await app.selectOption('Female');
  await expect(app.getField('Max HR')).toHaveValue('190');

  await app.clickButton('Save profile');

  await expect(app.getByText('No workouts yet – start one.')).toBeVisible();
  await app.loadPath('/profile');
  await expect(app.getField('Max HR')).toHaveValue('190');
});

test('acceptance check 2: profile validation', async ({ app, user }) => {
  await openProfileForm(app);
  await app.fillFields({ 'Weight (kg)': '20' });
  await app.clickButton('Save profile');

  const field = app.getField('Weight (kg)');
  const error = app.getByText('Weight must be between 25 and 300 kg');
  await expect(error).toBeVisible();
  expect((await error.boundingBox()).y).toBeGreaterThan((await field.boundingBox()).y);
  await expect(field).toHaveValue('20');
  expect(await user.fetchBody('GET', '/profile')).toMatchObject({ weight_kg: 80 });
});

test('sign-up rejects a short password under the field', async ({ openApp }) => {
  const app = await openApp(null, { path: '/sign-up' });
  await app.fillFields({ 'E-mail': generateEmail(), Password: 'short' });
  await app.clickButton('Sign up');
  await expect(app.getByRole('alert')).toHaveText('A password needs at least 8 characters');
});

test('a failed sign-in keeps the typed e-mail address', async ({ openApp, user }) => {
  const app = await openApp();
  await app.fillFields({ 'E-mail': user.email, Password: 'an incorrect password' });
  await app.clickButton('Sign in');
  await expect(app.getByRole('alert')).toHaveText('The e-mail address or the password is wrong');
  await expect(app.getField('E-mail')).toHaveValue(user.email);
});

test('the weight field accepts a decimal comma and surrounding spaces', async ({ app, user }) => {
  await openProfileForm(app);
  await app.fillFields({ 'Weight (kg)': ' 93,5 ' });
  await saveProfileForm(app);
  expect(await user.fetchBody('GET', '/profile')).toMatchObject({ weight_kg: 93.5 });
});

test('a typed max HR no longer follows the birth date', async ({ app }) => {
  await openProfileForm(app);
  await app.fillFields({ 'Max HR': '201', 'Birth date': getBirthDateForAge(50) });
  await expect(app.getField('Max HR')).toHaveValue('201');
});

test('leaving an edited form asks for confirmation', async ({ app }) => {
  await openProfileForm(app);
  await app.fillFields({ Name: 'Alex Edited' });
  await app.clickButton('Back');
  await app.clickButton('Stay');
  await expect(app.getField('Name')).toHaveValue('Alex Edited');
});

for (const timezoneId of ['Europe/Bucharest', 'America/Los_Angeles']) {
  test(`a birth date saved three times in ${timezoneId} is unchanged`, async ({ openApp, user }) => {
    const app = await openApp(user, { timezoneId });
    for (const height of ['171', '172', '173']) {
      await openProfileForm(app);
      await app.fillFields({ 'Height (cm)': height });
      await saveProfileForm(app);
    }
    expect(await user.fetchBody('GET', '/profile')).toMatchObject({
      birth_date: '1990-04-01',
      height_cm: 173,
    });
  });
}

test('a photo chosen from the gallery appears on the Me tab', async ({ app }) => {
  await openProfileForm(app);
  await app.chooseFile('Gallery', 'assets/icon.png');
  await expect(app.page.locator('img')).toBeVisible();
  await saveProfileForm(app);
  await expect(app.getButton(/Alex Doe/).locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('changing the password signs other devices out', async ({ app, user }) => {
  await app.selectTab('Me');
  await app.clickButton('Change password');
  await app.fillFields({ 'Current password': PASSWORD, 'New password': 'another long password' });
  await app.clickButton('Change password');
  await expect(app.getByText('Your password is changed')).toBeVisible();
  expect(await user.fetchStatus('GET', '/profile')).toBe(401);
});

test('"Download my data" saves an archive with the workouts', async ({ app, user }) => {
  const workout = await user.fetchBody('POST', '/workouts', buildUpload());
  await app.selectTab('Me');
  const download = app.page.waitForEvent('download');
  await app.clickButton('Download my data');
  const archive = unzipSync(readFileSync(await (await download).path()));
  expect(Object.keys(archive)).toContain(`workouts/${workout.id}.json`);
});

test('deleting the account removes it from the server and the device', async ({ app, user, server }) => {
  await app.selectTab('Me');
  await app.clickButton('Delete my account');
  await app.fillFields({ 'Your password': PASSWORD });
  await app.clickButton('Delete my account for good');

  await expect(app.getByRole('heading', 'Sign in')).toBeVisible();
  await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  expect(await server.runSql('select from users where id = $1', [user.id])).toEqual([]);
});

test('saving the profile keeps a field that another device changed meanwhile', async ({ app, user }) => {
  await openProfileForm(app);
  await app.fillFields({ Name: 'Alex Edited' });
  await user.fetchBody('PUT', '/profile', { ...DEFAULT_PROFILE, weight_kg: 72 });
  await saveProfileForm(app);
  expect(await user.fetchBody('GET', '/profile')).toMatchObject({ name: 'Alex Edited', weight_kg: 72 });
});

test('a refreshed profile updates only the untouched fields of the form', async ({ app, user }) => {
  await app.setControls({ isOffline: true });
  await openProfileForm(app);
  await app.fillFields({ Name: 'Alex Edited' });
  await user.fetchBody('PUT', '/profile', { ...DEFAULT_PROFILE, weight_kg: 72 });
  await app.setControls({ isOffline: false });
  await expect(app.getField('Weight (kg)')).toHaveValue('72');
  await expect(app.getField('Name')).toHaveValue('Alex Edited');
});
