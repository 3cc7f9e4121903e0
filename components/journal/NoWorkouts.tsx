import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { Whose } from '@/lib/hooks/useJournal';
import { useIsFirstSync } from '@/lib/hooks/useSync';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Skeleton } from '../ui/loaded';

export function NoWorkouts({ memberId }: Whose) {
  const isFirstSync = useIsFirstSync();
  if (memberId)
    return (
      <EmptyState
        icon={HeartPulse}
        title="No workouts yet"
        hint="They appear here as soon as they have synced."
      />
    );
  if (isFirstSync) return <Skeleton height={240} />;
  return (
    <EmptyState icon={HeartPulse} title="No workouts yet – start one.">
      <Button label="Start a workout" onPress={() => router.navigate('/workout')} />
    </EmptyState>
  );
}
