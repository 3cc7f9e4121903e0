import { router, useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useScreenOn } from '@/lib/hooks/useScreenOn';
import { useOwnProfile, useRecorder, useServices } from '@/lib/hooks/useServices';
import { isUnderWay } from '@/stores/recorderStore';
import { Ranking } from '../live/Ranking';
import { SensorButton } from '../sensor/SensorButton';
import { Column, goBack, Page } from '../shell/Page';
import { EffortCard } from './EffortCard';
import { HeartPanel } from './HeartPanel';
import { LiveFigures } from './LiveFigures';
import { LiveNotices } from './LiveNotices';
import { LiveRoute } from './LiveRoute';
import { RecorderQuestions } from './RecorderQuestions';
import { RoundControl } from './RoundControl';
import { StopControl } from './StopControl';

function Controls() {
  const { recorder } = useServices();
  const isPaused = useRecorder(({ phase }) => phase === 'paused');
  const isSignedIn = useOwnProfile() !== null;
  if (!useRecorder(isUnderWay)) return null;
  return (
    <View className="w-full max-w-md flex-row items-end justify-evenly self-center pb-3 pt-2">
      <RoundControl icon={Video} label="Clip" disabled={!isSignedIn} onPress={() => router.push('/clip')} />
      <RoundControl
        isMain
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={isPaused ? recorder.resume : recorder.pause}
      />
      <StopControl onStop={recorder.stop} />
    </View>
  );
}

export function LivePage() {
  const workout = useRecorder((recorder) => recorder.workout);
  const savedId = useRecorder((recorder) => recorder.savedId);
  useScreenOn();
  useFocusEffect(
    useCallback(() => {
      if (workout) return;
      if (savedId) router.replace(`/workouts/${savedId}`);
      else goBack();
    }, [workout, savedId]),
  );
  if (!workout) return null;

  const hasGps = workout.kind === 'gps';
  const maxHr = workout.biometrics.max_hr;
  return (
    <Page
      title={workout.club?.title ?? (hasGps ? 'Outdoor workout' : 'Indoor workout')}
      back={{ icon: ChevronDown, label: 'Minimise' }}
      right={<SensorButton showsBattery />}
    >
      <Column className="gap-3 pb-2">
        <HeartPanel maxHr={maxHr} />
        <LiveNotices hasGps={hasGps} />
        <LiveFigures hasGps={hasGps} />
        {workout.club && <Ranking ownId={workout.accountId} />}
        <EffortCard maxHr={maxHr} />
        {hasGps && <LiveRoute />}
      </Column>
      <Controls />
      <RecorderQuestions workout={workout} />
    </Page>
  );
}
