import { test as base, vi } from 'vitest';
import { startServer } from './server';

/** Moves `Date.now` forward for this process, including its in-process servers, until the test ends. */
export function advanceSystemTime(offsetMs) {
  const totalOffsetMs = Date.now() - new Date().getTime() + offsetMs;
  vi.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + totalOffsetMs);
}

/** Vitest's `test` with one `server` per file, and a new `user` and `club` per test. */
export const test = base.extend({
  server: [
    async ({}, provideFixture) => {
      const server = await startServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  user: async ({ server }, provideFixture) => provideFixture(await server.createUser()),
  club: async ({ server }, provideFixture) => {
    const { club, ...members } = await server.createClub();
    await provideFixture({ ...club, ...members });
  },
});
