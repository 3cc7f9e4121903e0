import { expect, test } from 'vitest';
import { selectBenchmark } from '@/core/activity';

const RUN = { kind: 'gps', avg_hr: 150, distance_m: 3000, route_duration_s: 1000 };
const RIDE = { ...RUN, distance_m: 8000 };
const SPIN_CLASS = { kind: 'live', avg_hr: 150, distance_m: null, title: 'Spin' };

test.each([
  ['a run skips a newer ride', RUN, RIDE],
  ['a class skips a newer class with another title', SPIN_CLASS, { ...SPIN_CLASS, title: 'Circuit' }],
  ['a workout with heart rate skips a newer one without', RUN, { ...RUN, avg_hr: null }],
])('%s', (_description, workout, newerCandidate) => {
  expect(selectBenchmark(workout, [newerCandidate, workout])).toBe(workout);
});

test('without a comparable candidate, the newest is selected', () => {
  expect(selectBenchmark(RUN, [RIDE])).toBe(RIDE);
});
