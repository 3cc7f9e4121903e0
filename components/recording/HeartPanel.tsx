import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { NO_READING } from '@/core/format';
import { percentOfMax, zoneLook, zoneOrNull } from '@/core/zones';
import { useSensor } from '@/lib/hooks/useServices';
import { Icon } from '../ui/icon';
import { Figure, Text } from '../ui/text';

const Unit = memo(function Unit({ color }: { color: string }) {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon as={Heart} color={color} />
      <Text variant="strong" style={{ color }}>
        BPM
      </Text>
    </View>
  );
});

/** The current reading on its zone's colour, to be read at arm's length. */
export function HeartPanel({ maxHr }: { maxHr: number }) {
  const bpm = useSensor((sensor) => sensor.bpm);
  const { width, height } = useWindowDimensions();
  const { fill, text: color, words } = zoneLook(zoneOrNull(bpm, maxHr));
  const fontSize = Math.round(Math.min(width * 0.35, height * 0.16, 180));
  return (
    <View
      accessible
      role="group"
      aria-label={`Heart rate: ${bpm ?? 'none'}, ${words}`}
      className="rounded-lg px-5 py-3.5"
      style={{ backgroundColor: fill }}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="title" className="text-xl" style={{ color }}>
          {words}
        </Text>
        {bpm !== null && (
          <Figure variant="title" className="text-xl" style={{ color }}>
            {percentOfMax(bpm, maxHr)} %
          </Figure>
        )}
      </View>
      <Figure
        variant="title"
        allowFontScaling={false}
        className="text-center"
        style={{ color, fontSize, lineHeight: fontSize * 1.1 }}
      >
        {bpm ?? NO_READING}
      </Figure>
      <Unit color={color} />
    </View>
  );
}
