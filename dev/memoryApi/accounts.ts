import { randomUUID } from 'node:crypto';
import { requireOfAge } from '@/core/biometrics';
import { DONE } from '@/core/contracts/common';
import type { Profile } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import { orNotFound, Refusal } from '@/core/refusal';
import { on, type Call, type State, type User } from './state';

function issueTokens(state: State, user: User, signInId: string = randomUUID(), parent?: string) {
  const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
  state.accessTokens.set(tokens.access_token, user);
  state.refreshTokens.set(tokens.refresh_token, { user, signInId, parent });
  return tokens;
}

function profileOf({ state, user }: Call): Profile | null {
  const testTimes = [...state.tests.values()]
    .filter((test) => test.user_id === user.id)
    .map((test) => test.taken_at);
  return user.profile ? { ...user, ...user.profile, last_test_at: testTimes.sort().at(-1) ?? null } : null;
}

const userWith = (state: State, email: string) =>
  [...state.users.values()].find((user) => user.email === email);

export const accountHandlers = [
  on(ROUTES.health, () => DONE),

  on(ROUTES.signUp, ({ state, body }) => {
    if (userWith(state, body.email))
      throw Refusal.of('email', 'This e-mail address already has an account', 409);
    const user: User = { ...body, id: randomUUID(), club_id: null, role: 'member', photo_path: null };
    state.users.set(user.id, user);
    return issueTokens(state, user);
  }),

  on(ROUTES.signIn, ({ state, body }) => {
    const user = userWith(state, body.email);
    if (user?.password !== body.password)
      throw new Refusal(401, 'The e-mail address or the password is wrong');
    return issueTokens(state, user);
  }),

  on(ROUTES.refresh, ({ state, body: { refresh_token } }) => {
    const given = state.refreshTokens.get(refresh_token);
    if (!given) throw new Refusal(401, 'You have been signed out. Sign in again.');
    for (const [token, { signInId, parent }] of state.refreshTokens) {
      if (signInId === given.signInId && ![token, parent].includes(refresh_token))
        state.refreshTokens.delete(token);
    }
    return issueTokens(state, given.user, given.signInId, refresh_token);
  }),

  on(ROUTES.signOut, ({ state, body }) => {
    const ending = state.refreshTokens.get(body.refresh_token)?.signInId;
    for (const [token, { signInId }] of state.refreshTokens)
      if (signInId === ending) state.refreshTokens.delete(token);
    return DONE;
  }),

  on(ROUTES.readAccount, (call) => ({
    ...call.user,
    web_url: 'https://thrum.test',
    profile: profileOf(call),
  })),

  on(ROUTES.readProfile, (call) => orNotFound(profileOf(call), 'profile yet')),

  on(ROUTES.saveProfile, (call) => {
    requireOfAge(call.body.birth_date, Date.now());
    call.user.profile = call.body;
    return profileOf(call)!;
  }),

  on(ROUTES.uploadPhoto, (call) => {
    call.user.photo_path = `/photo/${randomUUID()}`;
    return orNotFound(profileOf(call), 'profile yet');
  }),
];
