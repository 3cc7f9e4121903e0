import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';
import { readingAt, type HeartCurve } from '@/core/curve';
import { SECOND_MS } from '@/core/time';
import { Notice } from '../ui/notice';
import { HeartOverlay } from './HeartOverlay';

const TIME_EVENT_S = 0.25;

interface Props {
  uri: string;
  startMs: number;
  curve: HeartCurve | undefined;
  maxHr: number;
}

export function ClipPlayer({ uri, startMs, curve, maxHr }: Props) {
  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = TIME_EVENT_S;
  });
  const seconds = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  const hasFailed = useEvent(player, 'statusChange')?.status === 'error';
  const { height } = useWindowDimensions();
  return (
    <>
      <View className="overflow-hidden rounded-lg bg-black">
        {/* Full screen would leave the overlay behind. */}
        <VideoView
          player={player}
          nativeControls
          playsInline
          fullscreenOptions={{ enable: false }}
          contentFit="contain"
          style={{ width: '100%', height: height * 0.6 }}
        />
        {curve && <HeartOverlay bpm={readingAt(curve, startMs + seconds * SECOND_MS)} maxHr={maxHr} />}
      </View>
      <Notice isFault message={hasFailed && 'The clip cannot be played just now. Check your connection.'} />
    </>
  );
}
