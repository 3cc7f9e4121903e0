import type { GpsPoint, Streams } from './contracts/workout';
import { metresBetween } from './geo';
import { SECOND_MS } from './time';
import { Track, type RoutePoint } from './track';

const PRIVATE_RADIUS_M = 200;
const DRAWN_POINTS = 600;
const PACE_WINDOW_MS = 30_000;
/** Without a step for this long, the member is standing and has no pace. */
const STANDSTILL_MS = 15_000;

export const routeOf = ({ pauses, gps_points }: Streams) => new Track(pauses, gps_points).route;

/** The fixes that anyone but the owner may see: none that give away where the route starts or ends. */
export function withoutPrivateEnds(streams: Streams): GpsPoint[] {
  const fixes = streams.gps_points;
  const route = routeOf(streams);
  // The route's own ends count too, since the first or last fix may be a wild one.
  const ends = [fixes[0], fixes.at(-1), route[0], route.at(-1)].filter((end) => end !== undefined);
  return fixes.filter((fix) => ends.every((end) => metresBetween(fix, end) > PRIVATE_RADIUS_M));
}

/** Time and distance over about the last 30 s, or null while standing. */
export function recentStretch(
  route: readonly RoutePoint[],
  t_ms: number,
): { seconds: number; metres: number } | null {
  const last = route.at(-1);
  if (!last || t_ms - last.t_ms > STANDSTILL_MS) return null;
  const first = route.findLast((point) => point.startsLine || point.t_ms <= last.t_ms - PACE_WINDOW_MS);
  if (!first || first === last) return null;
  return { seconds: (last.t_ms - first.t_ms) / SECOND_MS, metres: last.distance_m - first.distance_m };
}

/** The route's unbroken lines, thinned for drawing. Each keeps its two ends. */
export function routeLines(route: readonly RoutePoint[]): RoutePoint[][] {
  const stride = Math.ceil(route.length / DRAWN_POINTS);
  const lines: RoutePoint[][] = [];
  route.forEach((point, index) => {
    const endsLine = route[index + 1]?.startsLine ?? true;
    if (point.startsLine) lines.push([point]);
    else if (endsLine || index % stride === 0) lines.at(-1)?.push(point);
  });
  return lines;
}
