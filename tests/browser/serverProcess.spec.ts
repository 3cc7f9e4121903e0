import { spawnSync } from 'node:child_process';
import { expect, test as base } from '@playwright/test';
import { findPostgres, runSql } from '@/dev/postgres';
import { buildClipForm } from '@/dev/sampleUploads';
import { createScratch, startProcess } from '@/dev/scratch';
import { createTestApi } from '../support/api';
import { connectToSession } from '../support/liveSocket';
import { buildUpload } from '../support/workouts';

// These tests need no browser. They are here because they run the production build of the server.
const test = base.extend({
  async scratch({}, provideFixture) {
    const scratch = await createScratch();
    await provideFixture(scratch);
    await scratch.remove();
  },
  async startServer({ scratch }, provideFixture) {
    const serverProcesses = [];
    await provideFixture(async () => {
      const serverProcess = await startProcess({ ...scratch.settings, LOG_LEVEL: 'silent' });
      serverProcesses.push(serverProcess);
      return { ...serverProcess, ...createTestApi(serverProcess.origin) };
    });
    for (const serverProcess of serverProcesses) await serverProcess.stop('SIGKILL');
  },
});

/** Simulates a PostgreSQL restart for one database: ends its connections and refuses new ones meanwhile. */
async function runDuringOutage(databaseName, callback) {
  const postgresUrl = await findPostgres();
  await runSql(postgresUrl, `alter database ${databaseName} allow_connections false`);
  await runSql(
    postgresUrl,
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [databaseName],
  );
  await callback();
  await runSql(postgresUrl, `alter database ${databaseName} allow_connections true`);
}

for (const [name, value, expectedMessage] of [
  ['DATABASE_URL', '', 'DATABASE_URL is missing'],
  ['SMTP_URL', '', 'SMTP_URL is missing'],
  ['SMTP_URL', 'smtp://user:pass#word@127.0.0.1', 'SMTP_URL must be a URL'],
  ['TRUST_PROXY', 'banana', 'TRUST_PROXY must be'],
  ['TOKEN_SECRET', 'secret', 'TOKEN_SECRET is weak'],
]) {
  test(`refuses to start with ${name}="${value}"`, ({ scratch }) => {
    const env = { ...scratch.settings, [name]: value };
    const result = spawnSync(process.execPath, ['dist/server/main.js'], { env, encoding: 'utf8' });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  });
}

test('two processes that start together apply each migration once', async ({ startServer, scratch }) => {
  await Promise.all([startServer(), startServer()]);
  const rows = await scratch.sql(
    'select distinct count(*)::int as run_count from drizzle.__drizzle_migrations group by hash',
  );
  expect(rows).toEqual([{ run_count: 1 }]);
});

test('SIGTERM lets a running request finish', async ({ startServer, scratch }) => {
  const server = await startServer();
  const user = await server.createUser();
  await scratch.sql(`
    create function delay_insert() returns trigger language plpgsql as 'begin perform pg_sleep(2); return new; end';
    create trigger delay_insert before insert on workouts for each row execute function delay_insert()`);
  const uploadStatus = user.fetchStatus('POST', '/workouts', buildUpload());
  const sleepingSql = `select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()`;
  await expect.poll(() => scratch.sql(sleepingSql), { intervals: [20] }).toHaveLength(1);

  const exitCode = await server.stop('SIGTERM');
  expect([await uploadStatus, exitCode]).toEqual([201, 0]);
});

test('SIGKILL during uploads loses no acknowledged workout', async ({ startServer, scratch }) => {
  const server = await startServer();
  const user = await server.createUser();
  const acknowledgedIds = [];
  async function uploadUntilKilled() {
    for (;;) acknowledgedIds.push((await user.fetchBody('POST', '/workouts', buildUpload())).id);
  }
  const uploaders = Promise.allSettled(Array.from({ length: 8 }, uploadUntilKilled));
  await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(30);
  await server.stop('SIGKILL');
  await uploaders;

  const storedIds = (await scratch.sql('select id from workouts')).map((row) => row.id);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('requests return 503 during a database outage and succeed after it', async ({
  startServer,
  scratch,
}) => {
  const user = await (await startServer()).createUser();
  await runDuringOutage(scratch.name, async () => {
    expect(await user.fetchStatus('POST', '/workouts', buildUpload())).toBe(503);
  });
  expect(await user.fetchStatus('POST', '/workouts', buildUpload())).toBe(201);
});

test('live sockets receive notifications again after a database outage', async ({ startServer, scratch }) => {
  const server = await startServer();
  const { trainer, member } = await server.createClub();
  const session = await trainer.fetchBody('POST', '/live-sessions', {});
  const connection = await connectToSession(server.origin, session.id, member.tokens.access_token);
  await expect.poll(connection.getLatestBoard).toEqual([]);
  await runDuringOutage(scratch.name, async () => {});
  await trainer.fetchBody('POST', `/live-sessions/${session.id}/end`, {});
  await expect.poll(() => connection.messages.at(-1)).toEqual({ type: 'closed' });
});

test('a client that disconnects right after sending a clip does not crash the server', async ({
  startServer,
}) => {
  const user = await (await startServer()).createUser();
  for (let timeoutMs = 1; timeoutMs <= 40; timeoutMs++) {
    const workout = await user.fetchBody('POST', '/workouts', buildUpload());
    const signal = AbortSignal.timeout(timeoutMs);
    await user.sendRequest('POST', '/clips', buildClipForm(workout.id), { signal }).catch(() => {});
  }
  expect(await user.fetchStatus('GET', '/health')).toBe(200);
});
