import { expect, vi } from 'vitest';
import { Client } from 'pg';
import { DAY_MS } from '@/core/time';
import { PASSWORD } from '../support/api';
import { connectToSession } from '../support/liveSocket';
import { advanceSystemTime, test } from '../support/serverSuite';
import { buildUpload } from '../support/workouts';

const buildSessionUpload = (session) =>
  buildUpload({ kind: 'live', live_session_id: session.id, started_at: session.started_at });

test('a removed member cannot rejoin with the same code', async ({ club }) => {
  await club.admin.fetchBody('DELETE', `/clubs/${club.id}/members/${club.member.id}`);
  expect(await club.member.fetchStatus('POST', '/clubs/join', { code: club.join_code })).toBe(403);
});

test('a removed member can rejoin with a regenerated code', async ({ club }) => {
  await club.admin.fetchBody('DELETE', `/clubs/${club.id}/members/${club.member.id}`);
  const { join_code } = await club.admin.fetchBody('POST', `/clubs/${club.id}/code`, {});
  expect(await club.member.fetchStatus('POST', '/clubs/join', { code: join_code })).toBe(200);
});

test('regenerating the code invalidates the previous one', async ({ club, user }) => {
  await club.admin.fetchBody('POST', `/clubs/${club.id}/code`, {});
  expect(await user.fetchStatus('POST', '/clubs/join', { code: club.join_code })).toBe(404);
});

test('of two admins who leave concurrently, one is refused', async ({ club }) => {
  const admins = [club.admin, await club.addMember('Second Admin', 'admin')];
  const statuses = await Promise.all(admins.map((admin) => admin.fetchStatus('POST', '/clubs/leave', {})));
  expect(statuses.sort()).toEqual([200, 409]);
});

test('club sessions keep their club name after the club closes', async ({ club }) => {
  const upload = buildSessionUpload(await club.trainer.fetchBody('POST', '/live-sessions', {}));
  await club.member.fetchBody('POST', '/workouts', upload);
  for (const user of [club.member, club.trainer, club.admin])
    await user.fetchBody('POST', '/clubs/leave', {});
  expect(await club.member.fetchBody('GET', `/workouts/${upload.id}`)).toMatchObject({
    source: 'club',
    club_name: 'Harbour Gym',
  });
});

test('a participant who left the club and uploads days later gets source=club', async ({ server, club }) => {
  const session = await club.trainer.fetchBody('POST', '/live-sessions', {});
  const connection = await connectToSession(server.origin, session.id, club.member.tokens.access_token);
  await expect.poll(connection.getLatestBoard).toEqual([]);
  await club.member.fetchBody('POST', '/clubs/leave', {});
  advanceSystemTime(3 * DAY_MS);

  const tokens = await server.anonymous.fetchBody('POST', '/auth/login', {
    email: club.member.email,
    password: PASSWORD,
  });
  const workout = await server
    .createClient(tokens.access_token)
    .fetchBody('POST', '/workouts', buildSessionUpload(session));
  expect(workout.source).toBe('club');
});

test('the member list runs the same number of queries for 3 and for 1,500 members', async ({
  server,
  club,
}) => {
  const querySpy = vi.spyOn(Client.prototype, 'query');
  async function measureMemberList() {
    querySpy.mockClear();
    const { members } = await club.trainer.fetchBody('GET', `/clubs/${club.id}/members`);
    return { memberCount: members.length, queryCount: querySpy.mock.calls.length };
  }
  expect(await measureMemberList()).toEqual({ memberCount: 3, queryCount: 2 });

  await server.runSql(
    `with new_users as (insert into users (email, password_hash) select gen_random_uuid(), '' from generate_series(1, 1497) returning id)
     insert into profiles (id, name, birth_date, sex, height_cm, weight_kg, rest_hr, max_hr, club_id)
     select id, 'Member', '1990-01-01', 'x', 170, 70, 60, 190, $1 from new_users`,
    [club.id],
  );
  expect(await measureMemberList()).toEqual({ memberCount: 1500, queryCount: 2 });
});
