import { Pressable, View } from 'react-native';
import { formatSpan, wholeMinutes } from '@/core/format';
import { getSecondsWithoutHr, type Report } from '@/core/reports';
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

const VALUE_LABEL_HEIGHT = 18;

function ValueLabel({ value }: { value: number }) {
  if (value === 0) return null;
  return (
    <Figure tone="subtle" numberOfLines={1} allowFontScaling={false} className="text-[11px] leading-[16px]">
      {value}
    </Figure>
  );
}

function Stack({ report, height }: { report: Report; height: number }) {
  const shares = zoneShares(report.zone_s);
  return (
    <View
      className="w-full max-w-10 flex-col-reverse overflow-hidden rounded bg-muted"
      style={{ height: Math.max(3, height) }}
    >
      {shares.map(({ zone, seconds, colour }) => (
        <View key={zone} style={{ flexGrow: seconds, backgroundColor: colour }} />
      ))}
      <View className="bg-border" style={{ flexGrow: getSecondsWithoutHr(report) }} />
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
    <View className="flex-row gap-1">
      {bars.map(({ label, name, report, isCurrent, onPress }) => {
        const Frame = onPress ? Pressable : View;
        return (
          <Frame
            key={name}
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={`${name}: ${formatSpan(report.duration_s)}, ${report.calories} kcal`}
            {...(onPress && { onPress })}
            className={classes('flex-1 items-center gap-1', onPress && 'active:opacity-60')}
          >
            <View
              className="w-full items-center justify-end gap-0.5"
              style={{ height: height + VALUE_LABEL_HEIGHT }}
            >
              <ValueLabel value={wholeMinutes(report.duration_s)} />
              <Stack report={report} height={(height * report.duration_s) / longest} />
            </View>
            <Text
              variant="caption"
              tone={isCurrent ? 'accent' : 'subtle'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className={classes('text-[11px] leading-[16px]', isCurrent && 'font-semibold')}
            >
              {label}
            </Text>
            {showsCalories && <ValueLabel value={report.calories} />}
          </Frame>
        );
      })}
    </View>
  );
}
