import { zoneOf, type Zone } from './zones';

const SETTLE_MS = 5000;
/** A reading has to lie this far outside the settled zone to count as leaving it. */
const MARGIN_BPM = 2;

/** Gives a function that takes each reading and answers whether the zone has just changed for good. */
export function watchZones(maxHr: number): (bpm: number, nowMs: number) => boolean {
  let settled: Zone | undefined;
  let awaySinceMs: number | undefined;

  return (bpm, nowMs) => {
    settled ??= zoneOf(bpm, maxHr);
    const isAway = zoneOf(bpm - MARGIN_BPM, maxHr) > settled || zoneOf(bpm + MARGIN_BPM, maxHr) < settled;
    awaySinceMs = isAway ? (awaySinceMs ?? nowMs) : undefined;
    if (awaySinceMs === undefined || nowMs - awaySinceMs < SETTLE_MS) return false;
    settled = zoneOf(bpm, maxHr);
    awaySinceMs = undefined;
    return true;
  };
}
