import type { HrSample } from '@/core/contracts/workout';
import { EFFORT_MS, judgeTest, type Verdict } from '@/core/fitnessTest';
import type { Devices } from '../devices';
import type { Pulse } from '../pulse';
import type { SensorLink } from '../recording/sensorLink';

export interface TestProgress {
  elapsedMs: number;
  verdict: Verdict | null;
}

interface Parts {
  devices: Pick<Devices, 'clock' | 'system'>;
  pulse: Pulse;
  sensor: SensorLink;
}

/** Runs one fitness test to its verdict, or until the returned function abandons it. */
export function runTest(
  { devices, pulse, sensor }: Parts,
  maxHr: number,
  onProgress: (progress: TestProgress) => void,
): () => void {
  const firstBpm = sensor.store.getState().bpm;
  if (firstBpm === null) {
    onProgress({ elapsedMs: 0, verdict: { outcome: 'dropOut' } });
    return () => {};
  }
  const samples: HrSample[] = [{ t_ms: 0, bpm: firstBpm }];
  let lastNowMs = devices.clock.now();
  let elapsedMs = 0;
  let isRecovering = false;

  /** A clock set back takes nothing away. */
  function advance(nowMs: number): number {
    elapsedMs += Math.max(0, nowMs - lastNowMs);
    lastNowMs = nowMs;
    return elapsedMs;
  }

  function step(nowMs: number): void {
    const verdict = judgeTest(samples, advance(nowMs), maxHr);
    const startsRecovery = !isRecovering && elapsedMs >= EFFORT_MS;
    isRecovering ||= startsRecovery;
    if (verdict || startsRecovery) devices.system.buzz();
    if (verdict) stop();
    onProgress({ elapsedMs, verdict });
  }

  const stops = [
    sensor.hold(),
    sensor.onReading(({ bpm, nowMs }) => samples.push({ t_ms: advance(nowMs), bpm })),
    pulse.onBeat(step),
  ];
  const stop = () => stops.splice(0).forEach((end) => end());
  return stop;
}
