import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { usePalette } from '@/lib/theme/usePalette';
import { RouteSketch, type RouteProps } from './RouteSketch';

const EDGE = { top: 24, right: 24, bottom: 24, left: 24 };

function SystemMap({ lines, height }: RouteProps) {
  const { accent } = usePalette();
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const paths = useMemo(
    () => lines.map((line) => line.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))),
    [lines],
  );
  useEffect(() => {
    if (isReady) map.current?.fitToCoordinates(paths.flat(), { edgePadding: EDGE, animated: false });
  }, [isReady, paths]);

  // The map takes no touches, so that the page scrolls over it.
  return (
    <View accessible role="img" aria-label="Route" className="pointer-events-none overflow-hidden rounded-md">
      <MapView ref={map} style={{ height }} toolbarEnabled={false} onMapReady={() => setIsReady(true)}>
        {paths.map((path, index) => (
          <Polyline key={index} coordinates={path} strokeColor={accent} strokeWidth={4} />
        ))}
      </MapView>
    </View>
  );
}

/** Android's map crashes without a Google key; Apple's needs none. */
export const RouteMap =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMap ? SystemMap : RouteSketch;
