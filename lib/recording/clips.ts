import { LIMITS } from '@/core/limits';
import type { Devices } from '../devices';
import type { Shutter } from '../devices/media';
import type { Pulse } from '../pulse';
import type { Outbox } from '../sync/outbox';
import type { Recorder } from './recorder';

interface Parts {
  devices: Pick<Devices, 'clipFiles' | 'clock' | 'system'>;
  pulse: Pulse;
  recorder: Recorder;
  outbox: Outbox;
}

/** Films a moment of the workout under way. The clip waits in the outbox until the workout has synced. */
export async function recordClip(
  { devices: { clipFiles, clock, system }, pulse, recorder, outbox }: Parts,
  shutter: Shutter,
  onProgress: (lengthMs: number) => void,
): Promise<void> {
  const recording = recorder.current();
  if (!recording) return;
  const start_ms = recording.timeAt(clock.now());
  const lengthMs = () => Math.min(LIMITS.clipMs, Math.max(1, recording.timeAt(clock.now()) - start_ms));

  const uri = await shutter.record(LIMITS.clipMs).finally(pulse.onBeat(() => onProgress(lengthMs())));
  const clip = {
    kind: 'clip',
    id: system.newId(),
    subjectId: recording.head.id,
    start_ms,
    length_ms: lengthMs(),
  } as const;
  await clipFiles.keep(clip.id, uri);
  await outbox.add(clip).catch(async (error: unknown) => {
    await clipFiles.remove(clip.id);
    throw error;
  });
}
