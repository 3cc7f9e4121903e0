import type { GpsPoint, Pause } from './contracts/workout';
import { metresBetween } from './geo';
import { isPausedAt, pausesEndedBy } from './pauses';

/** Smaller moves are the wander of a receiver that is standing still. */
const LEAST_STEP_M = 5;
const FASTEST_M_PER_MS = 50 / 1000;
/** This many fixes that agree with each other are believed, wherever they lie. */
const CONVINCING_RUN = 5;
/** After this long almost any place is within reach, so the next fix has to prove itself anew. */
const SILENCE_MS = 10_000;

export interface RoutePoint extends GpsPoint {
  /** Distance covered from the start of the workout. */
  distance_m: number;
  /** The time over which `distance_m` was covered. */
  duration_ms: number;
  /** No line leads here: the point follows a pause or a jump. */
  startsLine: boolean;
}

const isReachable = (metres: number, from: GpsPoint, to: GpsPoint) =>
  metres <= (to.t_ms - from.t_ms) * FASTEST_M_PER_MS;

/**
 * Turns fixes, given in time order, into a route and its length. Fixes out of reach of the track
 * wait as strays: they are forgotten when the track goes on, and take over when they outnumber it.
 */
export class Track {
  readonly route: RoutePoint[] = [];
  private last: GpsPoint | null = null;
  private strays: GpsPoint[] = [];
  private runLength = 0;
  private beforeRun: { last: GpsPoint | null; routeLength: number } = { last: null, routeLength: 0 };
  private pausesPassed = 0;

  constructor(
    private readonly pauses: readonly Pause[],
    fixes: readonly GpsPoint[] = [],
  ) {
    for (const fix of fixes) this.add(fix);
  }

  get distanceM(): number {
    return this.route.at(-1)?.distance_m ?? 0;
  }

  get durationMs(): number {
    return this.route.at(-1)?.duration_ms ?? 0;
  }

  add(fix: GpsPoint): void {
    if (isPausedAt(this.pauses, fix.t_ms)) return;
    const pausesPassed = pausesEndedBy(this.pauses, fix.t_ms);
    if (pausesPassed !== this.pausesPassed) {
      this.pausesPassed = pausesPassed;
      this.last = null;
    }
    if (!this.last) return this.follow(fix);

    const fromTrack = metresBetween(this.last, fix);
    const followsTrack = isReachable(fromTrack, this.last, fix);
    const stray = this.strays.at(-1);
    if (stray) {
      const fromStray = metresBetween(stray, fix);
      if (isReachable(fromStray, stray, fix) && (!followsTrack || fromStray < fromTrack)) {
        return this.joinStrays(fix);
      }
    }
    if (followsTrack) this.follow(fix);
    else this.strays = [fix];
  }

  private follow(fix: GpsPoint): void {
    if (!this.last || fix.t_ms - this.last.t_ms > SILENCE_MS) {
      this.beforeRun = { last: this.last, routeLength: this.route.length };
      this.runLength = 0;
    }
    const anchor = this.last && this.route.at(-1);
    const stepM = anchor ? metresBetween(anchor, fix) : 0;
    if (!anchor || stepM >= LEAST_STEP_M) {
      const { t_ms, lat, lon, acc_m } = fix;
      const distance_m = this.distanceM + stepM;
      const duration_ms = this.durationMs + (anchor ? t_ms - anchor.t_ms : 0);
      this.route.push({ t_ms, lat, lon, acc_m, distance_m, duration_ms, startsLine: !anchor });
    }
    this.last = fix;
    this.runLength += 1;
    if (this.strays.length > 0) this.strays = [];
  }

  private joinStrays(fix: GpsPoint): void {
    const strays = [...this.strays, fix];
    this.strays = strays;
    if (strays.length > this.runLength) {
      // The run was the wild part: go back to where the track stood before it.
      this.route.length = this.beforeRun.routeLength;
      this.last = this.beforeRun.last;
      this.runLength = CONVINCING_RUN;
    } else if (strays.length >= CONVINCING_RUN) {
      this.last = null;
    } else return;
    this.strays = [];
    for (const stray of strays) this.add(stray);
  }
}
