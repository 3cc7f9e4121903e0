import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { clubInputSchema, type Club, type Member } from '@/core/contracts/club';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useClub, useClubActions } from '@/lib/hooks/useClub';
import { useOwnProfile, useServices, useSignedIn } from '@/lib/hooks/useServices';
import { PictureChooser } from '../account/PictureChooser';
import { LeaveGuard } from '../shell/LeaveGuard';
import { Page } from '../shell/Page';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmButton } from '../ui/confirm-button';
import { FormInput } from '../ui/field';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { ClubLogo } from './ClubLogo';
import { MemberList } from './MemberList';
import { PersonDialog } from './PersonDialog';
import { ROLE_NAMES } from './words';

function IdentityCard({ club }: { club: Club }) {
  const { rename, setLogo } = useClubActions();
  const { control, submit, isBusy, isDirty, failure } = useCheckedForm(
    clubInputSchema,
    { name: club.name },
    async (body, resetForm) => {
      await rename(body);
      resetForm(body);
    },
  );
  return (
    <Card title="Name and logo">
      <PictureChooser isLogo onChoose={setLogo}>
        <ClubLogo club={club} size={72} />
      </PictureChooser>
      <FormInput control={control} name="name" label="Club name" onSubmitEditing={submit} />
      <Notice isFault message={failure} />
      {isDirty && <Button label="Save name" isBusy={isBusy} onPress={submit} />}
      <LeaveGuard isOn={isDirty} />
    </Card>
  );
}

function CodeCard({ club }: { club: Club }) {
  const { sharing } = useServices().devices;
  const { web_url } = useSignedIn().account;
  const { renewCode } = useClubActions();
  const share = useMutation({
    mutationFn: () =>
      sharing.shareText(`Join ${club.name} on Thrum with the code ${club.join_code}: ${web_url}`),
  });
  return (
    <Card title="Join code">
      <Text
        selectable
        variant="title"
        maxFontSizeMultiplier={1.2}
        className="text-center text-[36px] leading-[44px] tracking-[4px]"
      >
        {club.join_code}
      </Text>
      <Text variant="small" tone="subtle" className="text-center">
        Everyone joins as a member. Make trainers below.
      </Text>
      <Notice message={share.data === 'copied' && 'The invitation is on your clipboard.'} />
      <Notice
        isFault
        message={share.isError && 'The invitation could not be shared. Copy the code by hand.'}
      />
      <Button icon={Share} label="Share the code" onPress={share.mutate} />
      <ConfirmButton
        label="Make a new code"
        title="Make a new code?"
        message="The present code stops working. Nobody leaves the club."
        action="Replace it"
        onConfirm={() => renewCode().then(share.reset)}
      />
    </Card>
  );
}

export function ClubSettingsPage() {
  const query = useClub();
  const [person, setPerson] = useState<Member | null>(null);
  if (useOwnProfile()?.role !== 'admin') return <Redirect href="/club" />;
  return (
    <Page title="Club settings">
      <MemberList describe={({ role }) => ({ detail: ROLE_NAMES[role] })} onOpen={setPerson}>
        <Loaded query={query} skeletonHeight={420}>
          {(club) => (
            <>
              <IdentityCard club={club} />
              <CodeCard club={club} />
            </>
          )}
        </Loaded>
      </MemberList>
      {person && <PersonDialog member={person} onClose={() => setPerson(null)} />}
    </Page>
  );
}
