import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { API_IMPLEMENTATIONS } from '../support/apiImplementations';
import { buildStraightTrack, buildUpload } from '../support/workouts';

describe.each(API_IMPLEMENTATIONS)('%s', (_name, startApi) => {
  let api;
  let club;
  let admin;
  let trainer;
  let member;
  let workoutPath;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.stop());
  beforeEach(async () => {
    ({ club, admin, trainer, member } = await api.createClub());
    const workout = await member.fetchBody(
      'POST',
      '/workouts',
      buildUpload({ gps_points: buildStraightTrack(100) }),
    );
    workoutPath = `/workouts/${workout.id}`;
  });

  async function uploadSessionWorkout(user, overrides = {}) {
    const session = await trainer.fetchBody('POST', '/live-sessions', {});
    const upload = buildUpload({
      kind: 'live',
      live_session_id: session.id,
      started_at: session.started_at,
      ...overrides,
    });
    return user.fetchBody('POST', '/workouts', upload);
  }

  test('a join code has 6 characters without 0, O, 1 or I', () => {
    expect(club.join_code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });

  test('joining ignores case, spaces and dashes in the code', async () => {
    const user = await api.createUser();
    const code = ` ${[...club.join_code.toLowerCase()].join('-')} `;
    expect(await user.fetchBody('POST', '/clubs/join', { code })).toMatchObject({ id: club.id });
  });

  test('the join code is hidden from trainers', async () => {
    expect((await trainer.fetchBody('GET', `/clubs/${club.id}`)).join_code).toBeNull();
  });

  test('the last admin cannot leave', async () => {
    expect(await admin.fetchStatus('POST', '/clubs/leave', {})).toBe(409);
  });

  test('the last admin cannot be demoted', async () => {
    expect(
      await admin.fetchStatus('PATCH', `/clubs/${club.id}/members/${admin.id}`, { role: 'member' }),
    ).toBe(409);
  });

  test("the member list has each member's last workout and weekly minutes", async () => {
    const { members } = await trainer.fetchBody('GET', `/clubs/${club.id}/members?week_from=2026-03-02`);
    expect(members.find(({ id }) => id === member.id)).toMatchObject({
      week_minutes: 10,
      last_workout: { title: 'Intervals' },
    });
  });

  test('the member list omits e-mail addresses and birth dates', async () => {
    const json = JSON.stringify(await trainer.fetchBody('GET', `/clubs/${club.id}/members`));
    expect(json).not.toMatch(/example\.com|1990-04-01/);
  });

  test('a trainer gets the route without the fixes within 200 m of its ends', async () => {
    const { gps_points } = await trainer.fetchBody('GET', workoutPath);
    expect([gps_points[0].t_ms, gps_points.at(-1).t_ms]).toEqual([34_000, 66_000]);
  });

  test('the owner gets the complete route', async () => {
    expect((await member.fetchBody('GET', workoutPath)).gps_points).toHaveLength(101);
  });

  test("a trainer's comment is part of the workout detail", async () => {
    await trainer.fetchBody('POST', `${workoutPath}/comments`, { body: 'Good pacing' });
    const { comments } = await member.fetchBody('GET', workoutPath);
    expect(comments).toMatchObject([{ body: 'Good pacing', author_name: 'Tess Trainer' }]);
  });

  test('a comment over 500 characters is rejected', async () => {
    expect(await trainer.fetchStatus('POST', `${workoutPath}/comments`, { body: 'x'.repeat(501) })).toBe(400);
  });

  test('leaving the club revokes trainer access', async () => {
    await member.fetchBody('POST', '/clubs/leave', {});
    expect(await trainer.fetchStatus('GET', workoutPath)).toBe(403);
  });

  test('a trainer cannot open a second session', async () => {
    await trainer.fetchBody('POST', '/live-sessions', {});
    expect(await trainer.fetchStatus('POST', '/live-sessions', {})).toBe(409);
  });

  test('an ended session is not listed', async () => {
    const session = await trainer.fetchBody('POST', '/live-sessions', {});
    await trainer.fetchBody('POST', `/live-sessions/${session.id}/end`, {});
    expect(await member.fetchBody('GET', '/live-sessions')).toEqual({ sessions: [] });
  });

  test('a workout that overlaps its session has source=club', async () => {
    expect(await uploadSessionWorkout(member)).toMatchObject({
      source: 'club',
      club_id: club.id,
      club_name: 'Harbour Gym',
      trainer_name: 'Tess Trainer',
    });
  });

  test('a workout that does not overlap its session has source=app', async () => {
    const workout = await uploadSessionWorkout(member, { started_at: '2020-01-01T00:00:00Z' });
    expect(workout).toMatchObject({ source: 'app', club_id: null });
  });

  test("a workout that names another club's session has source=app", async () => {
    expect(await uploadSessionWorkout(await api.createUser())).toMatchObject({
      source: 'app',
      club_name: null,
    });
  });
});
