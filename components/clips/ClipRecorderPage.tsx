import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { LIMITS } from '@/core/limits';
import { useWaitingClips } from '@/lib/hooks/useAttachments';
import { useOwnProfile, useRecorder, useServices } from '@/lib/hooks/useServices';
import type { RecordingHead } from '@/lib/recording/log';
import { Column, goBack, Page } from '../shell/Page';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ClipCamera } from './ClipCamera';

const OBSTACLES = {
  denied: {
    title: 'Camera or microphone is not allowed',
    hint: 'A clip needs both. Allow them for Thrum in the settings. Your workout goes on.',
  },
  unavailable: {
    title: 'The camera is not available',
    hint: 'There is none, or another app is using it. Your workout goes on.',
  },
  full: {
    title: `This workout has its ${LIMITS.clipsPerWorkout} clips`,
    hint: 'That is the most that one workout can have.',
  },
};

function CameraOrObstacle({ workout }: { workout: RecordingHead }) {
  const { camera, system } = useServices().devices;
  // Counted once, so that the last clip allowed is not met with this refusal as it ends.
  const [isFull] = useState(useWaitingClips(workout.id).length >= LIMITS.clipsPerWorkout);
  const [hasFailed, setHasFailed] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['camera'],
    queryFn: camera.request,
    gcTime: 0,
    enabled: !isFull,
  });
  const state = isFull ? 'full' : hasFailed || isError ? 'unavailable' : data;

  if (!state) return null;
  if (state === 'granted')
    return <ClipCamera maxHr={workout.biometrics.max_hr} onFail={() => setHasFailed(true)} />;
  return (
    <Column>
      <EmptyState icon={VideoOff} {...OBSTACLES[state]}>
        {state === 'denied' && system.openSettings && (
          <Button label="Open settings" onPress={() => system.openSettings?.('app')} />
        )}
        {state === 'denied' && <Button variant="outline" label="Try again" onPress={refetch} />}
        <Button variant="outline" label="Back to the workout" onPress={goBack} />
      </EmptyState>
    </Column>
  );
}

export function ClipRecorderPage() {
  const workout = useRecorder((recorder) => recorder.workout);
  const isSignedIn = useOwnProfile() !== null;
  if (!workout || !isSignedIn) return <Redirect href="/live" />;
  return (
    <Page title="Record a clip">
      <CameraOrObstacle workout={workout} />
    </Page>
  );
}
