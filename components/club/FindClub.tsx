import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { clubInputSchema, joinSchema } from '@/core/contracts/club';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useClubActions } from '@/lib/hooks/useClub';
import { Column } from '../shell/Page';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ActionDialog, ConfirmDialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { WHAT_STAYS_PRIVATE, WHAT_TRAINERS_SEE } from './words';

function JoinForm() {
  const { preview, join } = useClubActions();
  const [offer, setOffer] = useState<{ name: string; code: string } | null>(null);
  const { control, submit, isBusy, failure } = useCheckedForm(joinSchema, { code: '' }, async (body) =>
    setOffer({ ...body, ...(await preview(body)) }),
  );
  return (
    <Card>
      <FormInput
        control={control}
        name="code"
        label="Join code"
        hint="Six letters and digits, from your club"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Notice isFault message={failure} />
      <Button label="Find the club" isBusy={isBusy} onPress={submit} />
      {offer && (
        <ConfirmDialog
          title={`Join ${offer.name}?`}
          action="Agree and join"
          onConfirm={() => join(offer)}
          onClose={() => setOffer(null)}
        >
          <Text>{WHAT_TRAINERS_SEE}</Text>
          <Text tone="subtle">{WHAT_STAYS_PRIVATE}</Text>
        </ConfirmDialog>
      )}
    </Card>
  );
}

function CreateDialog({ onClose }: { onClose(): void }) {
  const { control, submit, isBusy, failure } = useCheckedForm(
    clubInputSchema,
    { name: '' },
    useClubActions().create,
  );
  return (
    <ActionDialog
      title="Create a club"
      message="You become its admin, and get a code to invite others with."
      action="Create"
      submit={submit}
      isBusy={isBusy}
      failure={failure}
      onClose={onClose}
    >
      <FormInput control={control} name="name" label="Club name" onSubmitEditing={submit} />
    </ActionDialog>
  );
}

export function FindClub() {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Column>
      <EmptyState
        icon={Users}
        title="Train with your club"
        hint="Join live sessions, and get your trainers' comments on your workouts."
      />
      <JoinForm />
      <Button variant="outline" label="Create a club" onPress={() => setIsCreating(true)} />
      {isCreating && <CreateDialog onClose={() => setIsCreating(false)} />}
    </Column>
  );
}
