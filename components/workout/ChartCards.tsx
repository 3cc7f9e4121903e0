import HeartOff from 'lucide-react-native/icons/heart-off';
import { memo } from 'react';
import type { Streams, Workout } from '@/core/contracts/workout';
import { shortenPauses, type HeartCurve } from '@/core/curve';
import { formatClock } from '@/core/format';
import { routeLines, routeOf } from '@/core/route';
import { elapsedMsOf, SECOND_MS } from '@/core/time';
import type { Loadable } from '@/lib/hooks/queries';
import { useRouteStreams, type Whose } from '@/lib/hooks/useJournal';
import { HeartRateChart } from '../charts/HeartRateChart';
import { LegendItem } from '../charts/LegendItem';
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
  curveQuery: Loadable<HeartCurve>;
}

const RecordedCurve = memo(function RecordedCurve({
  workout,
  curve,
}: {
  workout: Workout;
  curve: HeartCurve;
}) {
  const maxPauseMs = MAX_PAUSE_SHARE * workout.duration_s * SECOND_MS;
  return (
    <HeartRateChart
      label={`Heart-rate chart: average ${workout.avg_hr}, highest ${workout.max_hr}`}
      curve={shortenPauses(curve, elapsedMsOf(workout), maxPauseMs)}
      maxHr={workout.biometrics.max_hr}
    />
  );
});

export function HeartRateCard({ workout, curveQuery }: Props) {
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
    <LegendItem label={`Paused ${formatClock(pausedSeconds)}`} swatchClassName="bg-accent/20" />
  );
  return (
    <Card title="Heart rate" aside={pauseKey}>
      <Loaded query={curveQuery} skeletonHeight={180}>
        {(curve) => <RecordedCurve workout={workout} curve={curve} />}
      </Loaded>
      <ZoneTable zone_s={workout.zone_s} />
    </Card>
  );
}

const RecordedRoute = memo(function RecordedRoute({ streams }: { streams: Streams }) {
  const lines = routeLines(routeOf(streams));
  return lines.length > 0 && <RouteMap lines={lines} height={220} />;
});

export function RouteCard({ workoutId, memberId }: Whose & { workoutId: string }) {
  const streamsQuery = useRouteStreams(workoutId, memberId);
  return (
    <Card title="Route">
      <Loaded query={streamsQuery} skeletonHeight={220}>
        {(loaded) => <RecordedRoute streams={loaded} />}
      </Loaded>
      {memberId !== undefined && (
        <Text variant="caption" tone="subtle">
          The 200 m around the start and the end stay private.
        </Text>
      )}
    </Card>
  );
}
