import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DEFAULT_PROFILE, generateEmail, PASSWORD } from '../support/api';
import { API_IMPLEMENTATIONS } from '../support/apiImplementations';
import { buildFitnessTest } from '../support/workouts';

describe.each(API_IMPLEMENTATIONS)('%s', (_name, startApi) => {
  let api;
  let user;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.stop());
  beforeEach(async () => {
    user = await api.createUser();
  });

  const signUp = (email, password) => api.anonymous.sendRequest('POST', '/auth/signup', { email, password });
  const signIn = (email, password) => api.anonymous.sendRequest('POST', '/auth/login', { email, password });
  const refreshTokens = ({ refresh_token }) =>
    api.anonymous.sendRequest('POST', '/auth/refresh', { refresh_token });

  test('sign-up rejects a password under 8 characters', async () => {
    expect(await signUp(generateEmail(), '1234567')).toMatchObject({
      status: 400,
      body: { fields: { password: 'A password needs at least 8 characters' } },
    });
  });

  test('sign-up rejects a registered e-mail address in any letter case', async () => {
    expect((await signUp(user.email.toUpperCase(), PASSWORD)).status).toBe(409);
  });

  test('sign-in ignores case and outer spaces in the e-mail address', async () => {
    expect((await signIn(` ${user.email.toUpperCase()} `, PASSWORD)).status).toBe(200);
  });

  test('sign-in rejects an incorrect password', async () => {
    expect((await signIn(user.email, 'an incorrect password')).status).toBe(401);
  });

  test('a refresh returns a working access token', async () => {
    const { body } = await refreshTokens(user.tokens);
    expect(await api.createClient(body.access_token).fetchBody('GET', '/profile')).toMatchObject({
      id: user.id,
    });
  });

  test('a refresh can be repeated while its successor is unused', async () => {
    await refreshTokens(user.tokens);
    expect((await refreshTokens(user.tokens)).status).toBe(200);
  });

  test('a refresh token is revoked once its successor is used', async () => {
    const successor = await refreshTokens(user.tokens);
    await refreshTokens(successor.body);
    expect((await refreshTokens(user.tokens)).status).toBe(401);
  });

  test('sign-out revokes the refresh token', async () => {
    await api.anonymous.fetchBody('POST', '/auth/logout', user.tokens);
    expect((await refreshTokens(user.tokens)).status).toBe(401);
  });

  test.each([
    ['weight_kg', 20, 'Weight must be between 25 and 300 kg'],
    ['birth_date', '1900-01-01', 'Age must be between 13 and 100'],
  ])('PUT /profile names an invalid %s', async (field, value, expectedMessage) => {
    const response = await user.sendRequest('PUT', '/profile', { ...DEFAULT_PROFILE, [field]: value });
    expect(response).toMatchObject({ status: 400, body: { fields: { [field]: expectedMessage } } });
  });

  test('PUT /profile ignores role and club_id', async () => {
    const { club } = await api.createClub();
    const profile = await user.fetchBody('PUT', '/profile', {
      ...DEFAULT_PROFILE,
      role: 'admin',
      club_id: club.id,
    });
    expect(profile).toMatchObject({ role: 'member', club_id: null });
  });

  test('POST /tests computes the score and category', async () => {
    const fitnessTest = await user.fetchBody('POST', '/tests', buildFitnessTest({ score: 99 }));
    expect(fitnessTest).toMatchObject({ score: 30, category: 'excellent' });
  });

  test('POST /tests is idempotent on id', async () => {
    const input = buildFitnessTest();
    await user.fetchBody('POST', '/tests', input);
    expect(await user.fetchStatus('POST', '/tests', input)).toBe(200);
    expect((await user.fetchBody('GET', '/tests')).tests).toHaveLength(1);
  });

  test('last_test_at is the newest test regardless of upload order', async () => {
    await user.fetchBody('POST', '/tests', buildFitnessTest({ taken_at: '2026-05-01T09:00:00.000Z' }));
    await user.fetchBody('POST', '/tests', buildFitnessTest({ taken_at: '2026-03-01T09:00:00.000Z' }));
    expect((await user.fetchBody('GET', '/profile')).last_test_at).toBe('2026-05-01T09:00:00.000Z');
  });
});
