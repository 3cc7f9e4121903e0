import { View } from 'react-native';
import type { Totals } from '@/core/contracts/workout';
import { formatClock, formatKilometres, formatPace, NO_READING } from '@/core/format';
import { recentStretch } from '@/core/route';
import { useRecorder, useServices } from '@/lib/hooks/useServices';
import { Stat, StatGrid } from '../ui/stat';
import { Figure, Text } from '../ui/text';

/** Each figure listens for itself, so a beat redraws only those that changed. */
function LiveStat({ label, read }: { label: string; read(totals: Totals): string | number | null }) {
  const value = useRecorder(({ totals }) => totals && read(totals));
  return <Stat isCentred label={label} value={value ?? NO_READING} />;
}

function Stopwatch() {
  const seconds = useRecorder(({ totals }) => totals?.duration_s ?? 0);
  const isPaused = useRecorder(({ phase }) => phase === 'paused');
  return (
    <View className="items-center">
      <Figure
        role="timer"
        variant="title"
        tone={isPaused ? 'subtle' : 'foreground'}
        maxFontSizeMultiplier={1.1}
        className="text-[56px] leading-[62px]"
      >
        {formatClock(seconds)}
      </Figure>
      <Text
        variant="caption"
        tone={isPaused ? 'accent' : 'subtle'}
        className={isPaused ? 'font-semibold' : undefined}
      >
        {isPaused ? 'Paused' : 'duration'}
      </Text>
    </View>
  );
}

export function LiveFigures({ hasGps }: { hasGps: boolean }) {
  const { recorder } = useServices();

  function currentPace(): string | null {
    const recording = recorder.current();
    const stretch =
      recording?.position.pausedAtMs === null && recentStretch(recording.route, recording.position.t_ms);
    return stretch ? formatPace(stretch.seconds, stretch.metres) : null;
  }

  return (
    <>
      <Stopwatch />
      <StatGrid>
        <LiveStat label="kcal" read={(totals) => totals.calories} />
        <LiveStat label="effort points" read={(totals) => totals.effort_points} />
        <LiveStat label="average BPM" read={(totals) => totals.avg_hr} />
        {hasGps && (
          <>
            <LiveStat label="km" read={(totals) => formatKilometres(totals.distance_m ?? 0)} />
            <LiveStat label="pace /km" read={currentPace} />
            <LiveStat
              label="average /km"
              read={(totals) => formatPace(totals.route_duration_s, totals.distance_m ?? 0)}
            />
          </>
        )}
      </StatGrid>
    </>
  );
}
