import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { View } from 'react-native';
import type { Workout } from '@/core/contracts/workout';
import { formatClock, formatCount, formatKilometres } from '@/core/format';
import type { Whose } from '@/lib/hooks/useJournal';
import { useWorkoutProgress } from '@/lib/hooks/useSync';
import { ZoneBar } from '../charts/ZoneBar';
import { UnsyncedIcon } from '../sync/SyncMarks';
import { PressableCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Figure, Text } from '../ui/text';
import { WorkoutByline } from './WorkoutByline';

function Fact({ icon, children }: { icon: LucideIcon; children: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={icon} size={16} tone="subtle" />
      <Figure variant="small">{children}</Figure>
    </View>
  );
}

export const JournalCard = memo(function JournalCard({ workout, memberId }: Whose & { workout: Workout }) {
  const { id, title, duration_s, avg_hr, calories, effort_points, distance_m, zone_s } = workout;
  const progress = useWorkoutProgress(id);
  return (
    <PressableCard
      className="gap-2"
      onPress={() => router.push({ pathname: '/workouts/[id]', params: { id, memberId } })}
    >
      <View className="-mb-1 flex-row items-center gap-2">
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <UnsyncedIcon {...progress} />
        <Icon as={ChevronRight} tone="subtle" />
      </View>
      <WorkoutByline workout={workout} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Fact icon={Timer}>{formatClock(duration_s)}</Fact>
        {avg_hr === null ? (
          <Fact icon={HeartOff}>No heart rate</Fact>
        ) : (
          <>
            <Fact icon={Heart}>{`${avg_hr}`}</Fact>
            <Fact icon={Flame}>{`${calories} kcal`}</Fact>
            <Fact icon={Zap}>{formatCount(effort_points, 'pt')}</Fact>
          </>
        )}
        {distance_m !== null && <Fact icon={MapPin}>{`${formatKilometres(distance_m)} km`}</Fact>}
      </View>
      {avg_hr !== null && <ZoneBar zone_s={zone_s} height={6} />}
      {progress.failure && (
        <Text variant="small" tone="danger">
          {progress.failure.message}
        </Text>
      )}
    </PressableCard>
  );
});
