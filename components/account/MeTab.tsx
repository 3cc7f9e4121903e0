import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { describeFailure } from '@/lib/api/client';
import { useRefetchOnFocus } from '@/lib/hooks/queries';
import { useAccountRefresh, useDataDownload } from '@/lib/hooks/useAccount';
import { usePreference, useSensor, useServices, useSignedIn } from '@/lib/hooks/useServices';
import { Column, Main } from '../shell/Page';
import { SyncCard } from '../sync/SyncCard';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Segmented } from '../ui/choices';
import { Field } from '../ui/field';
import { Notice } from '../ui/notice';
import { Row, SwitchRow } from '../ui/row';
import { SignOutButton } from './SignOutButton';

function PreferencesCard() {
  const { choose } = useServices().preferences;
  const sensorName = useSensor(({ paired }) => paired?.name ?? 'None paired');
  return (
    <Card title="Settings" className="gap-2">
      <Row title="Heart-rate sensor" detail={sensorName} onPress={() => router.push('/sensor')} />
      <SwitchRow
        title="Vibrate on a zone change"
        isOn={usePreference('buzzOnZoneChange')}
        onChange={(buzzOnZoneChange) => choose({ buzzOnZoneChange })}
      />
      <Field label="The week starts on">
        <Segmented
          label="The week starts on"
          options={{ monday: 'Monday', sunday: 'Sunday' }}
          value={usePreference('weekStart')}
          onChange={(weekStart) => choose({ weekStart })}
        />
      </Field>
    </Card>
  );
}

function AccountCard() {
  const download = useDataDownload();
  return (
    <Card title="Account" className="gap-1">
      <Row icon={KeyRound} title="Change password" onPress={() => router.push('/change-password')} />
      <Row
        icon={Download}
        title="Download my data"
        detail={download.isPending ? 'Preparing…' : undefined}
        onPress={download.mutate}
      />
      <Notice isFault message={download.error && describeFailure(download.error)} />
      <Row icon={Shield} title="Privacy" onPress={() => router.push('/privacy')} />
      <Row
        icon={Trash}
        tone="danger"
        title="Delete my account"
        onPress={() => router.push('/delete-account')}
      />
    </Card>
  );
}

export function MeTab() {
  const { email, profile } = useSignedIn().account;
  useRefetchOnFocus(useAccountRefresh());
  return (
    <Main title="Me">
      <Column>
        {profile && (
          <Card className="py-2.5">
            <Row
              leading={<Avatar picture={profile.photo_path} fallback={profile.name} size={56} />}
              title={profile.name}
              detail={email}
              onPress={() => router.push('/profile')}
            />
          </Card>
        )}
        <SyncCard />
        <PreferencesCard />
        <AccountCard />
        <SignOutButton />
      </Column>
    </Main>
  );
}
