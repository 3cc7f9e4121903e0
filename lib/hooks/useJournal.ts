import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type RefetchOptions,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { selectBenchmark } from '@/core/activity';
import type { DateRange } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import type { HeartCurve } from '@/core/curve';
import { searchFor } from '@/core/search';
import { workoutDate, type LocalDate } from '@/core/time';
import { findWorkouts, readWeeks, type WorkoutSource } from '../journal/source';
import { DEVICE, SERVER, useRefetchOnFocus } from './queries';
import { usePreference, useSignedIn } from './useServices';

/** Whose workouts a screen shows: a member's, read-only from the server, or without an id one's own. */
export interface Whose {
  memberId?: string;
}

function useSource(memberId: Whose['memberId']) {
  const { data } = useSignedIn();
  return {
    source: memberId ? data.journalOf(memberId) : data.journal,
    key: memberId ? [SERVER, memberId] : [DEVICE],
  };
}

/** Refetches a member's workouts whenever the trainer returns to their page. */
export function useMemberJournalRefresh(memberId: string): void {
  const queryClient = useQueryClient();
  useRefetchOnFocus(
    useCallback(
      (options?: RefetchOptions) => queryClient.invalidateQueries({ queryKey: [SERVER, memberId] }, options),
      [queryClient, memberId],
    ),
  );
}

export function useWorkoutsIn(range: DateRange, memberId?: string) {
  const { source, key } = useSource(memberId);
  return useQuery({
    queryKey: [...key, 'between', range.from, range.to],
    queryFn: () => findWorkouts(source, range),
  });
}

export function useLastWorkout(memberId?: string) {
  const { source, key } = useSource(memberId);
  return useQuery({
    queryKey: [...key, 'last'],
    queryFn: async () => (await findWorkouts(source, {}, { limit: 1 }))[0] ?? null,
  });
}

const BENCHMARK_CANDIDATE_COUNT = 20;

export function usePreviousOfKind(workout: Workout, memberId?: string) {
  const { source, key } = useSource(memberId);
  const matches = (other: Workout) => other.kind === workout.kind && other.started_at < workout.started_at;
  return useQuery({
    queryKey: [...key, 'before', workout.id],
    queryFn: async () =>
      selectBenchmark(
        workout,
        await findWorkouts(
          source,
          { to: workoutDate(workout) },
          { limit: BENCHMARK_CANDIDATE_COUNT, matches },
        ),
      ),
  });
}

export interface JournalFilter {
  source: Workout['source'] | 'all';
  search: string;
}

export function useJournalWeeks(filter: JournalFilter, memberId?: string) {
  const { source, key } = useSource(memberId);
  const weekStart = usePreference('weekStart');
  const isFound = searchFor(filter.search);
  const matches = (workout: Workout) =>
    (filter.source === 'all' || filter.source === workout.source) &&
    isFound(`${workout.title} ${workout.notes}`);
  return useInfiniteQuery({
    queryKey: [...key, 'weeks', weekStart, filter],
    initialPageParam: undefined as LocalDate | undefined,
    queryFn: ({ pageParam }) => readWeeks(source, pageParam, weekStart, matches),
    getNextPageParam: (page) => page.nextTo,
    select: ({ pages }) => pages.flatMap((page) => page.weeks),
    placeholderData: keepPreviousData,
  });
}

export function useWorkoutById(id: string, memberId?: string) {
  const { source, key } = useSource(memberId);
  return useQuery({ queryKey: [...key, 'workout', id], queryFn: () => source.summary(id) });
}

/** Samples are immutable, so only a query that failed is refetched. */
const getSampleStaleTime = (query: { state: { data: unknown } }) => (query.state.data ? 'static' : 0);

const buildStreamsQuery = (source: WorkoutSource, id: string) =>
  queryOptions({
    queryKey: [SERVER, 'streams', id],
    queryFn: () => source.streams(id),
    staleTime: getSampleStaleTime,
  });

export function useHeartCurve(id: string, memberId?: string) {
  const { source } = useSource(memberId);
  return useQuery({
    queryKey: [SERVER, 'curve', id],
    queryFn: async ({ client }): Promise<HeartCurve> =>
      (await source.readStoredCurve?.(id)) ?? client.fetchQuery(buildStreamsQuery(source, id)),
    staleTime: getSampleStaleTime,
  });
}

/** Starts loading one frame after the heart-rate chart, because decoding a long route would delay it. */
export function useRouteStreams(id: string, memberId?: string) {
  const { source } = useSource(memberId);
  const isCurveFetched = useHeartCurve(id, memberId).isFetched;
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    if (!isCurveFetched) return;
    const frameId = requestAnimationFrame(() => setEnabled(true));
    return () => cancelAnimationFrame(frameId);
  }, [isCurveFetched]);
  return useQuery({ ...buildStreamsQuery(source, id), enabled });
}
