import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { PASSWORD } from './api';
import { DEV_BUILD_DIRECTORY } from './builds';
import { startServer } from './server';
import { TEST_TIME_ZONE } from './time';

/** The localStorage entries of a browser in which `user` has signed in. */
async function createSessionEntries(server, user) {
  const tokens = await server.anonymous.fetchBody('POST', '/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  const account = await user.fetchBody('GET', '/account');
  return [
    { name: 'thrum.tokens', value: JSON.stringify({ format: 1, accountId: user.id, ...tokens }) },
    { name: 'thrum/account', value: `1:${JSON.stringify(account)}` },
  ];
}

function collectErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack));
  context.on('console', (message) => {
    // Chromium logs every failed or non-2xx request with this prefix.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
}

export const test = base.extend({
  server: [
    async ({}, provideFixture) => {
      const server = await startServer({ webRoot: DEV_BUILD_DIRECTORY, settings: { FFMPEG_PATH: 'ffmpeg' } });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(user, options)` loads the app in a new browser context, signed in as `user` if given.
   * The dev clock is frozen by default. A console error or an uncaught exception fails the test.
   */
  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const errors = [];

    await provideFixture(async (user, options = {}) => {
      const { origin = server.origin, path = '/', clockSpeed = 0, initScript, ...contextOptions } = options;
      const localStorage = [{ name: 'thrum-dev-panel', value: JSON.stringify({ values: { clockSpeed } }) }];
      if (user) localStorage.push(...(await createSessionEntries(server, user)));

      const context = await browser.newContext({
        timezoneId: TEST_TIME_ZONE,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      collectErrors(context, errors);
      if (initScript) await context.addInitScript(initScript);

      const app = new AppPage(await context.newPage(), origin);
      await app.loadPath(path);
      return app;
    });

    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },

  async user({ server }, provideFixture) {
    await provideFixture(await server.createUser());
  },

  /** The app with `user` signed in. */
  async app({ openApp, user }, provideFixture) {
    await provideFixture(await openApp(user));
  },
});
