import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { biometricsOn } from '@/core/biometrics';
import type { Profile } from '@/core/contracts/profile';
import { describeFailure } from '@/lib/api/client';
import { useOpenSessions } from '@/lib/hooks/useLiveSessions';
import { useOwnProfile, useRecorder, useSensor, useServices, useToday } from '@/lib/hooks/useServices';
import { SensorStatus } from '../sensor/SensorStatus';
import { COLUMN, Column, Main } from '../shell/Page';
import { Button } from '../ui/button';
import { Card, PressableCard } from '../ui/card';
import { classes } from '../ui/classes';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { RowContent } from '../ui/row';
import { Heading } from '../ui/text';

const INDOOR = {
  key: 'indoor',
  kind: 'indoor',
  club: null,
  icon: Dumbbell,
  title: 'Indoor',
  detail: 'Heart rate, zones and calories',
} as const;
const OUTDOOR = {
  key: 'gps',
  kind: 'gps',
  club: null,
  icon: MapPin,
  title: 'GPS outdoor',
  detail: 'Adds distance, pace and route',
} as const;

function StartForm({ profile }: { profile: Profile }) {
  const { recorder } = useServices();
  const today = useToday();
  const isConnected = useSensor((sensor) => sensor.isConnected);
  // In the address, so that the Club tab can lead here with a session chosen.
  const { type } = useLocalSearchParams<{ type?: string }>();
  const sessions = useOpenSessions().map(
    (club) =>
      ({
        key: club.id,
        kind: 'live',
        club,
        icon: Radio,
        title: club.title,
        detail: `Live now with ${club.trainer_name ?? club.club_name}`,
      }) as const,
  );
  const options = [...sessions, INDOOR, OUTDOOR];
  const chosen = options.find(({ key }) => key === type) ?? INDOOR;

  const start = useMutation({
    mutationFn: () =>
      recorder.start({
        accountId: profile.id,
        kind: chosen.kind,
        club: chosen.club,
        biometrics: biometricsOn(profile, today),
      }),
    onSuccess: () => router.navigate('/live'),
  });

  return (
    <>
      <Column>
        <Heading level={1} variant="title">
          Start a workout
        </Heading>
        <View role="radiogroup" aria-label="Type of workout" className="gap-3">
          {options.map(({ key, icon, title, detail }) => {
            const isChosen = key === chosen.key;
            return (
              <PressableCard
                key={key}
                role="radio"
                aria-checked={isChosen}
                onPress={() => router.setParams({ type: key })}
                className={classes('flex-row items-center', isChosen && 'border-accent')}
              >
                <RowContent
                  icon={icon}
                  title={title}
                  detail={detail}
                  trailing={
                    <Icon
                      as={isChosen ? CircleCheck : Circle}
                      size={24}
                      tone={isChosen ? 'accent' : 'subtle'}
                    />
                  }
                />
              </PressableCard>
            );
          })}
        </View>
        <Card className="py-2">
          <SensorStatus />
        </Card>
      </Column>
      <View className={classes(COLUMN, 'gap-3 pt-2')}>
        <Notice isFault message={start.error && describeFailure(start.error)} />
        {isConnected ? (
          <Button
            icon={Play}
            label="Start workout"
            isBusy={start.isPending}
            onPress={start.mutate}
            className="min-h-14"
          />
        ) : (
          <>
            <Button label="Pair a sensor" onPress={() => router.push('/sensor')} />
            <Button
              variant="outline"
              label="Continue without HR"
              isBusy={start.isPending}
              onPress={start.mutate}
            />
          </>
        )}
      </View>
    </>
  );
}

export function StartTab() {
  const profile = useOwnProfile();
  const hasRecording = useRecorder(({ workout }) => workout !== null);
  return (
    <Main title="Workout">
      {hasRecording ? (
        <Column>
          <EmptyState icon={HeartPulse} title="A workout is under way">
            <Button label="Back to the workout" onPress={() => router.navigate('/live')} />
          </EmptyState>
        </Column>
      ) : (
        profile && <StartForm profile={profile} />
      )}
    </Main>
  );
}
