import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useHeartCurve, useWorkoutById } from '@/lib/hooks/useJournal';
import { useSignedIn } from '@/lib/hooks/useServices';
import { useIsFirstSync, useWorkoutProgress } from '@/lib/hooks/useSync';
import { WorkoutByline } from '../journal/WorkoutByline';
import { MissingPage } from '../shell/Mishaps';
import { Column, goBack, Page } from '../shell/Page';
import { SyncFailureNotice, SyncLabel } from '../sync/SyncMarks';
import { Card } from '../ui/card';
import { Loaded, Skeleton } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { AttachmentCards } from './AttachmentCards';
import { BenchmarkCard } from './BenchmarkCard';
import { HeartRateCard, RouteCard } from './ChartCards';
import { OwnerActions } from './OwnerActions';
import { WorkoutFigures } from './WorkoutFigures';

/** The summary after a workout, and its page in the journal ever after. */
export function WorkoutPage() {
  const { id, memberId } = useLocalSearchParams<{ id: string; memberId?: string }>();
  const { journal } = useSignedIn().data;
  const query = useWorkoutById(id, memberId);
  const curveQuery = useHeartCurve(id, memberId);
  const progress = useWorkoutProgress(id);
  const isFirstSync = useIsFirstSync();
  const deletion = useMutation({ mutationFn: () => journal.remove(id), onSuccess: goBack });
  const isOwn = memberId === undefined;

  if (query.data === null && deletion.isIdle && !isFirstSync)
    return <MissingPage title="This workout is not in the journal" hint="It may have been deleted." />;

  return (
    <Page
      title={query.data?.title ?? 'Workout'}
      right={isOwn && query.data && <OwnerActions workout={query.data} onDelete={deletion.mutateAsync} />}
    >
      <Column>
        <Loaded query={query} skeletonHeight={420}>
          {(workout) =>
            workout ? (
              <>
                <View className="flex-row flex-wrap items-start justify-between gap-2">
                  <WorkoutByline workout={workout} />
                  {isOwn && <SyncLabel {...progress} />}
                </View>
                <SyncFailureNotice {...progress} />
                <WorkoutFigures workout={workout} />
                {workout.notes !== '' && (
                  <Card title="Notes">
                    <Text selectable>{workout.notes}</Text>
                  </Card>
                )}
                <HeartRateCard workout={workout} curveQuery={curveQuery} />
                {workout.distance_m !== null && <RouteCard workoutId={id} memberId={memberId} />}
                {workout.kind === 'gps' && workout.distance_m === null && (
                  <Notice message="No GPS position was recorded, so there is no route or distance." />
                )}
                <AttachmentCards workoutId={id} memberId={memberId} />
                <BenchmarkCard workout={workout} memberId={memberId} />
              </>
            ) : (
              <Skeleton height={420} />
            )
          }
        </Loaded>
      </Column>
    </Page>
  );
}
