import { setImmediate as settle } from 'node:timers/promises';
import type { Workout, WorkoutUpload } from '@/core/contracts/workout';
import { elapsedMsOf, SECOND_MS } from '@/core/time';
import { createServices } from '@/lib/services';
import { createManualClock } from './devices/clock';
import { createHeadlessDevices } from './devices/headless';
import { encodePacket } from './devices/strap';

const ACCOUNT_ID = 'replay';

/** Plays an upload through the real recorder, as packets, fixes and presses, and gives what it saved. */
export async function playBack(upload: WorkoutUpload): Promise<Workout | null> {
  const startMs = Date.parse(upload.started_at);
  const endMs = elapsedMsOf(upload);
  const clock = createManualClock(startMs, () => upload.utc_offset_min);
  const { devices, strap, sendFixes } = createHeadlessDevices(clock);
  const { recorder, sensor, dataOf, ready } = createServices(devices);

  /** A second at a time, so that a lost sensor is reconnected as it would be. */
  async function runUntil(t_ms: number): Promise<void> {
    while (clock.now() < startMs + t_ms) {
      clock.advance(Math.min(SECOND_MS, startMs + t_ms - clock.now()));
      await settle();
    }
  }

  const events = [
    ...upload.pauses.flatMap(({ from_ms, to_ms }) => [
      { t_ms: from_ms, play: recorder.pause },
      { t_ms: to_ms, play: recorder.resume },
    ]),
    ...upload.hr_samples.map(({ t_ms, bpm }) => ({ t_ms, play: () => strap()?.onPacket(encodePacket(bpm)) })),
    ...upload.gps_points.map(({ t_ms, acc_m = null, ...place }) => ({
      t_ms,
      play: () => sendFixes([{ ...place, acc_m, epochMs: startMs + t_ms }]),
    })),
  ];

  await ready;
  await sensor.pair({ device_id: 'replayed', name: 'Replayed strap' });
  await recorder.start({
    accountId: ACCOUNT_ID,
    kind: upload.kind,
    biometrics: upload.biometrics,
    club: null,
  });
  for (const { t_ms, play } of events
    .filter((event) => event.t_ms >= 0 && event.t_ms <= endMs)
    .sort((a, b) => a.t_ms - b.t_ms)) {
    await runUntil(t_ms);
    await play();
  }
  await runUntil(endMs);
  await recorder.finish();
  await settle();
  return dataOf(ACCOUNT_ID).journal.summary(recorder.store.getState().savedId ?? '');
}
