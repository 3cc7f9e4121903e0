import { randomUUID } from 'node:crypto';
import type { Biometrics, WorkoutUpload } from '@/core/contracts/workout';
import { MINUTE_MS, SECOND_MS, toInstant } from '@/core/time';
import { intervals, simulateHeart, simulateRoute, steady, type Plan } from '../body';

export interface Activity {
  title: string;
  minutes: number;
  /** Without a plan, no strap is worn. */
  plan?: Plan;
  speedMPerS?: number;
}

export const RUN: Activity = { title: 'Easy run', minutes: 40, plan: steady(0.74), speedMPerS: 2.8 };

export const OUTSIDE_ACTIVITIES: Activity[] = [
  RUN,
  { title: 'Rowing intervals', minutes: 30, plan: intervals(180, 150, 0.93, 0.55) },
  { title: 'Tempo run', minutes: 32, plan: steady(0.85), speedMPerS: 3.4 },
  { title: 'Strength at home', minutes: 38, plan: intervals(50, 110, 0.8, 0.5) },
  { title: 'Ride along the river', minutes: 65, plan: steady(0.67), speedMPerS: 6.5 },
  { title: 'Hill repeats', minutes: 35, plan: intervals(90, 150, 0.96, 0.62), speedMPerS: 2.7 },
  { title: 'Walk in the park', minutes: 30, speedMPerS: 1.4 },
];

export const CLASSES: (Activity & { weekday: number; hour: number })[] = [
  { title: 'Circuit training', weekday: 2, hour: 18, minutes: 50, plan: intervals(150, 60, 0.88, 0.64) },
  { title: 'Morning spin', weekday: 4, hour: 7, minutes: 45, plan: intervals(240, 150, 0.91, 0.66) },
  { title: 'Saturday HIIT', weekday: 6, hour: 10, minutes: 35, plan: intervals(60, 60, 0.98, 0.66) },
];

interface Occasion {
  startMs: number;
  utc_offset_min: number;
  biometrics: Biometrics;
  random(): number;
}

/** An upload as a phone would make it: a sample and a fix about every second, never quite on time. */
export function generateUpload(
  { title, minutes, plan, speedMPerS }: Activity,
  { startMs, random, ...rest }: Occasion,
): WorkoutUpload {
  const seconds = Math.round(minutes * 60);
  const eachSecond = <Item>(next: () => Item) =>
    Array.from({ length: seconds }, (_, second) => ({
      t_ms: second * SECOND_MS + Math.floor(60 * random()),
      ...next(),
    }));
  const nextBpm = plan && simulateHeart(plan, rest.biometrics.max_hr, random);
  return {
    ...rest,
    id: randomUUID(),
    kind: speedMPerS ? 'gps' : 'indoor',
    title,
    notes: '',
    started_at: toInstant(startMs),
    ended_at: toInstant(startMs + minutes * MINUTE_MS),
    pauses: [],
    hr_samples: nextBpm ? eachSecond(() => ({ bpm: nextBpm() })) : [],
    gps_points: speedMPerS ? eachSecond(simulateRoute(speedMPerS, seconds, random)) : [],
  };
}
