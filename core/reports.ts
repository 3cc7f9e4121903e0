import { daysIn, isWithin, type DateRange } from './calendar';
import type { Workout } from './contracts/workout';
import { formatCount, formatSpan } from './format';
import { workoutDate } from './time';

interface Share {
  count: number;
  duration_s: number;
}

/** What some workouts add up to. Dashboard, calendar, list and reports all show this one sum. */
export interface Report extends Share {
  calories: number;
  effort_points: number;
  zone_s: number[];
  bySource: Record<Workout['source'], Share>;
}

export function reportOf(workouts: readonly Workout[]): Report {
  const report: Report = {
    count: 0,
    duration_s: 0,
    calories: 0,
    effort_points: 0,
    zone_s: [0, 0, 0, 0, 0],
    bySource: { app: { count: 0, duration_s: 0 }, club: { count: 0, duration_s: 0 } },
  };
  for (const workout of workouts) {
    for (const share of [report, report.bySource[workout.source]]) {
      share.count += 1;
      share.duration_s += workout.duration_s;
    }
    report.calories += workout.calories;
    report.effort_points += workout.effort_points;
    report.zone_s = report.zone_s.map((seconds, index) => seconds + (workout.zone_s[index] ?? 0));
  }
  return report;
}

/** One report for each range, in the same order. */
export function reportsFor(
  workouts: readonly Workout[],
  ranges: readonly DateRange[],
): (DateRange & Report)[] {
  const dates = workouts.map(workoutDate);
  return ranges.map((range) => ({
    ...range,
    ...reportOf(workouts.filter((_, index) => isWithin(dates[index]!, range))),
  }));
}

export const dailyReports = (workouts: readonly Workout[], range: DateRange) =>
  reportsFor(
    workouts,
    daysIn(range).map((date) => ({ from: date, to: date })),
  );

export const describeReport = ({ count, duration_s }: Share) =>
  `${formatCount(count, 'workout')} · ${formatSpan(duration_s)}`;

export function getSecondsWithoutHr({ duration_s, zone_s }: Report): number {
  return Math.max(0, duration_s - zone_s.reduce((sum, seconds) => sum + seconds, 0));
}
