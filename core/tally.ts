import { kcalPerMinute } from './calories';
import type { Biometrics, GpsPoint, HrSample, Pause, Streams, Totals } from './contracts/workout';
import { holdEnd } from './curve';
import { isValidBpm } from './heartRate';
import { isPausedAt } from './pauses';
import { MINUTE_MS, SECOND_MS } from './time';
import { Track, type RoutePoint } from './track';
import { zoneOf } from './zones';

interface HeartSums {
  zoneMs: number[];
  bpmTimesMs: number;
  kcal: number;
  peakBpm: number;
}

const toSeconds = (ms: number) => Math.round(ms / SECOND_MS);

/**
 * The running totals of one workout, for the live screen, the saved workout and the server alike.
 * Samples, pauses and reads come in time order, each at a constant cost; fixes come in any order.
 */
export class Tally {
  private readonly pauses: Pause[];
  private endedPausesMs: number;
  private readonly sums: HeartSums = { zoneMs: [0, 0, 0, 0, 0], bpmTimesMs: 0, kcal: 0, peakBpm: 0 };
  /** The newest sample. How long it counts is known only when the next one comes. */
  private held: HrSample | null = null;
  private readonly fixes: GpsPoint[] = [];
  /** Null while a recount is due. */
  private track: Track | null = null;

  constructor(
    private readonly biometrics: Biometrics,
    endedPauses: readonly Pause[] = [],
  ) {
    this.pauses = [...endedPauses];
    this.endedPausesMs = endedPauses.reduce((sum, pause) => sum + pause.to_ms - pause.from_ms, 0);
  }

  /** A tally of streams that have been through `tidyStreams`. It can be added to. */
  static of(biometrics: Biometrics, streams: Streams): Tally {
    const tally = new Tally(biometrics, streams.pauses);
    for (const sample of streams.hr_samples) tally.addSample(sample);
    for (const fix of streams.gps_points) tally.addFix(fix);
    return tally;
  }

  /** False when the sample counts for nothing, and so need not be kept. */
  addSample(sample: HrSample): boolean {
    if (!isValidBpm(sample.bpm) || isPausedAt(this.pauses, sample.t_ms)) return false;
    this.countHeld(this.sums, sample.t_ms);
    this.held = sample;
    return true;
  }

  /** Takes a fix from `usableFix`. False when it counts for nothing, and so need not be kept. */
  addFix(fix: GpsPoint): boolean {
    if (isPausedAt(this.pauses, fix.t_ms)) return false;
    const place = this.fixes.findLastIndex((earlier) => earlier.t_ms < fix.t_ms) + 1;
    if (place === this.fixes.length) {
      this.fixes.push(fix);
      this.track?.add(fix);
    } else {
      this.fixes.splice(place, this.fixes[place]?.t_ms === fix.t_ms ? 1 : 0, fix);
      this.track = null;
    }
    return true;
  }

  pause(t_ms: number): void {
    if (this.openPause) return;
    this.pauses.push({ from_ms: t_ms, to_ms: Infinity });
    this.recountFixesFrom(t_ms);
  }

  resume(t_ms: number): void {
    const pause = this.openPause;
    if (!pause) return;
    if (t_ms > pause.from_ms) {
      pause.to_ms = t_ms;
      this.endedPausesMs += t_ms - pause.from_ms;
    } else this.pauses.pop();
    this.recountFixesFrom(pause.from_ms);
  }

  get route(): readonly RoutePoint[] {
    return this.countedTrack().route;
  }

  /** The totals if the workout ended at `t_ms`, which is no earlier than anything added. */
  totalsAt(t_ms: number): Totals {
    const sums = { ...this.sums, zoneMs: [...this.sums.zoneMs] };
    this.countHeld(sums, t_ms);
    const coveredMs = sums.zoneMs.reduce((sum, ms) => sum + ms, 0);
    const pointMs = sums.zoneMs.reduce((sum, ms, index) => sum + ms * (index + 1), 0);
    return {
      duration_s: toSeconds((this.openPause?.from_ms ?? t_ms) - this.endedPausesMs),
      avg_hr: coveredMs > 0 ? Math.round(sums.bpmTimesMs / coveredMs) : null,
      max_hr: coveredMs > 0 ? sums.peakBpm : null,
      calories: Math.round(sums.kcal),
      effort_points: Math.floor(pointMs / MINUTE_MS),
      zone_s: sums.zoneMs.map(toSeconds),
      distance_m: this.route.length > 0 ? Math.round(this.countedTrack().distanceM) : null,
      route_duration_s: toSeconds(this.countedTrack().durationMs),
    };
  }

  private get openPause(): Pause | undefined {
    const last = this.pauses.at(-1);
    return last?.to_ms === Infinity ? last : undefined;
  }

  private countHeld(sums: HeartSums, untilMs: number): void {
    if (!this.held) return;
    const { t_ms, bpm } = this.held;
    const heldMs = Math.min(untilMs, holdEnd(this.held, this.pauses)) - t_ms;
    if (heldMs <= 0) return;
    sums.zoneMs[zoneOf(bpm, this.biometrics.max_hr) - 1]! += heldMs;
    sums.bpmTimesMs += bpm * heldMs;
    sums.kcal += (kcalPerMinute(bpm, this.biometrics) * heldMs) / MINUTE_MS;
    sums.peakBpm = Math.max(sums.peakBpm, bpm);
  }

  private recountFixesFrom(t_ms: number): void {
    if ((this.fixes.at(-1)?.t_ms ?? -1) >= t_ms) this.track = null;
  }

  private countedTrack(): Track {
    return (this.track ??= new Track(this.pauses, this.fixes));
  }
}
