import { cpSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSampleVideo } from '@/dev/sampleUploads';
import { createScratch } from '@/dev/scratch';
import { DEFAULT_PROFILE, PASSWORD } from '../support/api';
import { startServer } from '../support/server';

const FIXTURE_DIRECTORY = 'tests/fixtures/1.0.0';

let server;
let member;

beforeAll(async () => {
  const scratch = await createScratch();
  await scratch.sql(readFileSync(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'));
  cpSync(`${FIXTURE_DIRECTORY}/media`, scratch.settings.MEDIA_DIR, { recursive: true });
  server = await startServer({ sharedScratch: scratch });
  const tokens = await server.anonymous.fetchBody('POST', '/auth/login', {
    email: 'mia@example.com',
    password: PASSWORD,
  });
  member = server.createClient(tokens.access_token);
});

afterAll(async () => {
  await server.stop();
  await server.scratch.remove();
});

async function fetchNewestWorkout() {
  const { workouts } = await member.fetchBody('GET', '/workouts');
  return member.fetchBody('GET', `/workouts/${workouts[0].id}`);
}

test('the profile opens with its photo', async () => {
  const profile = await member.fetchBody('GET', '/profile');
  expect(profile).toMatchObject({ ...DEFAULT_PROFILE, name: 'Mia Member' });
  expect((await fetch(server.origin + profile.photo_path)).status).toBe(200);
});

test('the club opens with its roles', async () => {
  const { club_id } = await member.fetchBody('GET', '/profile');
  expect(await member.fetchBody('GET', `/clubs/${club_id}`)).toMatchObject({
    name: 'Harbour Gym',
    trainers: [{ role: 'admin' }, { role: 'trainer' }],
  });
});

test('the change feed lists every workout and deletion marker', async () => {
  expect((await member.fetchBody('GET', '/workouts/changes')).workouts).toMatchObject([
    { title: 'Morning spin', source: 'club', trainer_name: 'Tess Trainer', effort_points: 40 },
    { title: 'Synced run', notes: 'Windy, 風が強い', duration_s: 540, distance_m: 600 },
    { deleted: true },
  ]);
});

test('a workout opens with its streams and comment', async () => {
  expect(await fetchNewestWorkout()).toMatchObject({
    pauses: [{ from_ms: 200_000, to_ms: 260_000 }],
    hr_samples: { length: 540, 539: { t_ms: 599_000, bpm: 160 } },
    gps_points: { length: 101, 100: { t_ms: 100_000, lat: 50.005396, lon: 8, acc_m: 5 } },
    comments: [{ body: 'Good pacing' }],
  });
});

test('a clip opens', async () => {
  const { clips } = await fetchNewestWorkout();
  const response = await fetch(server.origin + clips[0].video_path);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(readSampleVideo());
});

test('fitness tests open', async () => {
  expect((await member.fetchBody('GET', '/tests')).tests).toMatchObject([{ score: 30 }]);
});
