import { useState } from 'react';
import { View } from 'react-native';
import { formatNearDate } from '@/core/calendar';
import type { Workout } from '@/core/contracts/workout';
import { shortenPauses } from '@/core/curve';
import { formatChange, formatClock, formatKilometres } from '@/core/format';
import { elapsedMsOf, workoutDate } from '@/core/time';
import { usePreviousOfKind, useHeartCurve, type Whose } from '@/lib/hooks/useJournal';
import { useToday } from '@/lib/hooks/useServices';
import { HeartRateChart } from '../charts/HeartRateChart';
import { InlineButton } from '../ui/button';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Stat, StatGrid } from '../ui/stat';
import { Text } from '../ui/text';
import { BenchmarkPicker } from './BenchmarkPicker';

/** A figure is compared only when both workouts have it. */
const FIGURES: { label: string; read(workout: Workout): number | null; format?(size: number): string }[] = [
  { label: 'duration', read: (workout) => workout.duration_s, format: formatClock },
  { label: 'average BPM', read: (workout) => workout.avg_hr },
  { label: 'effort points', read: (workout) => workout.avg_hr && workout.effort_points },
  { label: 'kcal', read: (workout) => workout.avg_hr && workout.calories },
  { label: 'max BPM', read: (workout) => workout.max_hr },
  { label: 'km', read: (workout) => workout.distance_m, format: formatKilometres },
];

type Pair = Whose & { workout: Workout; benchmark: Workout };

function BothCurves({ workout, benchmark, memberId }: Pair) {
  const curve = useHeartCurve(workout.id, memberId).data;
  const other = useHeartCurve(benchmark.id, memberId);

  if (!curve) return null;
  return (
    <Loaded query={other} skeletonHeight={208}>
      {(otherCurve) => (
        <>
          <HeartRateChart
            label="Both heart-rate curves"
            curve={shortenPauses(curve, elapsedMsOf(workout), 0)}
            benchmark={shortenPauses(otherCurve, elapsedMsOf(benchmark), 0)}
            maxHr={workout.biometrics.max_hr}
          />
          <Text variant="caption" tone="subtle">
            This workout is in colour. The thin line is the other.
          </Text>
        </>
      )}
    </Loaded>
  );
}

function Comparison(pair: Pair) {
  const { workout, benchmark } = pair;
  return (
    <>
      <View className="-mt-2">
        <Text variant="small" tone="subtle">
          {benchmark.title}
        </Text>
      </View>
      <StatGrid>
        {FIGURES.map(({ label, read, format }) => {
          const [now, then] = [read(workout), read(benchmark)];
          return (
            now !== null &&
            then !== null && <Stat key={label} label={label} value={formatChange(now - then, format)} />
          );
        })}
      </StatGrid>
      {workout.avg_hr !== null && benchmark.avg_hr !== null && <BothCurves {...pair} />}
    </>
  );
}

/** Compares a workout with the one of its kind before it, or with any that the member picks. */
export function BenchmarkCard({ workout, memberId }: Whose & { workout: Workout }) {
  const today = useToday();
  const previous = usePreviousOfKind(workout, memberId);
  const [picked, setPicked] = useState<Workout | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const benchmark = picked ?? previous.data;

  function pick(other: Workout): void {
    setPicked(other);
    setIsPicking(false);
  }

  return (
    <Card
      title={benchmark ? `Against ${formatNearDate(workoutDate(benchmark), today)}` : 'Benchmark'}
      aside={<InlineButton label={benchmark ? 'Change' : 'Choose'} onPress={() => setIsPicking(true)} />}
    >
      {benchmark ? (
        <Comparison workout={workout} benchmark={benchmark} memberId={memberId} />
      ) : (
        <Loaded query={previous}>
          {() => (
            <Text variant="small" tone="subtle">
              This is the first workout of its kind. The next one is compared with it.
            </Text>
          )}
        </Loaded>
      )}
      {isPicking && (
        <BenchmarkPicker
          exceptId={workout.id}
          memberId={memberId}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
