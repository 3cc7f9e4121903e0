import { useAccountRefresh } from '@/lib/hooks/useAccount';
import { Column, goBack, Page } from '../shell/Page';
import { Text } from '../ui/text';
import { ProfileForm } from './ProfileForm';
import { SignOutButton } from './SignOutButton';

export function ProfileSetupPage() {
  return (
    <Page title="Set up your profile" back={null}>
      <Column>
        <Text tone="subtle">Thrum works out your zones and calories from these.</Text>
        <ProfileForm />
        <SignOutButton />
      </Column>
    </Page>
  );
}

export function ProfileEditPage() {
  useAccountRefresh();
  return (
    <Page title="Profile">
      <Column>
        <ProfileForm onSaved={goBack} />
      </Column>
    </Page>
  );
}
