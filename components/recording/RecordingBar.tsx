import { router, useFocusEffect, useIsFocused } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback } from 'react';
import { Pressable, View } from 'react-native';
import { formatClock, NO_READING } from '@/core/format';
import { zoneLook, zoneOrNull } from '@/core/zones';
import { useRecorder, useSensor } from '@/lib/hooks/useServices';
import type { RecorderState } from '@/stores/recorderStore';
import { Icon } from '../ui/icon';
import { Figure, Text } from '../ui/text';

const PHASE_WORDS: Partial<Record<RecorderState['phase'], string>> = {
  paused: 'Paused',
  suspended: 'Interrupted',
  saving: 'Saving',
  unsaved: 'Not saved yet',
};

function Bar({ maxHr }: { maxHr: number }) {
  const bpm = useSensor((sensor) => sensor.bpm);
  const phase = useRecorder((recorder) => recorder.phase);
  const seconds = useRecorder(({ totals }) => totals?.duration_s ?? 0);
  const { fill, text: color, words } = zoneLook(zoneOrNull(bpm, maxHr));
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/live')}
      className="active:opacity-80"
      style={{ backgroundColor: fill }}
    >
      <View className="min-h-12 w-full max-w-2xl flex-row items-center gap-3 self-center px-4">
        <Figure variant="heading" maxFontSizeMultiplier={1.3} style={{ color }}>
          {bpm ?? NO_READING} BPM
        </Figure>
        <Text variant="label" numberOfLines={1} className="flex-1" style={{ color }}>
          {PHASE_WORDS[phase] ?? words}
        </Text>
        <Figure variant="heading" maxFontSizeMultiplier={1.3} style={{ color }}>
          {formatClock(seconds)}
        </Figure>
        <Icon as={ChevronUp} color={color} label="Open the workout" />
      </View>
    </Pressable>
  );
}

/** The live screen, shrunk. When the recorder has a question, it opens that screen by itself. */
export function RecordingBar() {
  const maxHr = useRecorder(({ workout }) => workout?.biometrics.max_hr);
  const isSuspended = useRecorder(({ phase }) => phase === 'suspended');
  const isFocused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      if (isSuspended) router.navigate('/live');
    }, [isSuspended]),
  );
  return maxHr && isFocused ? <Bar maxHr={maxHr} /> : null;
}
