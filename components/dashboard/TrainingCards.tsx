import { weekOf } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { describeReport, reportOf } from '@/core/reports';
import { workoutDate } from '@/core/time';
import { useLastWorkout, useWorkoutsIn, type Whose } from '@/lib/hooks/useJournal';
import { usePreference, useToday } from '@/lib/hooks/useServices';
import { ZoneBar } from '../charts/ZoneBar';
import { ZoneLegend } from '../charts/ZoneTimes';
import { JournalCard } from '../journal/JournalCard';
import { NoWorkouts } from '../journal/NoWorkouts';
import { DayBars } from '../reports/DayBars';
import { ReportFigures } from '../reports/ReportFigures';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Text } from '../ui/text';

function TodayCard({ workouts }: { workouts: Workout[] }) {
  const report = reportOf(workouts);
  return (
    <Card title="Today">
      <ReportFigures report={report} />
      <ZoneBar zone_s={report.zone_s} />
      {report.zone_s.some(Boolean) && <ZoneLegend zone_s={report.zone_s} />}
    </Card>
  );
}

/** Today, this week and the last workout. */
export function TrainingCards({ memberId }: Whose) {
  const today = useToday();
  const week = weekOf(today, usePreference('weekStart'));
  const thisWeek = useWorkoutsIn(week, memberId);
  const last = useLastWorkout(memberId).data;
  if (last === null) return <NoWorkouts memberId={memberId} />;

  return (
    <Loaded query={thisWeek} skeletonHeight={480}>
      {(workouts) => {
        const report = reportOf(workouts);
        return (
          <>
            <TodayCard workouts={workouts.filter((workout) => workoutDate(workout) === today)} />
            <Card
              title="This week"
              aside={
                <Text variant="small" tone="subtle">
                  {describeReport(report)}
                </Text>
              }
            >
              <DayBars week={week} workouts={workouts} />
              <Text variant="small" tone="subtle">
                {report.calories} kcal · {report.effort_points} effort points
              </Text>
            </Card>
            {last && <JournalCard workout={last} memberId={memberId} />}
          </>
        );
      }}
    </Loaded>
  );
}
