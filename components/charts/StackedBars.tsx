import { Pressable, View } from 'react-native';
import { formatSpan } from '@/core/format';
import type { Report } from '@/core/reports';
import { classes } from '../ui/classes';
import { Figure, Text } from '../ui/text';
import { zoneShares } from './ZoneBar';

interface Bar {
  label: string;
  /** What a screen reader says in place of the short label. */
  name: string;
  report: Report;
  isCurrent: boolean;
  onPress?(): void;
}

function Stack({ report, height }: { report: Report; height: number }) {
  const shares = zoneShares(report.zone_s);
  const withoutHeartRate = report.duration_s - shares.reduce((sum, { seconds }) => sum + seconds, 0);
  return (
    <View
      className="w-full max-w-10 flex-col-reverse overflow-hidden rounded bg-muted"
      style={{ height: Math.max(3, height) }}
    >
      {shares.map(({ zone, seconds, colour }) => (
        <View key={zone} style={{ flexGrow: seconds, backgroundColor: colour }} />
      ))}
      <View className="bg-border" style={{ flexGrow: Math.max(0, withoutHeartRate) }} />
    </View>
  );
}

/** Bars as tall as the time trained, stacked by zone. Time without a heart rate is the pale top. */
export function StackedBars({
  bars,
  height,
  showsCalories,
}: {
  bars: Bar[];
  height: number;
  showsCalories?: boolean;
}) {
  const longest = Math.max(1, ...bars.map(({ report }) => report.duration_s));
  return (
    <View className="flex-row gap-1.5">
      {bars.map(({ label, name, report, isCurrent, onPress }) => {
        const Frame = onPress ? Pressable : View;
        return (
          <Frame
            key={name}
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={`${name}: ${formatSpan(report.duration_s)}, ${report.calories} kcal`}
            {...(onPress && { onPress })}
            className={classes('flex-1 items-center justify-end gap-1', onPress && 'active:opacity-60')}
          >
            <View
              className="w-full items-center justify-end gap-0.5"
              style={{ height: height + (showsCalories ? 18 : 0) }}
            >
              {showsCalories && report.calories > 0 && (
                <Figure tone="subtle" allowFontScaling={false} className="text-[11px] leading-[16px]">
                  {report.calories}
                </Figure>
              )}
              <Stack report={report} height={(height * report.duration_s) / longest} />
            </View>
            <Text
              variant="caption"
              tone={isCurrent ? 'accent' : 'subtle'}
              maxFontSizeMultiplier={1.3}
              className={classes('text-center', isCurrent && 'font-semibold')}
            >
              {label}
            </Text>
          </Frame>
        );
      })}
    </View>
  );
}
