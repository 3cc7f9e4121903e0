import type { GpsPoint, RawFix } from './contracts/workout';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const WORST_ACCURACY_M = 30;

/** Fixes are kept to a millionth of a degree (11 cm), and their accuracy to a decimetre. */
export const STEPS_PER_DEGREE = 1e6;
export const STEPS_PER_METRE = 10;

type Place = Pick<GpsPoint, 'lat' | 'lon'>;

export function metresBetween(a: Place, b: Place): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = north * north + narrowing * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

// Adding 0 turns -0 into 0, which is what storage gives back.
const roundTo = (value: number, steps: number) => Math.round(value * steps) / steps + 0;

/** The fix at stored precision, so that phone and server count the same numbers. Null if unusable. */
export function usableFix({ t_ms, lat, lon, acc_m }: RawFix): GpsPoint | null {
  // iOS reports an invalid fix with a negative accuracy.
  const isAccurate = typeof acc_m === 'number' && acc_m >= 0 && acc_m <= WORST_ACCURACY_M;
  if (!(isAccurate && t_ms >= 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  return {
    t_ms: roundTo(t_ms, 1),
    lat: roundTo(lat, STEPS_PER_DEGREE),
    lon: roundTo(lon, STEPS_PER_DEGREE),
    acc_m: roundTo(acc_m, STEPS_PER_METRE),
  };
}
