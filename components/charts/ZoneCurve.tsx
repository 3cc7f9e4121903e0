import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { HrSample, Pause } from '@/core/contracts/workout';
import { ZONE_COLOURS, zoneFloorBpm, ZONES, type Zone } from '@/core/zones';
import { usePalette } from '@/lib/theme/usePalette';
import { areaPath, strokePath, type Plot } from './plot';

interface Props {
  lines: HrSample[][];
  pauses: readonly Pause[];
  plot: Plot;
  maxHr: number;
}

/** A heart-rate curve inside an Svg, in the colour of whichever zone it passes through. */
export function ZoneCurve({ lines, pauses, plot, maxHr }: Props) {
  const id = useId().replace(/\W/g, '');
  const edge = (zone: Zone) =>
    Math.min(1, Math.max(0, 1 - plot.y(zoneFloorBpm(zone, maxHr) - 0.5) / plot.bottom));
  const stops = ZONES.flatMap((zone) =>
    [zone === 1 ? 0 : edge(zone), zone === 5 ? 1 : edge((zone + 1) as Zone)].map((offset, end) => (
      <Stop key={`${zone} ${end}`} offset={offset} stopColor={ZONE_COLOURS[zone].fill} />
    )),
  );
  const bands = pauses.map(({ from_ms, to_ms }) => {
    const left = Math.max(plot.left, plot.x(from_ms));
    return `M${left} 0H${plot.x(to_ms)}V${plot.bottom}H${left}Z`;
  });

  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={plot.bottom} y2={0}>
          {stops}
        </LinearGradient>
      </Defs>
      <Path d={bands.join('')} fill={usePalette().accent} fillOpacity={0.15} />
      <Path d={areaPath(lines, plot)} fill={`url(#${id})`} fillOpacity={0.18} />
      <Path
        d={strokePath(lines, plot)}
        fill="none"
        stroke={`url(#${id})`}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}
