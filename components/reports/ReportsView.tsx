import { useState } from 'react';
import { formatDate, formatWeek, shiftDays, weekOf, weeksCovering, type DateRange } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { formatSpan } from '@/core/format';
import { describeReport, getSecondsWithoutHr, reportsFor } from '@/core/reports';
import { useWorkoutsIn, type Whose } from '@/lib/hooks/useJournal';
import { usePreference, useToday } from '@/lib/hooks/useServices';
import { LegendItem } from '../charts/LegendItem';
import { StackedBars } from '../charts/StackedBars';
import { ZoneTable } from '../charts/ZoneTimes';
import { PeriodStepper } from '../journal/PeriodStepper';
import { Column } from '../shell/Page';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Text } from '../ui/text';
import { DayBars } from './DayBars';
import { ReportFigures } from './ReportFigures';
import { SourceShares } from './SourceShares';

const WEEKS_SHOWN = 6;

interface Props {
  /** Oldest first. The report is about the last. */
  weeks: DateRange[];
  workouts: Workout[];
  onStepBack(weeks: number): void;
}

function WeekReport({ weeks, workouts, onStepBack }: Props) {
  const reports = reportsFor(workouts, weeks);
  const [before, report] = [reports.at(-2)!, reports.at(-1)!];
  const secondsWithoutHr = getSecondsWithoutHr(report);
  const key = (
    <Text variant="caption" tone="subtle">
      minutes above, kcal below
    </Text>
  );
  const weekBars = reports.map((week, index) => ({
    report: week,
    label: formatDate(week.from, 'd MMM'),
    name: `Week of ${formatDate(week.from, 'd MMMM')}`,
    isCurrent: week === report,
    onPress: () => onStepBack(reports.length - 1 - index),
  }));

  return (
    <>
      <Card
        title="Totals"
        aside={
          <Text variant="small" tone="subtle">
            {describeReport(report)}
          </Text>
        }
      >
        <ReportFigures report={report} />
      </Card>
      <Card title="By day" aside={key}>
        <DayBars isDetailed week={report} workouts={workouts} />
        <ZoneTable zone_s={report.zone_s} />
        {secondsWithoutHr >= 60 && (
          <LegendItem
            label={`${formatSpan(secondsWithoutHr)} without heart rate`}
            swatchClassName="bg-border"
          />
        )}
      </Card>
      <Card title="Against the week before">
        <ReportFigures report={report} since={before} />
      </Card>
      {report.count > 0 && <SourceShares report={report} />}
      <Card title="By week" aside={key}>
        <StackedBars showsCalories height={110} bars={weekBars} />
      </Card>
    </>
  );
}

export function ReportsView({ memberId }: Whose) {
  const today = useToday();
  const weekStart = usePreference('weekStart');
  const [weeksBack, setWeeksBack] = useState(0);
  const week = weekOf(shiftDays(today, -7 * weeksBack), weekStart);
  const span = { from: shiftDays(week.from, -7 * (WEEKS_SHOWN - 1)), to: week.to };
  const query = useWorkoutsIn(span, memberId);
  return (
    <Column>
      <PeriodStepper
        unit="week"
        title={formatWeek(week, today)}
        isLatest={weeksBack === 0}
        onStep={(by) => setWeeksBack(weeksBack - by)}
      />
      <Loaded query={query} skeletonHeight={900}>
        {(workouts) => (
          <WeekReport
            weeks={weeksCovering(span, weekStart)}
            workouts={workouts}
            onStepBack={(by) => setWeeksBack(weeksBack + by)}
          />
        )}
      </Loaded>
      {weeksBack > 0 && (
        <Button variant="outline" label="Back to this week" onPress={() => setWeeksBack(0)} />
      )}
    </Column>
  );
}
