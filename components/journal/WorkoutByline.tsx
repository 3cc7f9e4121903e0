import { View } from 'react-native';
import { formatMoment } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { useToday } from '@/lib/hooks/useServices';
import { Text } from '../ui/text';
import { SourceBadge } from './SourceMark';

/** Where and when a workout was done, and for a club session with whom. */
export function WorkoutByline({ workout }: { workout: Workout }) {
  const { source, started_at, utc_offset_min, club_name, trainer_name } = workout;
  return (
    <View className="shrink gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <SourceBadge source={source} />
        <Text variant="small" tone="subtle">
          {formatMoment(started_at, utc_offset_min, useToday())}
        </Text>
      </View>
      {club_name !== null && (
        <Text variant="small" tone="subtle">
          {trainer_name ? `${club_name} · with ${trainer_name}` : club_name}
        </Text>
      )}
    </View>
  );
}
