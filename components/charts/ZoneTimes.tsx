import { View } from 'react-native';
import { formatClock } from '@/core/format';
import { ZONE_NAMES } from '@/core/zones';
import { Figure, Text } from '../ui/text';
import { zoneShares } from './ZoneBar';

/** The five zones side by side, under a bar. */
export function ZoneLegend({ zone_s }: { zone_s: readonly number[] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1 gap-y-2">
      {zoneShares(zone_s).map(({ zone, seconds, colour }) => (
        <View key={zone} accessible className="items-center">
          <View className="flex-row items-center gap-1">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colour }} />
            <Text variant="caption" tone="subtle">
              Z{zone}
            </Text>
          </View>
          <Figure variant="label">{formatClock(seconds)}</Figure>
        </View>
      ))}
    </View>
  );
}

/** The five zones as rows, the hardest on top as in the chart. */
export function ZoneTable({ zone_s }: { zone_s: readonly number[] }) {
  const shares = zoneShares(zone_s).reverse();
  return (
    <View
      accessible
      role="img"
      aria-label={shares
        .map(({ zone, seconds }) => `Z${zone} ${ZONE_NAMES[zone]} ${formatClock(seconds)}`)
        .join(', ')}
      className="flex-row gap-4"
    >
      <View className="gap-1.5">
        {shares.map(({ zone }) => (
          <Text key={zone} variant="small">
            Z{zone}{' '}
            <Text variant="small" tone="subtle">
              {ZONE_NAMES[zone]}
            </Text>
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1.5">
        {shares.map(({ zone, percent, colour }) => (
          <View key={zone} className="flex-1 justify-center">
            <View className="h-2 rounded-full bg-muted">
              <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: colour }} />
            </View>
          </View>
        ))}
      </View>
      <View className="items-end gap-1.5">
        {shares.map(({ zone, seconds }) => (
          <Figure key={zone} variant="small">
            {formatClock(seconds)}
          </Figure>
        ))}
      </View>
    </View>
  );
}
