import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readingAt, type HeartCurve } from '@/core/curve';
import { NO_READING } from '@/core/format';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { zoneLook, zoneOrNull } from '@/core/zones';
import { inspectVideo } from './video';

export const runProgram = promisify(execFile);
export const RENDER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Subtitles are laid out on a canvas whose shorter side is this long, and scaled to the video. */
const CANVAS_SIDE = 360;
const LONGEST_SIDE_PX = 1280;

interface Overlay {
  curve: HeartCurve;
  maxHr: number;
  start_ms: number;
  length_ms: number;
}

/** The subtitle format writes colours as blue, green, red. */
const subtitleColour = (hex: string) => `\\1c&H${hex.slice(5, 7)}${hex.slice(3, 5)}${hex.slice(1, 3)}&`;
const subtitleTime = (second: number) => `0:00:${String(second).padStart(2, '0')}.00`;

function cuesAt(second: number, { curve, maxHr, start_ms }: Overlay): string[] {
  const bpm = readingAt(curve, start_ms + second * SECOND_MS);
  const { fill, text, words } = zoneLook(zoneOrNull(bpm, maxHr));
  return [
    `{\\pos(16,16)${subtitleColour(fill)}\\p1}m 0 0 l 150 0 150 84 0 84`,
    `{\\pos(26,20)${subtitleColour(text)}\\fs50}${bpm ?? NO_READING}{\\fs16} BPM`,
    `{\\pos(26,72)${subtitleColour(text)}\\fs18}${words}`,
  ].map(
    (cue, layer) => `Dialogue: ${layer},${subtitleTime(second)},${subtitleTime(second + 1)},Badge,${cue}`,
  );
}

function subtitlesFor(overlay: Overlay, width: number, height: number): string {
  const scale = CANVAS_SIDE / Math.min(width, height);
  const seconds = Array.from({ length: Math.ceil(overlay.length_ms / SECOND_MS) }, (_, second) => second);
  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    `PlayResX: ${Math.round(width * scale)}`,
    `PlayResY: ${Math.round(height * scale)}`,
    'YCbCr Matrix: None',
    '[V4+ Styles]',
    'Format: Name, Fontname, Fontsize, Bold, Outline, Shadow, Alignment',
    'Style: Badge,sans-serif,18,-1,0,0,7',
    '[Events]',
    'Format: Layer, Start, End, Style, Text',
    ...seconds.flatMap((second) => cuesAt(second, overlay)),
  ].join('\n');
}

/** Makes a copy of a clip in `workFolder` with heart rate and zone drawn in, and gives its path. */
export async function drawOverlay(
  videoPath: string,
  overlay: Overlay,
  { ffmpegPath, workFolder, signal }: { ffmpegPath: string; workFolder: string; signal: AbortSignal },
): Promise<string> {
  const video = await inspectVideo(videoPath);
  if (!video) throw new Error('The clip cannot be read');
  await writeFile(join(workFolder, 'overlay.ass'), subtitlesFor(overlay, video.width, video.height));
  const fit = `scale='min(iw,${LONGEST_SIDE_PX})':'min(ih,${LONGEST_SIDE_PX})':force_original_aspect_ratio=decrease:force_divisible_by=2`;
  const steps = [
    ['-nostdin', '-loglevel', 'error'],
    // With the format named and only files allowed, an upload cannot make ffmpeg open anything else.
    ['-protocol_whitelist', 'file', '-f', video.demuxer, '-i', videoPath],
    ['-map', '0:v:0', '-map', '0:a:0?', '-map_metadata', '-1', '-t', `${overlay.length_ms}ms`],
    ['-vf', `${fit},fps=30,ass=overlay.ass`, '-pix_fmt', 'yuv420p'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-threads', '2', '-c:a', 'aac'],
    ['-movflags', '+faststart', 'overlay.mp4'],
  ];
  await runProgram(ffmpegPath, steps.flat(), { cwd: workFolder, timeout: RENDER_TIMEOUT_MS, signal });
  return join(workFolder, 'overlay.mp4');
}
