import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountRefresh } from '@/lib/hooks/useAccount';
import { useTestReminder } from '@/lib/hooks/useFitnessTests';
import { SignedInContext, useRecorder, useServices } from '@/lib/hooks/useServices';
import { usePalette } from '@/lib/theme/usePalette';

function AccountUpkeep() {
  useAccountRefresh();
  useTestReminder();
  return null;
}

export function RootNavigator() {
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const isRestored = useStore(useServices().session.store, (session) => session.isRestored);
  const isRecorderRestored = useRecorder(({ phase }) => phase !== 'loading');
  const hasRecording = useRecorder(({ workout }) => workout !== null);
  const account = use(SignedInContext)?.account;
  const isMember = Boolean(account?.profile);
  const { background, card, foreground: text, border, accent: primary } = usePalette();

  const isReady = (hasFonts || fontError !== null) && isRestored && isRecorderRestored;
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card, text, border, primary } }}
    >
      <StatusBar style="auto" />
      {account && <AccountUpkeep key={account.id} />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isMember}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(account)" />

          {/* On iOS, a full-screen back swipe would conflict with dragging across the chart. */}
          <Stack.Screen name="workouts/[id]" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="clips/[id]" />

          <Stack.Screen name="fitness-test" />
        </Stack.Protected>
        <Stack.Protected guard={isMember && account?.profile?.role !== 'member'}>
          <Stack.Screen name="(club)" />
          <Stack.Screen name="members/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!account}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(account) && !isMember}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        {/* A recording goes on when its owner's sign-in ends. */}
        <Stack.Protected guard={isMember || hasRecording}>
          <Stack.Screen name="(record)" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
