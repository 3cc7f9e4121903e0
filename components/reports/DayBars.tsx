import { formatDate, type DateRange } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { dailyReports } from '@/core/reports';
import { useToday } from '@/lib/hooks/useServices';
import { StackedBars } from '../charts/StackedBars';

export function DayBars({
  week,
  workouts,
  isDetailed,
}: {
  week: DateRange;
  workouts: readonly Workout[];
  isDetailed?: boolean;
}) {
  const today = useToday();
  const bars = dailyReports(workouts, week).map((report) => ({
    report,
    label: formatDate(report.from, 'EEEEE'),
    name: formatDate(report.from, 'EEEE'),
    isCurrent: report.from === today,
  }));
  return <StackedBars bars={bars} height={isDetailed ? 110 : 84} showsCalories={isDetailed} />;
}
