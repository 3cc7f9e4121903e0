import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecordingBar } from '../recording/RecordingBar';
import { OfflineStrip } from '../shell/HeaderBar';
import { Column, Main } from '../shell/Page';
import { Wordmark } from '../shell/Wordmark';
import { Heading, Text } from '../ui/text';

export const EMAIL_INPUT = {
  name: 'email',
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
} as const;
export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: 'At least 8 characters',
} as const;

/** The pages before sign-in. */
export function AuthFrame({ title, children }: { title: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <Main title={title}>
          <OfflineStrip />
          <Column className="max-w-md grow justify-center p-6">
            <View className="mb-4 items-center gap-1">
              <Wordmark height={60} />
              <Text tone="subtle" className="text-center">
                Every beat counts, in the club and outside.
              </Text>
            </View>
            <Heading level={1} variant="title">
              {title}
            </Heading>
            {children}
          </Column>
          <RecordingBar />
        </Main>
      </View>
    </KeyboardAvoidingView>
  );
}
