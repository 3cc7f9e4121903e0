import { expect, onTestFinished } from 'vitest';
import { MINUTE_MS } from '@/core/time';
import { generateEmail, PASSWORD } from '../support/api';
import { startServer } from '../support/server';
import { advanceSystemTime, test } from '../support/serverSuite';

function fetchSignInStatus(server, user, password) {
  return server.anonymous.fetchStatus('POST', '/auth/login', { email: user.email, password });
}

async function failSignIns(server, user, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await fetchSignInStatus(server, user, 'incorrect');
}

test('passwords are stored as argon2id hashes', async ({ server, user }) => {
  const [row] = await server.runSql('select password_hash from users where id = $1', [user.id]);
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
});

test('refresh tokens are not stored in plain text', async ({ server, user }) => {
  expect(JSON.stringify(await server.runSql('select * from refresh_tokens'))).not.toContain(
    user.tokens.refresh_token,
  );
});

test('an access token expires after 15 minutes', async ({ user }) => {
  advanceSystemTime(16 * MINUTE_MS);
  expect(await user.fetchStatus('GET', '/profile')).toBe(401);
});

test('sign-out revokes the access token immediately', async ({ server, user }) => {
  await server.anonymous.fetchBody('POST', '/auth/logout', user.tokens);
  expect(await user.fetchStatus('GET', '/profile')).toBe(401);
});

test('sign-in still works after 9 incorrect passwords', async ({ server, user }) => {
  await failSignIns(server, user, 9);
  expect(await fetchSignInStatus(server, user, PASSWORD)).toBe(200);
});

test('sign-in is locked after 10 incorrect passwords', async ({ server, user }) => {
  await failSignIns(server, user, 10);
  expect(await fetchSignInStatus(server, user, PASSWORD)).toBe(429);
});

test('the sign-in lock expires after 15 minutes', async ({ server, user }) => {
  await failSignIns(server, user, 10);
  advanceSystemTime(15 * MINUTE_MS);
  expect(await fetchSignInStatus(server, user, PASSWORD)).toBe(200);
});

test('joining is locked after 10 incorrect join codes', async ({ user, club }) => {
  for (let attempt = 0; attempt < 10; attempt++)
    await user.sendRequest('POST', '/clubs/preview', { code: '000000' });
  expect(await user.fetchStatus('POST', '/clubs/join', { code: club.join_code })).toBe(429);
});

test('100 users behind one IP address can sign up, sign in and sync at once', async ({ server }) => {
  async function onboardUser() {
    const user = await server.createUser();
    return [
      await fetchSignInStatus(server, user, PASSWORD),
      await user.fetchStatus('GET', '/workouts/changes'),
    ];
  }
  const statuses = await Promise.all(Array.from({ length: 100 }, onboardUser));
  expect(new Set(statuses.flat())).toEqual(new Set([200]));
});

test.for([
  { TRUST_PROXY: 'false', expectedStatus: 429 },
  { TRUST_PROXY: '1', expectedStatus: 400 },
])(
  'with TRUST_PROXY=$TRUST_PROXY, a new X-Forwarded-For after the rate limit gets $expectedStatus',
  async ({ TRUST_PROXY, expectedStatus }) => {
    const server = await startServer({ settings: { TRUST_PROXY } });
    onTestFinished(server.stop);
    const signUpFrom = (address) =>
      server.anonymous.fetchStatus(
        'POST',
        '/auth/signup',
        { email: generateEmail() },
        { headers: { 'x-forwarded-for': address } },
      );

    for (let count = 0; count < 600; count++) await signUpFrom('192.0.2.1');
    expect([await signUpFrom('192.0.2.1'), await signUpFrom('192.0.2.2')]).toEqual([429, expectedStatus]);
  },
);
