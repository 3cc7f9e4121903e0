import { View } from 'react-native';
import { formatClock } from '@/core/format';
import { ZONE_COLOURS, ZONES } from '@/core/zones';
import { Growing } from '../ui/growing';

/** Each zone's time, and its whole percentage of the time in any zone. */
export function zoneShares(zone_s: readonly number[]) {
  const total = zone_s.reduce((sum, seconds) => sum + seconds, 0);
  return ZONES.map((zone) => {
    const seconds = zone_s[zone - 1] ?? 0;
    return {
      zone,
      seconds,
      colour: ZONE_COLOURS[zone].fill,
      percent: seconds && Math.max(1, Math.round((100 * seconds) / total)),
    };
  });
}

interface Props {
  zone_s: readonly number[];
  height?: number;
  isAnimated?: boolean;
}

export function ZoneBar({ zone_s, height = 10, isAnimated }: Props) {
  const Segment = isAnimated ? Growing : View;
  const shares = zoneShares(zone_s).filter(({ seconds }) => seconds > 0);
  const words = shares.map(({ zone, seconds }) => `Z${zone} ${formatClock(seconds)}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Time in zones: ${words || 'none'}`}
      className="flex-row gap-0.5 overflow-hidden rounded-full"
      style={{ height }}
    >
      {shares.length === 0 && <View className="flex-1 bg-muted" />}
      {shares.map(({ zone, percent, colour }) => (
        <Segment key={zone} style={{ flexGrow: percent, backgroundColor: colour }} />
      ))}
    </View>
  );
}
