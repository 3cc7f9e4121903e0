import { Pressable, View } from 'react-native';
import { daysIn, formatDate, isWithin, weeksCovering, type DateRange } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { dailyReports, type Report } from '@/core/reports';
import type { LocalDate } from '@/core/time';
import { usePreference, useToday } from '@/lib/hooks/useServices';
import { classes } from '../ui/classes';
import { Figure, Text } from '../ui/text';
import { SOURCE_NAMES, SourceMark, SOURCES } from './SourceMark';

interface DayProps {
  date: LocalDate;
  report: Report;
  isChosen: boolean;
  isToday: boolean;
  onPress(): void;
}

function Day({ date, report, isChosen, isToday, onPress }: DayProps) {
  const sources = SOURCES.filter((source) => report.bySource[source].count > 0);
  const words = sources.map(
    (source) => `${report.bySource[source].count} ${SOURCE_NAMES[source].toLowerCase()}`,
  );
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={[formatDate(date, 'EEEE d MMMM'), ...words].join(', ')}
      onPress={onPress}
      className="h-[48px] flex-1 items-center gap-[2px] active:opacity-60"
    >
      <View
        className={classes(
          'h-[28px] w-[28px] items-center justify-center rounded-full border',
          isToday ? 'border-accent' : 'border-transparent',
          isChosen && 'border-brand bg-brand',
        )}
      >
        <Figure
          tone={isChosen ? 'white' : 'foreground'}
          maxFontSizeMultiplier={1.4}
          className="text-[15px] leading-[20px]"
        >
          {Number(date.slice(8))}
        </Figure>
      </View>
      <View className="flex-row gap-[3px]">
        {sources.map((source) => (
          <SourceMark key={source} source={source} />
        ))}
      </View>
    </Pressable>
  );
}

interface Props {
  month: DateRange;
  workouts: readonly Workout[];
  chosen: LocalDate;
  onChoose(date: LocalDate): void;
}

export function MonthGrid({ month, workouts, chosen, onChoose }: Props) {
  const today = useToday();
  const weeks = weeksCovering(month, usePreference('weekStart'));
  return (
    <View role="radiogroup" aria-label="Day" className="-mx-2">
      <View aria-hidden className="mb-2 flex-row">
        {daysIn(weeks[0]!).map((date) => (
          <Text key={date} variant="caption" tone="subtle" className="flex-1 text-center">
            {formatDate(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.from} className="flex-row">
          {dailyReports(workouts, week).map((report) => {
            const date = report.from;
            if (!isWithin(date, month)) return <View key={date} className="flex-1" />;
            return (
              <Day
                key={date}
                date={date}
                report={report}
                isChosen={date === chosen}
                isToday={date === today}
                onPress={() => onChoose(date)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
