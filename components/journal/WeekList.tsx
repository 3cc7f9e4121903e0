import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { FlatList, View } from 'react-native';
import { formatWeek } from '@/core/calendar';
import { formatCount } from '@/core/format';
import { describeReport, reportOf } from '@/core/reports';
import { getPermittedData } from '@/lib/hooks/queries';
import { useJournalWeeks, type JournalFilter, type Whose } from '@/lib/hooks/useJournal';
import { useToday } from '@/lib/hooks/useServices';
import type { JournalWeek } from '@/lib/journal/source';
import { COLUMN } from '../shell/Page';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choices';
import { classes } from '../ui/classes';
import { EmptyState } from '../ui/empty-state';
import { Loaded } from '../ui/loaded';
import { SearchBox } from '../ui/search-box';
import { Heading, Text } from '../ui/text';
import { JournalCard } from './JournalCard';
import { NoWorkouts } from './NoWorkouts';
import { SOURCE_NAMES } from './SourceMark';

const EVERYTHING: JournalFilter = { source: 'all', search: '' };

function WeekHeading({ week }: { week: JournalWeek }) {
  const report = reportOf(week.workouts);
  return (
    <View className="mt-2">
      <Heading>{formatWeek(week, useToday())}</Heading>
      <Text variant="small" tone="subtle">
        {describeReport(report)} · {report.calories} kcal · {formatCount(report.effort_points, 'pt')}
      </Text>
    </View>
  );
}

export function WeekList({ memberId }: Whose) {
  const [filter, setFilter] = useState(EVERYTHING);
  const query = useJournalWeeks(useDeferredValue(filter), memberId);
  const isFiltered = filter.source !== 'all' || filter.search.trim() !== '';
  const readOn = () => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false });

  const noMatch = (
    <EmptyState icon={SearchX} title="No workouts match">
      <Button variant="outline" label="Show all" onPress={() => setFilter(EVERYTHING)} />
    </EmptyState>
  );

  return (
    <FlatList
      data={getPermittedData(query)?.flatMap((week) => [week, ...week.workouts])}
      keyExtractor={(item) => ('id' in item ? item.id : item.from)}
      renderItem={({ item }) => (
        <View className="pb-3">
          {'id' in item ? <JournalCard workout={item} memberId={memberId} /> : <WeekHeading week={item} />}
        </View>
      )}
      initialNumToRender={8}
      windowSize={7}
      onEndReached={readOn}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={classes(COLUMN, 'pb-1')}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <SearchBox
            label="Search titles and notes"
            value={filter.search}
            onChange={(search) => setFilter({ ...filter, search })}
          />
          <Segmented
            label="Show"
            options={{ all: 'All', ...SOURCE_NAMES }}
            value={filter.source}
            onChange={(source) => setFilter({ ...filter, source })}
          />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query}>{() => (isFiltered ? noMatch : <NoWorkouts memberId={memberId} />)}</Loaded>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="plain"
            label="Show earlier weeks"
            isBusy={query.isFetchingNextPage}
            onPress={readOn}
          />
        ) : null
      }
    />
  );
}
