import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { formatClock } from '@/core/format';
import { LIMITS } from '@/core/limits';
import { SECOND_MS } from '@/core/time';
import type { Shutter, ViewfinderProps } from '@/lib/devices/media';
import { useSensor, useServices, useSignedIn } from '@/lib/hooks/useServices';
import { recordClip } from '@/lib/recording/clips';
import { RoundControl } from '../recording/RoundControl';
import { COLUMN, goBack } from '../shell/Page';
import { classes } from '../ui/classes';
import { Notice } from '../ui/notice';
import { Figure } from '../ui/text';
import { HeartOverlay } from './HeartOverlay';

export function ClipCamera({ maxHr, onFail }: { maxHr: number; onFail(): void }) {
  const services = useServices();
  const { Viewfinder } = services.devices.camera;
  const { outbox } = useSignedIn().data;
  const bpm = useSensor((sensor) => sensor.bpm);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('front');
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [lengthMs, setLengthMs] = useState(0);
  const take = useMutation({
    mutationFn: (ready: Shutter) => recordClip({ ...services, outbox }, ready, setLengthMs),
  });

  // Unmounting the camera would lose the clip, so going back stops and saves it first.
  usePreventRemove(take.isPending, () => shutter?.stop());
  useEffect(() => {
    if (take.isSuccess) goBack();
  }, [take.isSuccess]);

  return (
    <View className={classes(COLUMN, 'flex-1 gap-3')}>
      <Notice isFault message={take.isError && 'The clip could not be recorded. Try again.'} />
      <View className="flex-1 overflow-hidden rounded-lg bg-black">
        <Viewfinder facing={facing} onReady={setShutter} onFail={onFail} />
        <HeartOverlay bpm={bpm} maxHr={maxHr} />
      </View>
      <View className="flex-row items-center justify-evenly">
        <Figure
          variant="strong"
          tone={take.isPending ? 'danger' : 'subtle'}
          className="w-[88px] pb-5 text-center"
        >
          {formatClock(lengthMs / SECOND_MS)} / {formatClock(LIMITS.clipMs / SECOND_MS)}
        </Figure>
        {take.isPending ? (
          <RoundControl isMain icon={Square} label="Stop clip" onPress={() => shutter?.stop()} />
        ) : (
          <RoundControl
            isMain
            icon={Circle}
            label="Record"
            disabled={!shutter}
            onPress={() => shutter && take.mutate(shutter)}
          />
        )}
        <RoundControl
          icon={SwitchCamera}
          label="Flip"
          disabled={take.isPending}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </View>
  );
}
