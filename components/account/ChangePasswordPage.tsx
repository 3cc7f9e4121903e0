import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { changePasswordSchema } from '@/core/contracts/auth';
import { useAccountActions } from '@/lib/hooks/useAccount';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { Column, goBack, Page } from '../shell/Page';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from './AuthFrame';

export function ChangePasswordPage() {
  const { control, submit, isBusy, isDone, failure } = useCheckedForm(
    changePasswordSchema,
    { current_password: '', new_password: '' },
    useAccountActions().changePassword,
  );
  return (
    <Page title="Change password">
      <Column>
        {isDone ? (
          <EmptyState
            icon={ShieldCheck}
            title="Your password is changed"
            hint="Your other devices have been signed out."
          >
            <Button label="Done" onPress={goBack} />
          </EmptyState>
        ) : (
          <>
            <FormInput
              control={control}
              name="current_password"
              label="Current password"
              {...PASSWORD_INPUT}
            />
            <FormInput
              control={control}
              name="new_password"
              label="New password"
              {...NEW_PASSWORD_INPUT}
              onSubmitEditing={submit}
            />
            <Notice isFault message={failure} />
            <Button label="Change password" isBusy={isBusy} onPress={submit} />
            <Notice message="This signs your other devices out." />
          </>
        )}
      </Column>
    </Page>
  );
}
