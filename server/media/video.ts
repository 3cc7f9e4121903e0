import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM, type InputFormat } from 'mediabunny';

const CONTAINERS = new Map<InputFormat, { extension: string; demuxer: string }>([
  [MP4, { extension: 'mp4', demuxer: 'mov' }],
  [QTFF, { extension: 'mov', demuxer: 'mov' }],
  [WEBM, { extension: 'webm', demuxer: 'matroska' }],
  [MATROSKA, { extension: 'mkv', demuxer: 'matroska' }],
]);

/** What a file holds, whatever it is called. Null when it is not a video. */
export async function inspectVideo(path: string) {
  const input = new Input({ source: new FilePathSource(path), formats: [...CONTAINERS.keys()] });
  try {
    const container = CONTAINERS.get(await input.getFormat());
    const track = await input.getPrimaryVideoTrack();
    const lengthMs = 1000 * (await input.computeDuration());
    if (!container || !track || !(lengthMs > 0)) return null;
    return {
      ...container,
      lengthMs,
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}
