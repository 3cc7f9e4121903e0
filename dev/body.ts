/** How hard someone works at a given second, as a share of their max HR. */
export type Plan = (second: number) => number;

export const intervals =
  (workS: number, restS: number, hard: number, easy: number, warmUpS = 300): Plan =>
  (second) => {
    if (second < warmUpS) return 0.52 + (0.2 * second) / warmUpS;
    return (second - warmUpS) % (workS + restS) < workS ? hard : easy;
  };

export const steady =
  (level: number): Plan =>
  (second) =>
    level * Math.min(1, 0.72 + second / 1500) + 0.035 * Math.sin(second / 170);

/** Gives one reading a call, a second apart. A heart climbs faster than it recovers, and never holds still. */
export function simulateHeart(plan: Plan, maxHr: number, random: () => number): () => number {
  let bpm = 0.46 * maxHr;
  let drift = 0;
  let second = 0;
  return () => {
    drift = 0.99 * drift + 2 * (random() - 0.5);
    const target = plan(second++) * maxHr + drift;
    bpm += (target - bpm) / (target > bpm ? 22 : 40) + 1.2 * (random() - 0.5);
    return Math.round(bpm);
  };
}

const METRES_PER_DEGREE = 111_195;
const START = { lat: 52.5145, lon: 13.3501 };

/** Gives one position a call, a second apart, along a winding loop, with a receiver's wander. */
export function simulateRoute(speedMPerS: number, loopS: number, random: () => number) {
  const phase = 6 * random();
  let [east, north, second] = [0, 0, 0];
  const wander = () => 1.5 * (random() - 0.5);
  return () => {
    const turn = (2 * Math.PI * second++) / loopS;
    const heading = phase + turn + 0.9 * Math.sin(3 * turn + phase) + 0.6 * Math.sin(11 * turn);
    east += speedMPerS * Math.sin(heading);
    north += speedMPerS * Math.cos(heading);
    return {
      lat: START.lat + (north + wander()) / METRES_PER_DEGREE,
      lon: START.lon + (east + wander()) / (METRES_PER_DEGREE * Math.cos((START.lat * Math.PI) / 180)),
      acc_m: 4 + 3 * random(),
    };
  };
}
