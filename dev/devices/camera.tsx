import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Clock } from '@/lib/devices/clock';
import type { Camera, Shutter, ViewfinderProps } from '@/lib/devices/media';
import type { Controls } from './controls';

/** A copy, since the app moves what a camera gives it. */
async function copyOfSampleClip(): Promise<string> {
  const { uri } = Asset.fromModule(require('../assets/stand-in-clip.mp4'));
  if (Platform.OS === 'web') return uri;
  return (await File.downloadFileAsync(uri, new File(Paths.cache, 'stand-in-clip.mp4'), { idempotent: true }))
    .uri;
}

/** Takes as long as a camera would on the given clock, and always films the same 30 seconds. */
export function createStandInCamera(controls: Controls, clock: Clock): Camera {
  let finish: (() => void) | undefined;
  const shutter: Shutter = {
    stop: () => finish?.(),
    async record(maxMs) {
      await new Promise<void>((resolve) => (finish = resolve)).finally(clock.every(maxMs, shutter.stop));
      return copyOfSampleClip();
    },
  };

  function Viewfinder({ facing, onReady }: ViewfinderProps) {
    useEffect(() => onReady(shutter), [onReady]);
    return (
      <View className="flex-1 items-center justify-center bg-indigo-950">
        <Text tone="white">Stand-in camera ({facing})</Text>
      </View>
    );
  }

  return { Viewfinder, request: async () => (controls.getState().refusesCamera ? 'denied' : 'granted') };
}
