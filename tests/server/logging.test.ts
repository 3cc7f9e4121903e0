import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD } from '../support/api';
import { startServer } from '../support/server';
import { buildUpload } from '../support/workouts';

async function startLoggingServer() {
  const server = await startServer({ settings: { LOG_LEVEL: 'info' } });
  onTestFinished(server.stop);
  return { server, user: await server.createUser(), readLog: () => server.logLines.join('') };
}

test('request logs contain no credentials or signatures', async () => {
  const { server, user, readLog } = await startLoggingServer();
  const { path } = await user.fetchBody('POST', '/account/archive', {});
  await (await fetch(server.origin + path)).arrayBuffer();

  const secrets = [PASSWORD, user.email, user.tokens.access_token, user.tokens.refresh_token, 'signature'];
  expect(readLog()).toContain('/api/account/archive');
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
});

test('the log of a failed query contains none of its parameters', async () => {
  const { server, user, readLog } = await startLoggingServer();
  await server.runSql('alter table workouts add constraint always_fails check (false)');
  await user.sendRequest('POST', '/workouts', buildUpload({ notes: 'Chest pain' }));
  expect(readLog()).toContain('always_fails');
  expect(readLog()).not.toContain('Chest pain');
});

test('an unreachable SMTP server is logged without the recipient', async () => {
  const { server, user, readLog } = await startLoggingServer();
  await server.anonymous.fetchBody('POST', '/auth/forgot-password', { email: user.email });
  await expect.poll(readLog).toContain('A reset mail was not sent');
  expect(readLog()).not.toContain(user.email);
});
