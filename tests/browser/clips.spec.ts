import { expect } from '@playwright/test';
import { buildClipForm } from '@/dev/sampleUploads';
import { test } from '../support/browser';
import { SKIP_FFMPEG_TESTS } from '../support/ffmpeg';
import { buildUpload } from '../support/workouts';

async function startClip(app) {
  await app.clickButton('Clip');
  await app.clickButton('Record');
  await expect(app.getButton('Stop clip')).toBeVisible();
}

test('acceptance check 11: clips', async ({ app }) => {
  await app.pairSensor(140);
  await app.startWorkout();
  await app.advanceClock(60);
  await startClip(app);
  await app.advanceClock(15);
  await app.setControls({ bpm: 180 });
  await app.advanceClock(15);
  await expect(app.getByRole('timer')).toHaveText('1:30');

  await app.stopWorkout();
  await app.clickButton('Clip at 1:00 30 s · Uploaded');
  await expect(app.getGroup('Overlay: 140 BPM, Z3 · Moderate')).toBeVisible();
  await app.page.locator('video').evaluate(async (video) => {
    await video.play();
    video.currentTime = 20;
  });
  await expect(app.getGroup('Overlay: 180 BPM, Z5 · Maximum')).toBeVisible();

  await app.clickButton(/^Share/);
  await expect.poll(() => app.getDeviceLog()).toContainEqual(expect.stringMatching(/^Share sheet: .*\.mp4/));
});

test('sharing uses the copy with the rendered overlay', async ({ openApp, user }) => {
  test.skip(SKIP_FFMPEG_TESTS, 'ffmpeg is not installed');
  const workout = await user.fetchBody('POST', '/workouts', buildUpload());
  const clip = await user.fetchBody('POST', '/clips', buildClipForm(workout.id, { length_ms: 2000 }));
  const app = await openApp(user, { path: `/clips/${clip.id}?workoutId=${workout.id}` });
  await app.clickButton('Share');
  await expect.poll(() => app.getDeviceLog()).toContainEqual(expect.stringContaining('-overlay.mp4'));
});

test('offline, the plain clip can be shared', async ({ app }) => {
  await app.setControls({ isOffline: true });
  await app.startWorkout();
  await startClip(app);
  await app.advanceClock(90);
  await app.stopWorkout();
  await app.clickButton(/^Clip at 0:00 30 s · Waiting to upload/);
  await app.clickButton('Share the plain clip');
  await expect.poll(() => app.getDeviceLog()).toContainEqual(expect.stringMatching(/^Share sheet: blob:/));
});

test('a denied camera permission disables recording with an explanation', async ({ app }) => {
  await app.setControls({ refusesCamera: true });
  await app.startWorkout();
  await app.clickButton('Clip');
  await expect(app.getByText('Camera or microphone is not allowed')).toBeVisible();
  await expect(app.getButton('Record')).toBeHidden();
});

test('an eleventh clip cannot be recorded', async ({ app }) => {
  await app.startWorkout();
  for (let clipCount = 0; clipCount < 10; clipCount++) {
    await startClip(app);
    await app.clickButton('Stop clip');
  }
  await app.clickButton('Clip');
  await expect(app.getByText('This workout has its 10 clips')).toBeVisible();
});
