import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { formatClock } from '@/core/format';
import { workoutDate } from '@/core/time';
import { useJournalWeeks, type Whose } from '@/lib/hooks/useJournal';
import { useToday } from '@/lib/hooks/useServices';
import { SourceMark } from '../journal/SourceMark';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Loaded } from '../ui/loaded';
import { Row } from '../ui/row';
import { SearchBox } from '../ui/search-box';
import { Text } from '../ui/text';

interface Props extends Whose {
  exceptId: string;
  onPick(workout: Workout): void;
  onClose(): void;
}

export function BenchmarkPicker({ exceptId, memberId, onPick, onClose }: Props) {
  const today = useToday();
  const [search, setSearch] = useState('');
  const query = useJournalWeeks({ source: 'all', search: useDeferredValue(search) }, memberId);
  return (
    <Dialog title="Compare with" onClose={onClose}>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <SearchBox label="Search workouts" value={search} onChange={setSearch} />
        </View>
        <Button variant="plain" label="Cancel" onPress={onClose} className="pr-0" />
      </View>
      <Loaded query={query}>
        {(weeks) => {
          const others = weeks.flatMap((week) => week.workouts).filter(({ id }) => id !== exceptId);
          return (
            <View>
              {others.length === 0 && <Text tone="subtle">No other workout matches.</Text>}
              {others.map((workout) => (
                <Row
                  key={workout.id}
                  leading={<SourceMark source={workout.source} />}
                  title={workout.title}
                  detail={`${formatDay(workoutDate(workout), today)} · ${formatClock(workout.duration_s)}`}
                  onPress={() => onPick(workout)}
                />
              ))}
            </View>
          );
        }}
      </Loaded>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label="Show earlier workouts"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Dialog>
  );
}
