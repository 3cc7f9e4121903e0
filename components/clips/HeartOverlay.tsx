import { View } from 'react-native';
import { NO_READING } from '@/core/format';
import { zoneLook, zoneOrNull } from '@/core/zones';
import { Figure, Text } from '../ui/text';

/** Lies over a video. The server draws the same badge into the copy that is shared. */
export function HeartOverlay({ bpm, maxHr }: { bpm: number | null; maxHr: number }) {
  const { fill, text: color, words } = zoneLook(zoneOrNull(bpm, maxHr));
  return (
    <View
      accessible
      role="group"
      aria-label={`Overlay: ${bpm ?? 'no'} BPM, ${words}`}
      className="pointer-events-none absolute left-4 top-4 rounded-md px-3 py-2"
      style={{ backgroundColor: fill }}
    >
      <Figure variant="title" className="text-4xl" style={{ color }}>
        {bpm ?? NO_READING}{' '}
        <Text variant="label" style={{ color }}>
          BPM
        </Text>
      </Figure>
      <Text variant="label" style={{ color }}>
        {words}
      </Text>
    </View>
  );
}
