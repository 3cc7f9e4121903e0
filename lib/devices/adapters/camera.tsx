import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '@/core/time';
import type { Camera, ViewfinderProps } from '../media';

function Viewfinder({ facing, onReady, onFail }: ViewfinderProps) {
  const view = useRef<CameraView>(null);

  async function record(maxMs: number): Promise<string> {
    const video = await view.current?.recordAsync({ maxDuration: maxMs / SECOND_MS, codec: 'avc1' });
    if (!video) throw new Error('The camera gave no video');
    return video.uri;
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      videoQuality="720p"
      facing={facing}
      onCameraReady={() => onReady({ record, stop: () => view.current?.stopRecording() })}
      onMountError={onFail}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  async request() {
    const isGranted =
      (await ExpoCamera.requestCameraPermissionsAsync()).granted &&
      (await ExpoCamera.requestMicrophonePermissionsAsync()).granted;
    return isGranted ? 'granted' : 'denied';
  },
};
