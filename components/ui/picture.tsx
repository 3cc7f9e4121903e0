import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  onError(): void;
}

export function Picture({ uri, fit, onError }: PictureProps) {
  // A signature changes by the hour, and the picture does not.
  return (
    <Image
      source={{ uri, cacheKey: uri.split('?')[0] }}
      contentFit={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
