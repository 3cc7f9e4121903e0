import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, formatNearDate, isWithin, monthOf, shiftMonths } from '@/core/calendar';
import { reportOf } from '@/core/reports';
import { workoutDate, type LocalDate } from '@/core/time';
import { getPermittedData } from '@/lib/hooks/queries';
import { useWorkoutsIn, type Whose } from '@/lib/hooks/useJournal';
import { useToday } from '@/lib/hooks/useServices';
import { Column } from '../shell/Page';
import { InlineButton } from '../ui/button';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Text } from '../ui/text';
import { JournalCard } from './JournalCard';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';
import { SOURCE_NAMES, SourceMark, SOURCES } from './SourceMark';

export function MonthView({ memberId }: Whose) {
  const today = useToday();
  const [place, setPlace] = useState<{ month?: LocalDate; day?: LocalDate }>({});
  const [isPicking, setIsPicking] = useState(false);
  const month = monthOf(place.month ?? today);
  const query = useWorkoutsIn(month, memberId);
  const loadedWorkouts = getPermittedData(query);
  const workouts = loadedWorkouts ?? [];
  const { bySource } = reportOf(workouts);
  // Another month opens on its last workout, so that there is something under the calendar.
  const chosen =
    place.day ?? (isWithin(today, month) ? today : workouts[0] ? workoutDate(workouts[0]) : month.from);

  function show(firstDay: LocalDate): void {
    setIsPicking(false);
    if (firstDay !== month.from) setPlace({ month: firstDay });
  }

  return (
    <Column>
      <Card>
        <PeriodStepper
          unit="month"
          title={formatDate(month.from, 'MMMM yyyy')}
          onStep={(by) => show(shiftMonths(month.from, by))}
          onTitlePress={() => setIsPicking(true)}
        />
        <MonthGrid
          month={month}
          workouts={workouts}
          chosen={chosen}
          onChoose={(day) => setPlace({ month: day, day })}
        />
        <View className="min-h-5 flex-row flex-wrap items-center gap-x-4">
          {SOURCES.map((source) => (
            <View key={source} className="flex-row items-center gap-1.5">
              <SourceMark source={source} />
              <Text variant="caption" tone="subtle">
                {SOURCE_NAMES[source]} {loadedWorkouts && bySource[source].count}
              </Text>
            </View>
          ))}
          <View className="grow" />
          {chosen !== today && <InlineButton label="Today" onPress={() => setPlace({})} />}
        </View>
      </Card>
      <Loaded query={query}>
        {(all) => {
          const ofDay = all.filter((workout) => workoutDate(workout) === chosen);
          if (ofDay.length > 0)
            return ofDay.map((workout) => (
              <JournalCard key={workout.id} workout={workout} memberId={memberId} />
            ));
          return (
            <Text tone="subtle" className="py-6 text-center">
              No workouts on {formatNearDate(chosen, today, 'EEEE d MMMM')}.
            </Text>
          );
        }}
      </Loaded>
      {isPicking && <MonthPicker current={month.from} onPick={show} />}
    </Column>
  );
}
