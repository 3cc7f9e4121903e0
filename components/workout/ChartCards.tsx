import HeartOff from 'lucide-react-native/icons/heart-off';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import type { Streams, Workout } from '@/core/contracts/workout';
import { shortenPauses } from '@/core/curve';
import { formatClock } from '@/core/format';
import { routeLines, routeOf } from '@/core/route';
import { elapsedMsOf, SECOND_MS } from '@/core/time';
import type { Loadable } from '@/lib/hooks/queries';
import { HeartRateChart } from '../charts/HeartRateChart';
import { RouteMap } from '../charts/RouteMap';
import { ZoneTable } from '../charts/ZoneTimes';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Loaded } from '../ui/loaded';
import { Text } from '../ui/text';

/** The widest that a pause is drawn, as a share of the workout's duration. */
const MAX_PAUSE_SHARE = 0.1;

interface Props {
  workout: Workout;
  streams: Loadable<Streams>;
}

const RecordedCurve = memo(function RecordedCurve({
  workout,
  streams,
}: {
  workout: Workout;
  streams: Streams;
}) {
  const maxPauseMs = MAX_PAUSE_SHARE * workout.duration_s * SECOND_MS;
  return (
    <HeartRateChart
      label={`Heart-rate chart: average ${workout.avg_hr}, highest ${workout.max_hr}`}
      curve={shortenPauses(streams, elapsedMsOf(workout), maxPauseMs)}
      maxHr={workout.biometrics.max_hr}
    />
  );
});

export function HeartRateCard({ workout, streams }: Props) {
  if (workout.avg_hr === null) {
    return (
      <Card>
        <EmptyState
          icon={HeartOff}
          title="Recorded without heart rate"
          hint="Its time counts in the reports. Zones, calories and effort points need a sensor."
        />
      </Card>
    );
  }
  const spanMs = elapsedMsOf(workout);
  const pausedSeconds = Math.round(spanMs / SECOND_MS) - workout.duration_s;
  const pauseKey = pausedSeconds > 0 && (
    <View className="flex-row items-center gap-1.5">
      <View className="h-3 w-3 rounded-sm bg-accent/20" />
      <Text variant="caption" tone="subtle">
        Paused {formatClock(pausedSeconds)}
      </Text>
    </View>
  );
  return (
    <Card title="Heart rate" aside={pauseKey}>
      <Loaded query={streams} skeletonHeight={180}>
        {(curve) => <RecordedCurve workout={workout} streams={curve} />}
      </Loaded>
      <ZoneTable zone_s={workout.zone_s} />
    </Card>
  );
}

const RecordedRoute = memo(function RecordedRoute({ streams }: { streams: Streams }) {
  const lines = routeLines(routeOf(streams));
  return lines.length > 0 && <RouteMap lines={lines} height={220} />;
});

export function RouteCard({ streams, isOwn }: Pick<Props, 'streams'> & { isOwn: boolean }) {
  // The route is computed in a later render, so that a long one does not delay the chart above it.
  const data = useDeferredValue(streams.data);
  return (
    <Card title="Route">
      <Loaded query={{ data, error: streams.error, refetch: streams.refetch }} skeletonHeight={220}>
        {(loaded) => <RecordedRoute streams={loaded} />}
      </Loaded>
      {!isOwn && (
        <Text variant="caption" tone="subtle">
          The 200 m around the start and the end stay private.
        </Text>
      )}
    </Card>
  );
}
