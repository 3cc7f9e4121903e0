import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { View } from 'react-native';
import { liveSessionInputSchema } from '@/core/contracts/live';
import type { Profile } from '@/core/contracts/profile';
import { DEFAULT_SESSION_TITLE } from '@/core/live';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useOpenSessions, useSessionActions } from '@/lib/hooks/useLiveSessions';
import { useMomentFormat } from '@/lib/hooks/useServices';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ActionDialog } from '../ui/dialog';
import { FormInput } from '../ui/field';
import { Text } from '../ui/text';

const watch = (id: string) => router.push(`/sessions/${id}`);

function StartDialog({ onClose }: { onClose(): void }) {
  const { start } = useSessionActions();
  const { control, submit, isBusy, failure } = useCheckedForm(
    liveSessionInputSchema,
    { title: '' },
    async (body) => {
      const { id } = await start(body);
      onClose();
      watch(id);
    },
  );
  return (
    <ActionDialog
      title="Start a live session"
      message="Members can join until you end it, for up to 3 hours."
      action="Start"
      submit={submit}
      isBusy={isBusy}
      failure={failure}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="title"
        label="Title"
        placeholder={DEFAULT_SESSION_TITLE}
        onSubmitEditing={submit}
      />
    </ActionDialog>
  );
}

/** The club's open sessions, and for a trainer without one the way to start it. */
export function SessionBanners({ profile }: { profile: Profile }) {
  const sessions = useOpenSessions();
  const formatHere = useMomentFormat();
  const [isStarting, setIsStarting] = useState(false);
  const isTrainer = profile.role !== 'member';
  return (
    <>
      {sessions.map(({ id, title, trainer_name, club_name, started_at }) => (
        <Card key={id} title={title} aside={<Badge label="Live now" tone="club" />} className="border-club">
          <Text variant="small" tone="subtle" className="-mt-2">
            With {trainer_name ?? club_name} · {formatHere(started_at)}
          </Text>
          <View className="flex-row flex-wrap gap-3">
            {isTrainer && <Button label="Watch" onPress={() => watch(id)} className="grow" />}
            <Button
              variant={isTrainer ? 'outline' : 'filled'}
              label="Join"
              onPress={() => router.navigate(`/workout?type=${id}`)}
              className="grow"
            />
          </View>
        </Card>
      ))}
      {isTrainer && !sessions.some(({ trainer_id }) => trainer_id === profile.id) && (
        <Button icon={Radio} label="Start a live session" onPress={() => setIsStarting(true)} />
      )}
      {isStarting && <StartDialog onClose={() => setIsStarting(false)} />}
    </>
  );
}
