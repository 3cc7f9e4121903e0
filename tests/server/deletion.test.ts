import { unzipSync } from 'fflate';
import { beforeEach, describe, expect } from 'vitest';
import { unpackStreams } from '@/core/packing';
import { buildClipForm, buildFileForm, readSampleImage, readSampleVideo } from '@/dev/sampleUploads';
import { PASSWORD } from '../support/api';
import { test } from '../support/serverSuite';
import { buildFitnessTest, buildStraightTrack, buildUpload } from '../support/workouts';

/** Gives `user` a photo, a fitness test, and a club workout with a route, notes and a clip. */
async function createUserData(user, session) {
  const upload = buildUpload({
    notes: 'Private notes',
    gps_points: buildStraightTrack(100),
    live_session_id: session.id,
    started_at: session.started_at,
  });
  await user.fetchBody('POST', '/workouts', upload);
  await user.fetchBody('POST', '/clips', buildClipForm(upload.id));
  await user.fetchBody('POST', '/tests', buildFitnessTest());
  await user.fetchBody('POST', '/profile/photo', buildFileForm(readSampleImage()));
  return upload.id;
}

async function dumpAllTables(server) {
  const [{ xml }] = await server.runSql(`select schema_to_xml('public', false, false, '')::text as xml`);
  return xml;
}

let trainer;
let workoutId;

beforeEach(async ({ club }) => {
  trainer = await club.addMember(`Trainer ${crypto.randomUUID()}`, 'trainer');
  const session = await trainer.fetchBody('POST', '/live-sessions', {});
  await createUserData(trainer, session);
  workoutId = await createUserData(club.member, session);
  await trainer.fetchBody('POST', `/workouts/${workoutId}/comments`, { body: 'Good pacing' });
});

describe('deleting a workout', () => {
  beforeEach(async ({ club }) => {
    await club.member.fetchBody('DELETE', `/workouts/${workoutId}`);
  });

  test('erases its notes, samples and route', async ({ server }) => {
    const [row] = await server.runSql('select notes, streams from workouts where id = $1', [workoutId]);
    expect({ notes: row.notes, ...unpackStreams(row.streams) }).toEqual({
      notes: '',
      pauses: [],
      hr_samples: [],
      gps_points: [],
    });
  });

  test('erases its comments', async ({ server }) => {
    expect(await server.runSql('select from comments where workout_id = $1', [workoutId])).toEqual([]);
  });

  test('erases its clip files', ({ server }) => {
    expect(server.listMediaFiles().filter((path) => path.includes(workoutId))).toEqual([]);
  });
});

describe("deleting a trainer's account", () => {
  beforeEach(async () => {
    await trainer.fetchBody('DELETE', '/account', { password: PASSWORD });
  });

  test('leaves no row with their id, name or e-mail address', async ({ server }) => {
    const dump = await dumpAllTables(server);
    expect([trainer.id, trainer.name, trainer.email].filter((value) => dump.includes(value))).toEqual([]);
  });

  test('leaves none of their files', ({ server }) => {
    expect(server.listMediaFiles().filter((path) => path.includes(trainer.id))).toEqual([]);
  });

  test("keeps a member's club session with its samples and clip", async ({ server, club }) => {
    const workout = await club.member.fetchBody('GET', `/workouts/${workoutId}`);
    expect(workout).toMatchObject({ source: 'club', club_name: 'Harbour Gym', hr_samples: { length: 600 } });
    expect((await fetch(server.origin + workout.clips[0].video_path)).status).toBe(200);
  });
});

test('the last admin cannot delete their account', async ({ club }) => {
  expect(await club.admin.fetchStatus('DELETE', '/account', { password: PASSWORD })).toBe(409);
});

test('deleting an account requires its password', async ({ club }) => {
  expect(await club.member.fetchStatus('DELETE', '/account', { password: 'incorrect' })).toBe(403);
});

test("the data archive holds the member's account, workouts and files", async ({ server, club }) => {
  const { path } = await club.member.fetchBody('POST', '/account/archive', {});
  const archive = unzipSync(new Uint8Array(await (await fetch(server.origin + path)).arrayBuffer()));
  const readJson = (name) => JSON.parse(Buffer.from(archive[name]));
  const workout = readJson(`workouts/${workoutId}.json`);

  expect(Object.keys(archive)).toHaveLength(4);
  expect(readJson('account.json')).toMatchObject({
    email: club.member.email,
    fitness_tests: [{ peak_hr: 170 }],
  });
  expect(workout.gps_points).toHaveLength(101);
  expect(Buffer.from(archive[`media/${workoutId}/${workout.clips[0].id}.mp4`])).toEqual(readSampleVideo());
});
