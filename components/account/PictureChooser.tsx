import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/lib/api/client';
import type { Picture } from '@/lib/devices/media';
import { useServices } from '@/lib/hooks/useServices';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface Props {
  /** A logo comes from the gallery, and is not cropped. */
  isLogo?: boolean;
  onChoose(picture: Picture): unknown;
  /** The picture as it is now. */
  children: ReactNode;
}

export function PictureChooser({ isLogo, onChoose, children }: Props) {
  const {
    photoPicker,
    system: { openSettings },
  } = useServices().devices;
  const choice = useMutation({
    async mutationFn(source: 'camera' | 'gallery') {
      const picked = await photoPicker.pick(source, { square: !isLogo });
      if (typeof picked === 'object') await onChoose(picked);
      return picked;
    },
  });
  return (
    <>
      <View className="flex-row items-center gap-4">
        {children}
        <View className="flex-1 flex-row flex-wrap gap-2">
          {!isLogo && (
            <Button
              variant="outline"
              icon={Camera}
              label="Camera"
              onPress={() => choice.mutate('camera')}
              className="grow px-2"
            />
          )}
          <Button
            variant="outline"
            icon={Image}
            label={isLogo ? 'Choose a logo' : 'Gallery'}
            isBusy={isLogo && choice.isPending}
            onPress={() => choice.mutate('gallery')}
            className="grow px-2"
          />
        </View>
      </View>
      <Notice
        isFault
        message={choice.error && describeFailure(choice.error, 'That file could not be opened as an image.')}
      />
      <Notice
        message={choice.data === 'denied' && 'The camera is not allowed for Thrum.'}
        action={openSettings && { label: 'Settings', onPress: () => openSettings('app') }}
      />
    </>
  );
}
