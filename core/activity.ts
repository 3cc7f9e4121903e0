import type { Totals, Workout } from './contracts/workout';

const MIN_CLASSIFIED_DISTANCE_M = 200;
const MAX_WALK_M_PER_S = 1.9;
const MAX_RUN_M_PER_S = 4.8;

export function classifyActivity({
  distance_m,
  route_duration_s,
}: Totals): 'workout' | 'walk' | 'run' | 'ride' {
  if (distance_m === null || distance_m < MIN_CLASSIFIED_DISTANCE_M) return 'workout';
  const speedMPerS = distance_m / route_duration_s;
  if (speedMPerS <= MAX_WALK_M_PER_S) return 'walk';
  return speedMPerS <= MAX_RUN_M_PER_S ? 'run' : 'ride';
}

/** A club session's title names its class. */
function isComparable(workout: Workout, other: Workout): boolean {
  if (workout.avg_hr !== null && other.avg_hr === null) return false;
  return workout.kind === 'live'
    ? workout.title === other.title
    : classifyActivity(workout) === classifyActivity(other);
}

/** Returns the newest comparable candidate, or else the newest. `candidates` is sorted newest first. */
export function selectBenchmark(workout: Workout, candidates: readonly Workout[]): Workout | null {
  return candidates.find((other) => isComparable(workout, other)) ?? candidates[0] ?? null;
}
