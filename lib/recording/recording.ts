import type { Pause, Streams, Totals, WorkoutUpload } from '@/core/contracts/workout';
import type { HeartCurve } from '@/core/curve';
import { usableFix } from '@/core/geo';
import { findIdleGaps } from '@/core/idleTime';
import { countLeading } from '@/core/sorted';
import { tidyStreams } from '@/core/streams';
import { Tally } from '@/core/tally';
import { toInstant } from '@/core/time';
import type { Fix } from '../devices/locator';
import type { Records } from '../storage/records';
import { RecordingLog, type Position, type RecordingHead, type StoredRecording } from './log';

/** One workout under way: its time, its samples and their totals. It holds no policy. */
export class Recording {
  readonly head: RecordingHead;
  readonly position: Position;

  private readonly streams: Streams;
  private readonly tally: Tally;
  private readonly log: RecordingLog;
  private oldestUnsavedMs: number;

  constructor(logs: Records, stored: StoredRecording) {
    this.head = stored.head;
    this.position = stored.position ?? {
      t_ms: 0,
      originMs: Date.parse(stored.head.started_at),
      pausedAtMs: null,
      endedAtMs: null,
    };
    this.streams = tidyStreams(stored.streams, this.position.t_ms);
    this.tally = Tally.of(this.head.biometrics, this.streams);
    if (this.position.pausedAtMs !== null) this.tally.pause(this.position.pausedAtMs);
    this.log = new RecordingLog(logs, stored);
    this.oldestUnsavedMs = this.position.t_ms;
  }

  get totals(): Totals {
    return this.tally.totalsAt(this.position.t_ms);
  }

  get route() {
    return this.tally.route;
  }

  /** The time of the newest sample or movement. The fixes of a stationary phone do not count. */
  get lastSignalMs(): number | null {
    const lastSampleMs = this.streams.hr_samples.at(-1)?.t_ms ?? -1;
    const lastMovementMs = this.route.findLast((point) => !point.startsLine)?.t_ms ?? -1;
    const newestMs = Math.max(lastSampleMs, lastMovementMs);
    return newestMs < 0 ? null : newestMs;
  }

  findIdleGaps(): Pause[] {
    const signalTimes = [...this.streams.hr_samples, ...this.route].map((signal) => signal.t_ms);
    return findIdleGaps(
      signalTimes.sort((a, b) => a - b),
      this.streams.pauses,
    );
  }

  /** Turns the idle gaps into pauses of the saved workout. The live totals are not updated. */
  pauseIdleGaps(): void {
    const gaps = this.findIdleGaps();
    for (const streams of [this.streams, this.log.page]) streams.pauses.push(...gaps);
  }

  get unsavedMs(): number {
    return this.position.t_ms - this.oldestUnsavedMs;
  }

  /** How far the workout would be at that wall time. */
  timeAt(nowMs: number): number {
    return Math.max(this.position.t_ms, Math.round(nowMs - this.position.originMs));
  }

  /** When the clock was set back, the workout's time stays where it is and runs on from there. */
  advanceTo(nowMs: number): void {
    this.position.t_ms = this.timeAt(nowMs);
    this.position.originMs = Math.round(nowMs) - this.position.t_ms;
  }

  addReading(bpm: number): void {
    const sample = { t_ms: this.position.t_ms, bpm };
    if (!this.tally.addSample(sample)) return;
    for (const streams of [this.streams, this.log.page]) streams.hr_samples.push(sample);
  }

  addFixes(fixes: readonly Fix[]): void {
    const inOrder = [...fixes].sort((a, b) => a.epochMs - b.epochMs);
    // A receiver's clock can be ahead of the phone's, but no fix is from the future.
    const originMs = Math.max(this.position.originMs, (inOrder.at(-1)?.epochMs ?? 0) - this.position.t_ms);
    for (const { epochMs, ...place } of inOrder) {
      const fix = usableFix({ ...place, t_ms: epochMs - originMs });
      if (!fix || !this.tally.addFix(fix)) continue;
      for (const streams of [this.streams, this.log.page]) streams.gps_points.push(fix);

      this.oldestUnsavedMs = Math.min(this.oldestUnsavedMs, fix.t_ms);
    }
  }

  pause(): void {
    this.position.pausedAtMs ??= this.position.t_ms;
    this.tally.pause(this.position.t_ms);
  }

  resume(): void {
    for (const streams of [this.streams, this.log.page]) streams.pauses.push(...this.openPause());
    this.position.pausedAtMs = null;
    this.tally.resume(this.position.t_ms);
  }

  curveSince(fromMs: number): HeartCurve {
    const { pauses, hr_samples } = this.streams;
    return {
      pauses: [...pauses.slice(countLeading(pauses, (pause) => pause.to_ms < fromMs)), ...this.openPause()],
      hr_samples: hr_samples.slice(countLeading(hr_samples, (sample) => sample.t_ms < fromMs)),
    };
  }

  save(): Promise<boolean> {
    this.oldestUnsavedMs = this.position.t_ms;
    return this.log.save(this.position);
  }

  erase(): Promise<void> {
    return this.log.erase();
  }

  toUpload(endMs: number): WorkoutUpload {
    const { id, kind, started_at, utc_offset_min, biometrics, club } = this.head;
    return {
      ...{ id, kind, started_at, utc_offset_min, biometrics },
      live_session_id: club?.id,
      ended_at: toInstant(Date.parse(started_at) + endMs),
      title: '',
      notes: '',
      ...this.streams,
      pauses: [...this.streams.pauses, ...this.openPause()],
    };
  }

  private openPause() {
    const { pausedAtMs, t_ms } = this.position;
    return pausedAtMs === null ? [] : [{ from_ms: pausedAtMs, to_ms: t_ms }];
  }
}
