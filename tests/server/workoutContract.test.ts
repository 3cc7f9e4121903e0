import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildClipForm } from '@/dev/sampleUploads';
import { API_IMPLEMENTATIONS } from '../support/apiImplementations';
import { buildUpload, DEFAULT_BIOMETRICS } from '../support/workouts';

describe.each(API_IMPLEMENTATIONS)('%s', (_name, startApi) => {
  let api;
  let user;
  let upload;
  let workoutPath;

  beforeAll(async () => {
    api = await startApi();
  });
  afterAll(() => api.stop());
  beforeEach(async () => {
    user = await api.createUser();
    upload = buildUpload();
    workoutPath = `/workouts/${upload.id}`;
  });

  const postWorkout = (body = upload) => user.sendRequest('POST', '/workouts', body);

  test('an upload returns 201 with totals computed by the server', async () => {
    expect(await postWorkout({ ...upload, effort_points: 999 })).toMatchObject({
      status: 201,
      body: {
        source: 'app',
        duration_s: 600,
        effort_points: 40,
        distance_m: null,
        biometrics: DEFAULT_BIOMETRICS,
      },
    });
  });

  test('samples are sorted, and invalid ones are dropped', async () => {
    const hr_samples = [
      { t_ms: 2000, bpm: 150 },
      { t_ms: 1000, bpm: 0 },
      { t_ms: 0, bpm: 140 },
    ];
    await postWorkout({ ...upload, hr_samples });
    expect((await user.fetchBody('GET', workoutPath)).hr_samples).toEqual([hr_samples[2], hr_samples[0]]);
  });

  test('a workout longer than 24 hours is rejected', async () => {
    const response = await postWorkout(buildUpload({ durationS: 86_401, hr_samples: [] }));
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('24 hours') } });
  });

  test('a repeated upload returns 200 and keeps a later edit', async () => {
    await postWorkout();
    await user.fetchBody('PATCH', workoutPath, { title: 'Edited' });
    expect(await postWorkout()).toMatchObject({ status: 200, body: { title: 'Edited' } });
  });

  test("an upload with another user's workout id returns 403", async () => {
    await postWorkout();
    const otherUser = await api.createUser();
    expect(await otherUser.fetchStatus('POST', '/workouts', upload)).toBe(403);
  });

  test('edits merge field by field', async () => {
    await postWorkout();
    await user.fetchBody('PATCH', workoutPath, { title: 'New title' });
    const workout = await user.fetchBody('PATCH', workoutPath, { notes: 'New notes' });
    expect(workout).toMatchObject({ title: 'New title', notes: 'New notes', started_at: upload.started_at });
  });

  test('a repeated edit does not overwrite a newer one', async () => {
    await postWorkout();
    const firstEdit = { notes: 'First', edit_id: randomUUID() };
    await user.fetchBody('PATCH', workoutPath, firstEdit);
    await user.fetchBody('PATCH', workoutPath, { notes: 'Second', edit_id: randomUUID() });
    expect(await user.fetchBody('PATCH', workoutPath, firstEdit)).toMatchObject({ notes: 'Second' });
  });

  test('a deleted workout is not listed', async () => {
    await postWorkout();
    await user.fetchBody('DELETE', workoutPath);
    expect((await user.fetchBody('GET', '/workouts')).workouts).toEqual([]);
  });

  test('a deletion wins over a late upload', async () => {
    await user.fetchBody('DELETE', workoutPath);
    expect(await postWorkout()).toMatchObject({ status: 200, body: { deleted: true } });
  });

  test('a deletion wins over a late edit', async () => {
    await postWorkout();
    await user.fetchBody('DELETE', workoutPath);
    expect(await user.fetchBody('PATCH', workoutPath, { notes: 'Late' })).toMatchObject({
      deleted: true,
      notes: '',
    });
  });

  test.each([
    ['2024-12-31', 0],
    ['2025-01-01', 1],
  ])('23:00 UTC on 31 December at +60 is listed on %s %i times', async (date, expectedCount) => {
    await postWorkout(buildUpload({ started_at: '2024-12-31T23:00:00Z', utc_offset_min: 60 }));
    expect((await user.fetchBody('GET', `/workouts?from=${date}&to=${date}`)).workouts).toHaveLength(
      expectedCount,
    );
  });

  test('list pages cover 205 workouts with the same start time exactly once', async () => {
    for (let count = 0; count < 205; count++) await postWorkout(buildUpload({ hr_samples: [] }));
    const firstPage = await user.fetchBody('GET', '/workouts');
    const lastPage = await user.fetchBody('GET', `/workouts?cursor=${firstPage.next_cursor}`);
    const ids = [...firstPage.workouts, ...lastPage.workouts].map((workout) => workout.id);
    expect([ids.length, new Set(ids).size, lastPage.next_cursor]).toEqual([205, 205, null]);
  });

  test('the change feed is empty after the latest cursor', async () => {
    await postWorkout();
    const { cursor } = await user.fetchBody('GET', '/workouts/changes');
    expect(await user.fetchBody('GET', `/workouts/changes?cursor=${cursor}`)).toEqual({
      workouts: [],
      cursor,
      more: false,
    });
  });

  test('the change feed includes deletions', async () => {
    await postWorkout();
    const { cursor } = await user.fetchBody('GET', '/workouts/changes');
    await user.fetchBody('DELETE', workoutPath);
    const { workouts } = await user.fetchBody('GET', `/workouts/changes?cursor=${cursor}`);
    expect(workouts).toMatchObject([{ id: upload.id, deleted: true }]);
  });

  test('POST /clips is idempotent on id', async () => {
    await postWorkout();
    const id = randomUUID();
    await user.fetchBody('POST', '/clips', buildClipForm(upload.id, { id }));
    expect(await user.fetchStatus('POST', '/clips', buildClipForm(upload.id, { id }))).toBe(200);
    expect((await user.fetchBody('GET', workoutPath)).clips).toMatchObject([
      { id, upload_state: 'uploaded' },
    ]);
  });

  test('an eleventh clip is rejected', async () => {
    await postWorkout();
    for (let count = 0; count < 10; count++) await user.fetchBody('POST', '/clips', buildClipForm(upload.id));
    const response = await user.sendRequest('POST', '/clips', buildClipForm(upload.id));
    expect(response).toMatchObject({ status: 409, body: { message: 'A workout can have at most 10 clips' } });
  });
});
