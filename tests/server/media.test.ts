import sharp from 'sharp';
import { beforeEach, describe, expect } from 'vitest';
import { HOUR_MS } from '@/core/time';
import { buildClipForm, buildFileForm, readSampleImage, readSampleVideo } from '@/dev/sampleUploads';
import { advanceSystemTime, test } from '../support/serverSuite';
import { buildUpload } from '../support/workouts';

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });
const listUserFiles = (server, user) => server.listMediaFiles().filter((path) => path.includes(user.id));

describe('profile photo', () => {
  async function uploadAndInspectPhoto(server, user, image) {
    const { photo_path } = await user.fetchBody(
      'POST',
      '/profile/photo',
      buildFileForm(await image.jpeg().toBuffer()),
    );
    const response = await fetch(server.origin + photo_path);
    return sharp(await response.arrayBuffer()).metadata();
  }

  test('is cropped to a square', async ({ server, user }) => {
    expect(await uploadAndInspectPhoto(server, user, createImage(900, 600))).toMatchObject({
      width: 512,
      height: 512,
    });
  });

  test('loses its EXIF metadata', async ({ server, user }) => {
    const image = createImage(600, 600).withExif({ IFD0: { Artist: 'Alex Doe' } });
    expect((await uploadAndInspectPhoto(server, user, image)).exif).toBeUndefined();
  });

  test('accepts a JPEG with invalid SOS parameters, as some phone cameras write', async ({ user }) => {
    const jpeg = await createImage(64, 64).jpeg().toBuffer();
    const spectralEndOffset = jpeg.indexOf(Buffer.of(0xff, 0xda)) + 12;
    jpeg[spectralEndOffset] = 0;
    expect(await user.fetchStatus('POST', '/profile/photo', buildFileForm(jpeg))).toBe(200);
  });

  test('replaces the previous file', async ({ server, user }) => {
    for (let count = 0; count < 2; count++)
      await user.fetchBody('POST', '/profile/photo', buildFileForm(readSampleImage()));
    expect(listUserFiles(server, user)).toHaveLength(1);
  });

  test.for([
    ['a text file', () => 'text', 415, /not an image/],
    ['an empty file', () => '', 415, /not an image/],
    [
      'an SVG file',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      /not an image/,
    ],
    ['a truncated PNG', () => readSampleImage().subarray(0, -400), 415, /not an image/],
    ['a file over 15 MB', () => Buffer.alloc(15 * 2 ** 20 + 1), 413, /15 MB/],
    ['an image over 50 megapixels', () => createImage(7100, 7100).png().toBuffer(), 413, /50 megapixels/],
  ])('rejects %s and stores nothing', async ([, buildFile, status, messagePattern], { server, user }) => {
    const response = await user.sendRequest('POST', '/profile/photo', buildFileForm(await buildFile()));
    expect(response).toMatchObject({ status, body: { message: expect.stringMatching(messagePattern) } });
    expect(listUserFiles(server, user)).toEqual([]);
  });
});

describe('clip upload', () => {
  test.for([
    ['an image', readSampleImage(), {}, 415],
    ['a truncated video', readSampleVideo().subarray(0, 100), {}, 415],
    ['length_ms over 32 s', readSampleVideo(), { length_ms: 32_001 }, 400],
    ['a file over 100 MB', Buffer.alloc(101 * 2 ** 20), {}, 413],
  ])('rejects %s and stores nothing', async ([, file, fields, expectedStatus], { server, user }) => {
    const workout = await user.fetchBody('POST', '/workouts', buildUpload());
    expect(await user.fetchStatus('POST', '/clips', buildClipForm(workout.id, fields, file))).toBe(
      expectedStatus,
    );
    expect(listUserFiles(server, user)).toEqual([]);
  });

  test('reports the overlay as unavailable without ffmpeg', async ({ user }) => {
    const workout = await user.fetchBody('POST', '/workouts', buildUpload());
    const clip = await user.fetchBody('POST', '/clips', buildClipForm(workout.id));
    expect(clip).toMatchObject({ overlay_state: 'unavailable', overlay_path: null });
  });
});

describe("a trainer's signed URL for a member's clip", () => {
  let signedUrl;

  beforeEach(async ({ server, club }) => {
    const workout = await club.member.fetchBody('POST', '/workouts', buildUpload());
    await club.member.fetchBody('POST', '/clips', buildClipForm(workout.id));
    const { clips } = await club.trainer.fetchBody('GET', `/workouts/${workout.id}`);
    signedUrl = server.origin + clips[0].video_path;
  });

  test('supports range requests', async () => {
    const response = await fetch(signedUrl, { headers: { range: 'bytes=0-99' } });
    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(readSampleVideo().subarray(0, 100));
  });

  test('is rejected when its expiry is altered', async () => {
    expect((await fetch(signedUrl.replace('expires=', 'expires=9'))).status).toBe(401);
  });

  test('expires within 2 hours', async () => {
    advanceSystemTime(2 * HOUR_MS);
    expect((await fetch(signedUrl)).status).toBe(401);
  });

  test('stops working when the member leaves the club', async ({ club }) => {
    await club.member.fetchBody('POST', '/clubs/leave', {});
    expect((await fetch(signedUrl)).status).toBe(403);
  });
});
