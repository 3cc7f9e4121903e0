import { deleteAccountSchema } from '@/core/contracts/auth';
import { useAccountActions } from '@/lib/hooks/useAccount';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { Column, Page } from '../shell/Page';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { PASSWORD_INPUT } from './AuthFrame';

export function DeleteAccountPage() {
  const { control, submit, isBusy, failure } = useCheckedForm(
    deleteAccountSchema,
    { password: '' },
    useAccountActions().deleteAccount,
  );
  return (
    <Page title="Delete my account">
      <Column>
        <Card title="This cannot be undone">
          <Text>
            Your profile, photo, workouts, routes, clips, fitness tests and comments are erased from the
            server and from this device.
          </Text>
          <Text tone="subtle">To keep a copy, first use Download my data on the Me tab.</Text>
        </Card>
        <FormInput control={control} name="password" label="Your password" {...PASSWORD_INPUT} />
        <Notice isFault message={failure} />
        <Button variant="destructive" label="Delete my account for good" isBusy={isBusy} onPress={submit} />
      </Column>
    </Page>
  );
}
