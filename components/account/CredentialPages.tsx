import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ROUTES } from '@/core/contracts/routes';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useServices } from '@/lib/hooks/useServices';
import { Button } from '../ui/button';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { AuthFrame, EMAIL_INPUT, NEW_PASSWORD_INPUT, PASSWORD_INPUT } from './AuthFrame';

function CredentialForm({ isNew }: { isNew?: boolean }) {
  const { send, session } = useServices();
  const route = isNew ? ROUTES.signUp : ROUTES.signIn;
  const { form, control, submit, isBusy, failure } = useCheckedForm(
    route.body,
    { email: '', password: '' },
    (body) => send(route, { body }).then(session.enter),
  );
  return (
    <>
      <FormInput
        control={control}
        {...EMAIL_INPUT}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormInput
        control={control}
        name="password"
        label="Password"
        {...(isNew ? NEW_PASSWORD_INPUT : PASSWORD_INPUT)}
        onSubmitEditing={submit}
      />
      <Notice isFault message={failure} />
      <Button label={isNew ? 'Sign up' : 'Sign in'} isBusy={isBusy} onPress={submit} />
    </>
  );
}

export function SignInPage() {
  const wasRefused = useStore(useServices().session.store, (session) => session.wasRefused);
  return (
    <AuthFrame title="Sign in">
      <Notice
        message={
          wasRefused && 'You have been signed out. Unsynced work is kept, and uploads once you sign in again.'
        }
      />
      <CredentialForm />
      <View className="gap-1">
        <Button variant="outline" label="Create an account" onPress={() => router.push('/sign-up')} />
        <Button
          variant="plain"
          label="Forgot your password?"
          onPress={() => router.push('/reset-password')}
        />
      </View>
    </AuthFrame>
  );
}

export function SignUpPage() {
  return (
    <AuthFrame title="Create your account">
      <CredentialForm isNew />
      <View className="gap-1">
        <Button variant="outline" label="I have an account" onPress={() => router.dismissTo('/sign-in')} />
        <Button variant="plain" label="What Thrum stores" onPress={() => router.push('/privacy')} />
      </View>
    </AuthFrame>
  );
}
