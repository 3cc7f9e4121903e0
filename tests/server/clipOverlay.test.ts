import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { buildClipForm } from '@/dev/sampleUploads';
import { SKIP_FFMPEG_TESTS } from '../support/ffmpeg';
import { startServer } from '../support/server';
import { buildSamples, buildUpload } from '../support/workouts';

/** H.264 compression and the conversion to YUV shift each channel slightly. */
const CHANNEL_TOLERANCE = 16;

describe.skipIf(SKIP_FFMPEG_TESTS)('the shared copy of a clip that starts at 100 s', () => {
  let server;
  let overlayVideo;

  beforeAll(async () => {
    server = await startServer({ settings: { FFMPEG_PATH: 'ffmpeg' } });
    const user = await server.createUser();
    const hr_samples = [
      ...buildSamples(120, 103),
      ...buildSamples(160, 3, { startS: 103 }),
      ...buildSamples(180, 1, { startS: 106 }),
    ];
    const workout = await user.fetchBody('POST', '/workouts', buildUpload({ hr_samples }));
    await user.fetchBody(
      'POST',
      '/clips',
      buildClipForm(workout.id, { start_ms: 100_000, length_ms: 14_000 }),
    );

    const fetchClip = async () =>
      (await user.fetchBody('GET', `/workouts/${workout.id}/attachments`)).clips[0];
    const overlayPath = await vi.waitUntil(async () => (await fetchClip()).overlay_path, {
      timeout: 50_000,
      interval: 200,
    });
    const response = await fetch(server.origin + overlayPath);
    overlayVideo = Buffer.from(await response.arrayBuffer());
  });
  afterAll(() => server.stop());

  /** The RGB value of the frame at `second`, at a point of the badge that no text covers. */
  async function readBadgeColour(second) {
    const args = [
      '-loglevel',
      'error',
      '-i',
      '-',
      '-ss',
      String(second),
      '-frames:v',
      '1',
      '-f',
      'apng',
      '-',
    ];
    const frame = sharp(execFileSync('ffmpeg', args, { input: overlayVideo }));
    return [
      ...(await frame
        .resize(360)
        .extract({ left: 155, top: 24, width: 1, height: 1 })
        .removeAlpha()
        .raw()
        .toBuffer()),
    ];
  }

  test.each([
    ['blue', 2.5, [0x25, 0x63, 0xeb]],
    ['yellow', 3.5, [0xfa, 0xcc, 0x15]],
    ['red', 6.5, [0xdc, 0x26, 0x26]],
    ['the no-signal grey', 12.5, [0x27, 0x27, 0x2a]],
  ])('shows %s at %s s', async (_name, second, expectedColour) => {
    const actualColour = await readBadgeColour(second);
    const differences = actualColour.map((channel, index) => Math.abs(channel - expectedColour[index]));
    expect(Math.max(...differences), `actual colour: ${actualColour}`).toBeLessThan(CHANNEL_TOLERANCE);
  });
});
