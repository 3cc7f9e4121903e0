import { expect } from '@playwright/test';
import { test } from '../support/browser';

test('signed out, the not-found screen leads to sign-in', async ({ openApp }) => {
  const app = await openApp(null, { path: '/no-such-page' });
  await app.clickButton('Go to the start');
  await expect(app.getByRole('heading', 'Sign in')).toBeVisible();
});

test('an edited form that was opened by its URL can be left', async ({ openApp, user }) => {
  const app = await openApp(user, { path: '/profile' });
  await app.fillFields({ Name: 'Alex Edited' });
  await app.clickButton('Back');
  await app.clickButton('Leave');
  await expect(app.getByText('No workouts yet – start one.')).toBeVisible();
});

test("the browser's Back button asks before leaving an edited form", async ({ app }) => {
  await app.selectTab('Me');
  await app.clickButton(/Alex Doe/);
  await app.fillFields({ Name: 'Alex Edited' });
  await app.page.evaluate(() => history.back());
  await app.clickButton('Leave');
  await expect(app.getGroup('Settings')).toBeVisible();
});
