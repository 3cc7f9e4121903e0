import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/lib/hooks/useServices';
import { Icon } from './icon';
import { Picture } from './picture';
import { Text } from './text';

interface Props {
  /** A signed path on the server, or the address of a picture on the device. */
  picture?: string | null;
  /** Shown without a picture: an icon, or a name's initials. */
  fallback: LucideIcon | string;
  size?: number;
  fit?: 'cover' | 'contain';
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

export function Avatar({ picture, fallback, size = 40, fit = 'cover' }: Props) {
  const { origin } = useServices().devices.network;
  const [unreachable, setUnreachable] = useState<string>();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-muted"
      style={{ width: size, height: size }}
    >
      {picture && picture !== unreachable ? (
        <View className="h-full w-full bg-white">
          <Picture
            uri={picture.startsWith('/') ? origin + picture : picture}
            fit={fit}
            onError={() => setUnreachable(picture)}
          />
        </View>
      ) : typeof fallback === 'string' ? (
        <Text variant="strong" allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size }}>
          {initialsOf(fallback)}
        </Text>
      ) : (
        <Icon as={fallback} size={size / 2} />
      )}
    </View>
  );
}
