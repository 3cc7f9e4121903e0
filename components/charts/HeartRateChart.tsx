import { Fragment, memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { readingAt, thinCurve, type ChartCurve } from '@/core/curve';
import { formatClock } from '@/core/format';
import { getActiveMs, getElapsedMs, isPausedAt } from '@/core/pauses';
import { SECOND_MS } from '@/core/time';
import { zoneFloorBpm, zoneOf, ZONES } from '@/core/zones';
import { FONTS } from '@/lib/theme/fonts';
import { usePalette } from '@/lib/theme/usePalette';
import { classes } from '../ui/classes';
import { Figure } from '../ui/text';
import { Measured } from './Measured';
import { fitPlot, strokePath, timeTicks } from './plot';
import { ZoneCurve } from './ZoneCurve';

const HEIGHT = 180;
const AXIS = { width: 30, height: 20 };
const PIXELS_PER_STEP = 2;
const TOOLTIP_TIMEOUT_MS = 5000;

interface Props {
  curve: ChartCurve;
  /** Another workout's curve, drawn thin behind this one. */
  benchmark?: ChartCurve;
  spanMs: number;
  maxHr: number;
}

const Drawing = memo(function Drawing({ curve, benchmark, spanMs, maxHr, width }: Props & { width: number }) {
  const palette = usePalette();
  const stepMs = (PIXELS_PER_STEP * Math.max(1, spanMs)) / width;
  const lines = thinCurve(curve, stepMs);
  const benchmarkLines = benchmark ? thinCurve(benchmark, stepMs) : [];
  const plot = fitPlot([...lines, ...benchmarkLines], 0, spanMs, {
    left: AXIS.width,
    right: width,
    bottom: HEIGHT - AXIS.height,
  });
  const lettering = { fontFamily: FONTS.normal, fontSize: 11, fill: palette.subtle };
  const floors = ZONES.map((zone) => zoneFloorBpm(zone, maxHr)).filter(
    (bpm) => plot.y(bpm) > 5 && plot.y(bpm) < plot.bottom - 5,
  );

  return (
    <Svg width={width} height={HEIGHT}>
      {floors.map((bpm) => (
        <Fragment key={bpm}>
          <Line x1={plot.left} x2={width} y1={plot.y(bpm)} y2={plot.y(bpm)} stroke={palette.border} />
          <SvgText x={0} y={plot.y(bpm) + 4} {...lettering}>
            {bpm}
          </SvgText>
        </Fragment>
      ))}
      {timeTicks(getActiveMs(curve.pauses, spanMs)).map(({ t_ms, label }) => (
        <SvgText key={t_ms} x={plot.x(getElapsedMs(curve.pauses, t_ms))} y={HEIGHT - 4} {...lettering}>
          {label}
        </SvgText>
      ))}
      <Path
        d={strokePath(benchmarkLines, plot)}
        fill="none"
        stroke={palette.foreground}
        strokeOpacity={0.55}
        strokeLinejoin="round"
      />
      <ZoneCurve lines={lines} pauses={curve.pauses} plot={plot} maxHr={maxHr} />
    </Svg>
  );
});

function describeGap(curve: ChartCurve, t_ms: number): string {
  if (t_ms > curve.endMs) return 'Finished';
  return isPausedAt(curve.pauses, t_ms) ? 'Paused' : 'No signal';
}

function describeMoment({ curve, benchmark, maxHr }: Props, t_ms: number): string {
  const bpm = readingAt(curve, t_ms);
  const benchmarkBpm = benchmark && readingAt(benchmark, t_ms);

  const reading = bpm === null ? describeGap(curve, t_ms) : `${bpm} BPM · Z${zoneOf(bpm, maxHr)}`;
  return `${formatClock(getActiveMs(curve.pauses, t_ms) / SECOND_MS)} · ${reading}${benchmarkBpm ? ` · then ${benchmarkBpm}` : ''}`;
}

/** Lies over the plot and gives the reading under a finger or a mouse. */
function Probe({ width, ...chart }: Props & { width: number }) {
  const [x, setX] = useState<number | null>(null);
  const point = (at: number) => setX(Math.min(width, Math.max(0, at)));
  useEffect(() => {
    if (x === null) return;
    const hideTimer = setTimeout(() => setX(null), TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(hideTimer);
  }, [x]);

  return (
    <View
      className="absolute right-0 top-0"
      style={{ width, bottom: AXIS.height }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => point(nativeEvent.locationX)}
      onResponderMove={({ nativeEvent }) => point(nativeEvent.locationX)}
      onResponderTerminate={() => setX(null)}
      onPointerMove={({ nativeEvent }) => point(nativeEvent.offsetX)}
      onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setX(null)}
    >
      {x !== null && (
        <View className="pointer-events-none flex-1">
          <View className="absolute bottom-0 top-0 w-px bg-foreground" style={{ left: x }} />
          <View
            className={classes(
              'absolute -top-3 rounded bg-foreground px-2 py-1',
              x > width / 2 ? 'left-0' : 'right-0',
            )}
          >
            <Figure variant="caption" className="font-semibold text-background">
              {describeMoment(chart, (x / width) * chart.spanMs)}
            </Figure>
          </View>
        </View>
      )}
    </View>
  );
}

export function HeartRateChart({ label, ...props }: Omit<Props, 'spanMs'> & { label: string }) {
  const chart = { ...props, spanMs: Math.max(props.curve.endMs, props.benchmark?.endMs ?? 0) };
  return (
    <Measured label={label} height={HEIGHT}>
      {(width) => (
        <View className="select-none">
          <Drawing {...chart} width={width} />
          <Probe {...chart} width={width - AXIS.width} />
        </View>
      )}
    </Measured>
  );
}
