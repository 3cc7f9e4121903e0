import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { RESET_CODE_MINUTES } from '@/core/contracts/auth';
import { ROUTES } from '@/core/contracts/routes';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useServices } from '@/lib/hooks/useServices';
import { Button } from '../ui/button';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { AuthFrame, EMAIL_INPUT, NEW_PASSWORD_INPUT } from './AuthFrame';

function RequestForm({ onSent }: { onSent(email: string): void }) {
  const { send } = useServices();
  const { control, submit, isBusy, failure } = useCheckedForm(
    ROUTES.forgotPassword.body,
    { email: '' },
    (body) => send(ROUTES.forgotPassword, { body }).then(() => onSent(body.email)),
  );
  return (
    <>
      <FormInput control={control} {...EMAIL_INPUT} onSubmitEditing={submit} />
      <Notice isFault message={failure} />
      <Button label="Mail me a code" isBusy={isBusy} onPress={submit} />
    </>
  );
}

function CodeForm({ email, onStartOver }: { email: string; onStartOver(): void }) {
  const { send, session } = useServices();
  const { control, submit, isBusy, failure } = useCheckedForm(
    ROUTES.resetPassword.body,
    { email, code: '', password: '' },
    (body) => send(ROUTES.resetPassword, { body }).then(session.enter),
  );
  return (
    <>
      <Notice
        icon={Mail}
        message={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`}
      />
      <FormInput
        control={control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
      <Notice isFault message={failure} />
      <Button label="Set the password" isBusy={isBusy} onPress={submit} />
      <Button variant="outline" label="Ask for another code" onPress={onStartOver} />
    </>
  );
}

export function ResetPasswordPage() {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <AuthFrame title="Reset your password">
      {email ? (
        <CodeForm email={email} onStartOver={() => setEmail(null)} />
      ) : (
        <RequestForm onSent={setEmail} />
      )}
      <Button variant="plain" label="Back to sign-in" onPress={() => router.dismissTo('/sign-in')} />
    </AuthFrame>
  );
}
