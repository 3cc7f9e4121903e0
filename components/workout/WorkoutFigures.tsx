import type { Workout } from '@/core/contracts/workout';
import { formatClock, formatKilometres, formatPace } from '@/core/format';
import { percentOfMax } from '@/core/zones';
import { Card } from '../ui/card';
import { Stat, StatGrid } from '../ui/stat';

const KMH_PER_M_PER_S = 3.6;

export function WorkoutFigures({ workout }: { workout: Workout }) {
  const { duration_s, calories, effort_points, avg_hr, max_hr, distance_m, route_duration_s, biometrics } =
    workout;
  return (
    <Card>
      <StatGrid>
        <Stat label="duration" value={formatClock(duration_s)} />
        {avg_hr !== null && max_hr !== null && (
          <>
            <Stat label="kcal" value={calories} />
            <Stat label="effort points" value={effort_points} />
            <Stat label="average BPM" value={avg_hr} />
            <Stat label="max BPM" value={max_hr} />
            <Stat label="avg intensity" value={`${percentOfMax(avg_hr, biometrics.max_hr)} %`} />
          </>
        )}
        {distance_m !== null && (
          <>
            <Stat label="km" value={formatKilometres(distance_m)} />
            <Stat label="pace /km" value={formatPace(route_duration_s, distance_m)} />
            <Stat
              label="km/h"
              value={((KMH_PER_M_PER_S * distance_m) / Math.max(1, route_duration_s)).toFixed(1)}
            />
          </>
        )}
      </StatGrid>
    </Card>
  );
}
