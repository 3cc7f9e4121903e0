import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '@/core/time';
import { generateEmail, PASSWORD } from '../support/api';
import { startServer } from '../support/server';
import { advanceSystemTime } from '../support/serverSuite';

const NEW_PASSWORD = 'a brand new password';
const mailByRecipient = new Map();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, acknowledge) {
    mailByRecipient.set(session.envelope.rcptTo[0].address, await text(stream));
    acknowledge();
  },
});

let server;
let user;

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({
    settings: { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}` },
  });
});
afterAll(async () => {
  await server.stop();
  smtpServer.close();
});
beforeEach(async () => {
  user = await server.createUser();
});

async function requestResetCode() {
  await server.anonymous.fetchBody('POST', '/auth/forgot-password', { email: user.email });
  await expect.poll(() => mailByRecipient.has(user.email)).toBe(true);
  return mailByRecipient.get(user.email).match(/password is (\w{8})/)[1];
}

function resetPassword(code) {
  return server.anonymous.fetchStatus('POST', '/auth/reset-password', {
    email: user.email,
    code,
    password: NEW_PASSWORD,
  });
}

test('the mailed code sets a new password, in any letter case', async () => {
  await resetPassword((await requestResetCode()).toLowerCase());
  expect(
    await server.anonymous.fetchStatus('POST', '/auth/login', { email: user.email, password: NEW_PASSWORD }),
  ).toBe(200);
});

test('a reset signs other devices out', async () => {
  await resetPassword(await requestResetCode());
  expect(await user.fetchStatus('GET', '/profile')).toBe(401);
});

test('a code works once', async () => {
  const code = await requestResetCode();
  expect([await resetPassword(code), await resetPassword(code)]).toEqual([200, 400]);
});

test('a code expires after 30 minutes', async () => {
  const code = await requestResetCode();
  advanceSystemTime(31 * MINUTE_MS);
  expect(await resetPassword(code)).toBe(400);
});

test('a code is locked after 10 incorrect attempts', async () => {
  const code = await requestResetCode();
  for (let attempt = 0; attempt < 10; attempt++) await resetPassword('00000000');
  expect(await resetPassword(code)).toBe(429);
});

test('known and unknown addresses get the same response', async () => {
  const requestCodeFor = (email) => server.anonymous.fetchBody('POST', '/auth/forgot-password', { email });
  expect(await requestCodeFor(generateEmail())).toEqual(await requestCodeFor(user.email));
});

test('changing the password requires the current one', async () => {
  const body = { current_password: 'incorrect', new_password: NEW_PASSWORD };
  expect(await user.fetchStatus('POST', '/auth/change-password', body)).toBe(403);
});

test('changing the password keeps the current device signed in', async () => {
  await user.fetchBody('POST', '/auth/change-password', {
    current_password: PASSWORD,
    new_password: NEW_PASSWORD,
  });
  expect(await user.fetchStatus('GET', '/profile')).toBe(200);
});
